import { and, eq, isNotNull } from 'drizzle-orm';
import { HOUR, SECOND } from '@/lib/days';
import { mergeFlows, packFlow, scoreOf, unpackFlow, type FlowPoint } from '@/lib/feeding';
import { feeds, type Baby, type Feed, type Flow } from '@/lib/records';
import { findRecord, removeRecord, saveRecord, type Db, type Tx } from '../store';
import { bottleSpells } from '../store/tables/samples';
import { asOf } from './derived';
import { resendBlocks } from './samples';

export interface DeletedFeed {
  feed: Feed | null;
  flow: Flow | null;
}

async function readAllPoints(db: Db, feedId: string): Promise<FlowPoint[]> {
  const flow = await findRecord(db, 'flow', feedId);
  const [spell] = await db.select().from(bottleSpells).where(eq(bottleSpells.feedId, feedId));
  return mergeFlows([flow?.packed, spell?.loose].map((packed) => (packed ? unpackFlow(packed) : [])));
}

/** A bottle feed second by second. While it is going on, only the phone that hears the bottle has this. */
export const readFlow = async (db: Db, { id, endAt }: Pick<Feed, 'id' | 'endAt'>) =>
  (await readAllPoints(db, id)).filter((point) => point.ts * SECOND <= endAt);

/** Deletes a feed of either source. This phone keeps a bottle's packets, to know the session if more of it comes. */
export async function deleteFeed(tx: Tx, { id }: Pick<Feed, 'id'>): Promise<DeletedFeed> {
  const loose = packFlow(await readAllPoints(tx.db, id));
  await tx.db.update(bottleSpells).set({ loose }).where(eq(bottleSpells.feedId, id));
  const feed = await removeRecord(tx, 'feed', id);
  // Its progress was synced inside the sample blocks of its time. Sent again, they hold none.
  if (feed?.sensorId) await resendBlocks(tx, feed.babyId, { ...feed, endAt: feed.endAt + HOUR });
  return { feed, flow: await removeRecord(tx, 'flow', id) };
}

export async function restoreFeed(tx: Tx, { feed, flow }: DeletedFeed): Promise<void> {
  if (feed) await saveRecord(tx, 'feed', feed);
  if (flow) await saveRecord(tx, 'flow', flow);
}

/** A score rests on the baby's age, so a corrected birth date scores this member's bottle feeds again. */
export async function rescoreFeeds(tx: Tx, { id, birthDate }: Pick<Baby, 'id' | 'birthDate'>): Promise<void> {
  const scored = and(eq(feeds.babyId, id), eq(feeds.ownerId, tx.userId), isNotNull(feeds.sensorId));
  for (const feed of await tx.db.select().from(feeds).where(scored)) {
    const score = scoreOf(feed, birthDate)?.score ?? null;
    // It must lose to whatever another phone has done to the feed since, such as deleting it.
    if (score !== feed.score) await saveRecord(asOf(tx, feed.updatedAt), 'feed', { ...feed, score });
  }
}
