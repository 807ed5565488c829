import type { Auth } from 'firebase/auth';
import {
  Bytes,
  collection,
  disableNetwork,
  doc,
  documentId,
  enableNetwork,
  getDocFromServer,
  getDocsFromServer,
  getFirestore,
  limit,
  onSnapshot,
  orderBy,
  query,
  serverTimestamp,
  startAfter,
  Timestamp,
  where,
  writeBatch,
  type DocumentSnapshot,
  type FirestoreError,
  type SnapshotMetadata,
} from 'firebase/firestore';
import { SYNCED_AT } from '@/lib/records/cloud';
import { Denied, type CloudDocument, type Fields, type SyncServer } from './server';

const DENIALS = ['permission-denied', 'not-found', 'invalid-argument'];

const asFailure = (error: FirestoreError) =>
  DENIALS.includes(error.code) ? new Denied(error.message) : error;

const mapValues = (fields: Fields, convert: (value: unknown) => unknown): Fields =>
  Object.fromEntries(Object.entries(fields).map(([name, value]) => [name, convert(value)]));

const toFirestore = (fields: Fields) => ({
  ...mapValues(fields, (value) =>
    ArrayBuffer.isView(value) ? Bytes.fromUint8Array(value as Uint8Array) : value,
  ),
  [SYNCED_AT]: serverTimestamp(),
});

function fromFirestore(snapshot: DocumentSnapshot): CloudDocument {
  const { [SYNCED_AT]: syncedAt, ...fields }: Fields = snapshot.data() ?? {};
  return {
    id: snapshot.id,
    syncedAt: syncedAt instanceof Timestamp ? Math.floor(syncedAt.toMillis()) : 0,
    fields: mapValues(fields, (value) => (value instanceof Bytes ? value.toUint8Array() : value)),
  };
}

/** Even in an answer from the server, the SDK shows this phone's unconfirmed writes as if they were made. */
function confirmed<Snapshot extends { metadata: SnapshotMetadata }>(snapshot: Snapshot): Snapshot {
  if (snapshot.metadata.hasPendingWrites)
    throw new Error('The answer holds a write that is still on its way.');
  return snapshot;
}

export function firestoreServer(auth: Auth, userId: string, firestore = getFirestore(auth.app)): SyncServer {
  function requireSignIn() {
    if (auth.currentUser?.uid !== userId) throw new Error('The account is not signed in.');
  }

  /** A sign-in can end at any moment, and a denial counts only while it lasts. */
  async function asUser<T>(call: () => Promise<T>): Promise<T> {
    await auth.authStateReady();
    requireSignIn();
    return call().catch((error: FirestoreError) => {
      requireSignIn();
      throw asFailure(error);
    });
  }

  return {
    commit: (writes) =>
      asUser(async () => {
        const batch = writeBatch(firestore);
        for (const { path, fields, mode } of writes) {
          if (mode === 'update') batch.update(doc(firestore, path), toFirestore(fields));
          else batch.set(doc(firestore, path), toFirestore(fields), { merge: mode === 'merge' });
        }
        await batch.commit();
      }),

    get: (path) =>
      asUser(async () => {
        const snapshot = confirmed(await getDocFromServer(doc(firestore, path)));
        return snapshot.exists() ? fromFirestore(snapshot) : null;
      }),

    page: (page) =>
      asUser(async () => {
        const order = [orderBy(page.orderBy, 'desc'), orderBy(documentId(), 'desc')];
        const start = page.after ? [startAfter(...page.after)] : [];
        const wanted = query(collection(firestore, page.collection), ...order, ...start, limit(page.limit));
        return confirmed(await getDocsFromServer(wanted)).docs.map(fromFirestore);
      }),

    watch(watched, watcher) {
      const options = { includeMetadataChanges: true };
      const onError = (error: FirestoreError) => watcher.onError(asFailure(error));
      function deliver({ fromCache, hasPendingWrites }: SnapshotMetadata, found: DocumentSnapshot[]) {
        if (fromCache) watcher.onUnreachable?.();
        else if (!hasPendingWrites)
          watcher.onResult(found.filter((each) => each.exists()).map(fromFirestore));
      }
      if ('document' in watched) {
        const wanted = doc(firestore, watched.document);
        return onSnapshot(wanted, options, (found) => deliver(found.metadata, [found]), onError);
      }
      const filters =
        'since' in watched
          ? [
              where(SYNCED_AT, '>=', Timestamp.fromMillis(watched.since)),
              orderBy(SYNCED_AT),
              limit(watched.limit),
            ]
          : [where(watched.field, '==', watched.equals)];
      const wanted = query(collection(firestore, watched.collection), ...filters);
      return onSnapshot(wanted, options, (found) => deliver(found.metadata, found.docs), onError);
    },

    reconnect: () => disableNetwork(firestore).then(() => enableNetwork(firestore)),
  };
}
