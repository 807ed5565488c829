import { deleteUser, EmailAuthProvider, reauthenticateWithCredential, type Auth } from 'firebase/auth';
import type { Proof } from '@/lib/accountForms';
import { findLink } from './linkAddresses';
import { refuse, refuseLink } from './refusals';

/** Deletes the sign-in. A Cloud Function then removes the account's documents and memberships. */
export async function deleteAccount(auth: Auth, { by, secret }: Proof): Promise<void> {
  await auth.authStateReady();
  const user = auth.currentUser;
  if (!user?.email) throw new Error('The sign-in has ended.');
  const credential =
    by === 'link'
      ? EmailAuthProvider.credentialWithLink(user.email, findLink(secret))
      : EmailAuthProvider.credential(user.email, secret);
  await reauthenticateWithCredential(user, credential).catch(refuseLink);
  await deleteUser(user).catch(refuse);
}
