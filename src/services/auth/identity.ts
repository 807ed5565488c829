import AsyncStorage from '@react-native-async-storage/async-storage';
import { onAuthStateChanged, type Auth, type User } from 'firebase/auth';

/** Who is signed in, as far as Firebase Authentication knows. */
export interface Identity {
  id: string;
  email: string;
  displayName: string | null;
}

const LAST_IDENTITY = 'pipit.identity';

const identityOf = (user: User): Identity => ({
  id: user.uid,
  email: user.email ?? '',
  displayName: user.displayName,
});

/**
 * Firebase checks a stored sign-in with its server before it reports it, which on a weak signal
 * takes up to a minute. So the listener first hears who was signed in last time.
 */
export function watchIdentity(auth: Auth, listener: (identity: Identity | null) => void): () => void {
  let answered = false;
  void AsyncStorage.getItem(LAST_IDENTITY).then((stored) => {
    if (stored && !answered) listener(JSON.parse(stored) as Identity);
  });
  return onAuthStateChanged(auth, (user) => {
    answered = true;
    const identity = user && identityOf(user);
    listener(identity);
    if (identity) void AsyncStorage.setItem(LAST_IDENTITY, JSON.stringify(identity));
    else void AsyncStorage.removeItem(LAST_IDENTITY);
  });
}
