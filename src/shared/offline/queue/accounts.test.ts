import AsyncStorage from '@react-native-async-storage/async-storage';
import { colleagueOf, ownerOf, signIn } from '../../../../dev/testing/people';
import { tokenRefused } from '../../api/http';
import { endSession, updateSessionUser } from '../../session';
import { eraseAccountData } from '../../session/accountData';
import { findAction, savedActions } from './storage';
import {
  draftFile,
  drain,
  holdCalls,
  letQueueReact,
  outboxOf,
  queued,
  runQueue,
  setNetwork,
  signInAndRun,
  staffOnPhone,
  toast,
} from './testing';

async function staffWithWaitingPost() {
  const staff = await staffOnPhone();
  setNetwork(false);
  return { staff, id: await queued.post({ file: await draftFile() }) };
}

/** Ends the sign-in on the server, and lets the queue find that out. */
async function lapse(staff) {
  await staff.call('POST', '/auth/sign-out');
  const refused = new Promise((resolve) => tokenRefused.listen(resolve));
  setNetwork(true);
  await refused;
  await letQueueReact();
}

test('a lapsed sign-in spends no attempt', async () => {
  const { staff, id } = await staffWithWaitingPost();

  await lapse(staff);

  expect(findAction(id)).toMatchObject({ attempts: 0, lastError: null });
});

test('actions that a lapse stopped go at the next sign-in', async () => {
  const { staff, id } = await staffWithWaitingPost();
  await lapse(staff);
  await endSession();

  const returned = await signIn(staff.user.email);
  await signInAndRun(returned);
  await drain();

  expect(await returned.board()).toMatchObject([{ id, authorId: staff.user.id }]);
});

test("a colleague who signs in on the phone neither sees nor sends another's actions", async () => {
  const { staff } = await staffWithWaitingPost();
  await endSession();
  setNetwork(true);

  await signInAndRun(await colleagueOf(staff));
  await drain();

  expect(savedActions()).toEqual([]);
  expect(await staff.board()).toEqual([]);
});

test("waiting files outlast another account's time on the phone", async () => {
  const { staff } = await staffWithWaitingPost();
  await endSession();
  await signInAndRun(await ownerOf('Chemistry'));
  await endSession();

  setNetwork(true);
  await signInAndRun(staff);
  await drain();

  expect(await staff.board()).toMatchObject([{ attachment: { name: 'Seating plan.pdf' } }]);
});

test('signing out stops a running upload', async () => {
  await staffOnPhone();
  const calls = holdCalls();
  await queued.post({ file: await draftFile() });
  const { request } = await calls.nextCall();

  await endSession();

  expect(request.signal.aborted).toBe(true);
});

test('actions for a department that the user is out of are discarded, and the user is told', async () => {
  const { staff } = await staffWithWaitingPost();

  await updateSessionUser({ ...staff.user, departmentId: null });
  runQueue();
  await letQueueReact();

  expect([...savedActions(), ...(await outboxOf(staff))]).toEqual([]);
  expect(toast()).toBe('1 unsent action for your former department was discarded.');
});

test('a deleted account leaves no action or file on the phone', async () => {
  const { staff } = await staffWithWaitingPost();

  await endSession();
  await eraseAccountData(staff.user.id);

  expect(await AsyncStorage.getItem(`pinweek/queue/${staff.user.id}`)).toBeNull();
  expect(await outboxOf(staff)).toEqual([]);
});
