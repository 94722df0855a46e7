import { queryRows } from '../../src/services/database/rows';

export function listRows(database, tableName) {
  return queryRows(database, tableName, `SELECT * FROM ${tableName} ORDER BY rowid`, []);
}
