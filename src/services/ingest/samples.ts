import { and, between, desc, eq, gte, inArray, lt, sql, type SQL } from 'drizzle-orm';
import { SECOND } from '@/lib/days';
import type { Sample } from '@/lib/samples';
import type { Db, Tx } from '../store';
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

/** A baby's samples from `from` up to, but not including, `to` (both in ms), oldest first. */
export const readSamples = (db: Db, babyId: string, from: number, to: number) =>
  selectSamples(db, and(ofBaby(db, babyId), gte(samples.ts, from / SECOND), lt(samples.ts, to / SECOND)));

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

export async function readSampleBlock(db: Db, blockId: string) {
  const cut = blockId.lastIndexOf('_');
  const stream = await findStream(db, blockId.slice(0, cut));
  if (!stream) return null;
  const first = Number(blockId.slice(cut + 1)) * BLOCK_SIZE;
  const { sensorId, babyId } = stream;
  return { sensorId, babyId, samples: await readSeqRange(db, stream, first, first + BLOCK_SIZE - 1) };
}
