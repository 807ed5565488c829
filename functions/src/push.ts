import type { Transaction } from 'firebase-admin/firestore';
import type { AlertEvent } from '@/lib/records';
import { t } from '@/locales';
import type { PushGateway } from '@/services/pushGateway';
import { database, pushes, records } from './database';

// It names no reading, because the members who get it may use different units.
const wording = ({ metric, side }: AlertEvent) => t(`alerts.${side}`, { metric: t(`vitals.name.${metric}`) });

async function claimFiring(transaction: Transaction, babyId: string, eventId: string) {
  const event = (await transaction.get(records('alertEvent', babyId).doc(eventId))).data();
  if (!event?.firings || event.missed || event.endedAt !== null) return null;
  const claim = pushes(babyId).doc(`${eventId}_${event.firings}`);
  const [claimed, acknowledgements, members, baby] = await Promise.all([
    transaction.get(claim),
    transaction.get(records('acknowledgement', babyId).where('eventId', '==', eventId)),
    transaction.get(records('membership').where('babyId', '==', babyId)),
    transaction.get(records('baby').doc(babyId)),
  ]);
  // The phone that holds the sensor has rung already.
  const userIds = members.docs.map((member) => member.data().userId).filter((id) => id !== event.ownerId);
  const title = baby.data()?.name;
  if (claimed.exists || !acknowledgements.empty || userIds.length === 0 || !title) return null;
  transaction.create(claim, { userIds });
  return { claim, userIds, title, body: wording(event) };
}

/**
 * Wakes the other members once for each firing. Triggers repeat and arrive out of order,
 * so it goes by the event as it is now and not by the write that set it off.
 */
export async function pushFiring(gateway: PushGateway, babyId: string, eventId: string): Promise<void> {
  const push = await database.runTransaction((transaction) => claimFiring(transaction, babyId, eventId));
  if (!push) return;
  try {
    await gateway.send(push.userIds, push.title, push.body);
  } catch (error) {
    await push.claim.delete();
    throw error;
  }
}
