import type { Database } from '../../device/database';

/**
 * One step for each version of the schema, which `user_version` counts. `notice` and `comments`
 * hold the contract's types as JSON, so a change to those types needs a step too.
 */
const MIGRATIONS = [
  `CREATE TABLE notices (
     key INTEGER PRIMARY KEY,
     reader TEXT NOT NULL,
     id TEXT NOT NULL,
     position TEXT NOT NULL,
     spaces TEXT NOT NULL,
     expires_at TEXT NOT NULL,
     opened_at TEXT NOT NULL,
     file_key TEXT,
     size_bytes INTEGER NOT NULL,
     search_text TEXT NOT NULL,
     notice TEXT NOT NULL,
     comments TEXT,
     UNIQUE (reader, id)
   );
   CREATE INDEX notices_in_order ON notices (reader, position);

   -- Trigrams find a match inside a word, and in scripts that have no spaces.
   CREATE VIRTUAL TABLE notice_search USING fts5(
     search_text, content = notices, content_rowid = key, tokenize = 'trigram case_sensitive 1'
   );
   CREATE TRIGGER index_notice AFTER INSERT ON notices BEGIN
     INSERT INTO notice_search (rowid, search_text) VALUES (new.key, new.search_text);
   END;
   CREATE TRIGGER unindex_notice AFTER DELETE ON notices BEGIN
     INSERT INTO notice_search (notice_search, rowid, search_text)
     VALUES ('delete', old.key, old.search_text);
   END;
   CREATE TRIGGER reindex_notice AFTER UPDATE ON notices
   WHEN new.search_text <> old.search_text BEGIN
     INSERT INTO notice_search (notice_search, rowid, search_text)
     VALUES ('delete', old.key, old.search_text);
     INSERT INTO notice_search (rowid, search_text) VALUES (new.key, new.search_text);
   END;`,
];

/** In KiB. A search for one or two letters reads every notice, and is slow if it must go to disk. */
const PAGE_CACHE_SIZE = 16 * 1024;

export async function setUpDatabase(db: Database): Promise<void> {
  await db.exec(`PRAGMA cache_size = -${PAGE_CACHE_SIZE}; PRAGMA secure_delete = ON;`);
  await migrate(db);
}

async function migrate(db: Database): Promise<void> {
  const [stored] = await db.all<{ user_version: number }>('PRAGMA user_version', []);
  const steps = MIGRATIONS.slice(stored?.user_version);
  if (steps.length === 0) return;

  try {
    await db.exec(`BEGIN; ${steps.join('\n')} PRAGMA user_version = ${MIGRATIONS.length}; COMMIT;`);
  } catch (error) {
    // After some errors, a full disk among them, SQLite has already rolled back.
    await Promise.allSettled([db.exec('ROLLBACK')]);
    throw error;
  }
}
