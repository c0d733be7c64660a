import AsyncStorage from '@react-native-async-storage/async-storage';
import { device } from '../../device';
import { actionSettled } from './attempt';
import { findAction, savedActions } from './storage';
import {
  draftFile,
  drain,
  killAndLaunch,
  letQueueReact,
  queued,
  setNetwork,
  staffOnPhone,
  states,
  toast,
} from './testing';

async function noticeWithComment() {
  const staff = await staffOnPhone();
  const notice = await staff.post();
  return { staff, notice, comment: await staff.comment(notice, 'Which room?') };
}

test('an action is on disk by the time it is said to be queued', async () => {
  const staff = await staffOnPhone();
  setNetwork(false);

  const id = await queued.post();

  const saved = JSON.parse(await AsyncStorage.getItem(`pinweek/queue/${staff.user.id}`));
  expect(saved).toMatchObject({ version: 1, state: { actions: [{ id, state: 'queued' }] } });
});

test('actions made offline go in order at the reconnect', async () => {
  const staff = await staffOnPhone();
  setNetwork(false);
  await queued.post({ title: 'First', file: await draftFile() });
  await queued.post({ title: 'Second' });

  setNetwork(true);
  await drain();

  expect(await staff.board()).toMatchObject([{ title: 'Second' }, { title: 'First' }]);
});

test("an edit leaves a colleague's change to another field alone", async () => {
  const { staff, notice } = await noticeWithComment();
  await staff.edit(notice, { body: 'Room 214' });

  await queued.edit(notice, { title: 'Lab cancelled' });
  await drain();

  expect(await staff.notice(notice)).toMatchObject({ title: 'Lab cancelled', body: 'Room 214' });
});

test('an edit of a deleted notice is dropped with a note', async () => {
  const { staff, notice } = await noticeWithComment();
  await staff.deleteNotice(notice);

  const id = await queued.edit(notice, { title: 'Lab cancelled' });
  await drain();

  expect(findAction(id)).toMatchObject({ state: 'done', lastError: 'Notice no longer exists' });
  expect(toast()).toBe('Notice no longer exists');
});

test('a switch on a deleted notice is dropped with a note', async () => {
  const { staff, notice } = await noticeWithComment();
  await staff.deleteNotice(notice);

  const id = await queued.switchComments(notice, false);
  await drain();

  expect(findAction(id)).toMatchObject({ state: 'done', lastError: 'Notice no longer exists' });
});

test.each(['hide', 'restore'])('a %s of a deleted comment is dropped with a note', async (act) => {
  const { staff, comment } = await noticeWithComment();
  await staff.deleteComment(comment);

  const id = await queued[act](comment);
  await drain();

  expect(findAction(id)).toMatchObject({ state: 'done', lastError: 'Comment no longer exists' });
});

test('deleting what has already gone is simply done', async () => {
  const { staff, notice, comment } = await noticeWithComment();
  await staff.deleteNotice(notice);

  await queued.deleteComment(comment);
  await queued.deleteNotice(notice);
  await drain();

  const done = { state: 'done', lastError: null };
  expect(savedActions()).toMatchObject([done, done]);
});

test('a double tap on Post queues one notice', async () => {
  await staffOnPhone();
  const draft = { noticeId: crypto.randomUUID(), file: await draftFile() };

  await Promise.all([queued.post(draft), queued.post(draft)]);
  await drain();

  expect(states()).toEqual(['done']);
});

test('a draft that outlived its post is not queued again', async () => {
  await staffOnPhone();
  const noticeId = await queued.post();
  await drain();
  await killAndLaunch();

  await queued.post({ noticeId });

  expect(states()).toEqual(['done']);
});

test('a double tap on Hide queues one action', async () => {
  const { comment } = await noticeWithComment();
  setNetwork(false);

  await Promise.all([queued.hide(comment), queued.hide(comment)]);

  expect(states()).toEqual(['queued']);
});

test('hiding again after an undo is no double tap', async () => {
  const { staff, notice, comment } = await noticeWithComment();
  setNetwork(false);
  await queued.hide(comment);
  await queued.restore(comment);

  await queued.hide(comment);
  setNetwork(true);
  await drain();

  expect(await staff.comments(notice)).toMatchObject([{ status: 'hidden' }]);
});

test("the server's reply is announced while the action still shows on screen", async () => {
  await staffOnPhone();
  const heard = [];
  const stop = actionSettled.listen(({ outcome }) => heard.push([outcome.notice.title, states()]));

  await queued.post({ title: 'Lab moved' });
  await drain();
  stop();

  expect(heard).toEqual([['Lab moved', ['sending']]]);
});

test('a listener that throws does not hold up the queue', async () => {
  await staffOnPhone();
  device().reportError.mockImplementation(() => {});
  const stop = actionSettled.listen(() => {
    throw new Error('A fault in a cache');
  });

  await queued.post();
  await drain();
  stop();

  expect(states()).toEqual(['done']);
});

test.each([
  [23, ['done']],
  [24, []],
])('%i hours after it was sent, the list is %j', async (hours, expected) => {
  await staffOnPhone();
  await queued.post();
  await drain();

  jest.advanceTimersByTime(hours * 3_600_000);
  await killAndLaunch();
  await letQueueReact();

  expect(states()).toEqual(expected);
});

test('a queue that would be too long to read back takes no more, and says why', async () => {
  await staffOnPhone();
  setNetwork(false);
  const postLongNotice = () => queued.post({ body: '考'.repeat(5000) });

  const results = await Promise.allSettled(Array.from({ length: 120 }, postLongNotice));

  expect(savedActions().length).toBeGreaterThan(100);
  expect(results.at(-1).reason.message).toMatch('Too much is waiting to send');
});

test('an action that has waited a month is still sent', async () => {
  const staff = await staffOnPhone();
  setNetwork(false);
  await queued.post();

  jest.advanceTimersByTime(30 * 24 * 3_600_000);
  await killAndLaunch();
  await drain();

  expect(await staff.board()).toHaveLength(1);
});
