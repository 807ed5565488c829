import { group } from 'd3-array';
import { and, eq, gt, gte, isNull, lt, or, type SQL } from 'drizzle-orm';
import { acknowledgementId, acknowledgements, alertEvents, type AlertEvent } from '@/lib/records';
import type { Metric } from '@/lib/samples';
import { saveRecord, type Db, type Tx } from '../store';
import { limitsInForce } from './limits';

/** An event, with what follows from the first acknowledgement that any member gave it. */
export interface Alert extends AlertEvent {
  state: 'open' | 'acknowledged' | 'resolved';
  acknowledgedBy: string | null;
  acknowledgedAt: number | null;
}

export async function selectAlerts(db: Db, condition: SQL | undefined): Promise<Alert[]> {
  const rows = await db
    .select({
      event: alertEvents,
      acknowledgedBy: acknowledgements.ownerId,
      acknowledgedAt: acknowledgements.updatedAt,
    })
    .from(alertEvents)
    .leftJoin(
      acknowledgements,
      and(eq(acknowledgements.eventId, alertEvents.id), eq(acknowledgements.babyId, alertEvents.babyId)),
    )
    .where(condition)
    .orderBy(alertEvents.startAt, alertEvents.id, acknowledgements.updatedAt, acknowledgements.ownerId);
  return [...group(rows, (row) => row.event.id).values()].map(([first]) => {
    const { event, ...acknowledgement } = first!;
    const stillOn = acknowledgement.acknowledgedBy === null ? 'open' : 'acknowledged';
    return { ...event, ...acknowledgement, state: event.endedAt === null ? stillOn : 'resolved' };
  });
}

/** The alerts that opened from `from` up to, but not including, `to`, oldest first. */
export const readAlerts = (db: Db, babyId: string, from: number, to: number) =>
  selectAlerts(
    db,
    and(eq(alertEvents.babyId, babyId), gte(alertEvents.startAt, from), lt(alertEvents.startAt, to)),
  );

/** Like `readAlerts` for one metric, with those that opened earlier and were still going on at `from`. */
export const readAlertsDuring = (db: Db, babyId: string, metric: Metric, from: number, to: number) =>
  selectAlerts(
    db,
    and(
      eq(alertEvents.babyId, babyId),
      eq(alertEvents.metric, metric),
      lt(alertEvents.startAt, to),
      or(isNull(alertEvents.endedAt), gt(alertEvents.endedAt, from)),
    ),
  );

/** The alerts that have rung and not resolved, acknowledged or not, for one baby or for all. */
export async function openAlerts(db: Db, babyId?: string): Promise<Alert[]> {
  const open: Alert[] = [];
  for (const alert of await selectAlerts(db, isNull(alertEvents.endedAt))) {
    if (alert.missed || (babyId !== undefined && alert.babyId !== babyId)) continue;
    // Only the sensor's phone can end the record, and a rule that is off must be quiet here at once.
    if ((await limitsInForce(db, alert.babyId))[alert.metric].enabled) open.push(alert);
  }
  return open;
}

export async function acknowledge(tx: Tx, { id, babyId }: Pick<AlertEvent, 'id' | 'babyId'>): Promise<void> {
  await saveRecord(tx, 'acknowledgement', { id: acknowledgementId(id, tx.userId), babyId, eventId: id });
}
