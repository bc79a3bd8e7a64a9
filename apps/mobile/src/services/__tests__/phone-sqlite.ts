// Stands in for expo-sqlite: the same calls, on a real SQLite that lasts as long as the test file.
import Database from 'better-sqlite3';

const databases = new Map();

export async function openDatabaseAsync(name: string) {
  if (!databases.has(name)) databases.set(name, new Database(':memory:'));
  const db = databases.get(name);
  return {
    execAsync: async (sql) => void db.exec(sql),
    runAsync: async (sql, ...values) => db.prepare(sql).run(...values),
    getAllAsync: async (sql, ...values) => [...db.prepare(sql).all(...values)],
  };
}
