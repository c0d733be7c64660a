import { expect, test } from 'vitest';
import {
  age,
  boardWithComment,
  boardWithNotice,
  inParallel,
  newDepartment,
  refusalOf,
} from '../testing';

async function reportBy(count, { addStudents }, comment) {
  const reporters = await addStudents(count);
  await Promise.all(reporters.map((reporter) => reporter.report(comment)));
}

async function boardWithReports(count) {
  const board = await boardWithComment();
  await reportBy(count, board, board.comment);
  return board;
}

test('a reporter sees that they have reported, but not how many have', async () => {
  const { classmate, notice, comment } = await boardWithComment();

  const reported = await classmate.report(comment);

  expect(reported).toEqual({ ...comment, reportedByMe: true, reportCount: 0 });
  expect(await classmate.comments(notice)).toEqual([reported]);
});

test("a comment's author learns nothing of a report", async () => {
  const { student, notice, comment } = await boardWithReports(2);

  expect(await student.comments(notice)).toEqual([comment]);
});

test.each([
  ['its author', 'student'],
  ['staff', 'staff'],
])('a comment cannot be reported by %s', async (_, who) => {
  const board = await boardWithComment();

  expect(await refusalOf(board[who].report(board.comment))).toMatchObject({ status: 403 });
});

test('three reports from one student hide nothing', async () => {
  const { staff, classmate, notice, comment } = await boardWithComment();

  await inParallel(3, () => classmate.report(comment));

  expect(await staff.comments(notice)).toMatchObject([{ status: 'visible', reportCount: 1 }]);
});

test('reports from three students hide the comment', async () => {
  const { staff, classmate, notice } = await boardWithReports(3);

  expect(await classmate.comments(notice)).toEqual([]);
  expect(await staff.moderation()).toMatchObject({
    reported: [{ status: 'hidden', autoHidden: true, reportCount: 3, noticeTitle: 'Lab moved' }],
    reportedTotal: 1,
    latest: [],
  });
});

test('the report that hides a comment does not return its text', async () => {
  const { classmate, comment } = await boardWithReports(2);

  expect(await classmate.report(comment)).toMatchObject({ status: 'hidden', text: '' });
});

test('reports list a staff comment without hiding it', async () => {
  const board = await boardWithNotice();

  await reportBy(3, board, await board.staff.comment(board.notice));

  expect(await board.staff.moderation()).toMatchObject({
    reported: [{ status: 'visible', reportCount: 3 }],
  });
});

test('after a restore, new reports list the comment again without hiding it', async () => {
  const board = await boardWithReports(3);
  await board.staff.restore(board.comment);

  await reportBy(3, board, board.comment);

  expect(await board.staff.moderation()).toMatchObject({
    reported: [{ status: 'visible', reportCount: 6 }],
  });
});

test.each([
  ['restoring a visible reported comment keeps it', 1, 'restore', [{ status: 'visible' }]],
  ['hiding confirms an automatic hiding', 3, 'hide', [{ status: 'hidden', autoHidden: false }]],
  ['deleting a reported comment removes it', 1, 'deleteComment', []],
])('%s, and clears its reports', async (_, reports, action, latest) => {
  const { staff, comment } = await boardWithReports(reports);

  await staff[action](comment);

  expect(await staff.moderation()).toMatchObject({ reported: [], reportedTotal: 0, latest });
});

test("a report goes with its reporter's account", async () => {
  const { staff, classmate, comment } = await boardWithComment();
  await classmate.report(comment);

  await classmate.delete('/me');

  expect(await staff.moderation()).toMatchObject({ reported: [], latest: [{ reportCount: 0 }] });
});

test('Moderation lists the most reported first, then the others by age', async () => {
  const board = await boardWithReports(2);
  const { staff, student, notice } = board;
  await reportBy(1, board, await student.comment(notice, 'Reported once'));
  await student.comment(notice, 'Older');
  await student.comment(notice, 'Newer');

  expect(await staff.moderation()).toMatchObject({
    reported: [{ text: 'Which room?' }, { text: 'Reported once' }],
    latest: [{ text: 'Newer' }, { text: 'Older' }],
  });
});

test('the total counts reports beyond the first page', async () => {
  const { staff, student, classmate, notice } = await boardWithComment();
  await inParallel(52, async () => classmate.report(await student.comment(notice)));

  const { reported, reportedTotal } = await staff.moderation();

  expect([reported.length, reportedTotal]).toEqual([50, 52]);
});

test("an expired notice's comments leave Moderation", async () => {
  const { staff, student, notice } = await boardWithReports(1);
  await student.comment(notice);

  await age(notice, '7 days');

  expect(await staff.moderation()).toEqual({ reported: [], reportedTotal: 0, latest: [] });
});

test("Moderation holds no other department's comments", async () => {
  const { student, notice } = await boardWithReports(1);
  await student.comment(notice);
  const chemistry = await newDepartment('Chemistry');

  expect(await chemistry.staff.moderation()).toEqual({
    reported: [],
    reportedTotal: 0,
    latest: [],
  });
});

test('a student cannot open Moderation', async () => {
  const { student } = await boardWithNotice();

  expect(await refusalOf(student.moderation())).toMatchObject({ status: 403 });
});
