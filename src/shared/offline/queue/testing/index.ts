/** Runs the real queue on a test phone with no screens, against the real server, on a fake clock. */
import axios from 'axios';
import { ownerOf, serverUrl } from '../../../../../dev/testing/people';
import { quitApp, signInPhoneAs } from '../../../../../dev/testing/phone';
import { useConnectionStore } from '../../../../store/connection';
import { currentSession } from '../../../../store/session';
import { useToastStore } from '../../../../store/toast';
import { device } from '../../../device';
import { restoreSession } from '../../../session';
import { nextInLine } from '../order';
import { startQueue } from '../runner';
import { inTurn, savedActions } from '../storage';
import { skipBackoffUntil } from './network';

export { holdCalls } from './network';
export * from './requests';

beforeEach(() => jest.useFakeTimers());

export function runQueue() {
  const { token, user } = currentSession();
  return startQueue(token, user.departmentId);
}

export async function signInAndRun(person) {
  await signInPhoneAs(person);
  return runQueue();
}

/** The owner of a new department, signed in on this phone. */
export async function staffOnPhone() {
  const staff = await ownerOf('Physics');
  await signInAndRun(staff);
  return staff;
}

export async function launch() {
  await restoreSession();
  runQueue();
}

export async function killAndLaunch(calls) {
  await quitApp();
  calls?.forget();
  await launch();
}

export function setNetwork(hasNetwork) {
  useConnectionStore.setState({ hasNetwork, serverAnswers: hasNetwork });
}

/** Lets the queue do what it can without the clock moving or the server answering. */
export const letQueueReact = () => new Promise(setImmediate);

/** Until every action is done, failed, or held by a failed post. */
export async function drain() {
  await letQueueReact();
  await skipBackoffUntil(() => !nextInLine(savedActions()));
}

export const states = () => savedActions().map(({ state }) => state);
export const toast = () => useToastStore.getState().toast?.message;
export const outboxOf = ({ user }) => inTurn(() => device().files.list(`outbox/${user.id}`));

export async function bytesOf({ attachment }, { token }) {
  const { data } = await axios.get(serverUrl() + attachment.url, {
    headers: { Authorization: `Bearer ${token}` },
    responseType: 'arraybuffer',
  });
  return data;
}

/** Has the server delete an unused upload, as its daily sweep would. */
export async function sweepUpload(staff, fileKey) {
  await staff.deleteNotice(await staff.post({ fileKey }));
}
