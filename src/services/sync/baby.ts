import { and, eq, notInArray } from 'drizzle-orm';
import { membershipId, memberships, type Kind } from '@/lib/records';
import { collectionPath, documentPath, type CloudKind } from '@/lib/records/cloud';
import type { Cursor } from '../store/tables/sync';
import { followChanges } from './changes';
import { FOR_LATER, FOR_TODAY, type PulledKind } from './collections';
import type { BabyContext } from './context';
import { readCursors } from './cursors';
import { fetchFirstPage, fetchHistory } from './history';
import { placeDocuments } from './incoming';
import { Denied } from './server';
import { watch } from './watch';

function followMembers(context: BabyContext) {
  const { babyId, store } = context;
  return watch(
    context,
    { collection: collectionPath('membership'), field: 'babyId', equals: babyId },
    (members) => {
      // This account's own membership goes only together with the baby.
      const staying = [membershipId(babyId, store.userId), ...members.map(({ id }) => id)];
      const gone = and(eq(memberships.babyId, babyId), notInArray(memberships.id, staying));
      return placeDocuments(context, 'membership', members, ({ db }) => db.delete(memberships).where(gone));
    },
  );
}

/** Pulls everything about one baby for as long as the scope lasts. `setCurrent` hears which kinds have caught up. */
export async function followBaby(
  context: BabyContext,
  setCurrent: (kind: CloudKind, current: boolean) => void,
): Promise<void> {
  const { babyId, scope, server, store } = context;
  // A denial can come well before word of the removal behind it. A new connection has every watch answered again.
  async function askAfresh(error: unknown) {
    if (error instanceof Denied) await server.reconnect();
    throw error;
  }
  const followDocument = (kind: Kind) =>
    watch(context, { document: documentPath(kind, babyId, babyId) }, async (documents) => {
      await placeDocuments(context, kind, documents);
      setCurrent(kind, true);
    });
  void scope.persist(() => followDocument('baby'));
  void scope.persist(() => followDocument('invite'));
  void scope.persist(() => followMembers(context).catch(askAfresh));

  const stored = await scope.persist(() => store.read((db) => readCursors(db, babyId)));
  const cursorOf = async (kind: PulledKind) =>
    stored.find((cursor) => cursor.kind === kind) ?? scope.persist(() => fetchFirstPage(context, kind));
  const listen = (cursor: Cursor) =>
    void followChanges(context, cursor, (current) => setCurrent(cursor.kind, current));

  const today: Cursor[] = [];
  for (const kinds of FOR_TODAY) today.push(...(await Promise.all(kinds.map(cursorOf))));
  today.forEach(listen);
  await Promise.all(FOR_LATER.map((kind) => cursorOf(kind).then(listen)));
  await scope.persist(() => fetchHistory(context));
}
