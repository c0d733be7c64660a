/** Turns the schema's rule for who can see a notice (`can_see`) into a notice or a refusal. */
import type { Actor, Notice } from '@pinweek/contract';
import type { Db } from '../db/database';
import { refuse } from '../http/refusal';
import { NOTICE_COLUMNS } from './columns';

/**
 * Finds `notices n` if it is, or was until it expired, on the reader's board. It takes
 * `readerAndNotice` as $1 to $4. Select `is_live(n) AS "isLive"`, and pass the row to `requireLive`.
 */
export const FROM_READERS_NOTICE = `
  FROM notices n
  WHERE n.id = $4 AND is_in_audience(n, $2, $3) AND n.status <> 'deleted'`;

export function readerAndNotice(reader: Actor, noticeId: string): unknown[] {
  return [reader.id, reader.departmentId, reader.space, noticeId];
}

export function requireLive<Row extends { isLive: boolean }>(
  row: Row | undefined,
): Omit<Row, 'isLive'> {
  if (!row) throw refuse('not_found', 'Notice no longer exists');
  const { isLive, ...rest } = row;
  if (!isLive) throw refuse('expired', 'This notice has expired.');
  return rest;
}

/** Outsiders get 404, and the readers of an expired notice 410. */
export async function findVisibleNotice(db: Db, reader: Actor, id: string): Promise<Notice> {
  const row = await db.first<Notice & { isLive: boolean }>(
    `SELECT ${NOTICE_COLUMNS}, is_live(n) AS "isLive" ${FROM_READERS_NOTICE}`,
    readerAndNotice(reader, id),
  );
  return requireLive(row);
}

/** As `findVisibleNotice`, and the notice cannot change or go until the transaction ends. */
export async function lockVisibleNotice(tx: Db, reader: Actor, id: string): Promise<Notice> {
  await tx.run(`SELECT FROM notices WHERE id = $1 FOR NO KEY UPDATE`, [id]);
  return findVisibleNotice(tx, reader, id);
}
