export type SqlValue = string | number | null;

/** One SQLite connection: expo-sqlite in the app, better-sqlite3 in tools and tests. */
export interface SqlDriver {
  /** Runs statements that take no parameters. */
  exec(sql: string): Promise<void>;
  /** Runs one statement, and gives each row as an array of its columns. */
  query(sql: string, params: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

export async function inTransaction<T>(driver: SqlDriver, job: () => Promise<T>): Promise<T> {
  await driver.exec('begin immediate');
  try {
    const result = await job();
    await driver.exec('commit');
    return result;
  } catch (error) {
    // After a full disk SQLite has rolled back by itself, and that first error is the one to report.
    await driver.exec('rollback').catch(() => undefined);
    throw error;
  }
}
