import type { Database as Sqlite } from 'node-sqlite3-wasm';
import type { Database, SqlValue } from '../../../src/shared/device/database';

export function databaseOn(sqlite: Sqlite): Database {
  return {
    exec: async (sql) => sqlite.exec(sql),
    run: async (sql, values) => void sqlite.run(sql, values),
    all: async <Row>(sql: string, values: SqlValue[]) => sqlite.all(sql, values) as Row[],
  };
}
