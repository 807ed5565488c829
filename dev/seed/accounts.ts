import { mkdirSync, writeFileSync } from 'node:fs';
import { deleteApp } from 'firebase/app';
import { createUserWithEmailAndPassword } from 'firebase/auth';
import type { Units } from '@/lib/records';
import { openStore, saveRecord } from '@/services/store';
import { memoryFiles } from '../../test/sim/memoryFiles';
import { connectEmulators } from '../connectEmulators';
import { DEMO_PASSWORD } from '../logins';
import { nodeDriver } from '../nodeDriver';
import { sendEverything } from '../sendEverything';
import { SEED_FOLDER } from '../web';

export interface Login {
  email: string;
  displayName: string;
  units?: Units;
}

/** Makes an account on the emulators, past the wellness notice, with a phone for it in Node. */
export async function createAccount({ email, displayName, units = 'metric' }: Login, clock = Date.now) {
  const cloud = connectEmulators(email);
  const { user } = await createUserWithEmailAndPassword(cloud.auth, email, DEMO_PASSWORD);
  const driver = nodeDriver();
  const store = await openStore(driver, { userId: user.uid, clock });
  await store.write((tx) =>
    saveRecord(tx, 'user', {
      id: user.uid,
      email,
      displayName,
      units,
      disclaimerAcceptedAt: tx.now,
      pushToken: null,
    }),
  );
  return {
    cloud,
    store,
    send: (arrived?: () => Promise<unknown>) => sendEverything(store, memoryFiles(), cloud, arrived),
    /** Leaves this phone's database where a browser that signs in to the account will start from it. */
    async handToBrowser() {
      mkdirSync(SEED_FOLDER, { recursive: true });
      writeFileSync(`${SEED_FOLDER}/${user.uid}.db`, driver.database.serialize());
      await store.close();
      await deleteApp(cloud.auth.app);
      return { email, userId: user.uid };
    },
  };
}
