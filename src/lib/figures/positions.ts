import { POSITIONS, type Position } from '../samples';
import type { VitalSummary } from '../summaries';
import { isUnfinished, trendOf } from './trend';
import type { Frame, Trend } from './types';

type PositionDays = (Pick<VitalSummary, 'positions'> | null)[];

export interface PositionSplit {
  readings: number;
  shares: Record<Position, number>;
}

export type PositionSplits = Record<'night' | 'day' | 'all', PositionSplit | null>;

function splitOf(rows: number[][]): PositionSplit | null {
  const counts = POSITIONS.map((_, index) => rows.reduce((total, row) => total + (row[index] ?? 0), 0));
  const readings = counts.reduce((total, count) => total + count);
  const shares = POSITIONS.map((position, index) => [position, counts[index]! / readings]);
  return readings > 0 ? { readings, shares: Object.fromEntries(shares) } : null;
}

export function positionSplits(summaries: PositionDays): PositionSplits {
  const known = summaries.filter((summary) => summary !== null);
  const night = known.map(({ positions }) => positions.night);
  const day = known.map(({ positions }) => positions.day);
  return { night: splitOf(night), day: splitOf(day), all: splitOf(night.concat(day)) };
}

export function positionTrend(frame: Frame, summaries: PositionDays): Trend<PositionSplit> {
  const days = frame.days.map((day, index) => {
    const rows = Object.values<number[]>(summaries[index]?.positions ?? {});
    return rows.some((row) => row.some(Boolean)) ? { partial: isUnfinished(frame, day), rows } : null;
  });
  return trendOf(frame, days, (all) => splitOf(all.flatMap((day) => day.rows))!);
}
