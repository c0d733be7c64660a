/** Starts the phone's real entry point, with the real adapters over mocked native modules. */
import NetInfo from '@react-native-community/netinfo';
import * as Sentry from '@sentry/react-native';
import { renderAsync, screen } from '@testing-library/react-native';
import { isTaskDefined } from 'expo-task-manager';
import { AppRegistry } from 'react-native';
import { device, installDevice } from './src/shared/device';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
}));
jest.mock('expo-share-intent', () => ({
  ShareIntentModule: { addListener: () => ({ remove() {} }), getShareIntent: jest.fn() },
}));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => ({
    execAsync: jest.fn(),
    runAsync: jest.fn(),
    getAllAsync: async () => [],
  }),
}));
jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const mockLoaded = [];
jest.mock('@shopify/react-native-skia', () => mockLoaded.push('skia'));
jest.mock('./src/features/scanner/ScannerScreen', () => mockLoaded.push('scanner'));
jest.mock('react-native-pdf', () => mockLoaded.push('react-native-pdf'));
jest.mock('react-native-compressor', () => mockLoaded.push('react-native-compressor'));

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
let installed;

beforeAll(async () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://board.invalid/';
  delete process.env.EXPO_PUBLIC_SENTRY_DSN;
  await import('./index');
  installed = device();
});

async function launch() {
  // Every test starts with the stand-ins installed.
  installDevice(installed);
  const [, getRoot] = registerComponent.mock.lastCall;
  const Root = getRoot();
  await renderAsync(<Root />);
  return screen.findByRole('button', { name: 'Send code' });
}

test('a new phone opens on sign-in', async () => {
  expect(await launch()).toBeOnTheScreen();
});

test('starting loads no PDF view, video compressor, scanner or Skia', async () => {
  await launch();

  expect(mockLoaded).toEqual([]);
});

test("the server's address may be set with a slash at its end", () => {
  expect(installed.apiUrl).toBe('https://board.invalid');
});

test('the check for new notices can run with no screen', () => {
  expect(isTaskDefined('check-for-notices')).toBe(true);
});

test('Sentry stays off without a DSN', () => {
  expect(Sentry.init).not.toHaveBeenCalled();
});

test('no outside address is asked whether the phone is online', () => {
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
