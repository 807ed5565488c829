// Two real stores and the real sync, through the real rules and functions.
import { randomUUID } from 'node:crypto';
import { lastDays, dayOf } from '@/lib/days';
import { MAX_PHOTO_BYTES } from '@/lib/records';
import { acknowledge, readAlerts, saveLimits } from '@/services/alerts';
import { systemClock } from '@/services/clock';
import { photoPath } from '@/services/files/paths';
import { saveRecord } from '@/services/store';
import { startSync } from '@/services/sync/engine';
import { firestoreServer } from '@/services/sync/firestoreServer';
import { demoBaby } from '../../dev/demoBaby';
import { playRecording } from '../../dev/recording';
import { memoryFiles } from '../sim/memoryFiles';
import { codeOf, signUp } from '../support/cloudFamily';
import { eventually } from '../support/eventually';
import { openTestStore } from '../support/store';

const SHARED_TABLES = [
  ...['babies', 'memberships', 'invites', 'sensors', 'alert_rules', 'alert_events', 'acknowledgements'],
  ...['feeds', 'flows', 'sleeps', 'measurements', 'notes', 'photos', 'reports'],
];

const running = [];
afterEach(() => running.splice(0).forEach((sync) => sync.stop()));

async function openPhone(name) {
  const account = await signUp(name);
  const store = await openTestStore({ userId: account.id, now: Date.now() });
  const files = memoryFiles();
  const connect = async () => firestoreServer(account.cloud.auth, account.id);
  const sync = startSync({ store, files, connect, clock: systemClock, onFailure() {} });
  running.push(sync);
  const rows = (table, columns = '*') =>
    store.driver.database.prepare(`select ${columns} from ${table} order by 1`).all();
  return { ...account, store, files, sync, rows };
}

async function addEntries({ store, files, id: userId }, babyId, today) {
  const photo = { id: 'arm', babyId, noteId: 'rash', width: 4, height: 3 };
  await files.write(photoPath(userId, photo), new Uint8Array(MAX_PHOTO_BYTES).fill(200));
  await store.write(async (tx) => {
    const note = { babyId, photoIds: ['arm'], createdAt: tx.now };
    const choice = { from: today, to: today, sections: ['sleep'], earlierGrowth: false, question: '' };
    await saveRecord(tx, 'photo', photo);
    await saveRecord(tx, 'note', { ...note, id: 'rash', text: 'Rash on arm' });
    await saveRecord(tx, 'note', { ...note, id: 'an id that the rules refuse', text: 'Keep these words' });
    await saveRecord(tx, 'measurement', {
      id: 'visit',
      babyId,
      date: today,
      weightKg: 6.2,
      heightCm: null,
      headCm: null,
    });
    await saveRecord(tx, 'report', {
      id: 'visit',
      babyId,
      ...choice,
      fileName: 'Mira.pdf',
      createdAt: tx.now,
    });
    await saveLimits(tx, babyId, { spo2: { enabled: true, low: 90, high: null } });
    await acknowledge(tx, (await readAlerts(tx.db, babyId, 0, Infinity))[0]);
  });
}

test('every kind of record reaches a caregiver, a refused note is undone, and removal wipes their phone', async () => {
  const [anna, sam] = await Promise.all(['Anna', 'Sam'].map(openPhone));
  const [babyId, today] = [randomUUID(), dayOf(Date.now())];
  const [baby, ...lines] = demoBaby(Date.now(), { days: 3, eightBottles: true });
  const tightLimit = { type: 'rule', metric: 'heartRate', enabled: true, low: 100, high: 150 };
  await playRecording(anna.store, [baby, tightLimit, ...lines], { babyId });
  await addEntries(anna, babyId, today);
  await eventually(() => expect(anna.rows('outbox')).toEqual([]));
  expect(anna.rows('unsaved_edits')).toMatchObject([
    { reason: 'refused', entry: expect.stringContaining('Keep these words') },
  ]);

  await sam.call('joinBaby', { code: await codeOf(babyId) });
  await eventually(() => expect(sam.rows('babies')).toHaveLength(1));
  await eventually(async () => expect(await sam.sync.ensureRange(babyId, lastDays(4, today))).toBe(true));
  const readings = 'seq, ts, heartRate, skinTemp, spo2, position, stage';
  expect(sam.rows('samples', readings)).toEqual(anna.rows('samples', readings));
  for (const table of SHARED_TABLES) {
    expect([table, anna.rows(table).length > 0]).toEqual([table, true]);
    await eventually(() => expect(sam.rows(table)).toEqual(anna.rows(table)));
  }
  expect(Buffer.compare(...anna.files.stored.values(), ...sam.files.stored.values())).toBe(0);

  await anna.call('removeMember', { babyId, userId: sam.id });
  await eventually(() =>
    expect([...SHARED_TABLES, 'samples'].flatMap((table) => sam.rows(table))).toEqual([]),
  );
  expect(sam.files.stored.size).toBe(0);
});
