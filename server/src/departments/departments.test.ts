import { expect, test } from 'vitest';
import { inParallel, newDepartment, newUser, refusalOf, tally } from '../testing';

test('whoever creates a department owns it', async () => {
  const { staff, department } = await newDepartment('  Physics ');

  expect(department).toMatchObject({ name: 'Physics', ownerId: staff.id, staffIds: [staff.id] });
  expect(await staff.me()).toMatchObject({
    departmentId: department.id,
    isOwner: true,
    space: null,
  });
});

test('a student cannot create one', async () => {
  const student = await newUser({ role: 'student' });

  expect(await refusalOf(student.post('/departments', { name: 'Physics' }))).toMatchObject({
    status: 403,
  });
});

test('a double tap creates one department', async () => {
  const staff = await newUser({ role: 'staff' });

  const replies = await inParallel(4, () =>
    staff.send('POST', '/departments', { name: 'Physics' }),
  );

  expect(tally(replies)).toEqual({ 201: 1, 409: 3 });
});

test('a department counts the members of each space', async () => {
  const { staff, path, addStudents } = await newDepartment();
  await addStudents(2, 'ug');
  await addStudents(1, 'alumni');

  const { spaces } = await staff.get(path);

  expect(spaces).toMatchObject({
    ug: { memberCount: 2 },
    pg: { memberCount: 0 },
    alumni: { memberCount: 1 },
  });
});

test("a space's comment switch leaves the other spaces alone", async () => {
  const { staff, path } = await newDepartment();

  const { spaces } = await staff.patch(`${path}/spaces/pg`, { commentsEnabled: false });

  expect(spaces).toMatchObject({ ug: { commentsEnabled: true }, pg: { commentsEnabled: false } });
});

test('members hear when a comment switch changes', async () => {
  const { staff, path, addStudent } = await newDepartment();
  const phone = await (await addStudent('pg')).listen();

  await staff.patch(`${path}/spaces/pg`, { commentsEnabled: false });

  expect(await phone.allHeard()).toEqual([{ type: 'department.changed' }]);
});
