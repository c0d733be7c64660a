import path from 'node:path';
import { expect, test } from 'vitest';
import { readSettings } from './settings';
import { emptyBoard, httpClient, lastCodeFor, newEmail, signedOut } from './testing';
import { PRODUCTION_SETTINGS, runServerCommand, startProcess } from './testing/processes';

test('missing and wrong settings are named in one line', async () => {
  const { exit } = runServerCommand({ FILES_DIR: ' ', PORT: 'eighty' });

  expect(await exit).toEqual({
    code: 1,
    log: [],
    stderr:
      "Pinweek can't start. Set FILES_DIR to the folder for attachments. Set PORT to a port number.\n",
  });
});

test.for([
  ['DATABASE_URL', PRODUCTION_SETTINGS.DATABASE_URL.replace('pinweek_test', 'pinweek_missing')],
  ['FILES_DIR', 'package.json'],
])('a %s that cannot be used is named in one line', async ([name, value]) => {
  const { code, stderr } = await runServerCommand({ [name]: value }).exit;

  expect(code).toBe(1);
  expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(name)]);
});

test("a relative FILES_DIR starts at the repository's root", () => {
  const settings = readSettings({ ...PRODUCTION_SETTINGS, FILES_DIR: 'data/files' });

  expect(settings.filesDir).toBe(path.resolve(import.meta.dirname, '../../data/files'));
});

test('SIGTERM to npm stops the server cleanly, with sockets open', async () => {
  const [{ student }, production] = await Promise.all([emptyBoard(), startProcess()]);
  await student.through(production).listen();

  expect(await production.stop()).toMatchObject({ code: 0, stderr: '' });
});

test('the log is JSON lines with no token, code or address in them', async () => {
  const production = await startProcess();
  const email = newEmail();
  await signedOut.post('/auth/request-code', { email });
  const code = lastCodeFor(email);
  const { token } = await httpClient(null, production).post('/auth/verify', { email, code });
  await httpClient(token, production).get('/me');

  const { log } = await production.stop();

  expect(log).toContainEqual(expect.objectContaining({ method: 'GET', path: '/me', status: 200 }));
  expect(JSON.stringify(log)).not.toMatch(new RegExp(`${token}|\\b${code}\\b|${email}`));
});
