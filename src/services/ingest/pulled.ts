import { extent, group } from 'd3-array';
import { addStretch, BASE_STEP, byTime, PERIOD, stretchesOf } from '@/lib/packets';
import type { Sample } from '@/lib/samples';
import type { Tx } from '../store';
import { summarizeSamples } from '../summaries';
import { readRunsNear, saveRuns } from './runs';
import { insertSamples, readSeqRange } from './samples';
import { openStream, type Stream } from './streams';

/** If the sensor is later paired with this phone, its backfill is then known for what it repeats. */
async function countAsHeard(tx: Tx, stream: Stream, fresh: Sample[]): Promise<void> {
  for (const [base, samples] of group(fresh, ({ seq }) => seq - (seq % BASE_STEP))) {
    const marks = samples.map(({ seq, ts }) => ({ seq: seq - base, ts }));
    const runs = await readRunsNear(tx.db, stream, marks);
    const stretches = stretchesOf(marks, runs, PERIOD.body);
    await saveRuns(
      tx,
      stream,
      stretches.map((stretch) => addStretch(runs, stretch, { base, shift: 0 })),
    );
  }
}

/** Stores samples that another phone heard. Their sessions and events come as records, so none is derived or queued. */
export async function placeSamples(
  tx: Tx,
  sensorId: string,
  babyId: string,
  pulled: Sample[],
): Promise<void> {
  const stream = await openStream(tx, sensorId, babyId);
  const [first = 0, last = 0] = extent(pulled, (sample) => sample.seq);
  const bySeq = new Map(pulled.map((sample) => [sample.seq, sample]));
  for (const { seq } of await readSeqRange(tx.db, stream, first, last)) bySeq.delete(seq);
  if (bySeq.size === 0) return;
  const fresh = [...bySeq.values()].sort(byTime);
  await insertSamples(tx, stream, fresh);
  await summarizeSamples(tx, babyId, fresh);
  await countAsHeard(tx, stream, fresh);
}
