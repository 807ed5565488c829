import { deleteUser, EmailAuthProvider, reauthenticateWithCredential, type Auth } from 'firebase/auth';
import { findLink, refuseLink } from './emailLinks';
import { refuse } from './refusals';

/** A fresh sign-in. An account that has only ever used links has no password. */
export type Proof = { password: string } | { link: string };

/** Deletes the sign-in. A Cloud Function then removes the account's documents and memberships. */
export async function deleteAccount(auth: Auth, proof: Proof): Promise<void> {
  await auth.authStateReady();
  const user = auth.currentUser;
  if (!user?.email) return;
  const credential =
    'link' in proof
      ? EmailAuthProvider.credentialWithLink(user.email, findLink(proof.link))
      : EmailAuthProvider.credential(user.email, proof.password);
  await reauthenticateWithCredential(user, credential).catch(refuseLink);
  await deleteUser(user).catch(refuse);
}
