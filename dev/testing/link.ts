import { once } from 'node:events';
import net, { type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

export type Link = Awaited<ReturnType<typeof openLink>>;

/**
 * A phone's connection to the server, which a test can cut. Requests, transfers and the socket
 * then break as they do when a real network goes.
 */
export async function openLink(serverUrl: string) {
  const server = new URL(serverUrl);
  const connections = new Set<Socket>();
  let isUp = true;

  const relay = net.createServer({ noDelay: true }, (phone) => {
    if (!isUp) return void phone.destroy();
    connections.add(phone);
    const onward = net.connect({ host: server.hostname, port: Number(server.port), noDelay: true });
    pipeline(phone, onward, phone, () => connections.delete(phone));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  function cut() {
    isUp = false;
    connections.forEach((connection) => connection.destroy());
  }

  return {
    url: `http://127.0.0.1:${(relay.address() as AddressInfo).port}`,
    cut,
    restore() {
      isUp = true;
    },
    close() {
      cut();
      relay.close();
    },
  };
}
