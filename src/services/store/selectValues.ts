import { getTableColumns, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Db } from './store';

/** A flag is stored as 0 or 1, and an object as its JSON. */
type Stored<Value> = Value extends boolean ? number : Value extends object ? string : Value;

type Values<Row, Fields> = { [Index in keyof Fields]: Stored<Row[Fields[Index] & keyof Row]> };

/**
 * Some fields of many rows, in order of their start, as SQLite gives them. Without a JIT, Drizzle's
 * mapping of a year of rows takes longer than all the figures made from them.
 */
export async function selectValues<
  Table extends SQLiteTable & { startAt: SQLiteColumn },
  const Fields extends readonly (keyof Table['$inferSelect'] & string)[],
>(db: Db, table: Table, fields: Fields, where: SQL | undefined) {
  const source: SQLiteTable = table;
  const columns = getTableColumns(source);
  const selection = Object.fromEntries(fields.map((field) => [field, columns[field]!]));
  const rows: unknown = await db.select(selection).from(source).where(where).orderBy(table.startAt).values();
  return rows as Values<Table['$inferSelect'], Fields>[];
}
