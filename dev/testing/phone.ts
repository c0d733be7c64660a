/** What happens to a test's phone. These also work with no app on screen. */
import { act } from '@testing-library/react-native';
import { beginSession, restoreSession } from '../../src/shared/session';
import type { TestFile } from './files';
import { link, phone } from './jest/lifecycle';
import { tellAppState, tellLink, tellNetwork } from './jest/system';
import type { Person } from './people';

export { setCameraAccess } from './jest/camera';
export { quitApp } from './jest/lifecycle';

const ALL_BUT_THE_DATE = [
  ...['setTimeout', 'setInterval', 'setImmediate', 'requestAnimationFrame'],
  ...['clearTimeout', 'clearInterval', 'clearImmediate', 'cancelAnimationFrame'],
  ...['nextTick', 'queueMicrotask', 'performance', 'hrtime'],
];

export async function signInPhoneAs({ token, user }: Person) {
  await restoreSession();
  await beginSession({ token, user });
}

/** The phone still has a network, but nothing on it reaches the server. */
export const loseServer = () => link.cut();
export const regainServer = () => link.restore();

export async function goOffline() {
  loseServer();
  await act(async () => tellNetwork(false));
}

export async function goOnline() {
  regainServer();
  await act(async () => tellNetwork(true));
}

export const leaveApp = () => act(async () => tellAppState('background'));
export const returnToApp = () => act(async () => tellAppState('active'));
export const followLink = (url: string) => act(async () => tellLink(url));

/** Timers stay real: with fake ones, `waitFor` runs out of time before a real server can answer. */
export function setPhoneDate(now: number) {
  jest.useFakeTimers({ now, advanceTimers: true, doNotFake: ALL_BUT_THE_DATE });
}

/** The phone's notifications: what is showing, the permission, and taps. */
export const fakePush = () => phone.push;

/** Leaves a file where a picker or the camera would, and returns its URI. */
export const temporaryFile = (file: TestFile) => phone.storage.temporaryFile(file);

/** The name of every file in the app's own storage, and in the system's temporary folder. */
export const storedFiles = () => phone.storage.storedFiles();
export const temporaryFiles = () => phone.storage.temporaryFiles();

/** Before the app is opened, this is the share that starts it. Null is a share with no file. */
export async function shareIntoApp(file: TestFile | null) {
  const share = {
    file: file && { uri: temporaryFile(file), name: file.name },
    release: jest.fn(async () => {}),
  };
  await act(async () => phone.deliverShare(share));
  return share;
}
