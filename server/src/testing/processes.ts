/** The production server in a process of its own, on the test file's database and files. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { onTestFinished, vi } from 'vitest';
import { context, filesDir } from './server';

export const PRODUCTION_SETTINGS = {
  DATABASE_URL: context.settings.databaseUrl,
  SMTP_URL: 'smtp://mail.invalid',
  MAIL_FROM: 'Pinweek <board@example.edu>',
  FILES_DIR: filesDir,
  HOST: '127.0.0.1',
  PORT: '0',
};

/** `launcher` is a command that is given `npm run server` to run. */
export function runServerCommand(settings = {}, launcher = []) {
  const env = { ...process.env, ...PRODUCTION_SETTINGS, ...settings };
  const [command, ...args] = [...launcher, 'npm', 'run', '--silent', 'server'];
  const child = spawn(command, args, { env });

  const log = [];
  createInterface(child.stdout).on('line', (line) => log.push(JSON.parse(line)));
  const ending = Promise.all([once(child, 'close'), text(child.stderr)]);
  const exit = ending.then(([[code], stderr]) => ({ code, log, stderr }));

  function stop() {
    child.kill('SIGTERM');
    return exit;
  }
  onTestFinished(stop);
  return { log, exit, stop };
}

export async function startProcess(settings, launcher) {
  const { log, exit, stop } = runServerCommand(settings, launcher);
  const { port, pid } = await vi.waitUntil(() => log.find((line) => line.port), 50_000);

  function kill() {
    process.kill(pid, 'SIGKILL');
    return exit;
  }
  return { url: `http://127.0.0.1:${port}`, pid, log, stop, kill };
}
