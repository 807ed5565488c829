import type { Limits } from '../alerts';
import type { Vital } from '../samples';
import type { VitalReadings, VitalSummary } from '../summaries';
import { coverageOf, spansOfRuns } from './coverage';
import type { Episode, EpisodeChart } from './episodes';
import { minutesOf } from './frame';
import { positionSplits, type PositionSplits } from './positions';
import { limitShares, typicalDay, vitalTrend, type LimitShares, type VitalStats } from './readings';
import type { Coverage, Frame, Trend } from './types';

export interface VitalTrend extends Trend<VitalStats> {
  /** For each of the 24 hours on the clock. */
  typicalDay: (VitalStats | null)[];
  /** Shares of the readings, against today's limits. A reading on a limit is inside. */
  shares: LimitShares | null;
  /** The share of the lived range that has this reading. */
  tracked: number;
}

export interface VitalsFigures extends Record<Vital, VitalTrend> {
  limits: Limits;
  /** Of the minutes that have any vital or a position. */
  coverage: Coverage;
  /** Night is 20:00 to 06:00 on the clock, so the split tells nothing about sleep. */
  positions: PositionSplits;
  /** Every episode that opened in the range. */
  alerts: Episode[];
  /** The two longest episodes that have readings to draw. */
  episodeCharts: EpisodeChart[];
}

export const vitalCoverage = (frame: Frame, summaries: (Pick<VitalSummary, 'tracked'> | null)[]): Coverage =>
  coverageOf(
    frame,
    frame.days.map((day, index) => spansOfRuns(day, summaries[index]?.tracked)),
  );

/** All the vitals figures that come from day summaries. */
export function summaryFigures(
  frame: Frame,
  summaries: (Omit<VitalSummary, Vital> | null)[],
  pooled: VitalReadings,
  limits: Limits,
): Omit<VitalsFigures, 'alerts' | 'episodeCharts'> {
  const coverage = vitalCoverage(frame, summaries);

  function figuresOf(vital: Vital): VitalTrend {
    const pool = pooled[vital];
    const trend = vitalTrend(frame, vital, summaries);
    const readings = trend.whole.stats?.readings;
    return {
      ...trend,
      typicalDay: typicalDay(vital, pool),
      shares: pool && limitShares(vital, pool, limits[vital]),
      // One reading stands for one minute, unless two sensors read the same one.
      tracked: readings ? Math.min(coverage.share, readings / minutesOf(frame.lived)) : 0,
    };
  }

  return {
    heartRate: figuresOf('heartRate'),
    skinTemp: figuresOf('skinTemp'),
    spo2: figuresOf('spo2'),
    limits,
    coverage,
    positions: positionSplits(summaries),
  };
}
