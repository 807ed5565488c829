import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

/** One phone's connection to the Firebase project. */
export interface Cloud {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

/** A process that holds several connections gives each a `name`. */
export function connect(options: FirebaseOptions, persistence: Persistence, name?: string): Cloud {
  const app = initializeApp(options, name);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}
