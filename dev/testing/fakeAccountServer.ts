/** The account routes in memory, so that a sign-in test decides what the server says. */
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

export const EMAILED_CODE = '048159';

const NEW_USER = {
  id: 'user-1',
  displayName: null,
  role: null,
  departmentId: null,
  departmentName: null,
  space: null,
  isOwner: false,
  pushEnabled: true,
  phone: null,
  memberNumber: null,
  membershipChange: null,
};

export async function startFakeAccountServer() {
  const codeRequests: string[] = [];
  let user = null;
  let nextReply = null;

  const routes = {
    'POST /auth/request-code': ({ email }) => {
      codeRequests.push(email);
      return [204];
    },
    'POST /auth/verify': ({ email, code }) => {
      if (code !== EMAILED_CODE)
        return [401, { code: 'wrong_code', message: 'That code is wrong.' }];
      user ??= { ...NEW_USER, email };
      return [200, { token: 'fake-token', user }];
    },
    'POST /auth/sign-out': () => [204],
    'GET /me': () => [200, user],
    'PATCH /me': (changes) => [200, Object.assign(user, changes)],
    'GET /me/invitations': () => [200, { invitations: [] }],
  };

  const server = createServer(async (request, response) => {
    const sent = request.method === 'GET' ? {} : await json(request);
    const [status, body] = nextReply ?? routes[`${request.method} ${request.url}`]?.(sent) ?? [404];
    nextReply = null;
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();

  return {
    url: `http://127.0.0.1:${port}`,
    codeRequests,
    user: () => user,
    replyOnceWith: (status: number, body: object | string) => void (nextReply = [status, body]),
    start: () => once(server.listen(port, '127.0.0.1'), 'listening'),
    stop: () => server.close().closeAllConnections(),
  };
}
