import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { Platform } from 'react-native';
import type { SqlDriver, SqlValue } from './driver';

/** Each account has a database file of its own. */
export const databaseName = (userId: string) => `pipit-${encodeURIComponent(userId)}.db`;

export async function openExpoDatabase(userId: string): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync(databaseName(userId));
  // A browser has no shared memory, and without it SQLite keeps a write-ahead log only under a lock that
  // is taken before the first read. Only one tab can open the file in any case.
  if (Platform.OS === 'web')
    await database.execAsync('pragma locking_mode = exclusive; pragma temp_store = memory');
  return database;
}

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
