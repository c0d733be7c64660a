import pg from 'pg';
import { afterAll, afterEach, expect, test } from 'vitest';
import { createLog } from '../log';
import {
  anotherServer,
  context,
  db,
  emptyBoard,
  eventually,
  openSocket,
  refusalOf,
  server,
  signedOut,
} from '../testing';
import { startProcess } from '../testing/processes';

const { name } = await db.one(`SELECT current_database() AS name`);
const admin = new pg.Client(context.settings.databaseUrl.replace(name, 'postgres'));
await admin.connect();
afterAll(() => admin.end());

/** Touches only this file's throw-away database. */
function cutConnections() {
  return admin.query(
    `SELECT pg_terminate_backend(pid)
     FROM pg_stat_activity
     WHERE datname = $1 AND application_name = 'pinweek'`,
    [name],
  );
}

async function takeDatabaseDown() {
  await admin.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
  await eventually(async () => expect((await cutConnections()).rows).toEqual([]));
}

async function bringDatabaseBack() {
  await admin.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
  await eventually(() => signedOut.get('/health'));
}

afterEach(bringDatabaseBack);

test('without the database, health, reads and writes get 503', async () => {
  const { student } = await emptyBoard();
  await takeDatabaseDown();

  const requests = [
    signedOut.get('/health'),
    student.board(),
    signedOut.post('/auth/request-code', { email: student.email }),
  ];

  for (const refusal of await Promise.all(requests.map(refusalOf))) {
    expect(refusal).toMatchObject({ status: 503, code: 'unavailable' });
  }
});

test('without the database, a socket is refused with 503', async () => {
  const { student } = await emptyBoard();
  await takeDatabaseDown();

  await expect(openSocket(student.token, server)).rejects.toThrow('503');
});

test('the log says why a socket was refused', async () => {
  const { student } = await emptyBoard();
  const lines = [];
  const log = createLog('error', { write: (line) => lines.push(JSON.parse(line)) });
  const other = await anotherServer({ log });
  await takeDatabaseDown();

  await refusalOf(openSocket(student.token, other));

  expect(lines).toMatchObject([{ path: '/events', err: { message: expect.any(String) } }]);
});

test('a write that is cut half way gets 503 and changes nothing', async () => {
  const { staff } = await emptyBoard();
  const notice = await staff.postNotice();
  const cutWhoeverWaits = `
    SELECT pg_terminate_backend(pid)
    FROM pg_stat_activity
    WHERE datname = $1 AND wait_event_type = 'Lock'`;

  // The lock is held until the edit has failed, so that it cannot finish first.
  const refusal = await db.transaction(async (tx) => {
    await tx.run(`LOCK notices IN SHARE MODE`);
    const edit = refusalOf(staff.edit(notice, { title: 'Lab cancelled' }));
    await eventually(async () => expect(await db.run(cutWhoeverWaits, [name])).toBeGreaterThan(0));
    return edit;
  });

  expect(refusal).toMatchObject({ status: 503 });
  expect(await staff.open(notice)).toEqual(notice);
});

test('sockets are dropped so that phones refetch, and then hear again', async () => {
  const { staff, student } = await emptyBoard();
  const before = await eventually(student.listen);

  await takeDatabaseDown();
  await before.closed;
  await bringDatabaseBack();

  const after = await eventually(student.listen);
  await staff.postNotice();
  expect(await after.allHeard()).toMatchObject([{ type: 'notice.created' }]);
});

test('a server process lives through an outage', async () => {
  const [{ student }, production] = await Promise.all([emptyBoard(), startProcess()]);
  const phone = student.through(production);

  await takeDatabaseDown();
  expect(await refusalOf(phone.board())).toMatchObject({ status: 503 });
  await bringDatabaseBack();

  expect(await phone.board()).toEqual([]);
});
