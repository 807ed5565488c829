import { FieldValue, type DocumentData, type Query, type Transaction } from 'firebase-admin/firestore';
import { membershipId } from '@/lib/records';
import { SYNCED_AT } from '@/lib/records/cloud';
import { refusal } from './calls';
import { database, records } from './database';
import { issueInvite } from './invites';
import { stampAfter } from './stamp';

/**
 * Only the member who paired a sensor can write it and what follows from it. Once they have gone,
 * it would stay paired and its alerts would stay open for good, so the server ends them.
 */
async function findLooseEnds(transaction: Transaction, babyId: string, userId: string) {
  const endings: [Query, DocumentData][] = [
    [records('sensor', babyId).where('state', '!=', 'unpaired'), { state: 'unpaired' }],
    [records('alertEvent', babyId).where('endedAt', '==', null), { endedAt: Date.now() }],
    [records('feed', babyId).where('ongoing', '==', true), { ongoing: false }],
    [records('sleep', babyId).where('ongoing', '==', true), { ongoing: false }],
  ];
  const found = await Promise.all(
    endings.map(async ([query, ending]) =>
      (await transaction.get(query)).docs.map((doc) => ({ doc, ending })),
    ),
  );
  return found.flat().filter(({ doc }) => doc.get('ownerId') === userId);
}

/** The owner removes a caregiver, or a caregiver leaves. They know the invite code, so it changes. */
export function endMembership(callerId: string, babyId: string, userId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const baby = (await transaction.get(records('baby').doc(babyId))).data();
    if (callerId !== userId && callerId !== baby?.ownerId) throw refusal('notOwner');
    if (userId === baby?.ownerId) throw refusal('ownerStays');
    const membership = await transaction.get(records('membership').doc(membershipId(babyId, userId)));
    if (!membership.exists) return;

    const looseEnds = await findLooseEnds(transaction, babyId, userId);
    await issueInvite(transaction, babyId);
    transaction.delete(membership.ref);
    for (const { doc, ending } of looseEnds) {
      const updatedAt = stampAfter({ updatedAt: doc.get('updatedAt') });
      transaction.update(doc.ref, { ...ending, updatedAt, [SYNCED_AT]: FieldValue.serverTimestamp() });
    }
  });
}

/** Copies an account's name to its memberships. It reads the name afresh, as triggers arrive in any order. */
export function shareDisplayName(userId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const displayName = (await transaction.get(records('user').doc(userId))).data()?.displayName;
    if (displayName === undefined) return;
    const { docs } = await transaction.get(records('membership').where('userId', '==', userId));
    for (const doc of docs.filter((membership) => membership.data().displayName !== displayName)) {
      transaction.update(doc.ref, { displayName, updatedAt: stampAfter(doc.data()) });
    }
  });
}
