import { getTableColumns, sql, type Column, type SQL, type Table } from 'drizzle-orm';
import type { Db } from './store';

function asJson({ name, dataType }: Column): string {
  if (dataType === 'boolean') return `json(iif("${name}", 'true', 'false'))`;
  return dataType === 'json' ? `json("${name}")` : `"${name}"`;
}

/**
 * Many rows as one array for each field, sorted by the first field unless told otherwise. Each array leaves
 * SQLite as one JSON text: without a JIT, mapping a year of rows value by value costs more than its figures.
 */
export async function selectColumns<
  Source extends Table,
  Field extends keyof Source['$inferSelect'] & string,
>(
  db: Db,
  table: Source,
  fields: readonly Field[],
  where: SQL | undefined,
  order: readonly NoInfer<Field>[] = fields.slice(0, 1),
) {
  const columns: Record<string, Column> = getTableColumns(table);
  const arrays = sql.raw(fields.map((field) => `json_group_array(${asJson(columns[field]!)})`).join());
  const names = (list: readonly Field[]) => sql.raw(list.map((field) => `"${columns[field]!.name}"`).join());
  const [texts] = await db.values<string[]>(
    sql`select ${arrays} from (select ${names(fields)} from ${table} where ${where} order by ${names(order)})`,
  );
  const entries = fields.map((field, index) => [field, JSON.parse(texts![index]!)]);
  return Object.fromEntries(entries) as { [Name in Field]: Source['$inferSelect'][Name][] };
}
