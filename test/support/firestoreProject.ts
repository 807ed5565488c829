import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setLogLevel, writeBatch } from 'firebase/firestore';
import { EMULATORS } from '../../dev/emulatorSettings';

export const RULES = readFileSync('firestore.rules', 'utf8');

/** An empty project of a test's own on the Firestore emulator, with no functions to react to its writes. */
export async function openFirestoreProject() {
  const projectId = `demo-${randomUUID()}`;
  const withRules = (rules) =>
    initializeTestEnvironment({ projectId, firestore: { ...EMULATORS.firestore, rules } });
  setLogLevel('silent');
  const environment = await withRules(RULES);
  return {
    /** A new connection as that user, or as someone signed out. */
    connect: (userId) =>
      (userId ? environment.authenticatedContext(userId) : environment.unauthenticatedContext()).firestore(),
    /** Writes documents by path as the server would, past the rules. Null deletes. */
    put: (documents) =>
      environment.withSecurityRulesDisabled(async (context) => {
        const firestore = context.firestore();
        const batch = writeBatch(firestore);
        for (const [path, fields] of Object.entries(documents)) {
          if (fields) batch.set(doc(firestore, path), fields);
          else batch.delete(doc(firestore, path));
        }
        await batch.commit();
      }),
    replaceRules: async (rules) => (await withRules(rules)).cleanup(),
    close: () => environment.cleanup(),
  };
}
