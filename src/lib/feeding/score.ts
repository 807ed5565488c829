import { dayOf, daysBetween, MINUTE, type Day } from '../days';
import type { Feed } from '../records';

/** The points that a full volume and a full flow give. */
export const VOLUME_POINTS = 60;
export const FLOW_POINTS = 40;
export const FULL_FLOW_ML_MIN = 10;

/** A feed under either of these has no score. */
export const MIN_SCORED_ML = 5;
export const MIN_SCORED_DURATION = MINUTE;

/** Lifts an exact half that floating point left a hair short, and is far below any true difference. */
const HALF_UP = 1e-9;

/** It reaches its ceiling on day 26, so the first 28 days need no rule of their own. */
export const expectedMl = (ageDays: number) => Math.min(150, 20 + 5 * Math.max(0, ageDays));

export interface FeedScore {
  score: number;
  expectedMl: number;
  /** Unrounded, out of VOLUME_POINTS and FLOW_POINTS. */
  volumePoints: number;
  flowPoints: number;
}

interface ScoredFeed {
  suckedMl: number | null;
  avgFlowMlMin: number | null;
  durationMs: number;
  ageDays: number;
}

export function scoreFeed({ suckedMl, avgFlowMlMin, durationMs, ageDays }: ScoredFeed): FeedScore | null {
  if (suckedMl === null || avgFlowMlMin === null) return null;
  if (suckedMl < MIN_SCORED_ML || durationMs < MIN_SCORED_DURATION) return null;
  const expected = expectedMl(ageDays);
  const volumePoints = VOLUME_POINTS * Math.min(1, suckedMl / expected);
  const flowPoints = FLOW_POINTS * Math.min(1, avgFlowMlMin / FULL_FLOW_ML_MIN);
  return {
    score: Math.round(volumePoints + flowPoints + HALF_UP),
    expectedMl: expected,
    volumePoints,
    flowPoints,
  };
}

/** A feed's score at the baby's age on the day that it starts. */
export const scoreOf = (
  feed: Pick<Feed, 'startAt' | 'endAt' | 'suckedMl' | 'avgFlowMlMin'>,
  birthDate: Day,
) =>
  scoreFeed({
    ...feed,
    durationMs: feed.endAt - feed.startAt,
    ageDays: daysBetween(birthDate, dayOf(feed.startAt)),
  });
