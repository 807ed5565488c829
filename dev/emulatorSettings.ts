import settings from '../test/firebase.json';

/** A `demo-` project exists only in the emulators, so nothing can reach a real one. */
export const PROJECT_ID = 'demo-pipit';

export const EMULATORS = settings.emulators;

export const emulatorUrl = (name: 'auth' | 'firestore' | 'functions') =>
  `http://${EMULATORS[name].host}:${EMULATORS[name].port}`;
