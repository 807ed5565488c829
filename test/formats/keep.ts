// npm run db:keep: stores a small database written by this version, with what it holds, for later ones to open.
import { writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { alertEvents, membershipId, SERVER_OWNER } from '@/lib/records';
import { acknowledge } from '@/services/alerts';
import { NEW_NOTE, storedDraft } from '@/services/notes/notes';
import { placeEntry, removeRecord, saveRecord } from '@/services/store';
import { cursors } from '@/services/store/tables/sync';
import { keepUnsaved } from '@/services/sync/unsaved';
import { playRecording } from '../../dev/recording';
import { version } from '../../package.json';
import { simulateBaby } from '../sim/baby';
import { openTestStore } from '../support/store';
import { KEPT_AT, KEPT_DAYS, readContents } from './contents';

process.env.TZ = 'Europe/Berlin';

async function addEntries(tx, babyId) {
  const { userId, now } = tx;
  const fromServer = { babyId, ownerId: SERVER_OWNER, updatedAt: now };
  const note = { id: 'note', babyId, text: 'Rash on <left> arm, 小雨', photoIds: ['photo'], createdAt: now };
  await saveRecord(tx, 'user', {
    id: userId,
    email: 'a@example.com',
    displayName: 'Anna',
    units: 'imperial',
    disclaimerAcceptedAt: now,
    pushToken: null,
  });
  await placeEntry(tx, 'membership', {
    ...fromServer,
    id: membershipId(babyId, userId),
    userId,
    role: 'parent',
    displayName: 'Anna',
  });
  await placeEntry(tx, 'invite', { ...fromServer, id: babyId, code: 'K7M4QX' });
  await saveRecord(tx, 'measurement', {
    id: 'birth',
    babyId,
    date: '2026-06-01',
    weightKg: 3.501,
    heightCm: 50,
    headCm: null,
  });
  await keepUnsaved(tx, 'note', await saveRecord(tx, 'note', note), 'refused');
  await saveRecord(tx, 'photo', { id: 'photo', babyId, noteId: note.id, width: 1600, height: 1200 });
  await removeRecord(tx, 'note', (await saveRecord(tx, 'note', { ...note, id: 'deleted' })).id);
  await saveRecord(tx, 'report', {
    ...KEPT_DAYS,
    id: 'report',
    babyId,
    sections: ['growth', 'sleep'],
    earlierGrowth: true,
    question: 'Enough?',
    fileName: 'Mira.pdf',
    createdAt: now,
  });
  await acknowledge(tx, (await tx.db.select().from(alertEvents))[0]);
  await storedDraft({ babyId, noteId: NEW_NOTE }).write(tx, {
    id: 'draft',
    text: 'Half a',
    photoIds: [],
    added: [],
    picking: false,
  });
  await tx.db
    .insert(cursors)
    .values({ babyId, kind: 'feed', since: now, behind: false, oldest: [now, 'feed'] });
}

async function main() {
  const store = await openTestStore({ now: KEPT_AT });
  const night = {
    seed: 3,
    sex: 'female',
    birthDate: '2026-06-01',
    eightBottles: true,
    from: KEPT_AT - 4 * 3_600_000,
    to: KEPT_AT,
  };
  const [babyLine, ...lines] = simulateBaby(night);
  const tightLimit = { type: 'rule', metric: 'heartRate', enabled: true, high: 140 };
  const { baby } = await playRecording(store, [babyLine, tightLimit, ...lines]);
  await store.write((tx) => addEntries(tx, baby.id));
  // 'wx' refuses to replace what a released version wrote.
  const keep = (ending, content) =>
    writeFileSync(`test/formats/${version}.${ending}.gz`, gzipSync(content), { flag: 'wx' });
  keep('db', store.driver.database.serialize());
  keep('json', JSON.stringify(await store.read(readContents)));
}

main();
