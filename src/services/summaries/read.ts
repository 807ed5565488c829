import type { Span } from '@/lib/days';
import { overlaps, spanOfDays } from '@/lib/figures/frame';
import type { DaySpan } from '@/lib/figures/types';
import type { DaySummary } from '@/lib/summaries';
import type { Db } from '../store';
import { reaching } from '../store/reaching';
import { selectValues } from '../store/selectValues';
import { summarizeStored, type SummaryTable } from './days';

function parseFields<Field extends keyof DaySummary>(fields: readonly Field[], json: unknown[]) {
  const summary = {} as Pick<DaySummary, Field>;
  fields.forEach((field, index) => (summary[field] = JSON.parse(String(json[index]))));
  return summary;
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
  const rows = await selectValues(
    db,
    table,
    ['startAt', 'endAt', ...fields],
    reaching(table, babyId, spanOfDays(days)),
  );
  for (const row of rows) {
    const span = { startAt: Number(row[0]), endAt: Number(row[1]) };
    const index = dayAt.get(span.startAt) ?? -1;
    if (days[index]?.endAt === span.endAt) summaries[index] = parseFields(fields, row.slice(2));
    else cutElsewhere.push(span);
  }
  if (cutElsewhere.length === 0) return summaries;
  for (const [index, day] of days.entries()) {
    if (cutElsewhere.some((row) => overlaps(row, day)))
      summaries[index] ??= await summarizeStored(db, babyId, day);
  }
  return summaries;
}
