import type { UserRecord } from 'firebase-admin/auth';
import type { Transaction } from 'firebase-admin/firestore';
import { HOUR } from '@/lib/days';
import { isInviteCode, tidyInviteCode, WRONG_CODES_PER_HOUR } from '@/lib/invites';
import { startingName } from '@/lib/names';
import { membershipId, SERVER_OWNER, type Membership } from '@/lib/records';
import { refusal, signedOut } from './calls';
import { database, inviteCodes, joinAttempts, records } from './database';
import { closeBaby } from './deletion';
import { issueInvite } from './invites';
import { findSignIn } from './signIns';

/** The membership to write, or null if the account is a member already. */
async function draftMembership(
  transaction: Transaction,
  babyId: string,
  signIn: UserRecord,
  role: Membership['role'],
): Promise<Membership | null> {
  const userId = signIn.uid;
  const id = membershipId(babyId, userId);
  if ((await transaction.get(records('membership').doc(id))).exists) return null;
  const user = (await transaction.get(records('user').doc(userId))).data();
  const displayName = user?.displayName ?? startingName(signIn);
  return { id, babyId, userId, role, displayName, ownerId: SERVER_OWNER, updatedAt: Date.now() };
}

/** Makes the owner of a baby that has just arrived its parent, and gives the baby its first code. */
export async function admitParent(babyId: string, ownerId: string): Promise<void> {
  const signIn = await findSignIn(ownerId);
  if (!signIn) return closeBaby(ownerId, babyId);
  await database.runTransaction(async (transaction) => {
    // A trigger can come late, when the baby has been deleted again.
    if (!(await transaction.get(records('baby').doc(babyId))).exists) return;
    const membership = await draftMembership(transaction, babyId, signIn, 'parent');
    if (!membership) return;
    await issueInvite(transaction, babyId);
    transaction.create(records('membership').doc(membership.id), membership);
  });
}

/** Makes the account a caregiver of the baby that has this code, and gives the baby's id. */
export async function admitCaregiver(userId: string, typedCode: string): Promise<string> {
  const signIn = await findSignIn(userId);
  if (!signIn) throw signedOut();
  const code = tidyInviteCode(typedCode);

  // Counting and checking share a transaction, so that guesses sent all at once are limited too.
  const joinedId = await database.runTransaction(async (transaction) => {
    const now = Date.now();
    const attempts = (await transaction.get(joinAttempts.doc(userId))).data();
    const wrongAt = attempts?.wrongAt.filter((at) => at > now - HOUR) ?? [];
    if (wrongAt.length >= WRONG_CODES_PER_HOUR) throw refusal('tooManyTries');

    const babyId = isInviteCode(code) && (await transaction.get(inviteCodes.doc(code))).data()?.babyId;
    if (!babyId) {
      transaction.set(joinAttempts.doc(userId), { wrongAt: [...wrongAt, now] });
      return null;
    }
    const membership = await draftMembership(transaction, babyId, signIn, 'caregiver');
    if (membership) transaction.create(records('membership').doc(membership.id), membership);
    return babyId;
  });

  if (!joinedId) throw refusal('wrongCode');
  return joinedId;
}
