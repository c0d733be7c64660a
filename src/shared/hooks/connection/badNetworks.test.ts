import { renderHook, waitFor } from '@testing-library/react-native';
import { physics } from '../../../../dev/testing/people';
import { fakePush, signInPhoneAs } from '../../../../dev/testing/phone';
import { useConnectionStore } from '../../../store/connection';
import { TIMEOUT_MS } from '../../api/http';
import { queryClient } from '../../api/queryClient';
import { device } from '../../device';
import { catchUpOnPushes } from '../../push';
import { useOnReconnect } from './useOnReconnect';
import { usePushDelivery } from '../push/usePushes';
import { useSocket } from './useSocket';

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));

function watchReconnects() {
  const onReconnect = jest.fn();
  renderHook(() => useOnReconnect(onReconnect));
  return onReconnect;
}

test('a server that answers only every other call sets off one refetch, not a storm', () => {
  const onReconnect = watchReconnects();

  for (let call = 0; call < 20; call += 1) {
    useConnectionStore.setState({ serverAnswers: call % 2 === 1 });
  }

  expect(onReconnect).toHaveBeenCalledTimes(1);
});

test('each new network is tried at once', () => {
  const onReconnect = watchReconnects();

  for (const hasNetwork of [false, true, false, true]) useConnectionStore.setState({ hasNetwork });

  expect(onReconnect).toHaveBeenCalledTimes(2);
});

describe('on a network that blocks WebSockets', () => {
  let staff;

  /** The clock then turns real, or it would time out the calls that follow. */
  function letThreeTriesTimeOut() {
    while (device().openSocket.mock.calls.length < 3) jest.advanceTimersToNextTimer();
    jest.advanceTimersByTime(TIMEOUT_MS);
    jest.useRealTimers();
  }

  beforeEach(async () => {
    const people = await physics();
    staff = people.staff;
    jest.spyOn(device(), 'openSocket').mockImplementation(() => ({ close() {} }));
    await signInPhoneAs(people.ug);
    renderHook(() => [useSocket(people.ug.token), usePushDelivery()]);
    await catchUpOnPushes();
  });

  test('what is on screen is still refreshed', async () => {
    queryClient.setQueryData(['notices'], []);

    letThreeTriesTimeOut();

    await waitFor(() => expect(queryClient.getQueryState(['notices']).isInvalidated).toBe(true));
  });

  test('a new notice is still pushed', async () => {
    await staff.post({ title: 'Lab moved' });

    letThreeTriesTimeOut();

    await waitFor(() => expect(fakePush().tray).toMatchObject([{ title: 'Lab moved' }]));
  });
});
