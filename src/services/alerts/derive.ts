import { and, eq, gte, isNull, or } from 'drizzle-orm';
import { eventsFor, overlaps, RUN_BREAK_SECONDS, traceEpisodes } from '@/lib/alerts';
import { SECOND } from '@/lib/days';
import { alertEvents } from '@/lib/records';
import { METRICS, type Sample } from '@/lib/samples';
import { replaceDerived, type Scope } from '../ingest/derived';
import { readStreamSince } from '../ingest/samples';
import type { Stream } from '../ingest/streams';
import type { Tx } from '../store';
import { selectAlerts } from './events';
import { applyLimitsFrom, noteLimits } from './limits';

const RUN_BREAK = RUN_BREAK_SECONDS * SECOND;

/** The second from which every sample has just come in live. */
function liveSince(samples: Sample[], live: ReadonlySet<number>): number {
  let first = samples.length;
  while (first > 0 && live.has(samples[first - 1]!.seq)) first -= 1;
  return samples[first]?.ts ?? Infinity;
}

/** Traces again every event that is open or that samples from `from` on could touch. `live` holds seqs. */
export async function deriveAlerts(
  tx: Tx,
  stream: Stream,
  { from, now, ended }: Scope,
  live: ReadonlySet<number> = new Set(),
): Promise<void> {
  const { sensorId, babyId } = stream;
  const noted = await noteLimits(tx, babyId);
  const edge = from - RUN_BREAK;
  const reachesEdge = or(isNull(alertEvents.endedAt), gte(alertEvents.endedAt, edge));
  const earlier = await selectAlerts(tx.db, and(eq(alertEvents.sensorId, sensorId), reachesEdge));
  const start = Math.min(from, ...earlier.map((event) => event.startAt)) - RUN_BREAK;
  const samples = await readStreamSince(tx.db, stream, start);
  const history = await applyLimitsFrom(tx, babyId, noted, liveSince(samples, live));

  const episodes = METRICS.flatMap((metric) => traceEpisodes(samples, history, metric))
    // Any other is settled history, and may have begun before these samples.
    .filter(
      (episode) => episode.openedTs * SECOND >= from || earlier.some((event) => overlaps(event, episode)),
    )
    .map((episode) => (ended ? { ...episode, endedTs: episode.endedTs ?? samples.at(-1)!.ts } : episode));
  await replaceDerived(
    tx,
    'alertEvent',
    earlier,
    eventsFor(episodes, { sensorId, babyId, now, live, earlier }),
  );
}
