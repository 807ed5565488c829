import { sort } from 'd3-array';
import type { Frame, VitalTrend } from '@/lib/figures';
import { MEASURES } from '@/lib/growth';
import type { Baby, ReportSection } from '@/lib/records';
import {
  readFeedingFigures,
  readGrowthFigures,
  readSleepFigures,
  readVitalsFigures,
} from '@/services/figures';
import type { Db } from '@/services/store';

const withTotals = (vital: VitalTrend) => ({
  ...(vital.whole.stats ?? { readings: 0, min: null, mean: null, max: null }),
  ...vital,
});

/** Each section's totals, followed by all that its pages are drawn from. */
const READERS = {
  async feeding(db: Db, baby: Baby, frame: Frame) {
    const figures = await readFeedingFigures(db, baby.id, frame);
    const { daysWithData, stats } = figures.whole;
    const { feeds = 0, bottleMl = 0, breastMin = 0 } = stats?.totals ?? {};
    return { daysWithData, feeds, bottleMl, breastMin, meanScore: stats?.bottle?.score ?? null, ...figures };
  },
  async sleep(db: Db, baby: Baby, frame: Frame) {
    const figures = await readSleepFigures(db, baby.id, frame);
    const { daysWithData, stats } = figures.whole;
    return { daysWithData, minutes: stats?.totals.minutes ?? 0, meanScore: stats?.score ?? null, ...figures };
  },
  async vitals(db: Db, baby: Baby, frame: Frame) {
    const { heartRate, skinTemp, spo2, ...figures } = await readVitalsFigures(db, baby.id, frame);
    return {
      heartRate: withTotals(heartRate),
      skinTemp: withTotals(skinTemp),
      spo2: withTotals(spo2),
      ...figures,
    };
  },
  async growth(db: Db, baby: Baby, frame: Frame) {
    const figures = await readGrowthFigures(db, baby, frame, false);
    return {
      points: sort(
        MEASURES.flatMap((measure) => figures[measure].points),
        ({ date }) => date,
      ),
    };
  },
} satisfies Record<ReportSection, unknown>;

const INSTANTS = new Set(['at', 'startAt', 'endAt', 'endedAt']);
const BOOKKEEPING = new Set(['id', 'offset', 'setBy', 'setAt']);

function asWritten(key: string, value: unknown): unknown {
  if (BOOKKEEPING.has(key)) return undefined;
  return INSTANTS.has(key) && typeof value === 'number' ? new Date(value).toISOString() : value;
}

/** The checked sections' numbers as JSON: metric, unrounded, and with ISO times. */
export async function figuresJson(
  db: Db,
  baby: Baby,
  frame: Frame,
  sections: readonly ReportSection[],
): Promise<string> {
  const figures: Record<string, unknown> = { days: frame.whole.days };
  for (const section of sections) figures[section] = await READERS[section](db, baby, frame);
  return `${JSON.stringify(figures, asWritten, 2)}\n`;
}
