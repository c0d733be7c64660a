import { expect, test } from 'vitest';
import {
  boardWithComment,
  boardWithNotice,
  inParallel,
  newDepartment,
  refusalOf,
  signIn,
} from '../testing';

const engage = (student, notice) =>
  Promise.all([student.view(notice), student.download(notice), student.react(notice, '👍')]);

const countsOf = (people) => ({
  viewCount: people,
  downloadCount: people,
  reactionCounts: { '👍': people },
});

test('deleting an account signs out every phone', async () => {
  const phone = await signIn();
  const tablet = await signIn(phone.email);

  await phone.delete('/me');

  expect(await refusalOf(tablet.me())).toMatchObject({ status: 401 });
});

test('the address can start afresh', async () => {
  const { student } = await boardWithNotice();

  await student.delete('/me');

  const returning = await signIn(student.email);
  expect(await returning.me()).toMatchObject({ displayName: null, departmentId: null });
});

test('its share leaves the counters, and open boards hear of it', async () => {
  const { staff, student, notice, addStudent } = await boardWithNotice();
  const phone = await staff.listen();
  await engage(student, notice);
  await engage(await addStudent(), notice);
  await phone.hears('counts.changed', countsOf(2));

  await student.delete('/me');

  expect(await staff.open(notice)).toMatchObject(countsOf(1));
  await phone.hears('counts.changed', countsOf(1));
});

test('its comments stay, by "Deleted user"', async () => {
  const { student, classmate, notice } = await boardWithComment();

  await student.delete('/me');

  expect(await classmate.comments(notice)).toMatchObject([
    { text: 'Which room?', authorId: null, authorName: 'Deleted user' },
  ]);
});

test('its notices stay, by "Deleted user"', async () => {
  const { staff, addColleague } = await newDepartment();
  const colleague = await addColleague();
  const notice = await colleague.postFile();

  await colleague.delete('/me');

  expect(await staff.board()).toEqual([{ ...notice, authorId: null, authorName: 'Deleted user' }]);
});

test('an owner must first transfer or delete the department', async () => {
  const { staff } = await newDepartment();

  expect(await refusalOf(staff.delete('/me'))).toMatchObject({
    status: 409,
    code: 'owner_must_transfer',
  });
});

test('counters stay exact when accounts are deleted while they move', async () => {
  const { staff, addStudents } = await newDepartment();
  const notices = await inParallel(4, () => staff.postNotice());
  const [staying, leaving] = [await addStudents(8), await addStudents(8)];
  const engageWithAll = (student) => Promise.all(notices.map((notice) => engage(student, notice)));
  await Promise.all(leaving.flatMap((student) => notices.slice(1).map(student.view)));

  await Promise.all([
    Promise.allSettled(leaving.map(engageWithAll)),
    ...leaving.map((student) => student.delete('/me')),
    ...staying.map(engageWithAll),
  ]);

  expect(await staff.board()).toMatchObject(notices.map(() => countsOf(staying.length)));
});
