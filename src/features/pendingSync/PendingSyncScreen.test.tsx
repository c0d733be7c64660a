import { screen, waitFor } from '@testing-library/react-native';
import {
  goOffline,
  goOnline,
  leaveApp,
  openAppAs,
  ownerOf,
  restartApp,
  returnToApp,
  tap,
} from '../../../dev/testing/app';
import { device } from '../../shared/device';
import { holdCalls } from '../../shared/offline/queue/testing/network';
import { draftFile, queued } from '../../shared/offline/queue/testing/requests';

const FORBIDDEN = { code: 'forbidden', message: 'Only staff can do that.' };

async function openPendingSync() {
  const staff = await ownerOf('Physics');
  await openAppAs(staff);
  await tap('Pending sync');
  return staff;
}

async function refusedPost() {
  const calls = holdCalls();
  const id = await queued.post();
  await calls.answer(403, FORBIDDEN);
  calls.release();
  return id;
}

test('with nothing queued, it says what it is for', async () => {
  await openPendingSync();

  expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
});

test('each kind of action is described in plain words', async () => {
  await openPendingSync();
  await goOffline();
  const exam = { id: crypto.randomUUID(), title: 'Exam timetable' };
  const comment = { id: crypto.randomUUID(), noticeId: exam.id, authorName: 'Mira Patel' };

  await queued.post({ title: 'Lab moved', file: await draftFile('Seating plan.pdf') });
  await queued.edit(exam, { body: 'Room 214' });
  await queued.switchComments(exam, false);
  await queued.switchSpace('pg', true);
  await queued.hide(comment);
  await queued.restore(comment);
  await queued.deleteComment(comment);
  await queued.deleteNotice(exam);

  for (const words of [
    'Post “Lab moved”',
    'With Seating plan.pdf · Just now',
    'Edit “Exam timetable”',
    'Turn comments off',
    'On “Exam timetable” · Just now',
    'Turn comments on',
    'For Postgraduates · Just now',
    'Hide a comment',
    'Restore a comment',
    'Delete a comment',
    'Delete “Exam timetable”',
  ]) {
    expect(await screen.findByText(words)).toBeOnTheScreen();
  }
});

test('an action that was queued offline moves to Sent today at the reconnect', async () => {
  await openPendingSync();
  await goOffline();
  await queued.post();
  await screen.findByText("You're offline. These will send on their own.");

  await goOnline();

  expect(await screen.findByText('Done')).toBeOnTheScreen();
  expect(screen.getByText('Sent today')).toBeOnTheScreen();
});

test('a queued action is still counted and listed after a restart', async () => {
  await openPendingSync();
  await goOffline();
  await queued.post();

  await restartApp();
  await tap('Pending sync, 1 waiting');

  expect(await screen.findByText('Post “Lab moved”')).toBeOnTheScreen();
});

test('an upload shows how far it is', async () => {
  await openPendingSync();
  const file = await draftFile();
  device().transfers.upload = ({ onProgress }) => new Promise(() => onProgress(file.sizeBytes / 2));

  await queued.post({ file });

  expect(await screen.findByText('19 KB of 38 KB')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
});

test('an action that is backing off says why, and when it tries next', async () => {
  await openPendingSync();
  const calls = holdCalls();
  await queued.post();

  await calls.answer503();

  expect(await screen.findByText(/^Next try in 0:0\d$/)).toBeOnTheScreen();
  expect(screen.getByText('The server is busy.')).toBeOnTheScreen();
});

test('a try that fell due while the app was away is made on its return', async () => {
  await openPendingSync();
  const calls = holdCalls();
  await queued.post();
  await calls.answer503();
  await leaveApp();

  jest.useFakeTimers({ now: Date.now() + 60_000 });
  await returnToApp();

  expect(screen.getByText('Sending')).toBeOnTheScreen();
});

test('Retry sends a failed action', async () => {
  const staff = await openPendingSync();
  const id = await refusedPost();

  await tap('Retry: Post “Lab moved”');

  await screen.findByText('Done');
  expect(await staff.board()).toMatchObject([{ id }]);
});

test('Discard asks first, and then removes the action', async () => {
  await openPendingSync();
  await refusedPost();

  await tap('Discard: Post “Lab moved”');
  await screen.findByText('Discard this notice?');
  await tap('Discard');

  await waitFor(() => expect(screen.queryByText('Post “Lab moved”')).toBeNull());
});

test('an action behind a failed post says what it is waiting for', async () => {
  await openPendingSync();
  const calls = holdCalls();
  await queued.switchComments({ id: await queued.post() }, false);

  await calls.answer(403, FORBIDDEN);

  expect(await screen.findByText('Waits until its notice is posted')).toBeOnTheScreen();
});

test('an edit of a deleted notice is listed as dropped', async () => {
  const staff = await openPendingSync();
  const notice = await staff.post();
  await staff.deleteNotice(notice);

  await queued.edit(notice, { title: 'Lab cancelled' });

  expect(await screen.findByText('Dropped')).toBeOnTheScreen();
});
