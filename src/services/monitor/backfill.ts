import type { PacketMark, SensorSession } from '../sensorLink';
import { oneAtATime } from './oneAtATime';

/** A live packet waits for the store behind at most one chunk. */
const CHUNK_PACKETS = 60;

/** Fetches what the sensor holds after a mark and saves it as it comes, also if the link drops midway. */
export async function backfillInChunks(
  session: SensorSession,
  after: PacketMark | null,
  saveChunk: (texts: string[]) => Promise<unknown>,
): Promise<void> {
  const waiting: string[] = [];
  let fewest = CHUNK_PACKETS;
  const drain = oneAtATime(async () => {
    while (waiting.length >= fewest) await saveChunk(waiting.splice(0, CHUNK_PACKETS));
  });

  await session
    .backfill(after, (text) => {
      if (waiting.push(text) >= CHUNK_PACKETS) void drain();
    })
    // The connection has ended, and the next one asks for the rest.
    .catch(() => {});
  fewest = 1;
  await drain();
}
