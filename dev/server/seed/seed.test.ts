import { beforeEach, expect, test } from 'vitest';
import { context, db, signIn } from '../../../server/src/testing';
import { TEST_LOGINS } from '../testLogins';
import { THIS_WEEK } from './notices';
import { seed } from './seed';

const staff = await signIn(TEST_LOGINS.staff);

beforeEach(() => seed(context));

test.for(['ug', 'pg', 'alumni'])('the %s login lands on a board with notices', async (space) => {
  const student = await signIn(TEST_LOGINS[space]);

  expect(await student.me()).toMatchObject({ departmentName: 'Physics', space });
  expect(await student.board()).not.toEqual([]);
});

test('the board has an attachment of each kind', async () => {
  const kinds = (await staff.board()).flatMap((notice) => notice.attachment?.kind ?? []);

  expect(new Set(kinds)).toEqual(new Set(['audio', 'image', 'pdf', 'video']));
});

test('a second run changes nothing', async () => {
  const before = await staff.board();

  await seed(context);

  expect(await staff.board()).toEqual(before);
});

test('a run next month fills the board again', async () => {
  await db.run(
    `UPDATE notices
     SET created_at = created_at - interval '40 days', expires_at = expires_at - interval '40 days'`,
  );

  await seed(context);

  expect(await staff.board()).toHaveLength(THIS_WEEK.length);
});

test('a deleted Physics department comes back', async () => {
  const { departmentId } = await staff.me();
  await staff.delete(`/departments/${departmentId}`, { name: 'Physics' });

  await seed(context);

  expect(await staff.me()).toMatchObject({ departmentName: 'Physics', isOwner: true });
});
