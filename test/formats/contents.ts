import { getTableName } from 'drizzle-orm';
import { rangeSpan } from '@/lib/days';
import { frameOf } from '@/lib/figures';
import { babies, feeds, KINDS } from '@/lib/records';
import { readFeedingFigures, readSleepFigures, readVitalsFigures } from '@/services/figures';
import { backfillFrom, readFlow, readSamples } from '@/services/ingest';
import { NEW_NOTE, storedDraft } from '@/services/notes/notes';
import { outbox } from '@/services/store/tables/outbox';
import { cursors, unsavedEdits } from '@/services/store/tables/sync';
import { tombstones } from '@/services/store/tables/tombstones';

export const KEPT_DAYS = { from: '2026-06-14', to: '2026-06-15' };
export const KEPT_AT = Date.parse('2026-06-15T01:30:00+02:00');

/** All that a phone holds, as the app's own readers give it, so packed and summarized data must decode too. */
export async function readContents(db) {
  const rowsOf = (table) => db.select().from(table);
  const each = (items, read) => Promise.all(items.map(read));
  const tables = [
    ...Object.values(KINDS).map(({ table }) => table),
    tombstones,
    outbox,
    cursors,
    unsavedEdits,
  ];
  const rows = Object.fromEntries(
    await each(tables, async (table) => [getTableName(table), await rowsOf(table)]),
  );
  const [baby] = await rowsOf(babies);
  const { startAt, endAt } = rangeSpan(KEPT_DAYS);
  const frame = frameOf(baby, KEPT_DAYS, KEPT_AT);
  const { heartRate, skinTemp, spo2 } = await readVitalsFigures(db, baby.id, frame);
  const contents = {
    ...rows,
    samples: await readSamples(db, baby.id, startAt, endAt),
    flowPoints: await each(await rowsOf(feeds), (feed) => readFlow(db, feed)),
    backfillMarks: await each(rows.sensors, ({ id }) => backfillFrom(db, id, KEPT_AT)),
    drafts: [await storedDraft({ babyId: baby.id, noteId: NEW_NOTE }).read(db)],
    feedingDays: (await readFeedingFigures(db, baby.id, frame)).byDay,
    sleepDays: (await readSleepFigures(db, baby.id, frame)).byDay,
    vitals: [heartRate, skinTemp, spo2].map(({ whole, typicalDay }) => ({ ...whole.stats, typicalDay })),
  };
  return JSON.parse(JSON.stringify(contents));
}
