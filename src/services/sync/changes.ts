import { MINUTE, SECOND } from '@/lib/days';
import { collectionPath } from '@/lib/records/cloud';
import type { Cursor } from '../store/tables/sync';
import { PAGING } from './collections';
import type { BabyContext } from './context';
import { moveCursor } from './cursors';
import { placeDocuments } from './incoming';
import type { CloudDocument } from './server';
import { watch } from './watch';

/** Firestore stamps a write when it arrives and shows it when it commits, so one can turn up behind a later one. */
const COMMIT_LAG = 3 * SECOND;
/** Far more than that lag, because it is judged by the phone's clock. */
const SURELY_COMMITTED = 10 * MINUTE;

/** The server time to listen from so that nothing is missed, given the latest change seen. */
export const resumePoint = (latest: number, now: number): number =>
  now - latest > SURELY_COMMITTED ? latest + 1 : latest - COMMIT_LAG;

/**
 * Listens to one of a baby's collections by server time, which also brings readings that were backfilled late.
 * A listener is replaced when it holds a full page: that pages through a long absence and keeps memory flat.
 */
export async function followChanges(
  context: BabyContext,
  cursor: Cursor,
  setCurrent: (current: boolean) => void,
): Promise<never> {
  const { kind } = cursor;
  const collection = collectionPath(kind, context.babyId);
  let { since, behind } = cursor;
  let limit = PAGING[kind].page;
  let seen = new Map<string, number>();

  async function take(documents: CloudDocument[]) {
    const changed = documents.filter(({ id, syncedAt }) => seen.get(id) !== syncedAt);
    const latest = documents.at(-1)?.syncedAt ?? 0;
    const full = documents.length >= limit;
    // A full page may end in the middle of a batch, whose writes share one time.
    const resumeAt = Math.min(resumePoint(latest, context.clock.now()), full ? latest : Infinity);
    const next = { since: Math.max(since, resumeAt), behind: full };
    if (changed.length > 0 || full !== behind) {
      setCurrent(false);
      await placeDocuments(context, kind, changed, (tx) => moveCursor(tx, cursor, next));
    }
    ({ since, behind } = next);
    seen = new Map(documents.map(({ id, syncedAt }) => [id, syncedAt]));
    if (!full) return setCurrent(true);

    // The next page begins with the end of this one. Doubling keeps a burst from being read over and over.
    limit = PAGING[kind].page + 2 * documents.filter(({ syncedAt }) => syncedAt >= since).length;
    return 'enough';
  }

  const onReach = (reached: boolean) => reached || setCurrent(false);
  for (;;) await context.scope.persist(() => watch(context, { collection, since, limit }, take, onReach));
}
