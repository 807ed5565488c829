import {
  createUserWithEmailAndPassword,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  updateProfile,
  type Auth,
} from 'firebase/auth';
import type { NewAccount, PasswordSignIn } from '@/lib/accountForms';
import { hasCode, refuse } from './refusals';

/** Creates the account, signs in to it and gives its id. */
export async function createAccount(
  auth: Auth,
  { displayName, email, password }: NewAccount,
): Promise<string> {
  const { user } = await createUserWithEmailAndPassword(auth, email, password).catch(refuse);
  // Only a spare copy of the name, for a first run that is finished later or on another phone.
  updateProfile(user, { displayName }).catch(() => undefined);
  return user.uid;
}

export async function signInWithPassword(auth: Auth, { email, password }: PasswordSignIn): Promise<void> {
  await signInWithEmailAndPassword(auth, email, password).catch(refuse);
}

/** Succeeds for an unknown address too, so that it tells nobody who has an account. */
export async function sendPasswordReset(auth: Auth, email: string): Promise<void> {
  await sendPasswordResetEmail(auth, email).catch(
    (error) => hasCode(error, 'auth/user-not-found') || refuse(error),
  );
}
