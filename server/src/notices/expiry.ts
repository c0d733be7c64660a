import type { Context } from '../context';
import type { Db } from '../db/database';
import { deleteDiscardedFiles } from '../files/cleanUp';
import { announce } from '../realtime/changes';
import { eraseNotices } from './queries';

/** Keeps each transaction short after a long stop. */
const BATCH_SIZE = 500;

/** Servers that run together skip each other's notices, so each expires once. */
async function expireBatch(tx: Db) {
  const due = await tx.rows<{ id: string }>(
    `SELECT id
     FROM notices
     WHERE status = 'active' AND expires_at <= now()
     LIMIT ${BATCH_SIZE}
     FOR NO KEY UPDATE SKIP LOCKED`,
  );
  const ids = due.map((notice) => notice.id);
  await eraseNotices(tx, ids, 'expired');
  for (const noticeId of ids) await announce(tx, { type: 'notice.removed', noticeId });
  return ids.length;
}

export async function expireNotices(context: Context): Promise<void> {
  let expired;
  do {
    expired = await context.db.transaction(expireBatch);
  } while (expired === BATCH_SIZE);
  await deleteDiscardedFiles(context);
}
