import { describe, expect, test } from 'vitest';
import { boardWithNotice, emptyBoard, newDepartment, refusalOf } from '../testing';

const listMembers = ({ staff, path }, query) =>
  staff.get(`${path}/members?${new URLSearchParams(query)}`);

const namesIn = (page) => page.members.map((member) => member.displayName);

describe('the list', () => {
  test("shows a space's members with their contact details", async () => {
    const physics = await emptyBoard();
    const profile = { displayName: 'Mira', phone: '+44 7700 900123', memberNumber: 'PH24001' };
    const { id, email } = await physics.addStudent('pg', profile);

    expect(await listMembers(physics, { group: 'pg' })).toEqual({
      members: [{ ...profile, id, email, role: 'student', space: 'pg', isOwner: false }],
      nextCursor: null,
    });
  });

  test('marks the owner among the staff', async () => {
    const physics = await emptyBoard();
    await physics.addColleague();

    expect((await listMembers(physics, { group: 'staff' })).members).toMatchObject([
      { displayName: 'Dr Lind', isOwner: false },
      { displayName: 'Dr Rao', isOwner: true },
    ]);
  });

  test('is sorted by name, whatever the case and accents', async () => {
    const physics = await newDepartment();
    for (const displayName of ['Zoe', 'Émile', 'anna'])
      await physics.addStudent('ug', { displayName });

    expect(namesIn(await listMembers(physics, { group: 'ug' }))).toEqual(['anna', 'Émile', 'Zoe']);
  });

  test.for(['chloe', "O'BRIEN chl", 'ph24/7', 'ÉPH24', '7700900123', '7700-900123'])(
    'is searched by %j',
    async (q) => {
      const physics = await emptyBoard();
      await physics.addStudent('ug', {
        displayName: 'Chloé O’Brien',
        memberNumber: 'ÉPH24/77',
        phone: '+44 7700\u2011900123',
      });

      expect(namesIn(await listMembers(physics, { group: 'ug', q }))).toEqual(['Chloé O’Brien']);
    },
  );

  test('pages through namesakes without losing or repeating one', async () => {
    const physics = await newDepartment();
    const students = await physics.addStudents(52);

    const first = await listMembers(physics, { group: 'ug' });
    const second = await listMembers(physics, { group: 'ug', cursor: first.nextCursor });

    const listed = [...first.members, ...second.members];
    expect(listed.map(({ id }) => id)).toEqual(students.map(({ id }) => id).sort());
    expect(second.nextCursor).toBeNull();
  });

  test.for([
    ['deletes their account', (member) => member.delete('/me')],
    ['changes their name', (member) => member.patch('/me', { displayName: 'Zoe' })],
  ])('keeps its place when the last member of a page %s', async ([, change]) => {
    const physics = await newDepartment();
    const students = await physics.addStudents(52);
    const first = await listMembers(physics, { group: 'ug' });
    const nextPage = () => listMembers(physics, { group: 'ug', cursor: first.nextCursor });
    const rest = (await nextPage()).members;

    await change(students.find(({ id }) => id === first.members.at(-1).id));

    expect((await nextPage()).members.slice(0, 2)).toEqual(rest);
  });

  test('refuses a page marker that it did not give', async () => {
    const request = listMembers(await newDepartment(), { group: 'ug', cursor: 'nonsense' });

    expect(await refusalOf(request)).toMatchObject({ status: 400 });
  });
});

describe('moving', () => {
  test("gives a student the other space's board", async () => {
    const { student, notice, move } = await boardWithNotice({ spaces: ['alumni'] });

    expect(await move(student, 'alumni')).toMatchObject({ id: student.id, space: 'alumni' });
    expect(await student.board()).toEqual([notice]);
  });

  test('tells the student why', async () => {
    const { student, move } = await emptyBoard();

    await move(student, 'pg');

    expect((await student.me()).membershipChange).toMatchObject({ reason: 'moved' });
  });

  test('cannot turn staff into a student', async () => {
    const { addColleague, move } = await newDepartment();

    expect(await refusalOf(move(await addColleague(), 'ug'))).toMatchObject({ status: 403 });
  });
});

describe('removing', () => {
  test('tells the student why', async () => {
    const { student, remove } = await emptyBoard();

    await remove(student);

    expect(await student.me()).toMatchObject({
      departmentId: null,
      membershipChange: { reason: 'removed', departmentName: 'Physics' },
    });
  });

  test.for(['ug', 'pg'])('bars a return with the %s code of the time', async (space) => {
    const { student, remove, codeFor } = await emptyBoard();

    await remove(student);

    expect(await refusalOf(student.join(await codeFor(space)))).toMatchObject({
      status: 403,
      message: 'You were removed from Physics. Ask staff for a new code.',
    });
  });

  test('is forgotten once they return with a newer code', async () => {
    const { staff, student, path, remove, codeFor } = await emptyBoard();
    await remove(student);
    const { code } = await staff.post(`${path}/codes/ug/regenerate`);

    await student.join(code);

    const graduate = await student.join(await codeFor('alumni'), { leaveCurrent: true });
    expect(graduate).toMatchObject({ space: 'alumni', membershipChange: null });
  });

  test('ends an invitation that they had waiting', async () => {
    const { student, invite, remove } = await emptyBoard();
    await invite(student.email);

    await remove(student);

    expect(await student.get('/me/invitations')).toEqual({ invitations: [] });
  });

  test('a colleague takes away their rights, even over their own notices', async () => {
    const { addColleague, remove } = await newDepartment();
    const colleague = await addColleague();
    const notice = await colleague.postNotice();

    await remove(colleague);

    expect(await refusalOf(colleague.deleteNotice(notice))).toMatchObject({ status: 404 });
  });

  test('staff is for the owner alone', async () => {
    const { path, addColleague } = await newDepartment();
    const [one, other] = [await addColleague(), await addColleague()];

    expect(await refusalOf(one.delete(`${path}/members/${other.id}`))).toMatchObject({
      status: 403,
    });
  });

  test('themselves is refused to the owner', async () => {
    const { staff, remove } = await newDepartment();

    expect(await refusalOf(remove(staff))).toMatchObject({ status: 403 });
  });

  test("cannot reach another department's student", async () => {
    const { remove } = await newDepartment('Chemistry');
    const { student } = await emptyBoard();

    expect(await refusalOf(remove(student))).toMatchObject({ status: 404 });
  });
});
