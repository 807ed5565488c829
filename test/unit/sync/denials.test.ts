import { HOUR } from '@/lib/days';
import { readUnsaved } from '@/services/sync/unsaved';
import { addPhoto, ingest, pictureOf, remove, syncedFamily, writeNote } from '../../support/sync/family';
import { at, bodyPackets, stages } from '../../support/nursery';

test('a refused edit is undone alone, keeps its text, and lets the rest of the queue through', async () => {
  const { anna, sam, database, moment } = await syncedFamily();
  await writeNote(anna, 'rash', 'Rash on arm');
  await moment();
  database.denies = ({ fields }) => fields.text?.startsWith('Refused');
  anna.setOnline(false);
  for (let number = 0; number < 70; number += 1) {
    await writeNote(anna, `note-${number}`, number === 50 ? 'Refused note' : 'Fine');
    if (number === 30) await writeNote(anna, 'rash', 'Refused edit');
  }
  anna.setOnline(true);
  await moment();

  expect(anna.rows('notes').map(({ text }) => text)).toEqual([...Array(69).fill('Fine'), 'Rash on arm']);
  expect(sam.rows('notes')).toEqual(anna.rows('notes'));
  expect(anna.rows('outbox')).toEqual([]);
  await anna.restart();
  expect(await anna.store.read(readUnsaved)).toMatchObject([
    { kind: 'note', reason: 'refused', entry: { text: 'Refused note' } },
    { kind: 'note', reason: 'refused', entry: { text: 'Refused edit' } },
  ]);
});

test('a correction made before the refusal arrives is not undone with it', async () => {
  const { anna, sam, database, clock, moment } = await syncedFamily();
  database.denies = ({ fields }) => fields.text === 'Refused';
  await writeNote(anna, 'rash', 'Refused');
  await clock.advance(10);
  await writeNote(anna, 'rash', 'Corrected');
  await moment();
  expect(sam.rows('notes')).toMatchObject([{ text: 'Corrected' }]);
  expect(anna.rows('unsaved_edits')).toEqual([]);
});

test('a refused deletion brings a photo back with its picture', async () => {
  const { anna, database, moment } = await syncedFamily();
  await addPhoto(anna, 'arm', Uint8Array.of(1, 2));
  await moment();
  database.denies = ({ fields }) => fields.deleted;
  await remove(anna, 'photo', 'arm');
  anna.files.stored.clear();
  await moment();
  expect(anna.rows('photos')).toHaveLength(1);
  expect(pictureOf(anna, 'arm')).toEqual(Uint8Array.of(1, 2));
});

test('sensor data stays whatever the server says, holds nothing up, and is sent once it may be', async () => {
  const { anna, sam, database, clock, moment } = await syncedFamily();
  database.denies = ({ fields }) => 'sensorId' in fields;
  await ingest(anna, bodyPackets(at('06:00'), stages(['deep', 90], ['awake', 20])));
  await writeNote(anna, 'rash', 'Rash on arm');
  await moment();
  expect(['samples', 'sleeps', 'unsaved_edits'].map((table) => anna.count(table))).toEqual([110, 1, 0]);
  expect(['samples', 'sleeps', 'notes'].map((table) => sam.count(table))).toEqual([0, 0, 1]);

  const { writes } = anna.meter;
  await clock.advance(HOUR / 2);
  expect(anna.meter.writes).toBe(writes);
  database.denies = () => false;
  await clock.advance(HOUR / 2);
  expect(['samples', 'sleeps'].map((table) => sam.count(table))).toEqual([110, 1]);
});

test('a photo whose file is gone leaves the queue', async () => {
  const { anna, sam, moment } = await syncedFamily();
  anna.setOnline(false);
  await writeNote(anna, 'rash', 'Rash on arm');
  await moment();
  await addPhoto(anna, 'arm', Uint8Array.of(1));
  anna.files.stored.clear();
  anna.setOnline(true);
  await moment();
  expect([anna.count('outbox'), sam.count('notes'), sam.count('photos')]).toEqual([0, 1, 0]);
});

test('a photo that cannot be read holds nothing else up', async () => {
  const { anna, sam, clock } = await syncedFamily();
  anna.files.read = () => Promise.reject(new Error('EIO'));
  await anna.restart();
  await addPhoto(anna, 'arm', Uint8Array.of(1));
  await clock.advance(HOUR / 6);
  await writeNote(anna, 'rash', 'Rash on arm');
  await clock.advance(500);
  expect([sam.count('notes'), anna.count('outbox')]).toEqual([1, 1]);
});
