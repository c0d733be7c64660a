/** What happens to a test's phone. These also work with no app on screen. */
import { act } from '@testing-library/react-native';
import { beginSession, restoreSession } from '../../src/shared/session';
import type { TestFile } from './files';
import { link, phone } from './jest/lifecycle';
import { tellAppState, tellLink, tellNetwork } from './jest/system';
import type { Person } from './people';

export { setCameraAccess } from './jest/camera';
export { quitApp } from './jest/lifecycle';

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

/** The phone's notifications: what is showing, the permission, and taps. */
export const fakePush = () => phone.push;

/** Leaves a file where a picker or the camera would, and returns its URI. */
export const temporaryFile = (file: TestFile) => phone.temporaryFile(file);

/** Before the app is opened, this is the share that starts it. Null is a share with no file. */
export async function shareIntoApp(file: TestFile | null) {
  const share = {
    file: file && { uri: temporaryFile(file), name: file.name },
    release: jest.fn(async () => {}),
  };
  await act(async () => phone.deliverShare(share));
  return share;
}
