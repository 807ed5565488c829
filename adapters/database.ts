import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlDriver } from '@/services/store';
import { databaseName, expoDriver } from '@/services/store/expoDriver';

export async function openDatabase(userId: string): Promise<SqlDriver> {
  return expoDriver(await openDatabaseAsync(databaseName(userId)));
}
