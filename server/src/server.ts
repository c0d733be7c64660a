import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';
import { createApp } from './app';
import { randomSignInCode } from './auth/secrets';
import type { Context } from './context';
import { openDatabase } from './db/database';
import { migrate } from './db/migrate';
import type { Mailer } from './mail/mailer';
import { announce } from './realtime/changes';
import { throttleByKey } from './realtime/throttle';
import type { Settings } from './settings';

/** Node's own five minutes would cut a large upload on a poor link. Only a stalled one is cut. */
const LONGEST_REQUEST_MS = 3 * 60 * 60_000;
const LONGEST_SILENCE_MS = 60_000;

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

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { settings, mailer, log, newSignInCode = randomSignInCode, middleware = [] } = options;
  await mkdir(settings.filesDir, { recursive: true });
  await migrate(settings.databaseUrl, log);

  const db = openDatabase(settings.databaseUrl, log);
  const counts = throttleByKey(250, (noticeId) =>
    announce(db, { type: 'counts.changed', noticeId }).catch((err) => log.warn({ err })),
  );
  const context: Context = { settings, db, log, mailer, newSignInCode, countsChanged: counts.call };

  const http = createServer(createApp(context, middleware));
  http.requestTimeout = LONGEST_REQUEST_MS;
  http.timeout = LONGEST_SILENCE_MS;
  await once(http.listen(settings.port, settings.host), 'listening');

  async function close() {
    await once(http.close(), 'close');
    await counts.flush();
    await db.close();
  }

  return { port: (http.address() as AddressInfo).port, http, context, close };
}
