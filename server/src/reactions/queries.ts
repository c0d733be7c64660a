import type { Actor, Emoji } from '@pinweek/contract';
import type { Db } from '../db/database';
import { FROM_READERS_NOTICE, readerAndNotice } from '../notices/visibility';

/** Resolves to whether anything changed. Nothing does on a notice that the reader cannot see. */
export async function setReaction(
  db: Db,
  reader: Actor,
  noticeId: string,
  emoji: Emoji,
): Promise<boolean> {
  const changed = await db.run(
    `INSERT INTO reactions AS r (notice_id, user_id, emoji)
     SELECT n.id, $1, $5 ${FROM_READERS_NOTICE} AND is_live(n)
     ON CONFLICT (user_id, notice_id) DO UPDATE
     SET emoji = excluded.emoji
     WHERE r.emoji <> excluded.emoji`,
    [...readerAndNotice(reader, noticeId), emoji],
  );
  return changed > 0;
}

export async function removeReaction(db: Db, reader: Actor, noticeId: string): Promise<boolean> {
  const removed = await db.run(
    `DELETE FROM reactions
     WHERE user_id = $1 AND notice_id = (SELECT n.id ${FROM_READERS_NOTICE} AND is_live(n))`,
    readerAndNotice(reader, noticeId),
  );
  return removed > 0;
}
