import AsyncStorage from '@react-native-async-storage/async-storage';
import { sendSignInLinkToEmail, signInWithEmailLink, type Auth } from 'firebase/auth';
import { findLink, LINK_ROUTES } from './linkAddresses';
import { linkTarget } from './linkTarget';
import { refuse, refuseLink } from './refusals';

// Firebase wants the address again with the link, and the app may have been closed in between.
const SENT_TO = 'pipit.linkSentTo';

export const linkSentTo = () => AsyncStorage.getItem(SENT_TO);

export async function sendSignInLink(auth: Auth, email: string): Promise<void> {
  await sendSignInLinkToEmail(auth, email, linkTarget(auth, LINK_ROUTES.signIn)).catch(refuse);
  await AsyncStorage.setItem(SENT_TO, email);
}

export async function sendDeletionLink(auth: Auth, email: string): Promise<void> {
  await sendSignInLinkToEmail(auth, email, linkTarget(auth, LINK_ROUTES.deleteAccount)).catch(refuse);
}

export async function signInWithLink(auth: Auth, email: string, pasted: string): Promise<void> {
  await signInWithEmailLink(auth, email, findLink(pasted)).catch(refuseLink);
  await AsyncStorage.removeItem(SENT_TO);
}
