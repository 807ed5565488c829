import { and, eq, gte, lte } from 'drizzle-orm';
import { growthFigures, type Frame, type GrowthFigures } from '@/lib/figures';
import type { GrowingBaby } from '@/lib/growth';
import { measurements } from '@/lib/records';
import type { Db } from '../store';

/** `earlier` takes in the measurements from before the range too. */
export async function readGrowthFigures(
  db: Db,
  baby: GrowingBaby & { id: string },
  frame: Frame,
  earlier: boolean,
): Promise<GrowthFigures> {
  const { from, to } = frame.whole;
  const wanted = and(lte(measurements.date, to), earlier ? undefined : gte(measurements.date, from));
  const rows = await db
    .select()
    .from(measurements)
    .where(and(eq(measurements.babyId, baby.id), wanted));
  return growthFigures(frame, baby, rows);
}
