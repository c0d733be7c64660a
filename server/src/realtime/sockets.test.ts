import { HEARTBEAT_INTERVAL_MS } from '@pinweek/contract';
import { afterEach, expect, test, vi } from 'vitest';
import {
  anotherServer,
  boardWithNotice,
  changesDelivered,
  db,
  newUser,
  openSocket,
  server,
} from '../testing';
import { CHANGES_CHANNEL } from './changes';

const DROPPED = 1006;
const TOO_BIG = 1009;

afterEach(() => vi.useRealTimers());

async function socketWithHeartbeatOnDemand(options) {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const user = (await newUser()).through(await anotherServer());
  const phone = await user.listen(options);

  function nextHeartbeat() {
    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
    return phone.allHeard();
  }
  return { phone, nextHeartbeat };
}

test.for([null, 'invented'])('a handshake with the token %j gets 401', async (token) => {
  await expect(openSocket(token, server)).rejects.toThrow('401');
});

test('there is no socket at another path', async () => {
  const { token } = await newUser();

  await expect(openSocket(token, { url: `${server.url}/other` })).rejects.toThrow('404');
});

test('an oversized frame closes the socket', async () => {
  const phone = await (await newUser()).listen();

  phone.socket.send('x'.repeat(1025));

  expect(await phone.closed).toBe(TOO_BIG);
});

test('a socket that answers pings keeps getting heartbeats', async () => {
  const { nextHeartbeat } = await socketWithHeartbeatOnDemand();

  await nextHeartbeat();

  expect(await nextHeartbeat()).toEqual([{ type: 'heartbeat' }, { type: 'heartbeat' }]);
});

test('a socket that answers no ping is dropped', async () => {
  const { phone, nextHeartbeat } = await socketWithHeartbeatOnDemand({ autoPong: false });

  await nextHeartbeat();
  await nextHeartbeat();

  expect(await phone.closed).toBe(DROPPED);
});

test('a socket that stops reading is dropped rather than queued for', async () => {
  const { student, notice } = await boardWithNotice({ body: '🔭'.repeat(5000) });
  const phone = await student.listen();
  phone.socket.pause();

  // 30 MB of events, which is more than the system's own buffers take.
  const edit = { type: 'notice.updated', noticeId: notice.id, formerSpaces: [] };
  await db.run(
    `SELECT pg_notify($1, ($2::jsonb || jsonb_build_object('serial', serial))::text)
     FROM generate_series(1, 1500) serial`,
    [CHANGES_CHANNEL, edit],
  );
  await changesDelivered(server);
  phone.socket.resume();

  expect(await phone.closed).toBe(DROPPED);
});
