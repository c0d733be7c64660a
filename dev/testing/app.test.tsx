import { screen } from '@testing-library/react-native';
import { checkHealth } from '../../src/shared/services/health';
import { isOffline, useConnectionStore } from '../../src/store/connection';
import { currentSession } from '../../src/store/session';
import { showToast } from '../../src/store/toast';
import { goOffline, goOnline, openApp, openAppAs, physics, restartApp } from './app';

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

test('back online, the app reaches the server again', async () => {
  await openApp();
  await goOffline();

  await goOnline();
  await checkHealth();

  expect(isOffline()).toBe(false);
});
