import { randomInt } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import { INVITE_ALPHABET, INVITE_LENGTH } from '@/lib/invites';
import { SERVER_OWNER } from '@/lib/records';
import { inviteCodes, records } from './database';
import { stampAfter } from './stamp';

async function unusedCode(transaction: Transaction): Promise<string> {
  const draw = () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)];
  const code = Array.from({ length: INVITE_LENGTH }, draw).join('');
  return (await transaction.get(inviteCodes.doc(code))).exists ? unusedCode(transaction) : code;
}

/** Gives the baby a new code and withdraws the old one. It reads, so call it before the transaction writes. */
export async function issueInvite(transaction: Transaction, babyId: string): Promise<void> {
  const invite = records('invite', babyId).doc(babyId);
  const before = (await transaction.get(invite)).data();
  const code = await unusedCode(transaction);
  if (before) transaction.delete(inviteCodes.doc(before.code));
  transaction.create(inviteCodes.doc(code), { babyId });
  transaction.set(invite, { id: babyId, babyId, code, ownerId: SERVER_OWNER, updatedAt: stampAfter(before) });
}
