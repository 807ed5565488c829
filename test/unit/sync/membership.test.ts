import { MINUTE } from '@/lib/days';
import { findRecord, saveRecord } from '@/services/store';
import { accountKnown } from '@/services/sync/engine';
import { forgetBaby } from '@/services/sync/forget';
import { addPhoto, ingest, syncedFamily, writeNote } from '../../support/sync/family';
import { syncWorld } from '../../support/sync/world';
import { at, bodyPackets, bottlePackets, drinking, openNursery, stages } from '../../support/nursery';

/** The tables that hold any row, SQLite's own aside. */
const tablesInUse = (phone) =>
  phone
    .rows('sqlite_schema', 'name')
    .filter(({ type, name }) => type === 'table' && !name.startsWith('sqlite') && phone.count(name) > 0)
    .map(({ name }) => name);

const rename = (phone, id, name) =>
  phone.store.write(async (tx) =>
    saveRecord(tx, 'baby', { ...(await findRecord(tx.db, 'baby', 'mira')), id, babyId: id, name }),
  );

async function busyFamily() {
  const family = await syncedFamily();
  await ingest(family.anna, bodyPackets(at('06:00'), stages(['deep', 90])));
  await ingest(family.anna, bottlePackets(at('05:00'), drinking(120, 100, 90)));
  await addPhoto(family.anna, 'arm', Uint8Array.of(1));
  await family.moment();
  expect([family.sam.count('samples'), family.sam.files.stored.size]).toEqual([90, 1]);
  return family;
}

test("a baby made offline works at once, and its records wait for the server's membership", async () => {
  const world = syncWorld();
  const { store } = await openNursery();
  const anna = await world.addPhone('anna', { image: store.driver.database.serialize(), online: false });
  await writeNote(anna, 'rash', 'Rash on arm');
  expect(await anna.sync.ensureRange('mira', { from: '2026-06-05', to: '2026-06-15' })).toBe(true);

  anna.setOnline(true);
  await world.clock.advance(MINUTE);
  expect(world.database.find('babies/mira')).not.toBeNull();
  expect([anna.meter.writes, anna.count('outbox'), anna.count('notes')]).toEqual([1, 3, 1]);

  world.join('mira', 'anna', 'parent');
  await world.moment();
  expect([anna.count('outbox'), anna.count('unsaved_edits')]).toEqual([0, 0]);
  expect(world.database.all('babies/mira/notes')).toHaveLength(1);
});

test('a new phone knows the account only once its babies are stored, and still does offline', async () => {
  const { addPhone, moment } = await syncedFamily();
  const phone = await addPhone('sam', { online: false });
  await moment();
  expect(await phone.store.read(accountKnown.read)).toBeNull();

  const babiesWhenKnown = [];
  phone.store.onChange((tables) => tables.has('preferences') && babiesWhenKnown.push(phone.count('babies')));
  phone.setOnline(true);
  await moment();
  expect(babiesWhenKnown).toEqual([1]);

  phone.setOnline(false);
  await phone.restart();
  await moment();
  expect([await phone.store.read(accountKnown.read), phone.count('babies')]).toEqual([true, 1]);
});

test('a member removed while offline loses every row and file, and their queue with them', async () => {
  const { anna, sam, remove, moment } = await busyFamily();
  sam.setOnline(false);
  await writeNote(sam, 'late', 'Too late');
  remove('mira', 'sam');
  await moment();
  await sam.restart();
  sam.setOnline(true);
  await moment();
  expect([tablesInUse(sam), sam.files.stored.size]).toEqual([['preferences'], 0]);
  expect(anna.rows('memberships')).toMatchObject([{ userId: 'anna' }]);
  expect(anna.count('notes')).toBe(0);
});

test('a deleted baby leaves its parent’s phone too, and an offline edit does not bring it back', async () => {
  const { anna, remove, database, moment } = await busyFamily();
  anna.setOnline(false);
  await rename(anna, 'mira', 'Mia');
  await moment();
  remove('mira', 'anna');
  database.put('babies/mira', null);
  anna.setOnline(true);
  await moment();
  expect([tablesInUse(anna), anna.files.stored.size]).toEqual([['preferences'], 0]);
  expect(database.find('babies/mira')).toBeNull();
});

test('forgetting one twin keeps the other', async () => {
  const { anna, sam, join, remove, moment } = await busyFamily();
  await rename(anna, 'noor', 'Noor');
  join('noor', 'sam');
  await moment();
  expect(sam.count('babies')).toBe(2);
  remove('noor', 'sam');
  await moment();
  expect(sam.rows('babies')).toMatchObject([{ name: 'Mira' }]);
  expect([sam.count('samples'), sam.files.stored.size]).toEqual([90, 1]);
});

test('nothing lands after leaving, and joining again brings everything back', async () => {
  const { anna, sam, join, moment } = await busyFamily();
  await writeNote(anna, 'rash', 'Rash on arm');
  await forgetBaby(sam.store, sam.files, 'mira');
  await moment();
  expect(tablesInUse(sam)).toEqual(['preferences']);

  join('mira', 'sam');
  await moment();
  expect(['babies', 'notes', 'samples'].map((table) => sam.count(table))).toEqual([1, 1, 90]);
});

test('offline means no network, or a server that stays out of reach', async () => {
  const { sam, clock, moment } = await syncedFamily();
  const shown = [];
  sam.sync.onStatus(() => shown.push(sam.sync.isOffline()));
  sam.setOnline(false);
  await clock.advance(1000);
  sam.setOnline(true);
  await moment();
  expect(shown).toEqual([]);

  for (const online of [false, true]) {
    sam.setOnline(online);
    await moment();
  }
  sam.sync.setConnected(false);
  sam.sync.setConnected(true);
  expect(shown).toEqual([true, false, true, false]);
});
