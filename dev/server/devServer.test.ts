import { once } from 'node:events';
import { afterAll, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { TEST_CODE, TEST_LOGINS } from './testLogins';
import { startThrowawayServer } from './throwawayServer';

const server = await startThrowawayServer();
afterAll(server.close);

function post(path, body) {
  const headers = { 'content-type': 'application/json' };
  return fetch(server.url + path, { method: 'POST', headers, body: JSON.stringify(body) });
}

async function signInAsTestLogin(email) {
  await post('/auth/request-code', { email });
  const reply = await post('/auth/verify', { email, code: TEST_CODE });
  return reply.json();
}

async function openSocketWithCookie(origin) {
  const { token } = await signInAsTestLogin(TEST_LOGINS.ug);
  const headers = { cookie: `theme=light; pinweek_preview_token=${token}` };
  const socket = new WebSocket(`${server.url}/events`, { origin, headers });
  await once(socket, 'open');
  return socket;
}

test('a test login signs in with the fixed code, however often', async () => {
  for (let time = 0; time < 7; time++) {
    expect(await signInAsTestLogin(TEST_LOGINS.staff)).toHaveProperty('token');
  }
});

test('any other address signs in with the code in its inbox', async () => {
  const email = 'visitor@example.edu';
  await post('/auth/request-code', { email });

  const { code } = await (await fetch(`${server.url}/dev/inbox/${email}`)).json();

  expect((await post('/auth/verify', { email, code })).status).toBe(200);
});

test('the preview opens the socket with its cookie', async () => {
  const socket = await openSocketWithCookie('http://localhost:8082');

  expect(socket.readyState).toBe(WebSocket.OPEN);
});

test("another site cannot use the preview's cookie", async () => {
  await expect(openSocketWithCookie('https://localhost.example.com')).rejects.toThrow('401');
});
