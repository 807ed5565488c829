import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { BabyDetails, NewBaby } from '@/lib/babyForm';
import type { Day } from '@/lib/days';
import { hasMeasures } from '@/lib/growth/form';
import { babies, measurements, type Baby } from '@/lib/records';
import { Refusal } from '@/lib/refusal';
import { t } from '@/locales';
import { rescoreFeeds } from '../ingest';
import { preference, saveRecord, type Db, type Tx } from '../store';

const shownBaby = preference('shownBaby', z.string());

export const showBaby = (tx: Tx, babyId: string) => shownBaby.write(tx, babyId);

export const readBabies = async (db: Db): Promise<Baby[]> =>
  db.select().from(babies).orderBy(babies.createdAt, babies.id);

/** The baby last chosen on this phone, or the first if that one has gone. */
export async function readShownBaby(db: Db): Promise<Baby | null> {
  const all = await readBabies(db);
  const shownId = await shownBaby.read(db);
  return all.find(({ id }) => id === shownId) ?? all[0] ?? null;
}

export async function addBaby(tx: Tx, id: string, { details, atBirth }: NewBaby): Promise<void> {
  await saveRecord(tx, 'baby', { ...details, id, babyId: id, createdAt: tx.now });
  if (hasMeasures(atBirth)) {
    await saveRecord(tx, 'measurement', {
      ...atBirth,
      id: `${id}-birth`,
      babyId: id,
      date: details.birthDate,
    });
  }
  await showBaby(tx, id);
}

/** What the parent measured at birth moves with a corrected birth date. Nothing may be left before it. */
async function moveBirth(tx: Tx, baby: Baby, birthDate: Day): Promise<void> {
  for (const measurement of await tx.db.select().from(measurements).where(eq(measurements.babyId, baby.id))) {
    if (measurement.date === baby.birthDate && measurement.ownerId === tx.userId) {
      await saveRecord(tx, 'measurement', { ...measurement, date: birthDate });
    } else if (measurement.date < birthDate) {
      throw new Refusal(t('account.baby.birthAfterEntries'));
    }
  }
}

export async function editBaby(tx: Tx, before: Baby, details: BabyDetails): Promise<void> {
  const baby = await saveRecord(tx, 'baby', { ...before, ...details });
  if (baby.birthDate === before.birthDate) return;
  await moveBirth(tx, before, baby.birthDate);
  await rescoreFeeds(tx, baby);
}
