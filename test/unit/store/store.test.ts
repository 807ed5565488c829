import { z } from 'zod';
import { failureMessage } from '@/lib/failure';
import { notes } from '@/lib/records';
import {
  findEntry,
  findRecord,
  openStore,
  placeEntry,
  preference,
  removeRecord,
  saveRecord,
} from '@/services/store';
import { migrate } from '@/services/store/migrate';
import { outbox } from '@/services/store/tables/outbox';
import { nodeDriver } from '../../../dev/nodeDriver';
import { openTestStore } from '../../support/store';

const note = { id: 'n1', babyId: 'b1', text: `Rash'); drop table notes; --`, photoIds: [], createdAt: 1 };
const save = (store, draft) => store.write((tx) => saveRecord(tx, 'note', draft));
const all = (store, table) => store.read((db) => db.select().from(table));

test('a save is stamped, stored as typed and queued once', async () => {
  const store = await openTestStore({ now: 500 });
  await save(store, { ...note, text: 'first' });
  await save(store, note);
  expect(await all(store, notes)).toEqual([{ ...note, ownerId: 'anna', updatedAt: 501 }]);
  expect(await all(store, outbox)).toMatchObject([{ kind: 'note', id: 'n1' }]);
});

test('an unchanged record is not written again', async () => {
  const store = await openTestStore();
  const flow = { id: 'f1', babyId: 'b1', sensorId: 's1', packed: 'AAAA' };
  const saveBoth = () =>
    store.write(async (tx) => [await saveRecord(tx, 'note', note), await saveRecord(tx, 'flow', flow)]);
  const first = await saveBoth();
  const listener = jest.fn();
  store.onChange(listener);
  store.clock.now += 1000;
  expect(await saveBoth()).toEqual(first);
  expect(listener).not.toHaveBeenCalled();
});

test('a deletion leaves a tombstone without content, and can be undone', async () => {
  const store = await openTestStore({ now: 500 });
  await save(store, note);
  const removed = await store.write((tx) => removeRecord(tx, 'note', 'n1'));
  const tombstone = { id: 'n1', babyId: 'b1', ownerId: 'anna', updatedAt: 501, deleted: true };
  expect(await store.read((db) => findEntry(db, 'note', 'n1'))).toEqual(tombstone);
  await save(store, removed);
  expect(await store.read((db) => findEntry(db, 'note', 'n1'))).toMatchObject({ ...note, updatedAt: 502 });
});

test('another member’s record can be neither edited nor deleted', async () => {
  const store = await openTestStore();
  await store.write((tx) => placeEntry(tx, 'note', { ...note, ownerId: 'sam', updatedAt: 1 }));
  await expect(save(store, { ...note, text: 'mine' })).rejects.toThrow('Only the person');
  await expect(store.write((tx) => removeRecord(tx, 'note', 'n1'))).rejects.toThrow('Only the person');
});

test('a failed write leaves nothing, and does not undo one that overlaps it', async () => {
  const store = await openTestStore();
  const failing = store.write(async (tx) => {
    await saveRecord(tx, 'note', note);
    throw new Error('killed');
  });
  await Promise.allSettled([failing, save(store, { ...note, id: 'n2' })]);
  expect(await all(store, notes)).toMatchObject([{ id: 'n2' }]);
  expect(await all(store, outbox)).toMatchObject([{ id: 'n2' }]);
});

test('a full disk is named, and what was stored stays', async () => {
  const store = await openTestStore();
  await save(store, note);
  await store.driver.exec('pragma max_page_count = 1');
  const error = await save(store, { ...note, text: 'x'.repeat(10_000) }).catch((thrown) => thrown);
  expect(failureMessage(error)).toMatch('out of storage');
  expect(await store.read((db) => findRecord(db, 'note', 'n1'))).toMatchObject(note);
});

test('reads and writes name their tables', async () => {
  const store = await openTestStore();
  const read = new Set();
  const listener = jest.fn();
  store.onChange(listener);
  const last = preference('last', z.object({ days: z.number() }), 'b1');
  await store.write((tx) => last.write(tx, { days: 7 }));
  expect(await store.read(last.read, read)).toEqual({ days: 7 });
  expect([...read]).toEqual(['preferences']);
  expect([...listener.mock.calls[0][0]]).toEqual(['preferences']);
});

test('migrations run once each, a failed one changes nothing, and a newer format is refused', async () => {
  const driver = nodeDriver();
  const steps = ['create table a (x); insert into a values (1)', 'insert into a values (2)'];
  await migrate(driver, steps.slice(0, 1));
  await expect(migrate(driver, [steps[0], 'delete from a; nonsense'])).rejects.toBeDefined();
  await migrate(driver, steps);
  await migrate(driver, steps);
  expect(await driver.query('select x from a', [])).toEqual([[1], [2]]);
  await expect(migrate(driver, steps.slice(0, 1))).rejects.toThrow('newer Pipit');
});

test('a database that cannot be opened is closed again', async () => {
  const driver = nodeDriver();
  await driver.exec('pragma user_version = 999');
  const close = jest.spyOn(driver, 'close');
  await expect(openStore(driver, { userId: 'anna', clock: Date.now })).rejects.toThrow('newer Pipit');
  expect(close).toHaveBeenCalledTimes(1);
});

test('a live reading and then a screen go ahead of jobs that are waiting', async () => {
  const store = await openTestStore();
  const order = [];
  const job = (name) => async () => order.push(name);
  await Promise.all([
    store.write(job('running')),
    store.write(job('backfill')),
    store.read(job('sync')),
    store.read(job('screen'), new Set()),
    store.write(job('live'), { urgent: true }),
  ]);
  expect(order).toEqual(['running', 'live', 'screen', 'backfill', 'sync']);
});
