import { deleteDatabaseAsync } from 'expo-sqlite';
import { databaseName } from './expoDriver';

/** Removes an account's database file. Close its store first. */
export const deleteDatabase = (userId: string) => deleteDatabaseAsync(databaseName(userId));
