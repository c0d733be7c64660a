import { joinLink, readJoinCode } from '@pinweek/contract';
import { describe, expect, test } from 'vitest';
import {
  boardWithNotice,
  emptyBoard,
  inParallel,
  newDepartment,
  newUser,
  refusalOf,
  signIn,
} from '../testing';

describe('codes', () => {
  test('a new department has a readable one for each space', async () => {
    const { staff, path } = await newDepartment();

    const { codes } = await staff.get(`${path}/codes`);

    expect(codes.map(({ space }) => space)).toEqual(['ug', 'pg', 'alumni']);
    for (const { code } of codes) expect(readJoinCode(code)).toBe(code);
  });

  test('a preview names the department and space without joining', async () => {
    const { codeFor } = await newDepartment();
    const user = await newUser();

    const preview = await user.post('/join/preview', { code: await codeFor('pg') });

    expect(preview).toMatchObject({ departmentName: 'Physics', space: 'pg' });
    expect(await user.me()).toMatchObject({ departmentId: null });
  });

  test('a regenerated one is no longer valid', async () => {
    const { staff, path, codeFor } = await newDepartment();
    const [oldCode, user] = [await codeFor('ug'), await newUser()];

    await staff.post(`${path}/codes/ug/regenerate`);

    expect(await refusalOf(user.join(oldCode))).toEqual({
      status: 410,
      code: 'join_code_replaced',
      message: 'This code is no longer valid — ask staff for a new one.',
    });
  });

  test("regenerating keeps the members and the other spaces' codes", async () => {
    const { staff, path, codeFor } = await emptyBoard();
    const pgCode = await codeFor('pg');

    const fresh = await staff.post(`${path}/codes/ug/regenerate`);

    expect(fresh).toEqual({ space: 'ug', code: await codeFor('ug'), memberCount: 1 });
    expect(await codeFor('pg')).toBe(pgCode);
  });

  test('a colleague who is showing the old one hears of the new', async () => {
    const { staff, path, addColleague } = await newDepartment();
    const phone = await (await addColleague()).listen();

    await staff.post(`${path}/codes/ug/regenerate`);

    expect(await phone.allHeard()).toEqual([{ type: 'department.changed' }]);
  });

  test('parallel regenerations leave one active code a space', async () => {
    const { staff, path } = await newDepartment();

    await inParallel(6, () => staff.post(`${path}/codes/ug/regenerate`));

    expect((await staff.get(`${path}/codes`)).codes).toHaveLength(3);
  });

  test('an unknown one is not found', async () => {
    const user = await newUser();

    expect(await refusalOf(user.join('ABCDEFGHJK'))).toMatchObject({ status: 404 });
  });
});

describe('joining', () => {
  test('takes a pasted link in any case', async () => {
    const { codeFor } = await newDepartment();
    const user = await newUser();

    const joined = await user.join(` ${joinLink(await codeFor('pg')).toLowerCase()}\n`);

    expect(joined).toMatchObject({ departmentName: 'Physics', space: 'pg' });
  });

  test('makes a student even of somebody who picked staff', async () => {
    const { addStudent } = await newDepartment();

    const user = await addStudent('ug', { role: 'staff' });

    expect(await user.me()).toMatchObject({ role: 'student' });
    expect(await refusalOf(user.postNotice())).toMatchObject({ status: 403 });
  });

  test('needs a name', async () => {
    const { codeFor } = await newDepartment();
    const nameless = await signIn();

    const refusal = await refusalOf(nameless.join(await codeFor('ug')));

    expect(refusal.message).toBe('Add your name to your profile first.');
  });

  test("changes nothing for the department's own staff", async () => {
    const { addColleague, codeFor } = await newDepartment();
    const colleague = await addColleague();
    const before = await colleague.me();

    expect(await colleague.join(await codeFor('ug'), { leaveCurrent: true })).toEqual(before);
  });

  test('a second time is harmless', async () => {
    const { student, codeFor } = await emptyBoard();

    expect(await student.join(await codeFor('ug'))).toMatchObject({ space: 'ug' });
  });

  test('another department waits for leaving to be confirmed', async () => {
    const { student } = await emptyBoard();
    const code = await (await newDepartment('Chemistry')).codeFor('pg');

    expect(await refusalOf(student.join(code))).toMatchObject({ status: 409, code: 'leave_first' });
    expect(await student.join(code, { leaveCurrent: true })).toMatchObject({
      departmentName: 'Chemistry',
    });
  });

  test('another space of the same department waits for it too', async () => {
    const { student, codeFor } = await emptyBoard();
    const code = await codeFor('alumni');

    expect(await refusalOf(student.join(code))).toMatchObject({ status: 409, code: 'leave_first' });
    expect(await student.join(code, { leaveCurrent: true })).toMatchObject({ space: 'alumni' });
  });

  test('elsewhere is refused to an owner', async () => {
    const { staff } = await newDepartment();
    const code = await (await newDepartment('Chemistry')).codeFor('pg');

    const refusal = await refusalOf(staff.join(code, { leaveCurrent: true }));

    expect(refusal.code).toBe('owner_must_transfer');
  });
});

describe('leaving', () => {
  test('ends access to the notices', async () => {
    const { student, notice } = await boardWithNotice();

    expect(await student.post('/leave')).toMatchObject({ departmentId: null, space: null });
    expect(await refusalOf(student.open(notice))).toMatchObject({ status: 404 });
  });

  test('is refused to an owner', async () => {
    const { staff } = await newDepartment();

    expect(await refusalOf(staff.post('/leave'))).toMatchObject({ code: 'owner_must_transfer' });
  });
});
