import { greatest } from 'd3-array';
import { collectionPath, HAPPENED_AT, SYNCED_AT } from '@/lib/records/cloud';
import { cursors, type Cursor } from '../store/tables/sync';
import { resumePoint } from './changes';
import { PAGING, type PulledKind } from './collections';
import type { BabyContext } from './context';
import { moveCursor, readCursors } from './cursors';
import { placeDocuments } from './incoming';

async function fetchPage({ server, babyId }: BabyContext, kind: PulledKind, after: Cursor['oldest']) {
  const limit = after ? PAGING[kind].page : PAGING[kind].first;
  const collection = collectionPath(kind, babyId);
  const documents = await server.page({ collection, orderBy: HAPPENED_AT, after: after ?? undefined, limit });
  const last = documents[limit - 1];
  const oldest: Cursor['oldest'] = last ? [Number(last.fields[HAPPENED_AT]), last.id] : null;
  return { documents, oldest };
}

/**
 * Starts on a collection that this phone has never pulled. It notes the server's latest change before it reads
 * any history, so whatever the history misses has changed since, and comes through the listener.
 */
export async function fetchFirstPage(context: BabyContext, kind: PulledKind): Promise<Cursor> {
  const { server, clock, babyId } = context;
  const [latest] = await server.page({
    collection: collectionPath(kind, babyId),
    orderBy: SYNCED_AT,
    limit: 1,
  });
  const since = latest ? resumePoint(latest.syncedAt, clock.now()) : 0;
  const { documents, oldest } = latest
    ? await fetchPage(context, kind, null)
    : { documents: [], oldest: null };
  const cursor = { babyId, kind, since, behind: false, oldest };
  await placeDocuments(context, kind, documents, ({ db }) =>
    db.insert(cursors).values(cursor).onConflictDoNothing(),
  );
  return cursor;
}

/** Of what a report needs most, the collection whose history has come the least far. */
function mostWanted(all: Cursor[]): Cursor | undefined {
  const furthestBehind = (need: string) =>
    greatest(
      all.filter(({ kind, oldest }) => oldest && PAGING[kind].need === need),
      ({ oldest }) => oldest?.[0],
    );
  return furthestBehind('all') ?? furthestBehind('range') ?? furthestBehind('none');
}

/** Fetches the rest of a baby's history, going back in time from wherever it last stopped. */
export async function fetchHistory(context: BabyContext): Promise<void> {
  while (!context.scope.ended) {
    const cursor = mostWanted(await context.store.read((db) => readCursors(db, context.babyId)));
    if (!cursor) return;
    const { documents, oldest } = await fetchPage(context, cursor.kind, cursor.oldest);
    await placeDocuments(context, cursor.kind, documents, (tx) => moveCursor(tx, cursor, { oldest }));
  }
}
