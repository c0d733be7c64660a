import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  fakePush,
  newcomer,
  openAppAs,
  ownerOf,
  physics,
  restartApp,
  returnToApp,
  tap,
} from '../../../../dev/testing/app';
import { queryClient } from '../../api/queryClient';
import { usePushPermission } from './usePushPermission';

const REASON = /Pinweek can tell you when Physics posts one/;

describe('the offer of notifications', () => {
  beforeEach(() => {
    fakePush().permission = 'askable';
  });

  test('comes after joining, with its reason', async () => {
    const [staff, student] = await Promise.all([ownerOf('Physics'), newcomer('student')]);
    await openAppAs(student);
    expect(screen.queryByText('Hear about new notices')).toBeNull();

    await student.call('POST', '/join', { code: await staff.joinCode('ug') });

    expect(await screen.findByText(REASON)).toBeOnTheScreen();
  });

  test("leads to the system's prompt when accepted", async () => {
    await openAppAs((await physics()).ug);

    await tap('Turn on notifications');

    await waitFor(() => expect(fakePush().permission).toBe('granted'));
  });

  test('is not repeated after "Not now", and leaves the system\'s prompt unspent', async () => {
    await openAppAs((await physics()).ug);
    await tap('Not now');

    await restartApp();

    expect(screen.queryByText(REASON)).toBeNull();
    expect(fakePush().permission).toBe('askable');
  });
});

describe('a refused permission', () => {
  const wrapper = (props) => <QueryClientProvider client={queryClient} {...props} />;

  async function refused(permission) {
    fakePush().permission = permission;
    const { result } = renderHook(usePushPermission, { wrapper });
    await waitFor(() => expect(result.current.isRefused).toBe(true));
    return result;
  }

  test('is asked for again while the system allows it', async () => {
    const permission = await refused('askable');

    await act(permission.current.allow);

    await waitFor(() => expect(permission.current.isRefused).toBe(false));
  });

  test("leads to the phone's settings once it is refused for good", async () => {
    const permission = await refused('blocked');

    await permission.current.allow();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test("is read again on coming back from the phone's settings", async () => {
    const permission = await refused('blocked');

    fakePush().permission = 'granted';
    await returnToApp();

    await waitFor(() => expect(permission.current.isRefused).toBe(false));
  });
});
