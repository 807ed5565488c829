import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import mitt from 'mitt';
import { inTransaction, type SqlDriver } from './driver';
import { migrate } from './migrate';

export type Db = SqliteRemoteDatabase;

/** One transaction: who is writing, and the time that stamps what they write. */
export interface Tx {
  db: Db;
  userId: string;
  now: number;
}

export interface WriteOptions {
  /** Goes ahead of the jobs that are waiting. For a live reading, and the note that an alert has rung. */
  urgent?: boolean;
}

/**
 * One account's data. Jobs run one at a time, because they share a connection,
 * so a job must use the `db` that it is given and never call the store again.
 */
export interface Store {
  userId: string;
  /** `tablesRead` collects the tables that the job reads, for a caller that waits for them to change. */
  read<T>(job: (db: Db) => PromiseLike<T>, tablesRead?: Set<string>): Promise<T>;
  /** The one writer: rows, what is derived from them and their queue entries commit together or not at all. */
  write<T>(job: (tx: Tx) => PromiseLike<T>, options?: WriteOptions): Promise<T>;
  /** Calls the listener after each commit with the tables written. Gives a function that stops it. */
  onChange(listener: (tables: ReadonlySet<string>) => void): () => void;
  close(): Promise<void>;
}

export interface StoreOptions {
  userId: string;
  clock: () => number;
}

/** A screen's read may overtake a waiting write, since it is run again after any write to its tables. */
const PRIORITY = { inTurn: 0, watchedRead: 1, urgentWrite: 2 };

const READ_TABLE = /\b(?:from|join)\s+"?(\w+)/gi;
const WRITTEN_TABLE = /^\s*(?:insert(?: or \w+)? into|update|delete from)\s+"?(\w+)/gi;

export async function openStore(driver: SqlDriver, { userId, clock }: StoreOptions): Promise<Store> {
  try {
    await driver.exec('pragma journal_mode = wal; pragma foreign_keys = on; pragma busy_timeout = 5000');
    await migrate(driver);
  } catch (error) {
    // expo-sqlite would share this connection with the retry, and then never let it close or be deleted.
    await driver.close();
    throw error;
  }
  const queue = new Mutex();
  const events = mitt<{ change: ReadonlySet<string> }>();

  const noting = (pattern: RegExp, tables: Set<string>): Db =>
    drizzle(async (sql, params, method) => {
      for (const [, table] of sql.matchAll(pattern)) tables.add(table!);
      const rows = await driver.query(sql, params);
      return { rows: method === 'get' ? rows[0]! : rows };
    });

  return {
    userId,
    read: (job, tablesRead) =>
      queue.runExclusive(
        async () => job(noting(READ_TABLE, tablesRead ?? new Set())),
        tablesRead ? PRIORITY.watchedRead : PRIORITY.inTurn,
      ),
    async write(job, options) {
      const written = new Set<string>();
      const result = await queue.runExclusive(
        () =>
          inTransaction(driver, async () =>
            job({ db: noting(WRITTEN_TABLE, written), userId, now: clock() }),
          ),
        options?.urgent ? PRIORITY.urgentWrite : PRIORITY.inTurn,
      );
      if (written.size > 0) events.emit('change', written);
      return result;
    },
    onChange(listener) {
      events.on('change', listener);
      return () => events.off('change', listener);
    },
    close: () => queue.runExclusive(() => driver.close()),
  };
}
