import { max } from 'd3-array';
import { SECOND } from '@/lib/days';
import { flowPointOf } from '@/lib/feeding';
import {
  admit,
  PERIOD,
  sampleOf,
  secondOf,
  showsWrongClock,
  type BodyPacket,
  type Packet,
} from '@/lib/packets';
import { deriveAlerts, endAlerts } from '../alerts/derive';
import { enqueue, findRecord, type Tx } from '../store';
import { summarizeSamples } from '../summaries';
import { deriveFeeds } from './feeds';
import { readRunsNear, saveRuns } from './runs';
import { blockOf, insertSamples, sampleBlockId } from './samples';
import { deriveSleeps } from './sleeps';
import { findStream, openStream, type Stream } from './streams';

const END_OF_TIME = Number.MAX_SAFE_INTEGER;

export interface Ingested {
  /** How many of the packets were new. */
  stored: number;
  /** A hole or a counter restart has just appeared, so the sensor should be asked for a backfill. */
  gap: boolean;
  /** A new live packet was stamped more than 2 min from its arrival. It is stored at the phone's time. */
  clockWrong: boolean;
}

async function storeBodyPackets(tx: Tx, stream: Stream, packets: BodyPacket[], now: number): Promise<void> {
  const { sensorId, babyId } = stream;
  const fresh = packets.map(sampleOf);
  if (!fresh[0]) return;
  await insertSamples(tx, stream, fresh);
  await summarizeSamples(tx, babyId, fresh);
  for (const seq of new Map(fresh.map(({ seq }) => [blockOf(seq), seq])).values()) {
    await enqueue(tx, 'sampleBlock', sampleBlockId(sensorId, seq), babyId);
  }
  const scope = { from: fresh[0].ts * SECOND, now };
  const live = packets.filter((packet) => packet.heardAt !== undefined);
  await deriveAlerts(tx, stream, scope, new Set(live.map((packet) => packet.seq)));
  await deriveSleeps(tx, stream, scope);
}

/**
 * Stores one sensor's packets, in any number and order, with the sessions, events and summaries that
 * follow from them. `clockAhead` is how many seconds its clock was ahead when the phone connected.
 */
export async function ingestPackets(
  tx: Tx,
  sensorId: string,
  packets: Packet[],
  clockAhead = 0,
): Promise<Ingested> {
  const sensor = await findRecord(tx.db, 'sensor', sensorId);
  // Packets can still be on their way when a baby is deleted.
  if (!sensor || packets.length === 0) return { stored: 0, gap: false, clockWrong: false };
  const stream = await openStream(tx, sensorId, sensor.babyId);
  const now = Math.max(tx.now, max(packets, (packet) => packet.heardAt) ?? 0);
  const known = await readRunsNear(tx.db, stream, packets);
  const { fresh, changedRuns, gap } = admit(packets, known, {
    period: PERIOD[sensor.kind],
    now: secondOf(now),
    clockAhead,
  });
  await saveRuns(tx, stream, changedRuns);
  if (sensor.kind === 'body') {
    await storeBodyPackets(
      tx,
      stream,
      fresh.filter((packet) => packet.kind === 'body'),
      now,
    );
  } else if (fresh.length > 0) {
    const points = fresh.filter((packet) => packet.kind === 'bottle').map(flowPointOf);
    await deriveFeeds(tx, stream, points, now);
  }
  return { stored: fresh.length, gap, clockWrong: fresh.length > 0 && packets.some(showsWrongClock) };
}

/**
 * Ends what no packet will end: a feed or sleep whose time has run out, an event whose rule is off, and a
 * feed whose bottle has disconnected. Unpairing ends everything. Only the phone that hears
 * the sensor can tell that time has run out.
 */
export async function settle(
  tx: Tx,
  sensorId: string,
  cause: 'clock' | 'disconnect' | 'unpair' = 'clock',
): Promise<void> {
  const sensor = await findRecord(tx.db, 'sensor', sensorId);
  const stream = await findStream(tx.db, sensorId);
  if (sensor?.ownerId !== tx.userId) return;
  if (sensor.kind === 'bottle')
    return stream && deriveFeeds(tx, stream, [], cause === 'clock' ? tx.now : END_OF_TIME);
  await endAlerts(tx, sensor.babyId, cause === 'unpair' ? sensorId : null);
  if (stream)
    await deriveSleeps(tx, stream, { from: END_OF_TIME, now: cause === 'unpair' ? END_OF_TIME : tx.now });
}
