import type { Actor, NoticeListQuery } from '@pinweek/contract';
import type { Db } from '../db/database';
import { searchPatterns } from '../db/searchPatterns';
import { PAGE_QUERY_LIMIT, readCursor, toPage } from '../http/paging';
import { refuse } from '../http/refusal';
import { NOTICE_COLUMNS } from './columns';

/** A cursor that names no notice leads to the first page. */
const NO_NOTICE = '00000000-0000-0000-0000-000000000000';

/**
 * A `NoticePage` as JSON text. PostgreSQL writes each notice, and it reaches the phone unparsed:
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

  const patterns = query.q ? searchPatterns(query.q) : null;
  const cursor = readCursor(query.cursor) ?? NO_NOTICE;
  // With the filters in coalesce() and the limit a parameter, PostgreSQL plans to walk the index
  // and stop at a page. Otherwise it expects few matches, and reads and sorts the whole board.
  const found = await db.rows<{ id: string; json: string }>(
    `SELECT notice.id, row_to_json(notice)::text AS json
     FROM (
       SELECT ${NOTICE_COLUMNS}
       FROM notices n
       WHERE can_see(n, $2, $3)
         AND coalesce(n.search_text LIKE ALL ($4), true)
         AND (n.created_at, n.id)
           < (coalesce((SELECT created_at FROM notices WHERE id = $5), 'infinity'), $5)
       ORDER BY n.created_at DESC, n.id DESC
       LIMIT $6
     ) notice`,
    [reader.id, reader.departmentId, space, patterns, cursor, PAGE_QUERY_LIMIT],
  );

  const { rows, nextCursor } = toPage(found);
  const notices = rows.map((row) => row.json).join(',');
  return `{"notices":[${notices}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}
