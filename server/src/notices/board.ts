import { PAGE_SIZE, type Actor, type NoticeListQuery } from '@pinweek/contract';
import type { Db } from '../db/database';
import { searchPatterns } from '../db/searchPatterns';
import { LIMIT_TO_A_PAGE, readCursor } from '../http/paging';
import { refuse } from '../http/refusal';
import { NOTICE_COLUMNS } from './columns';

/** A cursor that names no notice leads to the first page. */
const NO_NOTICE = '00000000-0000-0000-0000-000000000000';

/**
 * A `NoticePage` as JSON text. PostgreSQL writes all of it, and it reaches the phone unparsed:
 * this is the busiest read, and parsing it only to write it again would be most of its cost.
 */
export async function readBoardJson(
  db: Db,
  reader: Actor,
  query: NoticeListQuery,
): Promise<string> {
  const space = query.space ?? reader.space;
  if (reader.space && space !== reader.space) {
    throw refuse('forbidden', 'You can only read the board of your own space.');
  }

  const patterns = searchPatterns(query.q);
  const cursor = readCursor(query.cursor) ?? NO_NOTICE;
  const page = await db.one<{ json: string }>(
    `SELECT json_build_object(
       'notices', coalesce((array_agg(notice))[:${PAGE_SIZE}], '{}'),
       'nextCursor', CASE WHEN count(*) > ${PAGE_SIZE} THEN (array_agg(id))[${PAGE_SIZE}] END
     )::text AS json
     FROM (
       SELECT ${NOTICE_COLUMNS}
       FROM notices n
       WHERE can_see(n, $2, $3)
         AND matches_all(n.search_text, $4)
         AND (n.created_at, n.id)
           < (coalesce((SELECT created_at FROM notices WHERE id = $5), 'infinity'), $5)
       ORDER BY n.created_at DESC, n.id DESC
       ${LIMIT_TO_A_PAGE}
     ) notice`,
    [reader.id, reader.departmentId, space, patterns, cursor],
  );
  return page.json;
}
