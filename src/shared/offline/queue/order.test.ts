import { retryAction } from './commands';
import { findAction } from './storage';
import { drain, holdCalls, letQueueReact, queued, staffOnPhone, states } from './testing';

/** Queues an action, and keeps the server away until it has failed. */
async function failed(queueIt) {
  const calls = holdCalls();
  const id = await queueIt();
  await calls.stayDown();
  calls.release();
  return id;
}

async function retry(id) {
  await drain();
  await retryAction(id);
  await drain();
}

test('nothing overtakes an action that is waiting for its retry', async () => {
  await staffOnPhone();
  const calls = holdCalls();
  await queued.post();
  await calls.answer503();

  await queued.switchSpace('ug', false);
  await letQueueReact();

  expect(states()).toEqual(['queued', 'queued']);
});

test('an edit behind a post that got a 503 waits, and is not dropped', async () => {
  const staff = await staffOnPhone();
  const calls = holdCalls();
  const id = await queued.post();
  await calls.answer503();

  const edit = await queued.edit({ id }, { title: 'Lab cancelled' });
  calls.release();
  await drain();

  expect(findAction(edit)).toMatchObject({ type: 'editNotice', state: 'done', lastError: null });
  expect(await staff.board()).toMatchObject([{ title: 'Lab cancelled' }]);
});

test('a failed post holds the actions on its notice, and no others', async () => {
  await staffOnPhone();

  await failed(async () => {
    await queued.switchComments({ id: await queued.post() }, false);
    await queued.post({ title: 'Guest lecture' });
  });
  await drain();

  expect(states()).toEqual(['failed', 'queued', 'done']);
});

test('held actions follow their post once it is retried', async () => {
  const staff = await staffOnPhone();
  const noticeId = crypto.randomUUID();
  await failed(async () => {
    await queued.post({ noticeId });
    await queued.switchComments({ id: noticeId }, false);
  });

  await retry(noticeId);

  expect(await staff.board()).toMatchObject([{ commentsEnabled: false }]);
});

test('retrying an old hide does not undo a newer restore', async () => {
  const staff = await staffOnPhone();
  const notice = await staff.post();
  const comment = await staff.comment(notice, 'Which room?');
  const hide = await failed(() => queued.hide(comment));
  await queued.restore(comment);

  await retry(hide);

  expect(await staff.comments(notice)).toMatchObject([{ status: 'visible' }]);
  expect(findAction(hide).lastError).toBe('Replaced by a later change');
});

test('retrying an old edit sends only the fields that no newer edit has set', async () => {
  const staff = await staffOnPhone();
  const notice = await staff.post();
  const old = await failed(() => queued.edit(notice, { title: 'Old title', body: 'Room 214' }));
  await queued.edit(notice, { title: 'New title', body: undefined });

  await retry(old);

  expect(await staff.notice(notice)).toMatchObject({ title: 'New title', body: 'Room 214' });
});

test("switching a notice's comments does not replace a failed edit of it", async () => {
  const staff = await staffOnPhone();
  const notice = await staff.post();
  const edit = await failed(() => queued.edit(notice, { title: 'Lab cancelled' }));
  await queued.switchComments(notice, false);

  await retry(edit);

  expect(await staff.notice(notice)).toMatchObject({
    title: 'Lab cancelled',
    commentsEnabled: false,
  });
});
