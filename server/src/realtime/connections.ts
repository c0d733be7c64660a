import type { Actor, ServerEvent } from '@pinweek/contract';
import type { WebSocket } from 'ws';

/** A phone that is this far behind has stalled. It refetches when it connects again. */
const MAX_UNSENT_BYTES = 256 * 1024;

/** Who is behind a socket. */
export interface Listener extends Actor {
  sessionId: string;
  wantsPush: boolean;
}

export interface Connection {
  socket: WebSocket;
  listener: Listener;
}

function createIndex() {
  const groups = new Map<string | null, Set<Connection>>();
  return {
    get: (key: string) => [...(groups.get(key) ?? [])],
    add(key: string | null, connection: Connection) {
      const group = groups.get(key) ?? new Set();
      groups.set(key, group.add(connection));
    },
    remove(key: string | null, connection: Connection) {
      const wasThere = groups.get(key)?.delete(connection) ?? false;
      if (groups.get(key)?.size === 0) groups.delete(key);
      return wasThere;
    },
  };
}

/** This process's open sockets, so that an event costs nothing outside its department. */
export function createConnections() {
  const byDepartment = createIndex();
  const byUser = createIndex();

  function add(connection: Connection) {
    byDepartment.add(connection.listener.departmentId, connection);
    byUser.add(connection.listener.id, connection);
  }

  function remove(connection: Connection) {
    byDepartment.remove(connection.listener.departmentId, connection);
    return byUser.remove(connection.listener.id, connection);
  }

  function update(connection: Connection, listener: Listener) {
    const isStillOpen = remove(connection);
    connection.listener = listener;
    if (isStillOpen) add(connection);
  }

  return { add, remove, update, inDepartment: byDepartment.get, ofUser: byUser.get };
}

export type Connections = ReturnType<typeof createConnections>;

/** The event is serialised once, however many hear it. */
export function send(recipients: Connection[], event: ServerEvent): void {
  const message = Buffer.from(JSON.stringify(event));
  for (const { socket } of recipients) {
    if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
    else socket.send(message, { binary: false });
  }
}
