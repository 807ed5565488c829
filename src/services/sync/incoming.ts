import { group } from 'd3-array';
import { SECOND } from '@/lib/days';
import { babyIdOf } from '@/lib/records';
import type { CloudKind } from '@/lib/records/cloud';
import { placeSamples } from '../ingest';
import { findEntries, findRecord, type Tx } from '../store';
import { adoptIfLatest, versionOf } from './adopt';
import { writePulled, type BabyContext } from './context';
import { unpackBlock } from './sampleBlocks';
import type { CloudDocument } from './server';

const BLOCKS_A_TURN = 13;
const RECORDS_A_TURN = 25;

async function placeBlocks(
  tx: Tx,
  { files, babyId }: BabyContext,
  documents: CloudDocument[],
): Promise<void> {
  const blocks = documents.flatMap(({ fields }) => unpackBlock(fields) ?? []);
  for (const [sensorId, ofSensor] of group(blocks, (block) => block.sensorId)) {
    const samples = ofSensor.flatMap((block) => block.samples).sort((a, b) => a.ts - b.ts);
    await placeSamples(tx, sensorId, babyId, samples);
  }
  for (const { ownerId, progress } of blocks) {
    for (const rider of progress) {
      // The rules do not see inside a rider, so it may only move on a record that the block's owner has written.
      const known = await findRecord(tx.db, rider.kind, rider.entry.id);
      if (!known || known.updatedAt >= rider.entry.updatedAt) continue;
      const isTheirs = [known, rider.entry].every(
        (each) => each.ownerId === ownerId && babyIdOf(each) === babyId,
      );
      if (isTheirs) await adoptIfLatest(tx, files, rider, known);
    }
  }
}

async function placeTurn(
  tx: Tx,
  context: BabyContext,
  kind: CloudKind,
  documents: CloudDocument[],
): Promise<void> {
  if (kind === 'sampleBlock') return placeBlocks(tx, context, documents);
  const stored = await findEntries(
    tx.db,
    kind,
    documents.map(({ id }) => id),
  );
  for (const document of documents) {
    const version = versionOf(kind, context.babyId, document);
    if (version) await adoptIfLatest(tx, context.files, version, stored.get(document.id) ?? null);
  }
}

/**
 * Stores pulled documents, and runs `finish` in the same transaction as the last of them. Screens and live
 * packets share the store, so many documents go in short turns, each followed by a rest as long as it took.
 */
export async function placeDocuments(
  context: BabyContext,
  kind: CloudKind,
  documents: CloudDocument[],
  finish?: (tx: Tx) => PromiseLike<unknown>,
): Promise<void> {
  const { clock, scope } = context;
  const waiting = [...documents];
  for (;;) {
    const turn = waiting.splice(0, kind === 'sampleBlock' ? BLOCKS_A_TURN : RECORDS_A_TURN);
    const startedAt = clock.now();
    await writePulled(context, async (tx) => {
      if (turn.length > 0) await placeTurn(tx, context, kind, turn);
      if (waiting.length === 0) await finish?.(tx);
    });
    if (waiting.length === 0) return;
    await scope.rest(Math.min(clock.now() - startedAt, SECOND));
  }
}
