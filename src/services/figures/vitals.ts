import {
  episodesOf,
  episodesToChart,
  positionTrend,
  readingPoints,
  summaryFigures,
  vitalHours,
  vitalTrend,
  type EpisodeChart,
  type Frame,
  type VitalsFigures,
} from '@/lib/figures';
import type { Vital } from '@/lib/samples';
import { limitsInForce, readAlerts } from '../alerts';
import { readSamples } from '../ingest';
import type { Db } from '../store';
import { vitalDays } from '../store/tables/summaries';
import { readPooled, readSummaries } from '../summaries';

async function readEpisodes(db: Db, babyId: string, frame: Frame) {
  const alerts = episodesOf(frame, await readAlerts(db, babyId, frame.whole.startAt, frame.whole.endAt));
  const episodeCharts: EpisodeChart[] = [];
  for (const chart of episodesToChart(frame, alerts)) {
    const points = readingPoints(
      await readSamples(db, babyId, chart.startAt, chart.endAt),
      chart.episode.metric,
    );
    if (points.length > 0) episodeCharts.push({ ...chart, points });
  }
  return { alerts, episodeCharts };
}

export async function readVitalsFigures(db: Db, babyId: string, frame: Frame): Promise<VitalsFigures> {
  const summaries = await readSummaries(
    db,
    vitalDays,
    ['totals', 'tracked', 'positions'],
    babyId,
    frame.days,
  );
  const pooled = await readPooled(db, babyId, frame.days, summaries);
  return {
    ...summaryFigures(frame, summaries, pooled, await limitsInForce(db, babyId)),
    ...(await readEpisodes(db, babyId, frame)),
  };
}

export const readVitalTrend = async (db: Db, babyId: string, vital: Vital, frame: Frame) =>
  vitalTrend(frame, vital, await readSummaries(db, vitalDays, ['totals'], babyId, frame.days));

export async function readVitalHours(db: Db, babyId: string, vital: Vital, frame: Frame) {
  const summaries = await readSummaries(db, vitalDays, [vital], babyId, frame.days);
  const days = summaries.map((summary) => summary?.[vital]);
  return vitalHours(frame, vital, days);
}

export const readPositionTrend = async (db: Db, babyId: string, frame: Frame) =>
  positionTrend(frame, await readSummaries(db, vitalDays, ['positions'], babyId, frame.days));
