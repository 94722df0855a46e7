import type { Database as SqlJsConnection } from 'sql.js';

import type { Database, SqlValue } from '../../src/services/database/Database';

export interface SqlJsDatabase extends Database {
  /** While true, every write fails as it does on a full disk. */
  isDiskFull: boolean;
}

/** Real SQLite, compiled to WebAssembly, behind the app's Database interface. */
export function createSqlJsDatabase(connection: SqlJsConnection): SqlJsDatabase {
  return {
    isDiskFull: false,
    execSync(sql) {
      connection.exec(sql);
    },
    runSync(sql, parameters) {
      if (this.isDiskFull) throw new Error('database or disk is full');
      connection.run(sql, parameters);
    },
    getAllSync<Row>(sql: string, parameters: SqlValue[]) {
      const statement = connection.prepare(sql, parameters);
      try {
        // getAsObject would decode the column names again for every row.
        const columnNames = statement.getColumnNames();
        const rows: Row[] = [];
        while (statement.step()) {
          const row: Record<string, unknown> = {};
          statement.get().forEach((value, index) => (row[columnNames[index]] = value));
          rows.push(row as Row);
        }
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}
