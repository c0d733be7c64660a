import { once } from 'node:events';
import { access, constants, mkdir } from 'node:fs/promises';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';
import { createApp } from './app';
import { randomSignInCode } from './auth/secrets';
import type { Context } from './context';
import { openDatabase } from './db/database';
import { migrate } from './db/migrate';
import { createHttpServer, drain } from './http/httpServer';
import { startJobs } from './jobs';
import type { Mailer } from './mail/mailer';
import { createCountAnnouncer } from './realtime/counts';
import { serveSockets } from './realtime/sockets';
import type { Settings } from './settings';

/** What an entry point hands in. */
interface ServerOptions {
  settings: Settings;
  mailer: Mailer;
  log: Logger;
  newSignInCode?: Context['newSignInCode'];
  /** Runs ahead of the API's routes. */
  middleware?: RequestHandler[];
}

export interface RunningServer {
  port: number;
  http: Server;
  context: Context;
  close(): Promise<void>;
}

async function prepareFolder(path: string) {
  await mkdir(path, { recursive: true });
  await access(path, constants.W_OK);
}

/** A refused connection to a name with two addresses has a code, but no message. */
const blame = (setting: string) => (cause: NodeJS.ErrnoException) => {
  throw new Error(`Check ${setting}: ${cause.message || cause.code}`, { cause });
};

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { settings, mailer, log, newSignInCode = randomSignInCode, middleware = [] } = options;
  await prepareFolder(settings.filesDir).catch(blame('FILES_DIR'));
  await migrate(settings.databaseUrl, log).catch(blame('DATABASE_URL'));

  const db = openDatabase(settings.databaseUrl, log);
  const counts = createCountAnnouncer(db, log);
  const { countsChanged } = counts;
  const context: Context = { settings, db, log, mailer, newSignInCode, countsChanged };

  const http = createHttpServer(createApp(context, middleware));
  const jobs = await startJobs(context);
  const sockets = await serveSockets(http, context);
  await once(http.listen(settings.port, settings.host), 'listening').catch(blame('PORT and HOST'));

  async function close() {
    await Promise.all([drain(http), sockets.close(), jobs.close()]);
    await counts.close();
    await db.close();
  }

  return { port: (http.address() as AddressInfo).port, http, context, close };
}
