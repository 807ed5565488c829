import { dayOf, type Span } from '@/lib/days';
import { daysOf } from '@/lib/figures/frame';
import { addSamples, emptySummary, type DaySummary } from '@/lib/summaries';
import { readSamples } from '../ingest/samples';
import type { Db } from '../store';
import type { stageDays, vitalDays } from '../store/tables/summaries';

export type SummaryTable = typeof vitalDays | typeof stageDays;

export const isSameSpan = (a: Span, b: Span) => a.startAt === b.startAt && a.endAt === b.endAt;

/** The days that a span touches, in the phone's present zone. */
export const daysTouching = ({ startAt, endAt }: Span) =>
  daysOf({ from: dayOf(startAt), to: dayOf(endAt - 1) });

export const summarizeStored = async (db: Db, babyId: string, day: Span): Promise<DaySummary> =>
  addSamples(emptySummary(), day, await readSamples(db, babyId, day.startAt, day.endAt));
