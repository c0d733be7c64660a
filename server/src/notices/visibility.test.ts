import { expect, test } from 'vitest';
import { age, boardWithNotice, newDepartment, newUser, refusalOf } from '../testing';

test('a student sees a notice for their space', async () => {
  const { student, notice } = await boardWithNotice({ spaces: ['ug', 'alumni'] });

  expect(await student.board()).toEqual([notice]);
  expect(await student.open(notice)).toEqual(notice);
});

test('a student of another space does not see it', async () => {
  const { addStudent, notice } = await boardWithNotice({ spaces: ['ug'] });
  const postgraduate = await addStudent('pg');

  expect(await postgraduate.board()).toEqual([]);
  expect(await refusalOf(postgraduate.open(notice))).toMatchObject({ status: 404 });
});

test("a student cannot ask for another space's board", async () => {
  const { student } = await boardWithNotice({ spaces: ['pg'] });

  expect(await refusalOf(student.board({ space: 'pg' }))).toMatchObject({ status: 403 });
});

test("another department's staff do not see it", async () => {
  const { notice } = await boardWithNotice();
  const { staff: chemist } = await newDepartment('Chemistry');

  expect(await chemist.board()).toEqual([]);
  expect(await refusalOf(chemist.open(notice))).toMatchObject({ status: 404 });
});

test('picking the staff role opens no notice', async () => {
  const { notice } = await boardWithNotice();
  const stranger = await newUser({ role: 'staff' });

  expect(await refusalOf(stranger.open(notice))).toMatchObject({ status: 404 });
});

test('a notice is still up in its last minute', async () => {
  const { student, notice } = await boardWithNotice();

  await age(notice, '6 days 23:59');

  expect(await student.board()).toHaveLength(1);
});

test('a notice is gone after seven days, before any job has run', async () => {
  const { student, notice } = await boardWithNotice();

  await age(notice, '7 days');

  expect(await student.board()).toEqual([]);
  expect(await refusalOf(student.open(notice))).toMatchObject({ status: 410, code: 'expired' });
});

test('an outsider is not told that a notice has expired', async () => {
  const { addStudent, notice } = await boardWithNotice({ spaces: ['ug'] });
  const postgraduate = await addStudent('pg');

  await age(notice, '7 days');

  expect(await refusalOf(postgraduate.open(notice))).toMatchObject({ status: 404 });
});
