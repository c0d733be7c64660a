import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { Database } from '../shared/device/database';
import { oneAtATime } from '../shared/utils/oneAtATime';

/** By default, closing frees FTS5's own statements while it still holds them, and the app crashes. */
const OPTIONS = { finalizeUnusedStatementsBeforeClosing: false };

const inTurn = oneAtATime();
let connection: SQLiteDatabase | undefined;

function withConnection<Result>(task: (db: SQLiteDatabase) => Promise<Result>): Promise<Result> {
  return inTurn(async () => {
    connection ??= await openDatabaseAsync('pinweek.db', OPTIONS);
    return task(connection);
  });
}

export const database: Database = {
  exec: (sql) => withConnection((db) => db.execAsync(sql)),
  all: (sql, values) => withConnection((db) => db.getAllAsync(sql, values)),
  async run(sql, values) {
    await withConnection((db) => db.runAsync(sql, values));
  },
};
