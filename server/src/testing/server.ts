/** Importing this gives a test file a server of its own, on a throw-away database. */
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, onTestFinished } from 'vitest';
import { createThrowawayDatabase } from '../../../dev/server/databases';
import { createLog } from '../log';
import { startServer } from '../server';

const database = await createThrowawayDatabase();
export const filesDir = await mkdtemp(path.join(tmpdir(), 'pinweek-files-'));

const sentMail = [];
export const mailTo = (email) => sentMail.filter((mail) => mail.to === email);
export const lastCodeFor = (email) => mailTo(email).at(-1).text.match(/\d{6}/)[0];

async function startTestServer({ settings = {}, ...options } = {}) {
  const running = await startServer({
    settings: {
      databaseUrl: database.url,
      filesDir,
      port: 0,
      host: '127.0.0.1',
      trustProxy: 0,
      ...settings,
    },
    mailer: { send: async (mail) => sentMail.push(mail) },
    log: createLog(process.env.TEST_LOG ?? 'silent'),
    ...options,
  });
  return { ...running, url: `http://127.0.0.1:${running.port}` };
}

/** A further server on the same database and files, which closes with the test. */
export async function anotherServer(options) {
  const other = await startTestServer(options);
  onTestFinished(other.close);
  return other;
}

/** As `anotherServer`, but on a new database, made with these options of CREATE DATABASE. */
export async function serverOnEmptyDatabase(databaseOptions) {
  const empty = await createThrowawayDatabase(databaseOptions);
  onTestFinished(empty.drop);
  return anotherServer({ settings: { databaseUrl: empty.url } });
}

export const server = await startTestServer();
export const { context } = server;
export const { db } = context;

/** Makes it as if no server had been running when the jobs were last due. */
export const missJobTurns = () => db.run(`UPDATE job_turns SET next_due = now()`);

afterAll(async () => {
  await server.close();
  await database.drop();
  await rm(filesDir, { recursive: true, force: true });
});
