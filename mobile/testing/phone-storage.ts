/** Real SQLite behind the part of expo-sqlite's interface that the app uses. */
export function sqlConnection(sqlite) {
  return {
    execAsync: async (sql) => void sqlite.exec(sql),
    runAsync: async (sql, values) => sqlite.prepare(sql).run(values),
    getAllAsync: async (sql, values) => sqlite.prepare(sql).all(values),
  };
}
