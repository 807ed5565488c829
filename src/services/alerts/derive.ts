import { and, eq, gte, isNull, or } from 'drizzle-orm';
import { episodeOf, eventsFor, overlaps, RUN_BREAK_SECONDS, traceEpisodes } from '@/lib/alerts';
import { DAY, SECOND } from '@/lib/days';
import { alertEvents, type AlertEvent } from '@/lib/records';
import { METRICS, type Sample } from '@/lib/samples';
import { lacksSamples, replaceDerived, type Scope } from '../ingest/derived';
import { newestSampleTs, readStreamSince } from '../ingest/samples';
import type { Stream } from '../ingest/streams';
import { saveRecord, type Tx } from '../store';
import { selectAlerts } from './events';
import { applyLimitsFrom, noteLimits } from './limits';

const RUN_BREAK = RUN_BREAK_SECONDS * SECOND;

/** The second from which every sample has just come in live. */
function liveSince(samples: Sample[], live: ReadonlySet<number>): number {
  let first = samples.length;
  while (first > 0 && live.has(samples[first - 1]!.seq)) first -= 1;
  return samples[first]?.ts ?? Infinity;
}

const endEvent = (tx: Tx, event: AlertEvent, at: number) =>
  saveRecord(tx, 'alertEvent', { ...event, endedAt: event.endedAt ?? Math.max(at, event.firedAt) });

/** Ends this member's open events whose rule has been switched off since, and all those of an `unpaired` sensor. */
export async function endAlerts(tx: Tx, babyId: string, unpaired: string | null = null): Promise<void> {
  const history = await noteLimits(tx, babyId);
  for (const event of await selectAlerts(tx.db, isNull(alertEvents.endedAt))) {
    if (event.babyId !== babyId || event.ownerId !== tx.userId) continue;
    const off = history.find(
      ({ metric, enabled, since }) => metric === event.metric && !enabled && since * SECOND > event.startAt,
    );
    if (off) await endEvent(tx, event, off.since * SECOND);
    else if (event.sensorId === unpaired)
      await endEvent(tx, event, ((await newestSampleTs(tx.db, babyId)) ?? 0) * SECOND);
  }
}

/**
 * The events that have been open for over a day, if live samples only add to the stream's end. Such samples
 * cannot split an event, so its record can stand for its past, and a packet's cost does not grow with it.
 */
async function longOpen(
  tx: Tx,
  stream: Stream,
  stored: AlertEvent[],
  from: number,
  live: ReadonlySet<number>,
) {
  const events = stored.filter(({ startAt, endedAt }) => endedAt === null && startAt < from - DAY);
  if (events.length === 0) return events;
  return (await readStreamSince(tx.db, stream, from)).every(({ seq }) => live.has(seq)) ? events : [];
}

/** Traces again every event that is open or that samples from `from` on could touch. `live` holds seqs. */
export async function deriveAlerts(
  tx: Tx,
  stream: Stream,
  { from, now }: Scope,
  live: ReadonlySet<number>,
): Promise<void> {
  const { sensorId, babyId } = stream;
  const noted = await noteLimits(tx, babyId);
  const edge = from - RUN_BREAK;
  const reachesEdge = or(isNull(alertEvents.endedAt), gte(alertEvents.endedAt, edge));
  const stored = await selectAlerts(tx.db, and(eq(alertEvents.sensorId, sensorId), reachesEdge));
  const carried = await longOpen(tx, stream, stored, from, live);
  // The two readings before this one, which may resolve an event with it, lie within two run breaks.
  const starts = stored.map((event) => (carried.includes(event) ? edge : event.startAt));
  const start = Math.min(from, ...starts) - RUN_BREAK;
  const samples = await readStreamSince(tx.db, stream, start);
  const history = await applyLimitsFrom(tx, babyId, noted, liveSince(samples, live));

  const untraceable = stored.filter((event) => !carried.includes(event) && lacksSamples(event, samples));
  for (const event of untraceable) await endEvent(tx, event, from);
  const earlier = stored.filter((event) => !untraceable.includes(event));

  const begun = carried.map(episodeOf);
  // Any other episode is settled history, and may have begun before these samples.
  const episodes = METRICS.flatMap((metric) => traceEpisodes(samples, history, metric, begun)).filter(
    (episode) => episode.openedTs * SECOND >= from || stored.some((event) => overlaps(event, episode)),
  );
  await replaceDerived(
    tx,
    'alertEvent',
    earlier,
    eventsFor(episodes, { sensorId, babyId, now, live, earlier }),
  );
}
