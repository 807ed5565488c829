import type { Span } from '@/lib/days';
import { overlaps, spanOfDays } from '@/lib/figures/frame';
import type { DaySpan } from '@/lib/figures/types';
import type { DaySummary } from '@/lib/summaries';
import type { Db } from '../store';
import { reaching } from '../store/reaching';
import { selectRows } from '../store/selectRows';
import { summarizeStored, type SummaryTable } from './days';

/**
 * Some fields of each day's summary, null for a day without samples. Until a change of time zone has been
 * worked through, a day that the old zone cut is read from its samples: slowly, but never wrongly.
 */
export async function readSummaries<
  Table extends SummaryTable,
  Field extends keyof DaySummary & keyof Table['$inferSelect'],
>(db: Db, table: Table, fields: readonly Field[], babyId: string, days: DaySpan[]) {
  type Summary = Pick<DaySummary, Field>;
  const rows: unknown = await selectRows(
    db,
    table,
    ['startAt', 'endAt', ...fields],
    reaching(table, babyId, spanOfDays(days)),
  );
  const dayAt = new Map(days.map((day, index) => [day.startAt, index]));
  const summaries = days.map((): Summary | null => null);
  const cutElsewhere: Span[] = [];
  for (const row of rows as (Span & Summary)[]) {
    const index = dayAt.get(row.startAt) ?? -1;
    if (days[index]?.endAt === row.endAt) summaries[index] = row;
    else cutElsewhere.push(row);
  }
  if (cutElsewhere.length === 0) return summaries;
  for (const [index, day] of days.entries()) {
    if (cutElsewhere.some((row) => overlaps(row, day)))
      summaries[index] ??= await summarizeStored(db, babyId, day);
  }
  return summaries;
}
