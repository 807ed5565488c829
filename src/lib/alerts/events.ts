import { greatest } from 'd3-array';
import { MINUTE, SECOND } from '../days';
import type { AlertEvent, Draft } from '../records';
import type { Sample } from '../samples';
import { RUN_BREAK_SECONDS, type Episode } from './episodes';

const REFIRE_AFTER = 10 * MINUTE;

/** What a phone knows of its episodes that the samples do not say. */
export interface Hearing {
  sensorId: string;
  babyId: string;
  now: number;
  /** The seqs of the samples that have just come in live. */
  live: ReadonlySet<number>;
  /** The events on record for the same time. */
  earlier: (AlertEvent & { acknowledgedAt: number | null })[];
}

/** Readings that came in live, and the last one of an episode that backfill shows to be still going on. */
function audibleSamples({ outside, endedTs }: Episode, { live, now }: Hearing): Sample[] {
  const isGoingOn = (sample: Sample) =>
    endedTs === null && sample === outside.at(-1) && now / SECOND - sample.ts <= RUN_BREAK_SECONDS;
  return outside.filter((sample) => live.has(sample.seq) || isGoingOn(sample));
}

/** An open event as an episode to carry on from. */
export const episodeOf = ({ metric, side, startAt, value, extreme, limit }: AlertEvent): Episode => ({
  metric,
  side,
  openedTs: startAt / SECOND,
  endedTs: null,
  value,
  extreme,
  limit,
  outside: [],
});

export const overlaps = (event: AlertEvent, episode: Episode) =>
  event.metric === episode.metric &&
  event.side === episode.side &&
  (event.startAt === episode.openedTs * SECOND ||
    (event.startAt < (episode.endedTs ?? Infinity) * SECOND &&
      episode.openedTs * SECOND < (event.endedAt ?? Infinity)));

/**
 * The records for episodes. An id follows from the opening sample, but an event that has rung keeps its
 * id when backfill moves its start: acknowledgements and notifications already given point to it.
 */
export function eventsFor(episodes: Episode[], hearing: Hearing): Draft<'alertEvent'>[] {
  const { sensorId, babyId } = hearing;
  let unclaimed = hearing.earlier.filter((event) => !event.missed);
  const usedIds = new Set(unclaimed.map((event) => event.id));

  function newId({ metric, side, openedTs }: Episode): string {
    let id = `${sensorId}_${metric}_${side}_${openedTs}`;
    while (usedIds.has(id)) id += '-again';
    usedIds.add(id);
    return id;
  }

  return episodes.map((episode) => {
    const { metric, side, value, extreme, limit, openedTs, endedTs } = episode;
    const rung = greatest(
      unclaimed.filter((event) => overlaps(event, episode)),
      (event) => event.startAt,
    );
    unclaimed = unclaimed.filter((event) => event !== rung);

    const startAt = openedTs * SECOND;
    let { firings, firedAt } = rung ?? { firings: 0, firedAt: startAt };
    for (const { ts } of rung?.acknowledgedAt ? [] : audibleSamples(episode, hearing)) {
      if (firings > 0 && ts * SECOND - firedAt < REFIRE_AFTER) continue;
      firings += 1;
      firedAt = ts * SECOND;
    }
    const id = rung?.id ?? newId(episode);
    const endedAt = endedTs === null ? null : endedTs * SECOND;
    const missed = firings === 0;
    return {
      id,
      babyId,
      sensorId,
      metric,
      side,
      startAt,
      endedAt,
      value,
      extreme,
      limit,
      firings,
      firedAt,
      missed,
    };
  });
}
