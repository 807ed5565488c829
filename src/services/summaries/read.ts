import type { Span } from '@/lib/days';
import { overlaps, spanOfDays } from '@/lib/figures/frame';
import type { DaySpan } from '@/lib/figures/types';
import type { DaySummary } from '@/lib/summaries';
import type { Db } from '../store';
import { reaching } from '../store/reaching';
import { selectColumns } from '../store/selectColumns';
import { summarizeStored, type SummaryTable } from './days';

function summaryAt<Field extends keyof DaySummary>(
  columns: Record<Field, unknown[]>,
  fields: readonly Field[],
  row: number,
) {
  const summary: Partial<Record<Field, unknown>> = {};
  for (const field of fields) summary[field] = columns[field][row];
  return summary as Pick<DaySummary, Field>;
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
  const columns = await selectColumns(
    db,
    table,
    ['startAt', 'endAt', ...fields],
    reaching(table, babyId, spanOfDays(days)),
  );
  columns.startAt.forEach((startAt, row) => {
    const endAt = columns.endAt[row]!;
    const index = dayAt.get(startAt) ?? -1;
    if (days[index]?.endAt === endAt) summaries[index] = summaryAt<Field>(columns, fields, row);
    else cutElsewhere.push({ startAt, endAt });
  });
  if (cutElsewhere.length === 0) return summaries;
  for (const [index, day] of days.entries()) {
    if (cutElsewhere.some((row) => overlaps(row, day)))
      summaries[index] ??= await summarizeStored(db, babyId, day);
  }
  return summaries;
}
