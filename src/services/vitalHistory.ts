import { dayOf, type DayRange } from '@/lib/days';
import { frameOf, type Frame } from '@/lib/figures';
import type { Baby } from '@/lib/records';
import type { Metric, Vital } from '@/lib/samples';
import type { PeriodView } from '@/lib/periodViews';
import { limitsInForce, readAlertsDuring } from './alerts';
import { readPositionTrend, readVitalHours, readVitalTrend } from './figures';
import { readSamples } from './ingest';
import type { Db } from './store';

export interface VitalQuery {
  metric: Metric;
  view: PeriodView;
  range: DayRange;
}

async function readVital(db: Db, babyId: string, metric: Vital, view: PeriodView, frame: Frame) {
  const { whole, series } = await readVitalTrend(db, babyId, metric, frame);
  if (view !== 'week') return { metric, whole, series };
  const hours = (await readVitalHours(db, babyId, metric, frame))
    .filter((hour) => hour.startAt <= frame.now)
    .map((hour) => ({ ...hour, from: dayOf(hour.startAt), to: dayOf(hour.startAt), partial: false }));
  return { metric, whole, series: hours };
}

/** Only a day reads samples. The longer views read day summaries, as the report does. */
export async function readVitalHistory(db: Db, baby: Baby, { metric, view, range }: VitalQuery, now: number) {
  const frame = frameOf(baby, range, now, metric === 'position' && view === 'year' ? 'month' : 'day');
  const { startAt, endAt } = frame.whole;
  const alerts = await readAlertsDuring(db, baby.id, metric, startAt, endAt);
  return {
    view,
    now,
    limit: (await limitsInForce(db, baby.id))[metric],
    alerts: alerts.reverse(),
    samples: view === 'day' ? await readSamples(db, baby.id, startAt, endAt) : [],
    ...(metric === 'position'
      ? { metric, ...(await readPositionTrend(db, baby.id, frame)) }
      : await readVital(db, baby.id, metric, view, frame)),
  };
}

export type MetricHistory = Awaited<ReturnType<typeof readVitalHistory>>;
export type VitalHistory = Exclude<MetricHistory, { metric: 'position' }>;
export type PositionHistory = Extract<MetricHistory, { metric: 'position' }>;
