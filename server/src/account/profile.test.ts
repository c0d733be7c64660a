import { expect, test } from 'vitest';
import { emptyBoard, newUser, refusalOf } from '../testing';

test('a change is stored, and leaves the other fields alone', async () => {
  const user = await newUser({ displayName: 'Mira', memberNumber: 'PH24001' });

  const reply = await user.patch('/me', { phone: '+44 7700 900123' });

  expect(reply).toMatchObject({
    displayName: 'Mira',
    memberNumber: 'PH24001',
    phone: '+44 7700 900123',
  });
  expect(await user.me()).toEqual(reply);
});

test.for(['', '  ', null])('a phone number is cleared by %j', async (phone) => {
  const user = await newUser({ phone: '+44 7700 900123' });

  expect(await user.patch('/me', { phone })).toMatchObject({ phone: null });
});

test('a name may be 60 characters that each take two code units', async () => {
  const displayName = '𠮷'.repeat(60);

  const user = await newUser({ displayName });

  expect(await user.me()).toMatchObject({ displayName });
});

test('the role can change outside a department', async () => {
  const user = await newUser({ role: 'student' });

  expect(await user.patch('/me', { role: 'staff' })).toMatchObject({ role: 'staff' });
});

test('a student cannot make themselves staff of their department', async () => {
  const { student } = await emptyBoard();

  expect(await refusalOf(student.patch('/me', { role: 'staff' }))).toMatchObject({ status: 403 });
});

test('membership and email cannot be set through the profile', async () => {
  const { department } = await emptyBoard();
  const user = await newUser({ role: 'staff' });
  const before = await user.me();

  await user.patch('/me', { departmentId: department.id, isOwner: true, email: 'x@example.edu' });

  expect(await user.me()).toEqual(before);
});
