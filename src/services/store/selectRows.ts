import { getTableColumns, sql, type Column, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Db } from './store';

const asJson = (column: Column) =>
  column.dataType === 'boolean' ? sql`json(iif(${column}, 'true', 'false'))` : column;

/**
 * Some fields of many rows, in order of their start. They leave SQLite as one JSON text, because without
 * a JIT mapping a year of rows value by value takes longer than all the figures made from them.
 */
export async function selectRows<
  Table extends SQLiteTable & { startAt: Column },
  Field extends keyof Table['$inferSelect'] & string,
>(
  db: Db,
  table: Table,
  fields: readonly Field[],
  where: SQL | undefined,
): Promise<Pick<Table['$inferSelect'], Field>[]> {
  const columns: Record<string, Column> = getTableColumns(table);
  const pairs = fields.map((field) => sql`${field}, ${asJson(columns[field]!)}`);
  const row = sql`json_object(${sql.join(pairs, sql`, `)})`;
  const [result] = await db.values<[string]>(
    sql`select json_group_array(${row} order by ${table.startAt}) from ${table} where ${where}`,
  );
  return JSON.parse(result![0]);
}
