import { and, eq, gt, gte, lt, type Column } from 'drizzle-orm';
import { DAY, type Span } from '@/lib/days';

/** Longer than any session or day, and short enough that a look-up does not grow with the baby's age. */
const LONGEST_ROW = 7 * DAY;

/** The condition for a baby's rows that reach into a span. */
export const reaching = (
  table: Record<'babyId' | keyof Span, Column>,
  babyId: string,
  { startAt, endAt }: Span,
) =>
  and(
    eq(table.babyId, babyId),
    gte(table.startAt, startAt - LONGEST_ROW),
    lt(table.startAt, endAt),
    gt(table.endAt, startAt),
  );
