import { max, pairs } from 'd3-array';
import { dayStart, HOUR, MINUTE } from '@/lib/days';
import { frameOf } from '@/lib/figures';
import { editBaby } from '@/services/family/babies';
import { readVitalTrend } from '@/services/figures';
import { ingestPackets } from '@/services/ingest';
import { addressOf } from '@/services/monitor/pairing';
import { saveRecord } from '@/services/store';
import { PAGING } from '@/services/sync/collections';
import { readUnsaved } from '@/services/sync/unsaved';
import {
  addPhoto,
  ingest,
  pictureOf,
  remove,
  stream,
  syncedFamily,
  writeNote,
} from '../../support/sync/family';
import { at, bodyPackets, bottlePackets, drinking, heartRates, times } from '../../support/nursery';

const TODAY = { from: '2026-06-15', to: '2026-06-15' };
const WEEK = { from: '2026-06-09', to: '2026-06-15' };
const WEEK_OF_SAMPLES = 6 * 1440 + 480;

const readings = (startAt, count) => bodyPackets(startAt, heartRates(times(count, 130)));

async function familyWithAWeek() {
  const family = await syncedFamily();
  family.sam.setOnline(false);
  await ingest(family.anna, readings(dayStart(WEEK.from), WEEK_OF_SAMPLES));
  await family.clock.advance(HOUR);
  return family;
}

async function ensureRange(phone, range) {
  const answer = phone.sync.ensureRange('mira', range);
  await phone.world.clock.advance(MINUTE);
  return answer;
}

async function runUntil({ clock }, isDone) {
  while (!isDone()) await clock.advance(10);
}

test('readings backfilled between those that a caregiver has reach them without a restart', async () => {
  const { anna, sam, until, moment } = await syncedFamily();
  const packets = readings(at('08:00'), 50);
  await stream(anna, [...packets.slice(0, 10), ...packets.slice(40)]);
  expect(sam.count('samples')).toBe(20);

  await until('08:50');
  await ingest(anna, packets.slice(10, 40));
  await moment();
  expect(sam.rows('samples', 'seq').map(({ seq }) => seq)).toEqual(packets.map(({ seq }) => seq));
  for (const phone of [anna, sam]) {
    const frame = frameOf(phone.rows('babies')[0], TODAY, at('08:51'));
    const { whole } = await phone.store.read((db) => readVitalTrend(db, 'mira', 'heartRate', frame));
    expect(whole.stats.readings).toBe(50);
  }
});

test('a new phone has today first, says that it lacks the week, and goes on from there after a kill', async () => {
  const family = await familyWithAWeek();
  const phone = await family.addPhone('sam');
  await runUntil(family, () => phone.count('samples') > 0);
  expect(phone.rows('samples', 'ts').at(-1).ts * 1000).toBe(at('07:59'));
  expect(phone.meter.reads).toBeLessThan(100);

  await runUntil(family, () => phone.count('samples') > 3 * 1440);
  phone.setOnline(false);
  await phone.restart();
  expect(await ensureRange(phone, { from: '2026-06-14', to: '2026-06-14' })).toBe(true);
  expect(await ensureRange(phone, { from: '2026-06-09', to: '2026-06-14' })).toBe(false);

  const page = jest.spyOn(family.database, 'page');
  const lacking = WEEK_OF_SAMPLES - phone.count('samples');
  phone.setOnline(true);
  await runUntil(family, () => !phone.sync.isOffline());
  expect(await ensureRange(phone, WEEK)).toBe(true);
  expect(phone.count('samples')).toBe(WEEK_OF_SAMPLES);
  expect(page.mock.results.flatMap(({ value }) => value)).toHaveLength(Math.ceil(lacking / 60));
});

test('a phone catches up in short transactions, and if cut off does not pass the range off as whole', async () => {
  const family = await familyWithAWeek();
  const { sam } = family;
  const counts = [0];
  sam.store.onChange(() => counts.push(sam.count('samples')));
  sam.setOnline(true);
  await runUntil(family, () => sam.count('samples') > 0);
  sam.setOnline(false);
  expect(await ensureRange(sam, { from: '2026-06-09', to: '2026-06-10' })).toBe(false);

  sam.setOnline(true);
  await family.moment();
  expect([await ensureRange(sam, WEEK), sam.count('samples')]).toEqual([true, WEEK_OF_SAMPLES]);
  expect(max(pairs(counts, (before, after) => after - before))).toBeLessThan(1000);
});

test('a moment of signal that brings a note and no readings does not make the range whole', async () => {
  const { anna, sam, database, moment } = await familyWithAWeek();
  await writeNote(anna, 'rash', 'Rash on arm');
  const result = database.result.bind(database);
  database.result = (userId, query) => {
    if (query.collection?.endsWith('sampleBlocks')) throw new Error('unavailable');
    return result(userId, query);
  };
  sam.setOnline(true);
  await moment();
  expect([sam.count('notes'), await ensureRange(sam, WEEK)]).toEqual([1, false]);
});

test('without a signal only the phone that reads the sensors has today whole', async () => {
  const { anna, addPhone, phones, clock, moment } = await syncedFamily();
  for (const sensor of anna.rows('sensors'))
    await anna.store.write((tx) => addressOf(sensor).write(tx, 'near'));
  await addPhone('anna');
  await moment();
  phones.forEach((phone) => phone.setOnline(false));
  await clock.advance(HOUR);
  expect(await Promise.all(phones.map(({ sync }) => sync.ensureRange('mira', TODAY)))).toEqual([
    true,
    false,
    false,
  ]);
});

