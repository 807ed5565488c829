import { getTableColumns, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Db } from './store';

/** A flag is stored as 0 or 1, and an object as its JSON. */
type Stored<Value> = Value extends boolean ? number : Value extends object ? string : Value;

type Values<Row, Fields> = { [Index in keyof Fields]: Stored<Row[Fields[Index] & keyof Row]> };

/**
 * Some fields of many rows as SQLite gives them, sorted by the first field unless told otherwise. Without
 * a JIT, Drizzle's mapping of a year of rows takes longer than all the figures made from them.
 */
export async function selectValues<
  Table extends SQLiteTable,
  const Fields extends readonly (keyof Table['$inferSelect'] & string)[],
>(db: Db, table: Table, fields: Fields, where: SQL | undefined, order = fields.slice(0, 1)) {
  const source: SQLiteTable = table;
  const columnOf = (field: string) => getTableColumns(source)[field]!;
  const rows: unknown = await db
    .select(Object.fromEntries(fields.map((field) => [field, columnOf(field)])))
    .from(source)
    .where(where)
    .orderBy(...order.map(columnOf))
    .values();
  return rows as Values<Table['$inferSelect'], Fields>[];
}
