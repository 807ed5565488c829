import { backupDatabaseAsync, deserializeDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { SqlDriver } from '@/services/store';
import { expoDriver, openExpoDatabase } from '@/services/store/expoDriver';

async function copySeed(userId: string, destDatabase: SQLiteDatabase): Promise<void> {
  const response = await fetch(`/seeds/${userId}.db`);
  // For an account without a seed, a single-page server answers with the app's page.
  if (!response.ok || response.headers.get('content-type')?.includes('html')) return;
  const sourceDatabase = await deserializeDatabaseAsync(new Uint8Array(await response.arrayBuffer()));
  await backupDatabaseAsync({ sourceDatabase, destDatabase });
  await sourceDatabase.closeAsync();
}

/** Opens the account's database, which at first is a copy of the one that the demo or a test prepared. */
export async function openDatabase(userId: string): Promise<SqlDriver> {
  const database = await openExpoDatabase(userId);
  if (!(await database.getFirstAsync('select 1 from sqlite_master'))) await copySeed(userId, database);
  return expoDriver(database);
}
