import type { Database } from 'better-sqlite3';
import type { SqlConnection, SqlValue } from '../offline/local-database';

/** Real SQLite behind the part of expo-sqlite's interface that the app uses. */
export function sqlConnection(sqlite: Database): SqlConnection {
  return {
    execAsync: async (sql) => void sqlite.exec(sql),
    runAsync: async (sql, values) => sqlite.prepare(sql).run(values),
    getAllAsync: async <Row>(sql: string, values: SqlValue[]) => sqlite.prepare(sql).all(values) as Row[],
  };
}
