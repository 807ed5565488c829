import { photoPath } from '@/services/files/paths';
import { ingestPackets } from '@/services/ingest';
import { removeRecord, saveRecord } from '@/services/store';
import { at, openNursery } from '../nursery';
import { syncWorld } from './world';

export const SENSOR_IDS = { body: 'mira_anna_PB', bottle: 'mira_anna_PF' };

/** Anna's phone with Mira and both sensors, and Sam's, in step at 08:00 on 15 June 2026. */
export async function syncedFamily() {
  const world = syncWorld({ now: at('07:59:55') });
  const { store } = await openNursery({ now: at('07:00') });
  world.join('mira', 'anna', 'parent');
  world.join('mira', 'sam');
  const anna = await world.addPhone('anna', { image: store.driver.database.serialize() });
  const sam = await world.addPhone('sam');
  await world.moment();
  return { ...world, anna, sam, until: (time) => world.clock.advance(at(time) - world.clock.now()) };
}

export const writeNote = (phone, id, text) =>
  phone.store.write((tx) =>
    saveRecord(tx, 'note', { id, babyId: 'mira', text, photoIds: [], createdAt: tx.now }),
  );

export const remove = (phone, kind, id) => phone.store.write((tx) => removeRecord(tx, kind, id));

export const pictureOf = (phone, id) =>
  phone.files.stored.get(photoPath(phone.userId, { id, babyId: 'mira' }));

export async function addPhoto(phone, id, jpeg) {
  const photo = { id, babyId: 'mira', noteId: 'note', width: 4, height: 3 };
  await phone.files.write(photoPath(phone.userId, photo), jpeg);
  return phone.store.write((tx) => saveRecord(tx, 'photo', photo));
}

export const ingest = (phone, packets) =>
  phone.store.write((tx) => ingestPackets(tx, SENSOR_IDS[packets[0].kind], packets));

/** Lets time pass while the phone hears each packet live. `afterEach` looks on half a second later. */
export async function stream(phone, packets, afterEach) {
  const { clock } = phone.world;
  for (const packet of [...packets].sort((a, b) => a.ts - b.ts)) {
    await clock.advance(Math.max(0, packet.ts * 1000 - clock.now()));
    await ingest(phone, [{ ...packet, heardAt: clock.now() }]);
    await clock.advance(500);
    await afterEach?.(packet);
  }
}
