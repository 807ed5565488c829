import type { SqlDriver } from '@/services/store';
import { expoDriver, openExpoDatabase } from '@/services/store/expoDriver';

export async function openDatabase(userId: string): Promise<SqlDriver> {
  return expoDriver(await openExpoDatabase(userId));
}
