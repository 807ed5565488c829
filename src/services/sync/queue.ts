import { and, desc, eq, inArray, or, sql } from 'drizzle-orm';
import { memberships } from '@/lib/records';
import type { Db, Tx } from '../store';
import { outbox, type QueueRow } from '../store/tables/outbox';

const URGENCY = sql`case
  when ${outbox.kind} = 'user' then 0
  when ${outbox.kind} = 'baby' then 1
  when ${outbox.kind} in ('sensor', 'alertRule', 'alertEvent', 'acknowledgement') then 2
  when ${outbox.kind} = 'photo' then 4
  else 3 end`;

/**
 * The rows to send next. Alerts lead and the newest go first, so the present never waits behind a backlog.
 * A baby's records wait until the server has made this account its member.
 */
export function nextRows(db: Db, userId: string, limit: number) {
  const myBabies = db
    .select({ id: memberships.babyId })
    .from(memberships)
    .where(eq(memberships.userId, userId));
  const maySend = or(inArray(outbox.kind, ['user', 'baby']), inArray(outbox.babyId, myBabies));
  return db
    .select()
    .from(outbox)
    .where(and(eq(outbox.held, false), maySend))
    .orderBy(URGENCY, desc(outbox.position))
    .limit(limit);
}

/** Takes rows off the queue, except those that have changed since they were read. Gives how many it took. */
export async function unqueue({ db }: Tx, rows: QueueRow[]): Promise<number> {
  const asRead = rows.map((row) => and(eq(outbox.position, row.position), eq(outbox.revision, row.revision)));
  const taken = await db
    .delete(outbox)
    .where(or(sql`false`, ...asRead))
    .returning({ id: outbox.id });
  return taken.length;
}

export const holdRow = ({ db }: Tx, row: QueueRow) =>
  db.update(outbox).set({ held: true }).where(eq(outbox.position, row.position));

export const holdBaby = ({ db }: Tx, babyId: string) =>
  db.update(outbox).set({ held: true }).where(eq(outbox.babyId, babyId));

export const releaseHeld = ({ db }: Tx) =>
  db.update(outbox).set({ held: false }).where(eq(outbox.held, true));

export const countHeld = async (db: Db): Promise<number> => db.$count(outbox, eq(outbox.held, true));
