import { screen } from '@testing-library/react-native';
import { serverEvents, socketOpened } from '../../src/shared/api/socket';
import { checkHealth } from '../../src/shared/services/health';
import { useConnectionStore } from '../../src/store/connection';
import { currentSession } from '../../src/store/session';
import { showToast } from '../../src/store/toast';
import { goOffline, goOnline, openApp, openAppAs, physics, restartApp } from './app';

const next = (signal) =>
  new Promise((resolve) => {
    const stop = signal.listen((value) => {
      stop();
      resolve(value);
    });
  });

test('a restart keeps what is on disk, such as the sign-in', async () => {
  const { ug } = await physics();
  await openAppAs(ug);

  await restartApp();

  expect(currentSession().token).toBe(ug.token);
});

test('a restart loses what is only in memory', async () => {
  await openApp();
  showToast('Copied');
  await screen.findByText('Copied');

  await restartApp();

  expect(screen.queryByText('Copied')).toBeNull();
});

test('going offline tells the app and cuts it off from the server', async () => {
  await openApp();

  await goOffline();

  expect(useConnectionStore.getState().hasNetwork).toBe(false);
  await expect(checkHealth()).rejects.toThrow("You're offline");
});

test('back online, the app hears the server again', async () => {
  const { staff, ug } = await physics();
  await goOffline();
  await openAppAs(ug);
  await Promise.all([next(socketOpened), goOnline()]);

  const [event] = await Promise.all([next(serverEvents), staff.post()]);

  expect(event.type).toBe('notice.created');
});
