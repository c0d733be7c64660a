import { act, renderHook, waitFor } from '@testing-library/react-native';
import { physics } from '../../../../dev/testing/people';
import { fakePush, signInPhoneAs } from '../../../../dev/testing/phone';
import { useConnectionStore } from '../../../store/connection';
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
  const waitAMinute = () => act(() => jest.advanceTimersByTimeAsync(60_000));
  let staff;

  beforeEach(async () => {
    const people = await physics();
    staff = people.staff;
    jest.spyOn(Math, 'random').mockReturnValue(0.5);
    jest.spyOn(device(), 'openSocket').mockImplementation(() => ({ close() {} }));
    await signInPhoneAs(people.ug);
    renderHook(() => [useSocket(people.ug.token), usePushDelivery()]);
    await catchUpOnPushes();
  });

  afterEach(() => Math.random.mockRestore());

  test('what is on screen is still refreshed', async () => {
    queryClient.setQueryData(['notices'], []);

    await waitAMinute();

    await waitFor(() => expect(queryClient.getQueryState(['notices']).isInvalidated).toBe(true));
  });

  test('a new notice is still pushed', async () => {
    await staff.post({ title: 'Lab moved' });

    await waitAMinute();

    await waitFor(() => expect(fakePush().tray).toMatchObject([{ title: 'Lab moved' }]));
  });
});
