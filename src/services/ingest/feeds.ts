import { and, desc, eq, gte, isNotNull, lte } from 'drizzle-orm';
import { DAY, SECOND } from '@/lib/days';
import {
  closingTs,
  cutSpells,
  feedingPoints,
  IDLE_SECONDS,
  mergeFlows,
  packFlow,
  sessionFigures,
  unpackFlow,
  type FlowPoint,
  type Spell,
} from '@/lib/feeding';
import { feeds, flows, isTombstone } from '@/lib/records';
import { findEntry, findRecord, removeRecord, saveRecord, type Db, type Tx } from '../store';
import { bottleSpells } from '../store/tables/samples';
import { asOf } from './derived';
import type { Stream } from './streams';

/** The last second heard of a feed that is on record as going on. */
async function ongoingFeedTs(db: Db, { sensorKey }: Stream): Promise<number | undefined> {
  const [newest] = await db
    .select({ lastTs: bottleSpells.lastTs, ongoing: feeds.ongoing })
    .from(bottleSpells)
    .leftJoin(feeds, eq(feeds.id, bottleSpells.feedId))
    .where(eq(bottleSpells.sensorKey, sensorKey))
    .orderBy(desc(bottleSpells.lastTs))
    .limit(1);
  return newest?.ongoing ? newest.lastTs : undefined;
}

/** A phone that takes over a bottle is sent its last day again, which another phone has recorded, or deleted. */
async function wasHeardElsewhere(db: Db, babyId: string, id: string, spell: Spell): Promise<boolean> {
  const entry = await findEntry(db, 'feed', id);
  if (entry) return isTombstone(entry);
  const startAt = spell.firstTs * SECOND;
  const overlapping = and(
    gte(feeds.startAt, startAt - DAY),
    lte(feeds.startAt, (spell.lastFlowTs ?? spell.firstTs) * SECOND),
    gte(feeds.endAt, startAt),
  );
  return (await db.$count(feeds, and(eq(feeds.babyId, babyId), isNotNull(feeds.sensorId), overlapping))) > 0;
}

/** Saves a session's feed, and its flow once it is over. Gives the points that no flow record holds. */
async function saveFeed(tx: Tx, { sensorId, babyId }: Stream, id: string, spell: Spell, ongoing: boolean) {
  const baby = await findRecord(tx.db, 'baby', babyId);
  if (!baby) throw new Error(`Sensor ${sensorId} has no baby`);
  const owned = { id, sensorId, babyId };
  const figures = sessionFigures(spell, baby.birthDate);
  const asHeard = asOf(tx, figures.endAt);
  await saveRecord(asHeard, 'feed', { ...owned, source: 'bottle', ongoing, ...figures });
  if (ongoing) return spell.points;
  const fed = feedingPoints(spell);
  await saveRecord(asHeard, 'flow', { ...owned, packed: packFlow(fed) });
  return spell.points.slice(fed.length);
}

/** Cuts the stream again around new points, and around a feed that is going on, and updates its feeds. */
export async function deriveFeeds(tx: Tx, stream: Stream, fresh: FlowPoint[], now: number): Promise<void> {
  const { db } = tx;
  const { sensorKey, sensorId, babyId } = stream;
  const times = [fresh[0]?.ts, fresh.at(-1)?.ts, await ongoingFeedTs(db, stream)].filter(
    (ts) => ts !== undefined,
  );
  if (times.length === 0) return;
  const from = Math.min(...times);
  const near = and(
    eq(bottleSpells.sensorKey, sensorKey),
    gte(bottleSpells.lastTs, from - IDLE_SECONDS),
    lte(bottleSpells.firstTs, Math.max(...times) + IDLE_SECONDS),
  );
  const before = await db
    .select({ spell: bottleSpells, feedId: feeds.id, packed: flows.packed })
    .from(bottleSpells)
    .leftJoin(feeds, eq(feeds.id, bottleSpells.feedId))
    .leftJoin(flows, eq(flows.id, bottleSpells.feedId))
    .where(near)
    .orderBy(bottleSpells.lastTs);
  await db.delete(bottleSpells).where(near);

  const stored = before.flatMap(({ spell, packed }) => (packed ? [packed, spell.loose] : [spell.loose]));
  const first = before[0]?.spell;
  const idleAtFirst = first && !first.isSession && first.firstTs <= from;
  const withdrawn = new Set(before.flatMap(({ feedId }) => feedId ?? []));

  for (const spell of cutSpells(mergeFlows([...stored.map(unpackFlow), fresh]), idleAtFirst)) {
    const { isSession, firstTs, lastTs } = spell;
    const ongoing = isSession && Math.max(now / SECOND, lastTs) < closingTs(spell);
    const parts = before.filter((part) => part.spell.firstTs <= lastTs && part.spell.lastTs >= firstTs);
    const id = `${sensorId}_${firstTs}`;
    const dismissed =
      parts.length > 0
        ? parts.some((part) => part.spell.feedId !== part.feedId)
        : await wasHeardElsewhere(db, babyId, id, spell);
    const isFeed = !dismissed && (ongoing || spell.lastFlowTs !== null);
    if (isFeed) withdrawn.delete(id);
    const loose = packFlow(isFeed ? await saveFeed(tx, stream, id, spell, ongoing) : spell.points);
    const feedId = isFeed || (dismissed && isSession) ? id : null;
    await db.insert(bottleSpells).values({ sensorKey, isSession, firstTs, lastTs, feedId, loose });
  }
  for (const id of withdrawn) {
    await removeRecord(tx, 'feed', id);
    await removeRecord(tx, 'flow', id);
  }
}
