import { expect, test } from 'vitest';
import { anotherServer, httpClient, newUser } from '../testing';

async function triesLeft(client, path, forwardedFor = '192.0.2.1') {
  const reply = await client.fetch(path, {
    method: 'POST',
    headers: { 'x-forwarded-for': forwardedFor },
  });
  return Number(reply.headers.get('x-ratelimit-remaining'));
}

test.for(['/auth/request-code', '/auth/verify', '/join/preview', '/join'])(
  '%s has room for a hall of 500 behind one address, with mistakes',
  async (path) => {
    const user = await newUser();

    expect(await triesLeft(user, path)).toBeGreaterThan(500 * 8);
  },
);

test('a caller cannot shed their count by claiming another address', async () => {
  const client = httpClient(null, await anotherServer());

  const first = await triesLeft(client, '/auth/verify', '192.0.2.1');

  expect(await triesLeft(client, '/auth/verify', '192.0.2.2')).toBe(first - 1);
});

test('behind a trusted proxy, each address has its own count', async () => {
  const client = httpClient(null, await anotherServer({ settings: { trustProxy: 1 } }));

  const first = await triesLeft(client, '/auth/verify', '192.0.2.1');

  expect(await triesLeft(client, '/auth/verify', '192.0.2.2')).toBe(first);
});
