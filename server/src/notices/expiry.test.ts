import { expect, test } from 'vitest';
import {
  age,
  anotherServer,
  boardWithComment,
  boardWithNotice,
  context,
  db,
  emptyBoard,
  missJobTurns,
  refusalOf,
  storedTextOf,
} from '../testing';
import { expireNotices } from './expiry';

test("the job erases a week-old notice's text and comments", async () => {
  const { notice } = await boardWithComment();
  await age(notice, '7 days');

  await expireNotices(context);

  expect(await storedTextOf(notice)).toBe('');
});

test('it leaves a younger notice alone', async () => {
  const { notice } = await boardWithComment();
  await age(notice, '6 days 23:59');

  await expireNotices(context);

  expect(await storedTextOf(notice)).toMatch(/Lab moved.*Which room/s);
});

test('it keeps the counts', async () => {
  const { student, notice } = await boardWithComment();
  await student.view(notice);
  await age(notice, '7 days');

  await expireNotices(context);

  const row = await db.one(`SELECT * FROM notices WHERE id = $1`, [notice.id]);
  expect(row).toMatchObject({ status: 'expired', view_count: 1, comment_count: 1 });
});

test('readers are still told afterwards that the notice expired', async () => {
  const { student, notice } = await boardWithNotice();
  await age(notice, '7 days');

  await expireNotices(context);

  expect(await refusalOf(student.open(notice))).toMatchObject({ status: 410 });
});

test('a missed run is made up for when a server starts', async () => {
  const { notice } = await boardWithNotice();
  await age(notice, '7 days');
  await missJobTurns();

  await anotherServer();

  expect(await storedTextOf(notice)).toBe('');
});

test('two servers clear a long backlog, and announce each notice once', async () => {
  const { student, department } = await emptyBoard();
  const [phone, second] = [await student.listen(), await anotherServer()];
  await db.run(
    `INSERT INTO notices (id, department_id, spaces, title, body, search_text, expires_at)
     SELECT gen_random_uuid(), $1, '{ug}', 'Old', '', '', now() FROM generate_series(1, 1100)`,
    [department.id],
  );

  await Promise.all([expireNotices(context), expireNotices(second.context)]);

  const events = await phone.allHeard();
  expect(events).toHaveLength(1100);
  expect(new Set(events.map((event) => event.noticeId)).size).toBe(1100);
  expect(events[0]).toMatchObject({ type: 'notice.removed', reason: 'expired' });
});
