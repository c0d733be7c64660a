import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const LINUX_SOCKET_DIR = '/var/run/postgresql';
const NO_SUCH_DATABASE = '3D000';

/** A stock PostgreSQL lets you in under your own name: by socket on Linux, by localhost on a Mac. */
function localDatabaseUrl() {
  const user = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  const url = `postgres://${user}@localhost/pinweek_dev`;
  return existsSync(`${LINUX_SOCKET_DIR}/.s.PGSQL.5432`) ? `${url}?host=${LINUX_SOCKET_DIR}` : url;
}

export const devDatabaseUrl = (): string => process.env.DATABASE_URL || localDatabaseUrl();

function urlOfDatabase(name: string) {
  const url = new URL(devDatabaseUrl());
  url.pathname = name;
  return url.href;
}

async function runOn(databaseUrl: string, sql: string) {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

function createDatabase(name: string, options = "ENCODING 'UTF8'") {
  const sql = `CREATE DATABASE ${pg.escapeIdentifier(name)} ${options} TEMPLATE template0`;
  return runOn(urlOfDatabase('postgres'), sql);
}

function explain(cause: NodeJS.ErrnoException): never {
  throw new Error(
    `Can't use PostgreSQL (${cause.message || cause.code}). Start it and let yourself create ` +
      'databases (sudo -u postgres createuser --createdb "$(whoami)"), or set ' +
      'DATABASE_URL=postgres://user:password@localhost/pinweek_dev.',
  );
}

export async function createDevDatabaseIfMissing(): Promise<void> {
  const url = devDatabaseUrl();
  await runOn(url, 'SELECT 1').catch((error) => {
    if (error.code !== NO_SUCH_DATABASE) explain(error);
    const name = decodeURIComponent(new URL(url).pathname.slice(1));
    return createDatabase(name).catch(explain);
  });
}

/** An empty database beside the dev one, which it never touches. */
export async function createThrowawayDatabase(options?: string) {
  const name = `pinweek_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(name, options).catch(explain);
  return {
    url: urlOfDatabase(name),
    drop: () => runOn(urlOfDatabase('postgres'), `DROP DATABASE ${name} WITH (FORCE)`),
  };
}
