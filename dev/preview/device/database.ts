import type loadSqlite from '@sqlite.org/sqlite-wasm';
import type { Database, SqlValue } from '../../../src/shared/device/database';

/** Set by a script tag in index.html. */
declare const sqlite3InitModule: typeof loadSqlite;

/** Real SQLite with FTS5, kept in localStorage. */
export async function openDatabase(): Promise<Database> {
  const sqlite = await sqlite3InitModule();
  const db = new sqlite.oo1.JsStorageDb('local');
  const bound = (values: SqlValue[]) => (values.length > 0 ? values : undefined);

  return {
    async exec(sql) {
      db.exec(sql);
    },
    async run(sql, values) {
      db.exec(sql, { bind: bound(values) });
    },
    async all<Row>(sql: string, values: SqlValue[]) {
      return db.selectObjects(sql, bound(values)) as Row[];
    },
  };
}
