import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFunctions, type Functions } from 'firebase/functions';

/** One phone's connection to the Firebase project. Only sync uses Firestore, and loads it itself. */
export interface Cloud {
  auth: Auth;
  functions: Functions;
}

/** A process that holds several connections gives each a `name`. */
export function connect(options: FirebaseOptions, persistence: Persistence, name?: string): Cloud {
  const app = initializeApp(options, name);
  return {
    auth: initializeAuth(app, { persistence }),
    functions: getFunctions(app),
  };
}
