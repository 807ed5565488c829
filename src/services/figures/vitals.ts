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
import { VITALS, type Vital } from '@/lib/samples';
import { limitsInForce, readAlerts } from '../alerts';
import { readSamples } from '../ingest';
import type { Db } from '../store';
import { vitalDays } from '../store/tables/summaries';
import { readSummaries } from '../summaries';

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
    [...VITALS, 'tracked', 'positions'],
    babyId,
    frame.days,
  );
  return {
    ...summaryFigures(frame, summaries, await limitsInForce(db, babyId)),
    ...(await readEpisodes(db, babyId, frame)),
  };
}

async function readDaysOf(db: Db, babyId: string, vital: Vital, frame: Frame) {
  const summaries = await readSummaries(db, vitalDays, [vital], babyId, frame.days);
  return summaries.map((summary) => summary?.[vital]);
}

export const readVitalTrend = async (db: Db, babyId: string, vital: Vital, frame: Frame) =>
  vitalTrend(frame, vital, await readDaysOf(db, babyId, vital, frame));

export const readVitalHours = async (db: Db, babyId: string, vital: Vital, frame: Frame) =>
  vitalHours(frame, vital, await readDaysOf(db, babyId, vital, frame));

export const readPositionTrend = async (db: Db, babyId: string, frame: Frame) =>
  positionTrend(frame, await readSummaries(db, vitalDays, ['positions'], babyId, frame.days));
