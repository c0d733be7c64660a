import { expect, test } from 'vitest';
import {
  boardWithNotice,
  db,
  eventually,
  httpClient,
  lastCodeFor,
  newEmail,
  refusalOf,
  serverOnEmptyDatabase,
} from '../testing';

test('lengths count characters on a database made with no encoding, as a bare install does', async () => {
  const server = await serverOnEmptyDatabase("ENCODING 'SQL_ASCII' LOCALE 'C'");
  const [visitor, email] = [httpClient(null, server), newEmail()];
  await visitor.post('/auth/request-code', { email });
  const { token } = await visitor.post('/auth/verify', { email, code: lastCodeFor(email) });
  const profile = { displayName: 'é'.repeat(60) };

  expect(await httpClient(token, server).patch('/me', profile)).toMatchObject(profile);
});

function somebodyWaitsForALock() {
  const waiting = `
    SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  return eventually(async () => expect(await db.run(waiting)).toBe(1));
}

test('a reaction that deadlocks with the deletion of its notice is told that it has gone', async () => {
  const { student, notice } = await boardWithNotice();
  await student.react(notice, '👍');

  let reaction;
  await db.transaction(async (tx) => {
    await tx.run(`SELECT FROM notices WHERE id = $1 FOR UPDATE`, [notice.id]);
    reaction = refusalOf(student.react(notice, '✅'));
    await somebodyWaitsForALock();
    await tx.run(`DELETE FROM notices WHERE id = $1`, [notice.id]);
  });

  expect(await reaction).toMatchObject({ status: 404 });
});
