export type SqlValue = string | number | null;

/** One long-lived SQLite connection with FTS5. */
export interface Database {
  /** Runs one or more statements that take no values. */
  exec(sql: string): Promise<void>;
  run(sql: string, values: SqlValue[]): Promise<void>;
  all<Row>(sql: string, values: SqlValue[]): Promise<Row[]>;
}
