import pg from 'pg';
import type { Logger } from 'pino';
import { connectionOptions, queriesOn, type Db } from '../db/database';
import { refuse } from '../http/refusal';
import { CHANGES_CHANNEL, type Change } from './changes';

const RECONNECT_MS = 1000;
const QUERY_TIMEOUT_MS = 10_000;

interface FeedOptions {
  databaseUrl: string;
  log: Logger;
  onChange(db: Db, change: Change): Promise<void>;
  /** Called at both ends of a time in which changes may have been missed. */
  onGap(): void;
}

/** Hears every server's changes on a connection of its own, and handles them in commit order. */
export async function openChangeFeed({ databaseUrl, log, onChange, onGap }: FeedOptions) {
  let listening: pg.Client | null = null;
  let isClosed = false;
  let lastTurn: Promise<unknown> = Promise.resolve();

  /** Runs `task` after the changes heard so far, and before any later one. */
  function inTurn(task: (db: Db) => Promise<unknown>): Promise<unknown> {
    const turn = lastTurn.then(() => {
      if (!listening) throw refuse('unavailable', 'Live updates are unavailable just now.');
      return task(queriesOn(listening));
    });
    lastTurn = turn.catch(() => {});
    return turn;
  }

  async function connect() {
    const client = new pg.Client({
      ...connectionOptions(databaseUrl),
      query_timeout: QUERY_TIMEOUT_MS,
    });
    const giveUp = (error: unknown) => abandon(client, error);
    client.on('error', giveUp);
    client.on('notification', ({ payload = '' }) => {
      inTurn((db) => onChange(db, JSON.parse(payload))).catch(giveUp);
    });
    try {
      await client.connect();
      await client.query(`LISTEN ${CHANGES_CHANNEL}`);
      onGap();
      if (!isClosed) listening = client;
    } finally {
      if (listening !== client) void client.end();
    }
  }

  function reconnectSoon() {
    setTimeout(() => {
      if (!isClosed) connect().then(() => log.info('Live updates are back'), reconnectSoon);
    }, RECONNECT_MS).unref();
  }

  function abandon(client: pg.Client | null, err: unknown) {
    if (!client || client !== listening) return;
    log.warn({ err }, 'Live updates were interrupted');
    listening = null;
    void client.end();
    onGap();
    reconnectSoon();
  }

  /** A connection that died without a word looks like a quiet day until it is asked something. */
  function probe() {
    const client = listening;
    inTurn((db) => db.run('SELECT 1')).catch((error) => abandon(client, error));
  }

  async function close() {
    const client = listening;
    isClosed = true;
    listening = null;
    await lastTurn;
    await client?.end();
  }

  await connect();
  return { inTurn, probe, close };
}
