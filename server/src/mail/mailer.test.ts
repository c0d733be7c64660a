import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import {
  anotherServer,
  httpClient,
  inParallel,
  lastCodeFor,
  newDepartment,
  newEmail,
  refusalOf,
  signedOut,
  signIn,
} from '../testing';
import { createSmtpMailer } from './mailer';

/** A server that mails through a real SMTP listener on this machine. */
async function serverWithSmtp(smtpOptions = {}) {
  const received = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      received.push({ to: envelope.rcptTo.map(({ address }) => address), raw: await text(stream) });
      done();
    },
    ...smtpOptions,
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => smtp.close());

  const smtpUrl = `smtp://127.0.0.1:${smtp.server.address().port}`;
  const mailer = createSmtpMailer({ smtpUrl, from: 'Pinweek <board@example.edu>' });
  onTestFinished(mailer.close);
  const server = await anotherServer({ mailer });
  const requestCode = (email) => httpClient(null, server).post('/auth/request-code', { email });
  return { server, smtp, received, requestCode };
}

const serverWithBrokenSmtp = () =>
  serverWithSmtp({ onConnect: (_session, done) => done(new Error('Out of order')) });

test('the code that arrives by SMTP signs the user in', async () => {
  const { requestCode, received } = await serverWithSmtp();
  const email = newEmail();

  await requestCode(email);

  const [code] = received[0].raw.match(/(?<=code is )\d{6}/);
  expect(received[0]).toMatchObject({
    to: [email],
    raw: expect.stringContaining('From: Pinweek <board@example.edu>'),
  });
  expect(await signedOut.post('/auth/verify', { email, code })).toHaveProperty('token');
});

test('a hall that signs in at once is not turned away by a mail server that limits connections', async () => {
  const { requestCode, received } = await serverWithSmtp({ maxClients: 10 });

  await inParallel(40, () => requestCode(newEmail()));

  expect(received).toHaveLength(40);
});

test("a department's name cannot add a header to an invitation", async () => {
  const { server, received } = await serverWithSmtp();
  const { staff, path } = await newDepartment('Physics\r\nBcc: spy@example.edu');
  const email = newEmail();

  await staff.through(server).post(`${path}/invitations`, { email });

  expect(received[0].to).toEqual([email]);
  expect(received[0].raw).not.toMatch(/^Bcc:/m);
});

test('a mail server that is down gives a clear refusal', async () => {
  const { requestCode } = await serverWithBrokenSmtp();

  expect(await refusalOf(requestCode(newEmail()))).toMatchObject({
    status: 503,
    message: expect.stringContaining("The email couldn't be sent"),
  });
});

test('a mail server that has stopped listening gives a clear refusal', async () => {
  const { smtp, requestCode } = await serverWithSmtp();
  await once(smtp.server.close(), 'close');

  expect(await refusalOf(requestCode(newEmail()))).toMatchObject({
    status: 503,
    message: expect.stringContaining("The email couldn't be sent"),
  });
});

test('a failed mail leaves the last code working', async () => {
  const { requestCode } = await serverWithBrokenSmtp();
  const email = newEmail();
  await signedOut.post('/auth/request-code', { email });

  await refusalOf(requestCode(email));

  const code = lastCodeFor(email);
  expect(await signedOut.post('/auth/verify', { email, code })).toHaveProperty('token');
});

test("failed mails do not use up an address's five codes", async () => {
  const { requestCode } = await serverWithBrokenSmtp();
  const email = newEmail();

  await inParallel(5, () => refusalOf(requestCode(email)));

  expect(await signIn(email)).toMatchObject({ email });
});

test('a failed mail leaves no invitation', async () => {
  const { server } = await serverWithBrokenSmtp();
  const { staff, path } = await newDepartment();

  await refusalOf(staff.through(server).post(`${path}/invitations`, { email: newEmail() }));

  expect(await staff.get(`${path}/invitations`)).toEqual({ invitations: [] });
});
