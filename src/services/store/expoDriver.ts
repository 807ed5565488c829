import type { SQLiteDatabase } from 'expo-sqlite';
import type { SqlDriver, SqlValue } from './driver';

/** Each account has a database file of its own. */
export const databaseName = (userId: string) => `pipit-${encodeURIComponent(userId)}.db`;

export function expoDriver(database: SQLiteDatabase): SqlDriver {
  return {
    exec: (sql) => database.execAsync(sql),
    async query(sql, params) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
        return await result.getAllAsync();
      } finally {
        // Finalizing a failed statement fails too, and would hide the cause.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
    close: () => database.closeAsync(),
  };
}
