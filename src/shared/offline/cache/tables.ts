/** The cache's SQL. Each write is one statement, so a kill leaves nothing half done. */
import {
  PAGE_SIZE,
  searchTerms,
  type Comment,
  type Notice,
  type NoticeListQuery,
  type NoticePage,
} from '@pinweek/contract';
import type { Database } from '../../device/database';
import { foldedTextOf, positionOf } from '../../utils/noticeLists';

/** The database, and whose rows to use. A reader is an account in one department and space. */
export interface ReaderCache {
  db: Database;
  reader: string;
}

export interface IndexEntry {
  id: string;
  expiresAt: string;
  fileKey: string | null;
  sizeBytes: number;
}

export function entryOf({ id, expiresAt, attachment }: Notice): IndexEntry {
  return {
    id,
    expiresAt,
    fileKey: attachment?.fileKey ?? null,
    sizeBytes: attachment?.sizeBytes ?? 0,
  };
}

export function selectIndex({ db, reader }: ReaderCache): Promise<IndexEntry[]> {
  return db.all(
    `SELECT id, expires_at AS expiresAt, file_key AS fileKey, size_bytes AS sizeBytes
     FROM notices
     WHERE reader = ?`,
    [reader],
  );
}

export function upsertNotice({ db, reader }: ReaderCache, notice: Notice): Promise<void> {
  const { id, expiresAt, fileKey, sizeBytes } = entryOf(notice);
  return db.run(
    `INSERT INTO notices (
       reader, id, position, spaces, expires_at, opened_at, file_key, size_bytes, search_text, notice
     )
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (reader, id) DO UPDATE
     SET spaces = excluded.spaces, file_key = excluded.file_key, size_bytes = excluded.size_bytes,
         search_text = excluded.search_text, notice = excluded.notice
     WHERE notice <> excluded.notice`,
    [
      reader,
      id,
      positionOf(notice),
      notice.spaces.join(' '),
      expiresAt,
      new Date().toISOString(),
      fileKey,
      sizeBytes,
      foldedTextOf(notice),
      JSON.stringify(notice),
    ],
  );
}

export async function selectNotice(
  { db, reader }: ReaderCache,
  id: string,
): Promise<Notice | null> {
  const [row] = await db.all<{ notice: string }>(
    'SELECT notice FROM notices WHERE reader = ? AND id = ?',
    [reader, id],
  );
  return row ? JSON.parse(row.notice) : null;
}

const TRIGRAM_LENGTH = 3;
const asPhrase = (term: string) => `"${term.replaceAll('"', '""')}"`;

/**
 * The index narrows the search by the longest term, which is likely the rarest. The others are
 * looked for in the text, as is a term like "pg" that is too short for the index.
 */
function conditionsFor(query: string) {
  const terms = searchTerms(query).sort((a, b) => b.length - a.length);
  return terms.map((term, rank) =>
    rank === 0 && [...term].length >= TRIGRAM_LENGTH
      ? { sql: 'AND key IN (SELECT rowid FROM notice_search(?))', value: asPhrase(term) }
      : { sql: 'AND instr(search_text, ?) > 0', value: term },
  );
}

/** Answers as `GET /notices` does. */
export async function selectPage(
  { db, reader }: ReaderCache,
  { space, q = '', cursor }: NoticeListQuery,
): Promise<NoticePage> {
  const conditions = conditionsFor(q);
  const rows = await db.all<{ notice: string }>(
    `SELECT notice
     FROM notices INDEXED BY notices_in_order
     WHERE reader = ?
       AND position < coalesce(?, 'latest')
       ${conditions.map(({ sql }) => sql).join(' ')}
       AND instr(spaces, ?) > 0
     ORDER BY position DESC
     LIMIT ${PAGE_SIZE + 1}`,
    [reader, cursor ?? null, ...conditions.map(({ value }) => value), space ?? ''],
  );

  const notices = rows.slice(0, PAGE_SIZE).map((row): Notice => JSON.parse(row.notice));
  const last = rows.length > PAGE_SIZE ? notices.at(-1) : undefined;
  return { notices, nextCursor: last ? positionOf(last) : null };
}

/** The search index only marks a row as deleted. Merging it takes the text out. */
function scrubSearchIndex(db: Database): Promise<void> {
  return db.exec("INSERT INTO notice_search (notice_search) VALUES ('optimize')");
}

export async function deleteNotices({ db, reader }: ReaderCache, ids: string[]): Promise<void> {
  await db.run('DELETE FROM notices WHERE reader = ? AND id IN (SELECT value FROM json_each(?))', [
    reader,
    JSON.stringify(ids),
  ]);
  await scrubSearchIndex(db);
}

/** With no reader, that is every notice. */
export async function deleteAllExcept(db: Database, reader: string | null): Promise<void> {
  await db.run('DELETE FROM notices WHERE reader IS NOT ?', [reader]);
  await scrubSearchIndex(db);
}

export async function selectComments(
  { db, reader }: ReaderCache,
  id: string,
): Promise<Comment[] | null> {
  const [row] = await db.all<{ comments: string | null }>(
    'SELECT comments FROM notices WHERE reader = ? AND id = ?',
    [reader, id],
  );
  return row?.comments ? JSON.parse(row.comments) : null;
}

export async function selectCommentIds({ db, reader }: ReaderCache): Promise<string[]> {
  const rows = await db.all<{ id: string }>(
    `SELECT comment.value ->> 'id' AS id
     FROM notices, json_each(comments) AS comment
     WHERE reader = ?`,
    [reader],
  );
  return rows.map(({ id }) => id);
}

export function updateComments(
  { db, reader }: ReaderCache,
  id: string,
  comments: Comment[],
): Promise<void> {
  return db.run('UPDATE notices SET comments = ? WHERE reader = ? AND id = ?', [
    JSON.stringify(comments),
    reader,
    id,
  ]);
}
