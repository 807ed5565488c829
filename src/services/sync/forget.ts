import { sql, type SQL } from 'drizzle-orm';
import { babyFolder, type Files } from '../files/paths';
import type { Db, Store } from '../store';
import { streams } from '../store/tables/samples';

async function deleteEverywhere(db: Db, column: 'babyId' | 'sensorKey', values: SQL): Promise<void> {
  const tables = await db.values<[string]>(
    sql`select t.name from sqlite_schema t, pragma_table_info(t.name) c where t.type = 'table' and c.name = ${column}`,
  );
  for (const [table] of tables) {
    await db.run(sql`delete from ${sql.identifier(table)} where ${sql.identifier(column)} in (${values})`);
  }
}

/** Wipes this phone's copy of a baby. It asks SQLite which tables to clear, so a new one cannot be overlooked. */
export function forgetBaby(store: Store, files: Files, babyId: string): Promise<void> {
  return store.write(async ({ db, userId }) => {
    // Files go first: if the app is killed here, the rows that remain bring it back to finish.
    await files.remove(babyFolder(userId, babyId));
    const sensorKeys = sql`select ${streams.sensorKey} from ${streams} where ${streams.babyId} = ${babyId}`;
    await deleteEverywhere(db, 'sensorKey', sensorKeys);
    await deleteEverywhere(db, 'babyId', sql`${babyId}`);
  });
}
