import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createApp } from './app';
import { sample } from './files/testing/samples';
import { context, emptyBoard, newDepartment, newEmail, newUser, signedOut } from './testing';

/**
 * The status that each caller gets, left to right: signed out; in no department, having picked
 * staff; the owner of another department; a student of another space; a student; staff; the owner.
 * They call in that order on one board, so a route that uses its object up refuses those after.
 */
const TABLE = `
  GET    /health                                   204 204 204 204 204 204 204
  POST   /auth/request-code                        204 204 204 204 204 204 204
  POST   /auth/verify                              401 401 401 401 401 401 401
  POST   /auth/sign-out                            401 204 204 204 204 204 204
  GET    /me                                       401 200 200 200 200 200 200
  PATCH  /me                                       401 200 200 200 200 200 200
  DELETE /me                                       401 204 409 204 204 204 409
  GET    /me/invitations                           401 200 200 200 200 200 200
  POST   /departments                              401 201 409 403 403 409 409
  GET    /departments/:id                          401 404 404 200 200 200 200
  DELETE /departments/:id                          401 404 404 403 403 403 200
  POST   /departments/:id/transfer                 401 404 404 403 403 403 200
  PATCH  /departments/:id/spaces/:space            401 404 404 403 403 200 200
  GET    /departments/:id/codes                    401 404 404 403 403 200 200
  POST   /departments/:id/codes/:space/regenerate  401 404 404 403 403 200 200
  GET    /departments/:id/members                  401 404 404 403 403 200 200
  PATCH  /departments/:id/members/:userId          401 404 404 403 403 200 200
  DELETE /departments/:id/members/:userId          401 404 404 403 403 204 404
  GET    /departments/:id/invitations              401 404 404 403 403 403 200
  POST   /departments/:id/invitations              401 404 404 403 403 403 201
  DELETE /invitations/:id                          401 404 404 403 403 403 204
  POST   /invitations/:id/accept                   401 404 404 404 404 404 404
  POST   /join/preview                             401 200 200 200 200 200 200
  POST   /join                                     401 200 409 409 200 200 200
  POST   /leave                                    401 200 409 200 200 200 409
  GET    /notices                                  401 403 200 403 200 200 200
  POST   /notices                                  401 403 403 403 403 201 201
  GET    /notices/:id                              401 404 404 404 200 200 200
  PATCH  /notices/:id                              401 404 404 404 403 200 200
  DELETE /notices/:id                              401 404 404 404 403 204 404
  POST   /notices/:id/view                         401 404 404 404 204 204 204
  POST   /notices/:id/download                     401 404 404 404 204 204 204
  POST   /notices/:id/reactions                    401 404 404 404 200 200 200
  GET    /notices/:id/comments                     401 404 404 404 200 200 200
  POST   /notices/:id/comments                     401 404 404 404 201 201 201
  GET    /comments/removed                         401 200 200 200 200 200 200
  DELETE /comments/:id                             401 404 404 404 403 204 404
  POST   /comments/:id/report                      401 404 404 404 200 403 403
  POST   /comments/:id/hide                        401 404 404 404 403 200 200
  POST   /comments/:id/restore                     401 404 404 404 403 200 200
  GET    /moderation                               401 403 200 403 403 200 200
  POST   /uploads                                  401 403 201 403 403 201 201
  GET    /files/:key                               401 404 404 404 200 200 200
  GET    /summary                                  401 403 200 200 200 200 200
  PUT    /push/registration                        401 204 204 204 204 204 204
  DELETE /push/registration                        401 204 204 204 204 204 204
  GET    /push/missed                              401 200 200 200 200 200 200
`;

const ROWS = TABLE.trim()
  .split('\n')
  .map((line) => line.trim().split(/ +/));

/** A UG notice with a file and a classmate's comment, and an invitation to a stranger. */
async function setScene() {
  const { department, staff: owner, student, ...physics } = await emptyBoard();
  const [drifter, chemistry, postgraduate, classmate, colleague, notice, invitation, code] =
    await Promise.all([
      newUser({ role: 'staff' }),
      newDepartment('Chemistry'),
      physics.addStudent('pg'),
      physics.addStudent('ug'),
      physics.addColleague(),
      owner.postFile(),
      physics.invite(newEmail()),
      physics.codeFor('ug'),
    ]);
  const comment = await classmate.comment(notice);

  const addressOf = (route) =>
    `${route}?space=ug&group=ug`
      .replace('departments/:id', `departments/${department.id}`)
      .replace('invitations/:id', `invitations/${invitation.id}`)
      .replace('notices/:id', `notices/${notice.id}`)
      .replace('comments/:id', `comments/${comment.id}`)
      .replace(':key', notice.attachment.fileKey)
      .replace(':userId', classmate.id)
      .replace(':space', 'ug');

  /** Routes ignore the fields that they do not know, so one body is valid for them all. */
  const fieldsFor = (route) => ({
    id: randomUUID(),
    email: newEmail(),
    code: route === '/auth/verify' ? '000000' : code,
    name: 'Physics',
    departmentId: department.id,
    userId: colleague.id,
    space: 'pg',
    spaces: ['ug'],
    title: 'Lab moved',
    text: 'Which room?',
    emoji: '👍',
    commentsEnabled: true,
    token: randomUUID(),
  });

  const callers = [signedOut, drifter, chemistry.staff, postgraduate, student, colleague, owner];
  return { callers, addressOf, fieldsFor };
}

function requestFor(method, route, fields) {
  if (method === 'GET') return {};
  if (route === '/uploads') {
    const body = new FormData();
    body.set('file', new Blob([sample('timetable.pdf')]));
    return { method, body };
  }
  return { method, headers: { 'content-type': 'application/json' }, body: JSON.stringify(fields) };
}

test('the table has every route', () => {
  const routes = createApp(context, []).router.stack.flatMap((layer) => layer.route ?? []);

  const served = routes.map(({ stack, path }) => `${stack[0].method.toUpperCase()} ${path}`);

  expect(ROWS.map(([method, route]) => `${method} ${route}`).sort()).toEqual(served.sort());
});

test.for(ROWS)('%s %s answers each kind of caller', async ([method, route, ...expected]) => {
  const { callers, addressOf, fieldsFor } = await setScene();

  const statuses = [];
  for (const caller of callers) {
    const reply = await caller.fetch(addressOf(route), requestFor(method, route, fieldsFor(route)));
    await reply.arrayBuffer();
    statuses.push(String(reply.status));
  }

  expect(statuses).toEqual(expected);
});
