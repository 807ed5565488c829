import { eq } from 'drizzle-orm';
import { memberships, membershipShape } from '@/lib/records';
import { collectionPath, documentPath, type CloudKind } from '@/lib/records/cloud';
import { findEntry, placeEntry } from '../store';
import { adoptIfLatest, versionOf } from './adopt';
import { followBaby } from './baby';
import type { SyncContext } from './context';
import { forgetBaby } from './forget';
import { releaseHeld } from './queue';
import type { Scope } from './scope';
import type { CloudDocument } from './server';
import { watch } from './watch';

interface AccountListeners {
  /** The server's answers for the user, the memberships and each of those babies are stored. */
  onKnown(): void;
  onReach(reached: boolean): void;
}

/** Pulls the account's user and memberships, follows each baby that it belongs to, and forgets the others. */
export function followAccount(context: SyncContext, { onKnown, onReach }: AccountListeners) {
  const { store, files, scope } = context;
  const { userId } = store;
  const answered = new Set<CloudKind>();
  const followed = new Map<string, { scope: Scope; current: Map<CloudKind, boolean> }>();

  const isCurrent = (babyId: string, kind: CloudKind) => followed.get(babyId)?.current.get(kind) ?? false;

  function onAnswer() {
    const babiesKnown = [...followed.keys()].every((babyId) => isCurrent(babyId, 'baby'));
    if (answered.has('user') && answered.has('membership') && babiesKnown) onKnown();
  }

  function follow(babyId: string) {
    followed.get(babyId)?.scope.end();
    const baby = { scope: scope.child(), current: new Map<CloudKind, boolean>() };
    followed.set(babyId, baby);
    void followBaby({ ...context, babyId, scope: baby.scope }, (kind, current) => {
      baby.current.set(kind, current);
      onAnswer();
    });
  }

  async function takeUser([document]: CloudDocument[]) {
    const version = document && versionOf('user', null, document);
    if (version)
      await store.write(async (tx) =>
        adoptIfLatest(tx, files, version, await findEntry(tx.db, 'user', userId)),
      );
    answered.add('user');
    onAnswer();
  }

  async function takeMemberships(documents: CloudDocument[]) {
    const stored = await store.read((db) =>
      db.select().from(memberships).where(eq(memberships.userId, userId)),
    );
    const before = stored.map(({ babyId }) => babyId);
    // Judged before any parsing: a membership that this version of the app cannot read is still no removal.
    const listed = documents.map(({ fields }) => fields.babyId);
    for (const babyId of new Set([...before, ...followed.keys()])) {
      if (listed.includes(babyId)) continue;
      followed.get(babyId)?.scope.end();
      followed.delete(babyId);
      await forgetBaby(store, files, babyId);
    }

    const mine = documents.flatMap(({ fields }) => membershipShape.safeParse(fields).data ?? []);
    await store.write(async (tx) => {
      for (const membership of mine) await placeEntry(tx, 'membership', membership);
      await releaseHeld(tx);
    });
    for (const { babyId } of mine) if (!followed.has(babyId) || !before.includes(babyId)) follow(babyId);
    answered.add('membership');
    onAnswer();
  }

  const myMemberships = { collection: collectionPath('membership'), field: 'userId', equals: userId };
  void scope.persist(() => watch(context, { document: documentPath('user', userId) }, takeUser));
  void scope.persist(() => watch(context, myMemberships, takeMemberships, onReach));

  return {
    /** Whether the phone has caught up with one of a baby's collections. */
    isCurrent,
  };
}
