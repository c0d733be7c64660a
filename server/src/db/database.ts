import pg from 'pg';
import type { Logger } from 'pino';
import { isDeadlock } from './errors';

/** Runs SQL, in a transaction or outside one. Values always travel as parameters. */
export interface Db {
  rows<Row>(sql: string, values?: unknown[]): Promise<Row[]>;
  /** The first row, if there is one. */
  first<Row>(sql: string, values?: unknown[]): Promise<Row | undefined>;
  /** The first row of a statement that always returns one. */
  one<Row>(sql: string, values?: unknown[]): Promise<Row>;
  /** Resolves to the number of rows that the statement touched. */
  run(sql: string, values?: unknown[]): Promise<number>;
}

export interface Database extends Db {
  /** `work` runs again if it loses a deadlock, so it must do nothing but SQL on `tx`. */
  transaction<Result>(work: (tx: Db) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

/** Frees a connection whose database vanished without closing it. */
const QUERY_TIMEOUT_MS = 60_000;

const { TIMESTAMPTZ } = pg.types.builtins;
const parseTime = pg.types.getTypeParser(TIMESTAMPTZ);
const timesAsIsoText = new pg.TypeOverrides();
timesAsIsoText.setTypeParser(TIMESTAMPTZ, (text) => parseTime(text).toISOString());

export function connectionOptions(databaseUrl: string): pg.ClientConfig {
  return {
    connectionString: databaseUrl,
    application_name: 'pinweek',
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    types: timesAsIsoText,
  };
}

const statementNames = new Map<string, string>();

/** A named statement is parsed once a connection rather than once a call. */
function statementName(sql: string) {
  if (!statementNames.has(sql)) statementNames.set(sql, `pinweek_${statementNames.size}`);
  return statementNames.get(sql);
}

interface Connection {
  query(statement: pg.QueryConfig): Promise<pg.QueryResult>;
}

export function queriesOn(connection: Connection): Db {
  const query = (text: string, values?: unknown[]) =>
    connection.query({ name: statementName(text), text, values });

  return {
    rows: async (sql, values) => (await query(sql, values)).rows,
    first: async (sql, values) => (await query(sql, values)).rows[0],
    run: async (sql, values) => (await query(sql, values)).rowCount ?? 0,
    async one(sql, values) {
      const { rows } = await query(sql, values);
      if (rows.length === 0) throw new Error(`No row came back from: ${sql}`);
      return rows[0];
    },
  };
}

/** Deleting an account or a department can deadlock with anything. The loser changed nothing. */
async function retryOnDeadlock<Result>(attempt: () => Promise<Result>) {
  try {
    return await attempt();
  } catch (error) {
    if (isDeadlock(error)) return attempt();
    throw error;
  }
}

export function openDatabase(databaseUrl: string, log: Logger): Database {
  const pool = new pg.Pool({ ...connectionOptions(databaseUrl), query_timeout: QUERY_TIMEOUT_MS });
  pool.on('error', (err) => log.warn({ err }, 'An idle database connection was lost'));
  // A connection lost in use fails its query. Without a listener it would end the process too.
  pool.on('connect', (client) => client.on('error', () => {}));

  async function inTransaction<Result>(work: (tx: Db) => Promise<Result>) {
    const client = await pool.connect();
    let isBroken = false;
    try {
      await client.query('BEGIN');
      const result = await work(queriesOn(client));
      await client.query('COMMIT');
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch(() => (isBroken = true));
      throw error;
    } finally {
      client.release(isBroken);
    }
  }

  return {
    ...queriesOn({ query: (statement) => retryOnDeadlock(() => pool.query(statement)) }),
    transaction: (work) => retryOnDeadlock(() => inTransaction(work)),
    close: () => pool.end(),
  };
}
