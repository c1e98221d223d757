import { DatabaseSync } from 'node:sqlite';

/** Node's own SQLite behind the part of expo-sqlite that drafts use, so their SQL really runs. */
export const sqlite = new DatabaseSync(':memory:');

export const openDatabaseSync = () => ({
  execSync: (sql: string) => sqlite.exec(sql),
  execAsync: async (sql: string) => sqlite.exec(sql),
  runAsync: async (sql: string, ...values: string[]) => sqlite.prepare(sql).run(...values),
  getAllAsync: async (sql: string, ...values: string[]) => sqlite.prepare(sql).all(...values),
  getFirstAsync: async (sql: string, ...values: string[]) =>
    sqlite.prepare(sql).get(...values) ?? null,
});
