import path from 'node:path';
import { runner } from 'node-pg-migrate';
import type { Logger } from 'pino';
import { connectionOptions } from './database';

/** Servers that start together take turns. */
export async function migrate(databaseUrl: string, log: Logger): Promise<void> {
  const applied = await runner({
    databaseUrl: connectionOptions(databaseUrl),
    dir: path.resolve(import.meta.dirname, '../../migrations'),
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: (message) => log.debug(message),
  });
  for (const { name } of applied) log.info({ migration: name }, 'Applied a migration');
}
