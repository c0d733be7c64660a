import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { readSettings } from './settings';
import {
  context,
  emptyBoard,
  filesDir,
  httpClient,
  lastCodeFor,
  newEmail,
  signedOut,
} from './testing';

const SETTINGS = {
  DATABASE_URL: context.settings.databaseUrl,
  SMTP_URL: 'smtp://mail.invalid',
  MAIL_FROM: 'Pinweek <board@example.edu>',
  FILES_DIR: filesDir,
  HOST: '127.0.0.1',
  PORT: '0',
};

function runServerCommand(settings = {}) {
  const env = { ...process.env, ...SETTINGS, ...settings };
  const child = spawn('npm', ['run', '--silent', 'server'], { env });
  onTestFinished(() => child.kill());

  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (text) => (output.stdout += text));
  child.stderr.on('data', (text) => (output.stderr += text));
  const exit = once(child, 'close').then(([code]) => ({ code, ...output }));
  return { child, output, exit };
}

async function startProductionServer() {
  const { child, output, exit } = runServerCommand();
  const { port, pid } = await vi.waitFor(() => JSON.parse(output.stdout), { timeout: 25_000 });

  function stop() {
    child.kill('SIGTERM');
    return exit;
  }
  return { url: `http://127.0.0.1:${port}`, pid, stop };
}

test('missing and wrong settings are named in one line', async () => {
  const { exit } = runServerCommand({ FILES_DIR: ' ', PORT: 'eighty' });

  expect(await exit).toEqual({
    code: 1,
    stdout: '',
    stderr:
      "Pinweek can't start. Set FILES_DIR to the folder for attachments. Set PORT to a port number.\n",
  });
});

test.for([
  ['DATABASE_URL', SETTINGS.DATABASE_URL.replace('pinweek_test', 'pinweek_missing')],
  ['FILES_DIR', 'package.json'],
])('a %s that cannot be used is named in one line', async ([name, value]) => {
  const { code, stderr } = await runServerCommand({ [name]: value }).exit;

  expect(code).toBe(1);
  expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(name)]);
});

test("a relative FILES_DIR starts at the repository's root", () => {
  const settings = readSettings({ ...SETTINGS, FILES_DIR: 'data/files' });

  expect(settings.filesDir).toBe(path.resolve(import.meta.dirname, '../../data/files'));
});

test('SIGTERM to npm stops the server cleanly, with sockets open', async () => {
  const [{ student }, production] = await Promise.all([emptyBoard(), startProductionServer()]);
  await student.through(production).listen();

  expect(await production.stop()).toMatchObject({ code: 0, stderr: '' });
});

test('the log is JSON lines with no token, code or address in them', async () => {
  const production = await startProductionServer();
  const email = newEmail();
  await signedOut.post('/auth/request-code', { email });
  const code = lastCodeFor(email);
  const { token } = await httpClient(null, production).post('/auth/verify', { email, code });
  await httpClient(token, production).get('/me');

  const { stdout } = await production.stop();

  const lines = stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(lines.at(-1)).toMatchObject({ method: 'GET', path: '/me', status: 200 });
  expect(stdout).not.toMatch(new RegExp(`${token}|\\b${code}\\b|${email}`));
});

test('a server killed while posting loses nothing that it acknowledged, and no file', async () => {
  const [{ staff, student }, production] = await Promise.all([
    emptyBoard(),
    startProductionServer(),
  ]);
  const acknowledged = [];
  async function keepPosting() {
    for (;;) {
      acknowledged.push(await staff.through(production).postFile());
      if (acknowledged.length === 12) process.kill(production.pid, 'SIGKILL');
    }
  }

  await Promise.allSettled([keepPosting(), keepPosting(), keepPosting(), keepPosting()]);

  const board = await student.board();
  expect(acknowledged.length).toBeGreaterThanOrEqual(12);
  expect(board).toEqual(expect.arrayContaining(acknowledged));
  for (const { attachment } of board) {
    const file = await (await student.fetch(attachment.url)).blob();
    expect(file.size).toBe(attachment.sizeBytes);
  }
});
