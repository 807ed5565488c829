import { and, eq, gt, lt } from 'drizzle-orm';
import { dayOf, HOUR, type Span } from '@/lib/days';
import { daysOf } from '@/lib/figures/frame';
import { addSamples, emptySummary, type DaySummary } from '@/lib/summaries';
import { readSamples } from '../ingest/samples';
import type { Db } from '../store';
import type { stageDays, vitalDays } from '../store/tables/summaries';

export type SummaryTable = typeof vitalDays | typeof stageDays;

// No day is this long. It lets a search begin in the index instead of at birth.
const BEYOND_ANY_DAY = 48 * HOUR;

/** The summaries that reach into a span, in whichever zone they were cut. */
export const reaching = (table: SummaryTable, babyId: string, { startAt, endAt }: Span) =>
  and(
    eq(table.babyId, babyId),
    gt(table.startAt, startAt - BEYOND_ANY_DAY),
    lt(table.startAt, endAt),
    gt(table.endAt, startAt),
  );

export const isSameSpan = (a: Span, b: Span) => a.startAt === b.startAt && a.endAt === b.endAt;

/** The days that a span touches, in the phone's present zone. */
export const daysTouching = ({ startAt, endAt }: Span) =>
  daysOf({ from: dayOf(startAt), to: dayOf(endAt - 1) });

export const summarizeStored = async (db: Db, babyId: string, day: Span): Promise<DaySummary> =>
  addSamples(emptySummary(), day, await readSamples(db, babyId, day.startAt, day.endAt));
