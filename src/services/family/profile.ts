import { startingName } from '@/lib/names';
import type { Units, User } from '@/lib/records';
import type { Identity } from '../auth/identity';
import { findRecord, saveRecord, type Tx } from '../store';

/** Accepting the wellness notice is what creates the User record, so no default is ever saved unasked. */
export async function acceptNotice(tx: Tx, identity: Identity, units: Units): Promise<void> {
  const fresh = {
    id: tx.userId,
    email: identity.email,
    displayName: startingName(identity),
    units,
    pushToken: null,
  };
  const user = (await findRecord(tx.db, 'user', tx.userId)) ?? fresh;
  await saveRecord(tx, 'user', { ...user, disclaimerAcceptedAt: tx.now });
}

export async function editProfile(
  tx: Tx,
  change: Partial<Pick<User, 'displayName' | 'units'>>,
): Promise<void> {
  const user = await findRecord(tx.db, 'user', tx.userId);
  if (user) await saveRecord(tx, 'user', { ...user, ...change });
}
