import { connectAuthEmulator, inMemoryPersistence, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { connect, type Cloud } from '@/services/cloud/connect';
import { EMULATORS, emulatorUrl, PROJECT_ID } from './emulatorSettings';

/** One phone's connection to the emulators. In Node, end it with `deleteApp(cloud.auth.app)`. */
export function connectEmulators(name?: string, persistence: Persistence = inMemoryPersistence): Cloud {
  const options = { projectId: PROJECT_ID, apiKey: 'emulator', authDomain: `${PROJECT_ID}.firebaseapp.com` };
  const cloud = connect(options, persistence, name);
  connectAuthEmulator(cloud.auth, emulatorUrl('auth'), { disableWarnings: true });
  connectFirestoreEmulator(getFirestore(cloud.auth.app), EMULATORS.firestore.host, EMULATORS.firestore.port);
  connectFunctionsEmulator(cloud.functions, EMULATORS.functions.host, EMULATORS.functions.port);
  return cloud;
}
