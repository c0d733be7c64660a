import { describe, expect, test } from 'vitest';
import {
  boardWithComment,
  db,
  emptyBoard,
  newDepartment,
  newUser,
  refusalOf,
  tally,
} from '../testing';

describe('transferring ownership', () => {
  test('makes the colleague the owner, and tells them why', async () => {
    const { staff, path, addColleague } = await newDepartment();
    const colleague = await addColleague();

    const former = await staff.post(`${path}/transfer`, { userId: colleague.id });

    expect(former).toMatchObject({ isOwner: false, role: 'staff', departmentName: 'Physics' });
    expect(await colleague.me()).toMatchObject({
      isOwner: true,
      membershipChange: { reason: 'madeOwner' },
    });
  });

  test('cannot go to a student', async () => {
    const { staff, student, path } = await emptyBoard();

    const refusal = await refusalOf(staff.post(`${path}/transfer`, { userId: student.id }));

    expect(refusal.status).toBe(403);
  });

  test("cannot go to another department's staff", async () => {
    const { staff, path } = await newDepartment();
    const { staff: chemist } = await newDepartment('Chemistry');

    const refusal = await refusalOf(staff.post(`${path}/transfer`, { userId: chemist.id }));

    expect(refusal.status).toBe(404);
  });

  test('lets the former owner delete their account while the board carries on', async () => {
    const { staff, student, path, addColleague } = await emptyBoard();
    const colleague = await addColleague();
    await staff.post(`${path}/transfer`, { userId: colleague.id });

    await staff.delete('/me');

    const notice = await colleague.postNotice();
    expect(await student.board()).toEqual([notice]);
  });

  test('and the colleague leaving at that moment cannot both succeed', async () => {
    const { staff, path, addColleague } = await newDepartment();
    const colleague = await addColleague();

    const replies = await Promise.all([
      staff.send('POST', `${path}/transfer`, { userId: colleague.id }),
      colleague.send('POST', '/leave'),
    ]);

    expect(tally(replies)).toBeOneOf([
      { 200: 1, 404: 1 },
      { 200: 1, 409: 1 },
    ]);
  });
});

describe('deleting a department', () => {
  test('needs its name', async () => {
    const { staff, path } = await newDepartment();

    const refusal = await refusalOf(staff.delete(path, { name: 'Chemistry' }));

    expect(refusal.status).toBe(400);
    expect(await staff.get(path)).toMatchObject({ name: 'Physics' });
  });

  test("takes the name as a phone's keyboard types it", async () => {
    const { staff, path } = await newDepartment("King's Physics");

    const owner = await staff.delete(path, { name: 'King’s physics ' });

    expect(owner).toMatchObject({ departmentId: null, isOwner: false, membershipChange: null });
  });

  test('tells its members why they are out', async () => {
    const { staff, student, path } = await emptyBoard();
    const phone = await student.listen();

    await staff.delete(path, { name: 'Physics' });

    await phone.hears('account.changed');
    expect(await student.me()).toMatchObject({
      departmentId: null,
      space: null,
      membershipChange: { reason: 'departmentDeleted', departmentName: 'Physics' },
    });
  });

  test('takes its notices and comments with it', async () => {
    const { staff, classmate, path, notice, comment } = await boardWithComment();
    await Promise.all([
      classmate.view(notice),
      classmate.react(notice, '👍'),
      classmate.report(comment),
    ]);

    await staff.delete(path, { name: 'Physics' });

    expect(await db.rows(`SELECT FROM notices WHERE id = $1`, [notice.id])).toEqual([]);
    expect(await db.rows(`SELECT FROM comments WHERE id = $1`, [comment.id])).toEqual([]);
  });

  test('ends its codes and invitations', async () => {
    const { staff, path, codeFor, invite } = await newDepartment();
    const [code, outsider] = [await codeFor('ug'), await newUser()];
    await invite(outsider.email);

    await staff.delete(path, { name: 'Physics' });

    expect(await refusalOf(outsider.join(code))).toMatchObject({ status: 404 });
    expect(await outsider.get('/me/invitations')).toEqual({ invitations: [] });
  });
});
