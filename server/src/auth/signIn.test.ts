import { describe, expect, test } from 'vitest';
import {
  anotherServer,
  db,
  httpClient,
  inParallel,
  lastCodeFor,
  mailTo,
  newEmail,
  refusalOf,
  signedOut,
  signIn,
  tally,
} from '../testing';

async function requestCode(email, client = signedOut) {
  await client.post('/auth/request-code', { email });
  return lastCodeFor(email);
}

const verify = (email, code, client = signedOut) =>
  client.send('POST', '/auth/verify', { email, code });

async function addressWithCode(email = newEmail()) {
  const code = await requestCode(email);
  const wrongCode = code === '000000' ? '000001' : '000000';
  const guess = (times, client) => inParallel(times, () => verify(email, wrongCode, client));
  return { email, code, guess };
}

function letMinutesPass(email, minutes) {
  return db.run(
    `UPDATE sign_in_codes
     SET expires_at = expires_at - $2::interval, locked_until = locked_until - $2::interval,
         requested_at = ARRAY(SELECT unnest(requested_at) - $2::interval)
     WHERE email = $1`,
    [email, `${minutes} minutes`],
  );
}

async function clientOfServerMailing(...codes) {
  return httpClient(null, await anotherServer({ newSignInCode: () => codes.shift() }));
}

describe('a code', () => {
  test('signs a new user in, with no name or role yet', async () => {
    const { email, code } = await addressWithCode();

    const { body } = await verify(email, code);

    expect(body.user).toMatchObject({ email, displayName: null, role: null, departmentId: null });
    expect(await httpClient(body.token).get('/me')).toEqual(body.user);
  });

  test('leads a known address to its account', async () => {
    const first = await signIn();

    expect((await signIn(first.email)).id).toBe(first.id);
  });

  test('matches the address whatever its case and surrounding spaces', async () => {
    const { email, code } = await addressWithCode();

    expect((await verify(` ${email.toUpperCase()} `, code)).status).toBe(200);
  });

  test('may start with 0 and be pasted with spaces', async () => {
    const email = newEmail();
    await requestCode(email, await clientOfServerMailing('004211'));

    expect((await verify(email, ' 004 211 ')).status).toBe(200);
  });

  test('works once, even when sent twice at the same moment', async () => {
    const { email, code } = await addressWithCode();

    const replies = await inParallel(2, () => verify(email, code));

    expect(tally(replies)).toEqual({ 200: 1, 401: 1 });
  });

  test.for([
    [9, 200],
    [10, 401],
  ])('used after %i minutes gets %i', async ([minutes, status]) => {
    const { email, code } = await addressWithCode();

    await letMinutesPass(email, minutes);

    expect((await verify(email, code)).status).toBe(status);
  });

  test('is cancelled by the next one', async () => {
    const email = newEmail();
    const client = await clientOfServerMailing('111111', '222222');
    await requestCode(email, client);

    await requestCode(email, client);

    expect((await verify(email, '111111')).body.code).toBe('wrong_code');
    expect((await verify(email, '222222')).status).toBe(200);
  });

  test('is stored only as a hash', async () => {
    const { email, code } = await addressWithCode();

    const row = await db.one(`SELECT code_hash FROM sign_in_codes WHERE email = $1`, [email]);

    expect(row.code_hash.toString()).not.toContain(code);
  });
});

describe('the lock', () => {
  test('spares four wrong tries', async () => {
    const { email, code, guess } = await addressWithCode();

    await guess(4);

    expect((await verify(email, code)).status).toBe(200);
  });

  test('refuses even the right code after five', async () => {
    const { email, code, guess } = await addressWithCode();

    await guess(5);

    expect(await verify(email, code)).toMatchObject({
      status: 429,
      body: { message: 'Too many wrong codes. Try again in 15 minutes.' },
    });
  });

  test('lets exactly five parallel guesses through, across two servers', async () => {
    const { guess } = await addressWithCode();
    const elsewhere = httpClient(null, await anotherServer());

    const replies = await Promise.all([guess(15), guess(15, elsewhere)]);

    expect(tally(replies.flat())).toEqual({ 401: 5, 429: 25 });
  });

  test('counts tries from before a new code', async () => {
    const { email, guess } = await addressWithCode();
    await guess(4);
    const again = await addressWithCode(email);

    await again.guess(1);

    expect((await verify(email, again.code)).status).toBe(429);
  });

  test('ends after 15 minutes', async () => {
    const { email, guess } = await addressWithCode();
    await guess(5);

    await letMinutesPass(email, 15);

    expect(await signIn(email)).toMatchObject({ email });
  });

  test('leaves existing sign-ins alone', async () => {
    const user = await signIn();
    const { guess } = await addressWithCode(user.email);

    await guess(5);

    expect(await user.me()).toMatchObject({ id: user.id });
  });
});

describe('asking for codes', () => {
  test('mails an address at most five, across two servers', async () => {
    const email = newEmail();
    const clients = [signedOut, httpClient(null, await anotherServer())];

    const replies = await inParallel(12, (index) =>
      clients[index % 2].send('POST', '/auth/request-code', { email }),
    );

    expect(tally(replies)).toEqual({ 204: 5, 429: 7 });
    expect(mailTo(email)).toHaveLength(5);
  });

  test('works again after 15 minutes', async () => {
    const email = newEmail();
    await inParallel(5, () => requestCode(email));
    expect(await refusalOf(requestCode(email))).toMatchObject({ status: 429 });

    await letMinutesPass(email, 15);

    expect(await signIn(email)).toMatchObject({ email });
  });
});