test('a write that commits behind a later one is still pulled after a restart', async () => {
  const { anna, sam, database, moment } = await syncedFamily();
  await writeNote(anna, 'quick', 'Quick');
  await moment();
  sam.kill();
  const { fields, syncedAt } = database.find('babies/mira/notes/quick');
  database.put('babies/mira/notes/slow', { ...fields, id: 'slow' }, syncedAt - 200);
  await sam.start();
  await moment();
  expect(sam.count('notes')).toBe(2);
});

test('a listener never holds more than about a page, however long it runs', async () => {
  const { anna, sam, database, clock } = await syncedFamily();
  const result = jest.spyOn(database, 'result');
  for (let number = 0; number < 20; number += 1) {
    await addPhoto(anna, `photo-${number}`, Uint8Array.of(number));
    await clock.advance(MINUTE);
  }
  expect(sam.count('photos')).toBe(20);
  expect(Math.max(...result.mock.results.map(({ value }) => value.length))).toBeLessThanOrEqual(
    PAGING.photo.page + 2,
  );
});

test('a photo arrives with its picture, is not fetched at every start, and takes its file along when deleted', async () => {
  const { anna, sam, database, clock, moment } = await syncedFamily();
  await addPhoto(anna, 'arm', Uint8Array.of(1, 2, 3));
  await clock.advance(HOUR);
  expect(pictureOf(sam, 'arm')).toEqual(Uint8Array.of(1, 2, 3));

  await sam.restart();
  await moment();
  const result = jest.spyOn(database, 'result');
  await sam.restart();
  await moment();
  expect(result.mock.results.flatMap(({ value }) => value.map(({ id }) => id))).not.toContain('arm');

  await remove(anna, 'photo', 'arm');
  await moment();
  expect([sam.count('photos'), sam.files.stored.size]).toEqual([0, 0]);
});

test('malformed documents and impossible readings are left out, and what follows them arrives', async () => {
  const { anna, sam, database, clock, moment } = await syncedFamily();
  const note = {
    id: 'a',
    babyId: 'mira',
    ownerId: 'anna',
    updatedAt: 1,
    text: 'A',
    photoIds: [],
    createdAt: 1,
  };
  const ts = at('07:00') / 1000;
  const samples = { 1: `${ts},128,364,255,9,1`, 2: 'x', 3: `${ts + 120},1`, y: `${ts + 180},,,,,` };
  const documents = {
    'notes/a': { ...note, text: 7 },
    'notes/b': note,
    'notes/c': { ...note, id: 'c', babyId: 'noor' },
    'sampleBlocks/a': { samples: null },
    'sampleBlocks/b': { ownerId: 'anna', sensorId: 'mira_anna_PB', samples, progress: '[{' },
  };
  for (const [path, fields] of Object.entries(documents))
    database.put(`babies/mira/${path}`, fields, clock.now());
  await writeNote(anna, 'rash', 'Rash on arm');
  await moment();
  expect(sam.rows('notes')).toMatchObject([{ id: 'rash' }]);
  expect(sam.rows('samples', 'seq')).toMatchObject([
    { seq: 1, heartRate: 128, spo2: null, position: null, stage: 1 },
  ]);
  expect(sam.faults).toEqual([]);
});

test('what a full disk kept out is pulled again', async () => {
  const { anna, sam, clock, moment } = await syncedFamily();
  const write = jest.spyOn(sam.files, 'write').mockRejectedValue(new Error('ENOSPC'));
  await addPhoto(anna, 'arm', Uint8Array.of(1));
  await moment();
  expect(sam.count('photos')).toBe(0);
  write.mockRestore();
  await clock.advance(MINUTE);
  expect(pictureOf(sam, 'arm')).toEqual(Uint8Array.of(1));
});

/** Today becomes day 24, on which a full feed is 140 ml: twice that of day 10. */
const correctBirthDate = (phone) =>
  phone.store.write((tx) => editBaby(tx, phone.rows('babies')[0], { birthDate: '2026-05-22' }));

test("a corrected birth date rescores the feeds of a caregiver's bottle", async () => {
  const { anna, sam, moment } = await syncedFamily();
  const bottle = { ...anna.rows('sensors').find(({ kind }) => kind === 'bottle'), id: 'mira_sam_PF' };
  await sam.store.write(async (tx) => {
    await saveRecord(tx, 'sensor', bottle);
    await ingestPackets(tx, bottle.id, bottlePackets(at('07:00'), drinking(120, 50, 525)));
  });
  await moment();
  expect(anna.rows('feeds')).toMatchObject([{ ownerId: 'sam', score: 92 }]);

  await correctBirthDate(anna);
  await moment();
  expect([anna, sam].map((phone) => phone.rows('feeds')[0].score)).toEqual([62, 62]);
});

test('a phone that rescores late neither restores a deleted feed nor reports a lost edit', async () => {
  const { anna, addPhone, moment } = await syncedFamily();
  await ingest(anna, bottlePackets(at('05:00'), drinking(120, 50, 525)));
  await ingest(anna, bottlePackets(at('07:00'), drinking(120, 50, 525), 527));
  await moment();
  const tablet = await addPhone('anna');
  await moment();
  tablet.kill();

  await remove(anna, 'feed', anna.rows('feeds')[0].id);
  await correctBirthDate(anna);
  await moment();
  await tablet.start();
  await moment();
  for (const phone of [anna, tablet]) {
    expect(phone.rows('feeds')).toMatchObject([{ startAt: at('07:00'), score: 62 }]);
    expect([phone.count('outbox'), await phone.store.read(readUnsaved)]).toEqual([0, []]);
  }
});
