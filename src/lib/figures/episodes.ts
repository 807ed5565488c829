import { sort } from 'd3-array';
import { DAY, MINUTE, SECOND, type Span } from '../days';
import type { AlertEvent } from '../records';
import { readingOf, type Sample, type Vital } from '../samples';
import { minutesOf, overlapOf } from './frame';
import type { Frame } from './types';

const CHARTED_EPISODES = 2;
const CHART_MARGIN = 15 * MINUTE;
const LONGEST_CHART = DAY;

interface EventFacts extends Pick<
  AlertEvent,
  'metric' | 'side' | 'startAt' | 'endedAt' | 'extreme' | 'limit' | 'missed'
> {
  acknowledgedAt: number | null;
}

export interface Episode extends EventFacts {
  /** From 1, oldest first: the number in its marker. */
  number: number;
  /** From opening until it ended. One that is still open is counted to the range's end, or to now. */
  minutes: number;
}

type VitalEpisode = Episode & { metric: Vital; limit: number };

export interface EpisodeChart extends Span {
  episode: VitalEpisode;
  /** The episode's readings, with a quarter of an hour on either side. */
  points: { at: number; value: number }[];
}

/** Takes events oldest first. It leaves out who acknowledged one, since a member's name may be made from their email. */
export const episodesOf = (frame: Frame, events: EventFacts[]): Episode[] =>
  events.map(({ metric, side, startAt, endedAt, extreme, limit, missed, acknowledgedAt }, index) => ({
    number: index + 1,
    metric,
    side,
    startAt,
    endedAt,
    extreme,
    limit,
    missed,
    acknowledgedAt,
    minutes: Math.max(0, minutesOf({ startAt, endAt: endedAt ?? frame.lived.endAt })),
  }));

const hasReadings = (episode: Episode): episode is VitalEpisode => episode.metric !== 'position';

/** The longest episodes, oldest first, each with the time that its chart shows. */
export function episodesToChart(frame: Frame, episodes: Episode[]): Omit<EpisodeChart, 'points'>[] {
  const longest = sort(
    episodes.filter(hasReadings),
    ({ minutes }) => -minutes,
    ({ number }) => -number,
  );
  return sort(longest.slice(0, CHARTED_EPISODES), ({ number }) => number).map((episode) => {
    const endAt = episode.startAt + Math.min(episode.minutes * MINUTE, LONGEST_CHART) + CHART_MARGIN;
    return { episode, ...overlapOf({ startAt: episode.startAt - CHART_MARGIN, endAt }, frame.whole) };
  });
}

export const readingPoints = (samples: Sample[], vital: Vital): EpisodeChart['points'] =>
  samples.flatMap((sample) => {
    const value = readingOf(sample, vital);
    return value === null ? [] : [{ at: sample.ts * SECOND, value }];
  });
