import { desc, eq } from 'drizzle-orm';
import pTimeout from 'p-timeout';
import { SECOND } from '@/lib/days';
import { memberships } from '@/lib/records';
import { callServer } from '../cloud/callServer';
import type { Cloud } from '../cloud/connect';
import { findRecord, type Db, type Store } from '../store';
import { showBaby } from './babies';

/** Both are empty until the server has heard of the baby. The parent comes first. */
export async function readFamily(db: Db, babyId: string) {
  const members = await db
    .select()
    .from(memberships)
    .where(eq(memberships.babyId, babyId))
    .orderBy(desc(memberships.role), memberships.displayName);
  return { members, code: (await findRecord(db, 'invite', babyId))?.code ?? null };
}

async function arrives(store: Store, babyId: string): Promise<boolean> {
  let stop = () => {};
  const arrival = new Promise<boolean>((resolve, reject) => {
    const look = () =>
      store.read((db) => findRecord(db, 'baby', babyId)).then((baby) => baby && resolve(true), reject);
    stop = store.onChange(look);
    void look();
  });
  return pTimeout(arrival, { milliseconds: 20 * SECOND, fallback: () => false }).finally(stop);
}

/** Joins the baby that has this code and shows it. Tells whether sync has brought it to this phone yet. */
export async function joinBaby(cloud: Cloud, store: Store, code: string): Promise<boolean> {
  const { babyId } = await callServer(cloud, 'joinBaby', { code });
  await store.write((tx) => showBaby(tx, babyId));
  return arrives(store, babyId);
}
