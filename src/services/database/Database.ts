export type SqlValue = string | number | null;

/** One synchronous SQLite connection. */
export interface Database {
  /** Runs one or more statements that have no parameters. */
  execSync(sql: string): void;
  runSync(sql: string, parameters: SqlValue[]): void;
  getAllSync<Row>(sql: string, parameters: SqlValue[]): Row[];
}
