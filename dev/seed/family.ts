import { randomUUID } from 'node:crypto';
import { notInArray } from 'drizzle-orm';
import { babies, invites } from '@/lib/records';
import { callServer } from '@/services/cloud/callServer';
import { saveRecord, type Store, type Tx } from '@/services/store';
import { outbox } from '@/services/store/tables/outbox';
import { cursors } from '@/services/store/tables/sync';
import { PULLED_KINDS } from '@/services/sync/collections';
import { playRecording, type Played, type RecordingLine } from '../recording';
import { createAccount, type Login } from './accounts';

export interface ParentSeed {
  lines: Iterable<RecordingLine>;
  /** Whether the recording's sensors stay paired, for the simulated link to carry on from. */
  paired: boolean;
  /** What reaches Firestore: everything, all but the history that sensors made, or nothing. */
  upload: 'all' | 'entries' | 'nothing';
  /** Adds more to the phone before it syncs. */
  prepare?: (store: Store, played: Played) => Promise<unknown>;
  clock?: () => number;
}

/**
 * A real phone hears its own writes back day by day. This one has sent months at once, and its first report
 * would wait for them all, though the server holds nothing else.
 */
async function markCaughtUp({ db }: Tx, babyId: string) {
  await db.delete(cursors);
  await db
    .insert(cursors)
    .values(PULLED_KINDS.map((kind) => ({ babyId, kind, since: Date.now(), behind: false, oldest: null })));
}

/** A parent whose phone holds a recording. */
export async function seedParent(login: Login, { lines, paired, upload, prepare, clock }: ParentSeed) {
  const { store, send, handToBrowser } = await createAccount(login, clock);
  const played = await playRecording(store, lines, { babyId: randomUUID(), ended: !paired });
  await store.write(async (tx) => {
    for (const sensor of paired ? [] : Object.values(played.sensors)) {
      await saveRecord(tx, 'sensor', { ...sensor, state: 'unpaired' });
    }
    if (upload !== 'all') {
      await tx.db
        .delete(outbox)
        .where(notInArray(outbox.kind, ['user', 'baby', 'sensor', 'alertRule', 'measurement']));
    }
  });
  await prepare?.(store, played);
  const readCode = async () => (await store.read((db) => db.select().from(invites)))[0]?.code;
  if (upload !== 'nothing') await send(readCode);
  if (upload === 'all') await store.write((tx) => markCaughtUp(tx, played.baby.id));
  return { ...played, inviteCode: await readCode(), ...(await handToBrowser()) };
}

/** A caregiver who has joined with the invite code. Their phone gets the baby through sync, as a real one does. */
export async function seedCaregiver(login: Login, code: string) {
  const { cloud, store, send, handToBrowser } = await createAccount(login);
  await send();
  await callServer(cloud, 'joinBaby', { code });
  await send(async () => (await store.read((db) => db.select().from(babies)))[0]);
  return handToBrowser();
}
