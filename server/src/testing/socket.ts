import { once } from 'node:events';
import { expect, onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';
import { signIn } from './people';

export const eventually = (check) => vi.waitFor(check, { timeout: 30_000, interval: 10 });

/** An open /events socket that closes with the test. `events` is all that it has heard. */
export async function openSocket(token, { url }, options = {}) {
  const headers = token ? { authorization: `Bearer ${token}` } : {};
  const socket = new WebSocket(`${url}/events`, { headers, ...options });
  const events = [];
  const closed = new Promise((resolve) => socket.on('close', resolve));
  socket.on('message', (data) => events.push(JSON.parse(data)));
  await once(socket, 'open');
  onTestFinished(() => socket.terminate());

  const heard = (type) => events.filter((event) => event.type === type);

  /** Waits until the latest event of this type has these fields, and resolves to it. */
  const hears = (type, fields = {}) =>
    eventually(() => {
      const latest = heard(type).at(-1);
      expect(latest, type).toMatchObject({ type, ...fields });
      return latest;
    });

  /** Everything that the changes so far will ever send here, so it can show that nothing came. */
  async function allHeard(type) {
    await changesDelivered({ url });
    socket.ping();
    await Promise.race([once(socket, 'pong'), closed]);
    return type ? heard(type) : events;
  }

  return { socket, events, heard, hears, allHeard, closed };
}

/** A server delivers changes in order: once a new one has arrived, all earlier ones have gone out. */
export async function changesDelivered(server) {
  const bystander = await signIn();
  const phone = await openSocket(bystander.token, server);
  await bystander.patch('/me', {});
  await phone.hears('account.changed');
}
