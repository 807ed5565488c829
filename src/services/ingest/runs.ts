import { extent } from 'd3-array';
import { and, desc, eq, gte, lt, lte, type SQL } from 'drizzle-orm';
import { BUFFER_SECONDS, lastWholeMark, PERIOD, secondOf, type Mark, type Run } from '@/lib/packets';
import { findRecord, type Db, type Tx } from '../store';
import { packetRuns } from '../store/tables/samples';
import { findStream, type Stream } from './streams';

const selectRuns = (db: Db, { sensorKey }: Stream, ...conditions: SQL[]) =>
  db
    .select()
    .from(packetRuns)
    .where(and(eq(packetRuns.sensorKey, sensorKey), ...conditions));

const selectNewest = (db: Db, stream: Stream, ...conditions: SQL[]) =>
  selectRuns(db, stream, ...conditions)
    .orderBy(desc(packetRuns.lastTs), desc(packetRuns.base), desc(packetRuns.lastSeq))
    .limit(1);

/** The stream's newest run, and those that have or adjoin the packets' seqs. */
export async function readRunsNear(db: Db, stream: Stream, packets: Mark[]): Promise<Run[]> {
  const [first = 0, last = 0] = extent(packets, (packet) => packet.seq);
  const near = await selectRuns(
    db,
    stream,
    gte(packetRuns.lastSeq, first - 1),
    lte(packetRuns.firstSeq, last + 1),
  );
  const newest = await selectNewest(db, stream);
  return [...near, ...newest.filter((run) => run.lastSeq < first - 1 || run.firstSeq > last + 1)];
}

export async function saveRuns({ db }: Tx, { sensorKey }: Stream, runs: Run[]): Promise<void> {
  for (const run of runs) {
    await db
      .insert(packetRuns)
      .values({ ...run, sensorKey })
      .onConflictDoUpdate({
        target: [packetRuns.sensorKey, packetRuns.base, packetRuns.firstSeq],
        set: { lastSeq: run.lastSeq, lastTs: run.lastTs },
      });
  }
}

/** The packet after which to ask the sensor for what it holds, as the sensor sent it. Null asks for everything. */
export async function backfillFrom(db: Db, sensorId: string, now: number): Promise<Mark | null> {
  const sensor = await findRecord(db, 'sensor', sensorId);
  const stream = await findStream(db, sensorId);
  if (!sensor || !stream) return null;
  const oldestHeld = secondOf(now) - BUFFER_SECONDS;
  const runs = [
    ...(await selectNewest(db, stream, lt(packetRuns.lastTs, oldestHeld))),
    ...(await selectRuns(db, stream, gte(packetRuns.lastTs, oldestHeld))),
  ];
  return lastWholeMark(runs, PERIOD[sensor.kind], secondOf(now));
}
