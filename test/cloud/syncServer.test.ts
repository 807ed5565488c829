// The contract that sync relies on. The fault schedules run on the in-memory server, so both must keep it.
import { setTimeout as sleep } from 'node:timers/promises';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { systemClock } from '@/services/clock';
import { firestoreServer } from '@/services/sync/firestoreServer';
import { FULL_BATCH } from '@/services/sync/outgoing';
import { Denied } from '@/services/sync/server';
import {
  changed,
  documentOf,
  membershipOf,
  packedSamples,
  STAMP,
  tombstoneOf,
  without,
} from '../rules/documents';
import { MemoryDatabase } from '../support/sync/memoryDatabase';
import { memoryServer } from '../support/sync/memoryServer';
import { eventually } from '../support/eventually';
import { openFirestoreProject } from '../support/firestoreProject';

function inMemory() {
  const database = new MemoryDatabase(systemClock);
  return {
    put: ({ path, fields }) => database.put(path, fields),
    connect: (userId) => memoryServer(database, userId),
    close() {},
  };
}

async function onTheEmulator() {
  const project = await openFirestoreProject();
  return {
    put: ({ path, fields }) => project.put({ [path]: fields }),
    connect(userId, auth = { currentUser: { uid: userId }, authStateReady() {} }) {
      const firestore = project.connect(userId);
      const setOnline = (online) => (online ? enableNetwork : disableNetwork)(firestore);
      return { ...firestoreServer(auth, userId, firestore), setOnline };
    },
    close: project.close,
  };
}

const NOTES = 'babies/mira/notes';
const asWrite = ({ path, fields }, mode = 'set') => ({ path, fields: without(fields, 'syncedAt'), mode });
const note = (name, changes, owner = 'anna') => asWrite(changed(documentOf('note', owner, name), changes));
const idsOf = (documents) => documents?.map(({ id }) => id.replace('anna-', ''));

function watching(server, query) {
  const seen = { results: [], unreachable: false };
  seen.stop = server.watch(query, {
    onResult: (documents) => seen.results.push(documents) && (seen.unreachable = false),
    onUnreachable: () => (seen.unreachable = true),
    onError: (error) => (seen.error = error),
  });
  seen.shows = (...ids) => eventually(() => expect(idsOf(seen.results.at(-1))).toEqual(ids));
  return seen;
}

