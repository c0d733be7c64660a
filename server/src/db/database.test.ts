import { expect, test } from 'vitest';
import { db, httpClient, lastCodeFor, newEmail, serverOnEmptyDatabase } from '../testing';

test('lengths count characters on a database made with no encoding, as a bare install does', async () => {
  const server = await serverOnEmptyDatabase("ENCODING 'SQL_ASCII' LOCALE 'C'");
  const [visitor, email] = [httpClient(null, server), newEmail()];
  await visitor.post('/auth/request-code', { email });
  const { token } = await visitor.post('/auth/verify', { email, code: lastCodeFor(email) });
  const profile = { displayName: 'é'.repeat(60) };

  expect(await httpClient(token, server).patch('/me', profile)).toMatchObject(profile);
});

test('a statement that loses a deadlock runs again', async () => {
  await db.run(`CREATE SEQUENCE tries`);

  await db.run(`DO $$ BEGIN IF nextval('tries') = 1 THEN RAISE deadlock_detected; END IF; END $$`);

  expect(await db.one(`SELECT last_value::int AS tries FROM tries`)).toEqual({ tries: 2 });
});
