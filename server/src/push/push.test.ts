import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { age, boardWithNotice, emptyBoard, signIn } from '../testing';

const register = (user, token = randomUUID()) => user.put('/push/registration', { token });
const missedBy = async (user) => (await user.get('/push/missed')).pushes;

async function registeredBoard() {
  const board = await emptyBoard();
  await register(board.student);
  return board;
}

/** Resolves to a function that gives what was pushed to a running app, and to a closed one. */
async function watchPushes(user) {
  const phone = await user.listen();
  return async () => ({
    running: (await phone.allHeard('push')).map((event) => event.push),
    closed: await missedBy(user),
  });
}

const NO_PUSH = { running: [], closed: [] };

test('a registered phone in a target space is pushed a new notice once', async () => {
  const { staff, student } = await emptyBoard();
  const pushes = await watchPushes(student);
  await register(student);

  const { id, createdAt, expiresAt } = await staff.postNotice({ title: 'Lab moved' });
  await staff.postNotice({ id });

  const push = {
    noticeId: id,
    title: 'Lab moved',
    authorName: 'Dr Rao',
    departmentName: 'Physics',
    createdAt,
    expiresAt,
  };
  expect(await pushes()).toEqual({ running: [push], closed: [push] });
});

describe('nothing is pushed to a student who', () => {
  const reasons = {
    'is in another space': ({ student, move }) => move(student, 'pg'),
    'turned push off': ({ student }) => student.patch('/me', { pushEnabled: false }),
    'unregistered the phone': ({ student }) => student.delete('/push/registration'),
    'left the department': ({ student }) => student.post('/leave'),
  };

  test.for(Object.keys(reasons))('%s', async (reason) => {
    const board = await registeredBoard();
    const pushes = await watchPushes(board.student);
    await reasons[reason](board);

    await board.staff.postNotice({ spaces: ['ug'] });

    expect(await pushes()).toEqual(NO_PUSH);
  });
});

test("nothing is pushed to a student's other, unregistered phone", async () => {
  const { staff, student } = await registeredBoard();
  const pushes = await watchPushes(await signIn(student.email));

  await staff.postNotice();

  expect(await pushes()).toEqual(NO_PUSH);
});

test('nothing is pushed to the author', async () => {
  const { staff } = await emptyBoard();
  await register(staff);
  const pushes = await watchPushes(staff);

  await staff.postNotice();

  expect(await pushes()).toEqual(NO_PUSH);
});

test("staff are pushed a colleague's notice", async () => {
  const { staff, addColleague } = await emptyBoard();
  await register(staff);
  const pushes = await watchPushes(staff);
  const colleague = await addColleague();

  const { id } = await colleague.postNotice();

  expect(await pushes()).toMatchObject({ running: [{ noticeId: id }], closed: [{ noticeId: id }] });
});

test('an edit pushes nothing, even to a space that it adds', async () => {
  const { staff, student } = await registeredBoard();
  const notice = await staff.postNotice({ spaces: ['pg'] });
  const pushes = await watchPushes(student);

  await staff.edit(notice, { spaces: ['ug', 'pg'] });

  expect(await pushes()).toEqual(NO_PUSH);
});

describe('a notice is not missed if it went up before', () => {
  test('the phone registered', async () => {
    const { student } = await boardWithNotice();

    await register(student);

    expect(await missedBy(student)).toEqual([]);
  });

  test('the user came into its space', async () => {
    const { staff, student, move } = await registeredBoard();
    await staff.postNotice({ spaces: ['pg'] });

    await move(student, 'pg');

    expect(await missedBy(student)).toEqual([]);
  });

  test('push was turned back on', async () => {
    const { staff, student } = await registeredBoard();
    await student.patch('/me', { pushEnabled: false });
    await staff.postNotice();

    await student.patch('/me', { pushEnabled: true });

    expect(await missedBy(student)).toEqual([]);
  });
});

test('a notice is no longer missed once it is opened, deleted or expired', async () => {
  const { staff, student } = await registeredBoard();

  await student.view(await staff.postNotice());
  await staff.deleteNotice(await staff.postNotice());
  await age(await staff.postNotice(), '7 days');

  expect(await missedBy(student)).toEqual([]);
});

test('registering the same token again at launch loses no missed notice', async () => {
  const { staff, student } = await emptyBoard();
  const token = randomUUID();
  await register(student, token);
  await staff.postNotice();

  await register(student, token);

  expect(await missedBy(student)).toHaveLength(1);
});
