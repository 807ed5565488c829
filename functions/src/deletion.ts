import { refusal } from './calls';
import { database, deletedBabies, inviteCodes, joinAttempts, records } from './database';
import { endMembership } from './members';

/** Ends everyone's access in one step, so that nothing new can be written while the records are erased. */
export function closeBaby(callerId: string, babyId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const baby = await transaction.get(records('baby').doc(babyId));
    if (baby.exists && baby.get('ownerId') !== callerId) throw refusal('notOwner');
    const members = await transaction.get(records('membership').where('babyId', '==', babyId));
    const codes = await transaction.get(inviteCodes.where('babyId', '==', babyId));
    for (const { ref } of [baby, ...members.docs, ...codes.docs]) transaction.delete(ref);
    // Also for a baby that has not arrived yet: it may be on its way from the phone's queue.
    transaction.set(deletedBabies.doc(babyId), { deletedAt: Date.now() });
  });
}

/** A run that was cut short can be repeated, and takes up whatever is left. */
export const eraseBabyRecords = (babyId: string) => database.recursiveDelete(records('baby').doc(babyId));

/** Removes a deleted account's babies, memberships and documents. Each step is safe to repeat. */
export async function eraseAccount(userId: string): Promise<void> {
  const owned = await records('baby').where('ownerId', '==', userId).get();
  for (const baby of owned.docs) await closeBaby(userId, baby.id);
  const joined = await records('membership').where('userId', '==', userId).get();
  for (const membership of joined.docs) await endMembership(userId, membership.data().babyId, userId);
  await joinAttempts.doc(userId).delete();
  await records('user').doc(userId).delete();
}