describe.each([
  ['the in-memory server', inMemory],
  ['Firestore', onTheEmulator],
])('%s', (_, open) => {
  let cloud, anna, sam;
  beforeEach(async () => {
    cloud = await open();
    await cloud.put(membershipOf('mira', 'anna', 'parent'));
    await cloud.put(membershipOf('mira', 'sam', 'caregiver'));
    [anna, sam] = ['anna', 'sam'].map((userId) => cloud.connect(userId));
  });
  afterEach(() => cloud.close());

  test('gives back what was written, bytes and nulls too, and null for no document', async () => {
    const photo = asWrite(changed(documentOf('photo', 'anna', 'a'), { jpeg: new Uint8Array([0, 255, 7]) }));
    const measurement = asWrite(documentOf('measurement', 'anna', 'a'));
    await anna.commit([photo, measurement]);
    expect([...(await sam.get(photo.path)).fields.jpeg]).toEqual([0, 255, 7]);
    expect((await sam.get(measurement.path)).fields).toEqual(measurement.fields);
    expect(await sam.get(`${NOTES}/none`)).toBeNull();
  });

  test('stamps a full batch with one server time, and the next with a later one', async () => {
    await anna.commit(Array.from({ length: FULL_BATCH }, (_, index) => note(index)));
    await anna.commit([note('last')]);
    const [last, ...batch] = await sam.page({ collection: NOTES, orderBy: 'syncedAt', limit: 99 });
    expect(batch.map(({ syncedAt }) => syncedAt)).toEqual(Array(FULL_BATCH).fill(batch[0].syncedAt));
    expect(last.syncedAt).toBeGreaterThan(batch[0].syncedAt);
  });

  test('takes a later version or a repeat, and denies an older one or a rival of the same age', async () => {
    await anna.commit([note('a')]);
    await anna.commit([note('a')]);
    await expect(anna.commit([note('a', { text: 'Rival' })])).rejects.toThrow(Denied);
    await anna.commit([asWrite(changed(tombstoneOf('note', 'anna', 'a'), { updatedAt: STAMP + 2 }))]);
    await expect(anna.commit([note('a')])).rejects.toThrow(Denied);
    expect((await sam.get(note('a').path)).fields).not.toHaveProperty('text');
  });

  test('makes none of a batch in which one write is denied', async () => {
    await anna.commit([note('a')]);
    const takeover = note('a', { ownerId: 'sam', updatedAt: STAMP + 9 });
    await expect(sam.commit([note('b', {}, 'sam'), takeover])).rejects.toThrow(Denied);
    expect(await sam.get(`${NOTES}/sam-b`)).toBeNull();
  });

  test('merges samples into their block, so that an old write takes none away', async () => {
    const block = (samples) => asWrite(changed(documentOf('sampleBlock', 'anna', '0'), { samples }), 'merge');
    await anna.commit([block(packedSamples(3, 2))]);
    await anna.commit([block(packedSamples(3))]);
    expect((await sam.get(block({}).path)).fields.samples).toEqual(packedSamples(5));
  });

  test('denies an update of a document that is gone', async () => {
    const baby = documentOf('baby', 'anna', 'stored');
    await expect(anna.commit([asWrite(baby, 'update')])).rejects.toThrow(Denied);
    await anna.commit([asWrite(baby)]);
    await anna.commit([asWrite(changed(baby, { name: 'Mia', updatedAt: STAMP + 2 }), 'update')]);
    expect((await sam.get(baby.path)).fields.name).toBe('Mia');
  });

  test('pages back through history, also where a page ends between equal times', async () => {
    await anna.commit(
      Object.entries({ a: 2, b: 2, c: 1, d: 3 }).map(([name, happenedAt]) => note(name, { happenedAt })),
    );
    const query = { collection: NOTES, orderBy: 'happenedAt', limit: 2 };
    expect(idsOf(await sam.page(query))).toEqual(['d', 'b']);
    expect(idsOf(await sam.page({ ...query, after: [2, 'anna-b'] }))).toEqual(['a', 'c']);
  });

  test('watches the first changes from a server time on, in the order that they came', async () => {
    for (const name of ['d', 'c', 'b', 'a']) await anna.commit([note(name)]);
    const since = (await sam.get(note('c').path)).syncedAt;
    const changes = watching(sam, { collection: NOTES, since, limit: 2 });
    await changes.shows('c', 'b');
    await anna.commit([note('c', { updatedAt: STAMP + 2 })]);
    await changes.shows('b', 'a');
  });

  test('never shows a watcher its own write that is then denied', async () => {
    const changes = watching(anna, { collection: NOTES, since: 0, limit: 9 });
    await changes.shows();
    await expect(anna.commit([note('forged', { ownerId: 'sam' })])).rejects.toThrow(Denied);
    await anna.commit([note('a')]);
    await changes.shows('a');
    expect(changes.results.flatMap(idsOf)).not.toContain('forged');
  });

  test('in an outage fails reads, keeps writes pending and gives watchers no stale answer', async () => {
    await anna.commit([note('a')]);
    await sam.setOnline(false);
    const mine = watching(sam, { collection: 'memberships', field: 'userId', equals: 'sam' });
    const one = watching(sam, { document: note('a').path });
    const sending = sam.commit([note('b', {}, 'sam')]);
    await eventually(() => expect(mine.unreachable).toBe(true));
    await expect(sam.get(note('a').path)).rejects.not.toBeInstanceOf(Denied);
    await expect(sam.page({ collection: NOTES, orderBy: 'happenedAt', limit: 1 })).rejects.not.toBeInstanceOf(
      Denied,
    );
    expect(await Promise.race([sending, sleep(100, 'pending')])).toBe('pending');
    expect([...mine.results, ...one.results]).toEqual([]);

    await sam.setOnline(true);
    await Promise.all([sending, mine.shows('mira_sam'), one.shows('a')]);
  });

  test('answers again after an outage in which nothing changed', async () => {
    const mine = watching(sam, { collection: 'memberships', field: 'userId', equals: 'sam' });
    await mine.shows('mira_sam');
    await sam.setOnline(false);
    await eventually(() => expect(mine.unreachable).toBe(true));
    await sam.setOnline(true);
    await sam.reconnect();
    await eventually(() => expect(mine.unreachable).toBe(false));
  });

  test('tells everyone of a removal, and shuts the removed member out', async () => {
    const mine = watching(sam, { collection: 'memberships', field: 'userId', equals: 'sam' });
    const members = watching(anna, { collection: 'memberships', field: 'babyId', equals: 'mira' });
    await Promise.all([mine.shows('mira_sam'), members.shows('mira_anna', 'mira_sam')]);
    await cloud.put({ path: 'memberships/mira_sam', fields: null });
    await Promise.all([mine.shows(), members.shows('mira_anna')]);

    await expect(sam.commit([note('b', {}, 'sam')])).rejects.toThrow(Denied);
    await expect(sam.get(`${NOTES}/none`)).rejects.toThrow(Denied);
    await expect(sam.get('babies/mira')).rejects.toThrow(Denied);
    await expect(sam.page({ collection: NOTES, orderBy: 'happenedAt', limit: 1 })).rejects.toThrow(Denied);
    const changes = watching(sam, { collection: NOTES, since: 0, limit: 9 });
    await eventually(() => expect(changes.error).toBeInstanceOf(Denied));
  });
});

test('a write that is denied as the sign-in ends is not taken for a refusal', async () => {
  const cloud = await onTheEmulator();
  const auth = { currentUser: { uid: 'anna' }, authStateReady() {} };
  const sending = cloud.connect('anna', auth).commit([note('a')]);
  await sleep(0);
  auth.currentUser = null;
  await expect(sending).rejects.toThrow('not signed in');
  await cloud.close();
});
