import { EMULATORS } from '../../dev/emulatorSettings';

const address = ({ host, port }) => `${host}:${port}`;

/** Points the functions' own code at one project on the emulators. Call it before requiring any of that code. */
export function asServer(projectId) {
  Object.assign(process.env, {
    GCLOUD_PROJECT: projectId,
    FIRESTORE_EMULATOR_HOST: address(EMULATORS.firestore),
    FIREBASE_AUTH_EMULATOR_HOST: address(EMULATORS.auth),
    METADATA_SERVER_DETECTION: 'none',
  });
  const { database } = require('../../functions/src/database');
  afterAll(() => database.terminate());
  return database;
}
