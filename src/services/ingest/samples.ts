import { and, between, desc, eq, gte, inArray, lt, sql, type SQL } from 'drizzle-orm';
import { SECOND, type Span } from '@/lib/days';
import { sensors } from '@/lib/records';
import type { Sample } from '@/lib/samples';
import { enqueue, type Db, type Tx } from '../store';
import { selectColumns } from '../store/selectColumns';
import { samples, streams } from '../store/tables/samples';
import { findStream, type Stream } from './streams';

const BLOCK_SIZE = 60;

const FIELDS = ['seq', 'ts', 'heartRate', 'skinTemp', 'spo2', 'position', 'stage'] as const;

async function selectSamples(db: Db, condition: SQL | undefined): Promise<Sample[]> {
  const columns = await selectColumns(db, samples, FIELDS, condition, ['ts', 'seq']);
  return columns.seq.map((seq, row) => ({
    seq,
    ts: columns.ts[row]!,
    heartRate: columns.heartRate[row] ?? null,
    skinTemp: columns.skinTemp[row] ?? null,
    spo2: columns.spo2[row] ?? null,
    position: columns.position[row] ?? null,
    stage: columns.stage[row] ?? null,
  }));
}

// Samples come by the thousand, so they go to SQLite without Drizzle's work for each value.
export async function insertSamples({ db }: Tx, { sensorKey }: Stream, fresh: Sample[]): Promise<void> {
  const values = sql.raw(FIELDS.map((field) => `value ->> '${field}'`).join());
  await db.run(
    sql`insert into ${samples} (sensorKey, ${sql.raw(FIELDS.join())})
        select ${sensorKey}, ${values} from json_each(${JSON.stringify(fresh)})`,
  );
}

const ofBaby = (db: Db, babyId: string) =>
  inArray(
    samples.sensorKey,
    db.select({ key: streams.sensorKey }).from(streams).where(eq(streams.babyId, babyId)),
  );

const during = (from: number, to: number) => and(gte(samples.ts, from / SECOND), lt(samples.ts, to / SECOND));

/** A baby's samples from `from` up to, but not including, `to` (both in ms), oldest first. */
export const readSamples = (db: Db, babyId: string, from: number, to: number) =>
  selectSamples(db, and(ofBaby(db, babyId), during(from, to)));

export const readStreamSince = (db: Db, { sensorKey }: Stream, from: number) =>
  selectSamples(db, and(eq(samples.sensorKey, sensorKey), gte(samples.ts, from / SECOND)));

export const readSeqRange = (db: Db, { sensorKey }: Stream, first: number, last: number) =>
  selectSamples(db, and(eq(samples.sensorKey, sensorKey), between(samples.seq, first, last)));

export async function newestSampleTs(db: Db, babyId: string): Promise<number | undefined> {
  const [newest] = await db
    .select({ ts: samples.ts })
    .from(samples)
    .where(ofBaby(db, babyId))
    .orderBy(desc(samples.ts))
    .limit(1);
  return newest?.ts;
}

/** Samples are synced in blocks of consecutive seqs. */
export const blockOf = (seq: number) => Math.floor(seq / BLOCK_SIZE);
export const sampleBlockId = (sensorId: string, seq: number) => `${sensorId}_${blockOf(seq)}`;

/** Queues again this member's blocks that have a sample in the span. */
export async function resendBlocks(tx: Tx, babyId: string, { startAt, endAt }: Span): Promise<void> {
  const mine = await tx.db
    .select({ sensorId: streams.sensorId, seq: samples.seq })
    .from(sensors)
    .innerJoin(streams, eq(streams.sensorId, sensors.id))
    .innerJoin(samples, eq(samples.sensorKey, streams.sensorKey))
    .where(and(eq(sensors.babyId, babyId), eq(sensors.ownerId, tx.userId), during(startAt, endAt)));
  for (const id of new Set(mine.map(({ sensorId, seq }) => sampleBlockId(sensorId, seq))))
    await enqueue(tx, 'sampleBlock', id, babyId);
}

export async function readSampleBlock(db: Db, blockId: string) {
  const cut = blockId.lastIndexOf('_');
  const stream = await findStream(db, blockId.slice(0, cut));
  if (!stream) return null;
  const first = Number(blockId.slice(cut + 1)) * BLOCK_SIZE;
  const { sensorId, babyId } = stream;
  return { sensorId, babyId, samples: await readSeqRange(db, stream, first, first + BLOCK_SIZE - 1) };
}
