import { expect, test } from 'vitest';
import { db, httpClient, refusalOf, signedOut, signIn } from '../testing';
import { deleteLapsedSessions } from './sessions';

function stayAway(user, days) {
  return db.run(
    `UPDATE sessions SET last_used_at = last_used_at - make_interval(days => $2) WHERE user_id = $1`,
    [user.id, days],
  );
}

const sessionsOf = (user) => db.rows(`SELECT * FROM sessions WHERE user_id = $1`, [user.id]);

test('an invented token is refused', async () => {
  const refusal = await refusalOf(httpClient('invented').get('/me'));

  expect(refusal).toEqual({ status: 401, code: 'signed_out', message: 'Sign in to continue.' });
});

test('a token in the URL does not count', async () => {
  const { token } = await signIn();

  expect(await refusalOf(signedOut.get(`/me?token=${token}`))).toMatchObject({ status: 401 });
});

test('a token is stored only as a hash', async () => {
  const user = await signIn();

  const [session] = await sessionsOf(user);

  expect(session.token_hash.toString()).not.toContain(user.token);
  expect(session.token_hash.toString('base64url')).not.toContain(user.token);
});

test('signing out ends that session and no other', async () => {
  const phone = await signIn();
  const tablet = await signIn(phone.email);

  await phone.post('/auth/sign-out');

  expect(await refusalOf(phone.me())).toMatchObject({ status: 401 });
  expect(await tablet.me()).toMatchObject({ id: phone.id });
});

test('a session lapses after 180 days without use', async () => {
  const user = await signIn();

  await stayAway(user, 180);

  expect(await refusalOf(user.me())).toMatchObject({ status: 401 });
});

test('using a session starts its 180 days again', async () => {
  const user = await signIn();
  await stayAway(user, 179);

  await user.me();
  await stayAway(user, 179);

  expect(await user.me()).toMatchObject({ id: user.id });
});

test('a session in steady use is not written to on each request', async () => {
  const user = await signIn();
  const before = await sessionsOf(user);

  await user.me();

  expect(await sessionsOf(user)).toEqual(before);
});

test('only lapsed sessions are cleared away', async () => {
  const [absent, regular] = [await signIn(), await signIn()];
  await stayAway(absent, 181);
  await stayAway(regular, 179);

  await deleteLapsedSessions(db);

  expect(await sessionsOf(absent)).toHaveLength(0);
  expect(await sessionsOf(regular)).toHaveLength(1);
});
