import { getInitialURL } from 'expo-linking';
import { signInWithEmailAndPassword, type Auth } from 'firebase/auth';
import type { Cloud } from '@/services/cloud/connect';
import { persistence } from '@/services/cloud/persistence';
import { connectEmulators } from '../connectEmulators';
import { DEMO_PASSWORD } from '../logins';

export const missingSettings: string[] = [];

// Read at import, before the router rewrites the address.
const openedWith = getInitialURL();

async function signInAs(auth: Auth, email: string): Promise<void> {
  await auth.authStateReady();
  if (auth.currentUser?.email !== email) await signInWithEmailAndPassword(auth, email, DEMO_PASSWORD);
}

/** Connects to the emulators. A page opened with `?as=<email>` starts signed in to that account. */
export async function openCloud(): Promise<Cloud> {
  const cloud = connectEmulators(undefined, persistence);
  const url = await openedWith;
  const email = url && new URL(url).searchParams.get('as');
  if (email) await signInAs(cloud.auth, email).catch(console.warn);
  return cloud;
}
