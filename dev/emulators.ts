import { readFileSync } from 'node:fs';
import { assertFails, initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { EMULATORS, PROJECT_ID } from './emulatorSettings';

/** The emulator allows everything until it has rules, so load the real ones and see a stranger refused. */
export async function loadRules(projectId = PROJECT_ID): Promise<void> {
  const rules = readFileSync('firestore.rules', 'utf8');
  const environment = await initializeTestEnvironment({
    projectId,
    firestore: { ...EMULATORS.firestore, rules },
  });
  setLogLevel('silent');
  await assertFails(environment.authenticatedContext('stranger').firestore().doc('users/someone').set({}));
  await environment.cleanup();
}
