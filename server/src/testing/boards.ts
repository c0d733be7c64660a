import { newUser } from './people';
import { db } from './server';

/** A department whose owner is `staff`. `path` is its address in the API. */
export async function newDepartment(name = 'Physics') {
  const staff = await newUser({ displayName: 'Dr Rao', role: 'staff' });
  const department = await staff.post('/departments', { name });
  const path = `/departments/${department.id}`;

  async function codeFor(space) {
    const { codes } = await staff.get(`${path}/codes`);
    return codes.find((code) => code.space === space).code;
  }

  async function addStudent(space = 'ug', profile = {}) {
    const student = await newUser(profile);
    await student.join(await codeFor(space));
    return student;
  }

  const addStudents = (count, space = 'ug') => inParallel(count, () => addStudent(space));

  const invite = (email) => staff.post(`${path}/invitations`, { email });
  const move = (member, space) => staff.patch(`${path}/members/${member.id}`, { space });
  const remove = (member) => staff.delete(`${path}/members/${member.id}`);

  async function addColleague(profile = {}) {
    const colleague = await newUser({ displayName: 'Dr Lind', role: 'staff', ...profile });
    const invitation = await invite(colleague.email);
    await colleague.post(`/invitations/${invitation.id}/accept`);
    return colleague;
  }

  return {
    department,
    path,
    staff,
    codeFor,
    addStudent,
    addStudents,
    addColleague,
    invite,
    move,
    remove,
  };
}

/** A department with one UG student. */
export async function emptyBoard() {
  const physics = await newDepartment();
  return { ...physics, student: await physics.addStudent('ug') };
}

/** A department with one UG student and one notice, for UG unless `fields` say otherwise. */
export async function boardWithNotice(fields = {}) {
  const board = await emptyBoard();
  return { ...board, notice: await board.staff.postNotice(fields) };
}

/** As `boardWithNotice`, with a comment by `student` and a `classmate` who can read it. */
export async function boardWithComment() {
  const board = await boardWithNotice();
  const comment = await board.student.comment(board.notice, 'Which room?');
  return { ...board, comment, classmate: await board.addStudent('ug') };
}

/** Makes it as if the notice had been posted that much earlier: `age(notice, '7 days')`. */
export function age(notice, interval) {
  return db.run(
    `UPDATE notices
     SET created_at = created_at - make_interval(secs => extract(epoch FROM $2::interval)),
         expires_at = expires_at - make_interval(secs => extract(epoch FROM $2::interval))
     WHERE id = $1`,
    [notice.id, interval],
  );
}

export function inParallel(count, action) {
  return Promise.all(Array.from({ length: count }, (_, index) => action(index)));
}

/** All the text that the database holds of a notice and its comments. */
export async function storedTextOf(notice) {
  const { text } = await db.one(
    `SELECT concat(title, body, search_text,
                   (SELECT string_agg(text, '') FROM comments WHERE notice_id = $1)) AS text
     FROM notices
     WHERE id = $1`,
    [notice.id],
  );
  return text;
}
