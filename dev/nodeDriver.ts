import Database from 'better-sqlite3';
import type { SqlDriver, SqlValue } from '@/services/store';

/** The app's store in Node, for tools and tests. Takes a file, a serialized database, or nothing. */
export function nodeDriver(
  source: string | Buffer = ':memory:',
): SqlDriver & { database: Database.Database } {
  const database = new Database(source);
  return {
    database,
    async exec(sql) {
      database.exec(sql);
    },
    async query(sql, params) {
      const statement = database.prepare<SqlValue[], SqlValue[]>(sql);
      if (!statement.reader) {
        statement.run(...params);
        return [];
      }
      return statement.raw().all(...params);
    },
    async close() {
      database.close();
    },
  };
}
