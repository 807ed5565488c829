import { getTableColumns } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { Span } from '@/lib/days';
import { overlaps, spanOfDays } from '@/lib/figures/frame';
import type { DaySpan } from '@/lib/figures/types';
import type { DaySummary } from '@/lib/summaries';
import type { Db } from '../store';
import { reaching } from '../store/reaching';
import { summarizeStored, type SummaryTable } from './days';

type Row = [startAt: number, endAt: number, ...json: (string | null)[]];

/** Rows as SQLite gives them, since without a JIT Drizzle's mapping takes longer than the query. */
async function selectRaw(db: Db, table: SummaryTable, fields: readonly string[], babyId: string, span: Span) {
  const columns: Record<string, SQLiteColumn> = getTableColumns(table);
  const selection = Object.fromEntries(
    ['startAt', 'endAt', ...fields].map((field) => [field, columns[field]!]),
  );
  const rows: unknown = await db
    .select(selection)
    .from(table)
    .where(reaching(table, babyId, span))
    .values();
  return rows as Row[];
}

/**
 * Some fields of each day's summary, null for a day without samples. Until a change of time zone has been
 * worked through, a day that the old zone cut is read from its samples: slowly, but never wrongly.
 */
export async function readSummaries<
  Table extends SummaryTable,
  Field extends keyof DaySummary & keyof Table['$inferSelect'],
>(db: Db, table: Table, fields: readonly Field[], babyId: string, days: DaySpan[]) {
  const dayAt = new Map(days.map((day, index) => [day.startAt, index]));
  const summaries = days.map((): Pick<DaySummary, Field> | null => null);
  const cutElsewhere: Span[] = [];
  for (const row of await selectRaw(db, table, fields, babyId, spanOfDays(days))) {
    const index = dayAt.get(row[0]) ?? -1;
    if (days[index]?.endAt !== row[1]) cutElsewhere.push({ startAt: row[0], endAt: row[1] });
    else
      summaries[index] = JSON.parse(
        `{${fields.map((field, column) => `"${field}":${row[column + 2]}`).join()}}`,
      );
  }
  if (cutElsewhere.length === 0) return summaries;
  for (const [index, day] of days.entries()) {
    if (cutElsewhere.some((row) => overlaps(row, day)))
      summaries[index] ??= await summarizeStored(db, babyId, day);
  }
  return summaries;
}
