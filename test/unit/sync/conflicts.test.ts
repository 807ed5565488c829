import { DAY } from '@/lib/days';
import { Refusal } from '@/lib/refusal';
import { settle } from '@/services/ingest';
import { readUnsaved } from '@/services/sync/unsaved';
import { ingest, remove, SENSOR_IDS, syncedFamily, writeNote } from '../../support/sync/family';
import { at, bodyPackets, bottlePackets, drinking, stages } from '../../support/nursery';

const texts = (phone) => phone.rows('notes').map(({ text }) => text);

/** Only a note's author can change it, so a conflict takes two phones of one account. */
async function sharedNote() {
  const family = await syncedFamily();
  const tablet = await family.addPhone('anna');
  await writeNote(family.anna, 'rash', 'Rash on arm');
  await family.moment();
  expect(family.phones.map(texts)).toEqual(Array(3).fill(['Rash on arm']));
  return { ...family, tablet };
}

test('an older offline edit cannot restore a deleted note', async () => {
  const { anna, tablet, phones, until, moment, database } = await sharedNote();
  tablet.setOnline(false);
  await until('09:00');
  await writeNote(tablet, 'rash', 'Rash on both arms');
  await until('09:05');
  await remove(anna, 'note', 'rash');
  await until('09:10');
  tablet.setOnline(true);
  await moment();
  expect(phones.map(texts)).toEqual([[], [], []]);

  for (const phone of phones) await phone.restart();
  await moment();
  for (const phone of phones) {
    expect([phone.rows('notes'), phone.rows('outbox')]).toEqual([[], []]);
    expect(phone.rows('tombstones')).toMatchObject([{ id: 'rash', updatedAt: at('09:05') }]);
  }
  expect(JSON.stringify(database.find('babies/mira/notes/rash'))).not.toContain('Rash');
  expect(await tablet.store.read(readUnsaved)).toMatchObject([
    { reason: 'overtaken', entry: { text: 'Rash on both arms' } },
  ]);
});

test("a caregiver's edit of the parent's note is refused on the spot, offline too", async () => {
  const { sam } = await sharedNote();
  sam.setOnline(false);
  await expect(writeNote(sam, 'rash', 'Rash on both arms')).rejects.toThrow(Refusal);
  expect(sam.rows('outbox')).toEqual([]);
});

test('a later offline edit wins, though it arrives after the other has spread', async () => {
  const { anna, tablet, phones, until, moment } = await sharedNote();
  tablet.setOnline(false);
  await writeNote(anna, 'rash', 'Fading');
  await until('09:00');
  await writeNote(tablet, 'rash', 'Gone');
  tablet.setOnline(true);
  await moment();
  expect(phones.map(texts)).toEqual(Array(3).fill(['Gone']));
  expect(phones.flatMap((phone) => phone.rows('unsaved_edits'))).toEqual([]);
});

test('of two edits in the same millisecond, the first to arrive wins everywhere', async () => {
  const { anna, tablet, phones, moment } = await sharedNote();
  await writeNote(tablet, 'rash', 'Left arm');
  await writeNote(anna, 'rash', 'Right arm');
  await moment();
  expect(phones.map(texts)).toEqual(Array(3).fill(['Left arm']));
  expect(await anna.store.read(readUnsaved)).toMatchObject([{ entry: { text: 'Right arm' } }]);
});

test('a phone whose clock is behind can still change what it has seen', async () => {
  const { tablet, phones, moment } = await sharedNote();
  tablet.clockAhead = -DAY;
  await writeNote(tablet, 'rash', 'Fading');
  await moment();
  expect(phones.map(texts)).toEqual(Array(3).fill(['Fading']));
});

test('an edit made while the one before is on its way is sent too', async () => {
  const { anna, sam, clock, moment } = await sharedNote();
  await writeNote(anna, 'rash', 'Fading');
  await clock.advance(30);
  await writeNote(anna, 'rash', 'Gone');
  await moment();
  expect(texts(sam)).toEqual(['Gone']);
});

test('a queue restored from an old backup undoes nothing', async () => {
  const { anna, phones, moment } = await sharedNote();
  await writeNote(anna, 'rash', 'Fading');
  await writeNote(anna, 'cough', 'Cough');
  const backup = anna.backUp();
  await moment();
  await writeNote(anna, 'rash', 'Gone');
  await remove(anna, 'note', 'cough');
  await moment();

  await anna.restore(backup);
  await moment();
  expect(phones.map(texts)).toEqual(Array(3).fill(['Gone']));
  expect(anna.rows('outbox')).toEqual([]);
});

test('a backup made during a sleep and a feed does not cut them short when it is restored', async () => {
  const { anna, sam, until, moment } = await syncedFamily();
  const streams = [
    bodyPackets(at('07:30'), stages(['deep', 40])),
    bottlePackets(at('07:59'), drinking(120, 110, 70)),
  ];
  const endByTheClock = async () => {
    for (const id of Object.values(SENSOR_IDS)) await anna.store.write((tx) => settle(tx, id));
    await moment();
    return [anna, sam].map((phone) => ['sleeps', 'feeds', 'flows'].flatMap((table) => phone.rows(table)));
  };
  for (const packets of streams)
    await ingest(
      anna,
      packets.filter(({ ts }) => ts * 1000 < at('08:00')),
    );
  const backup = anna.backUp();
  await until('09:00');
  for (const packets of streams) await ingest(anna, packets);
  const whole = await endByTheClock();
  expect(whole[1]).toMatchObject([{ deepMin: 40, ongoing: 0 }, { suckedMl: 10, ongoing: 0 }, {}]);

  await anna.restore(backup);
  expect(await endByTheClock()).toEqual(whole);
});
