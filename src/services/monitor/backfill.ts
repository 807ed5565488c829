import { Mutex } from 'async-mutex';
import type { PacketMark, SensorSession } from '../sensorLink';
import type { Store } from '../store';
import { oneAtATime } from './oneAtATime';

/** A live packet waits for the store behind at most one chunk. */
const CHUNK_PACKETS = 120;

export type SlowLane = <T>(job: () => Promise<T>) => Promise<T>;

/** Lets all sensors' chunks at the store one at a time, and only after whatever else is waiting for it. */
export function createSlowLane(store: Store): SlowLane {
  const turns = new Mutex();
  const letOthersPass = () => store.read(async () => {});
  return (job) =>
    turns.runExclusive(async () => {
      // First the reads that the last chunk set off, then a live packet that came meanwhile, then its tile's read.
      for (let round = 0; round < 3; round += 1) await letOthersPass();
      return job();
    });
}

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
