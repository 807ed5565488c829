import Database from 'better-sqlite3';
import type { SqlDriver, SqlValue } from '@/services/store';

// The app gets blobs as plain Uint8Arrays, not as Buffers.
const asInApp = (value: SqlValue) => (Buffer.isBuffer(value) ? new Uint8Array(value) : value);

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
      const rows = statement.raw().all(...params);
      const hasBlobs = statement.columns().some((column) => column.type?.toLowerCase() === 'blob');
      return hasBlobs ? rows.map((row) => row.map(asInApp)) : rows;
    },
    async close() {
      database.close();
    },
  };
}
