import { randomUUID } from 'node:crypto';
import { deleteApp, getApps } from 'firebase/app';
import { createUserWithEmailAndPassword } from 'firebase/auth';
import { doc, getFirestore, serverTimestamp, setDoc } from 'firebase/firestore';
import { callServer } from '@/services/cloud/callServer';
import { connectEmulators } from '../../dev/connectEmulators';
import { loadRules } from '../../dev/emulators';
import { PROJECT_ID } from '../../dev/emulatorSettings';
import { DEMO_PASSWORD } from '../../dev/logins';
import { asServer } from './asServer';
import { eventually } from './eventually';

/** Firestore as the functions see it, in the project where they run. */
export const database = asServer(PROJECT_ID);

beforeAll(() => loadRules());
afterAll(() => Promise.all(getApps().map(deleteApp)));

export const read = async (path) => (await database.doc(path).get()).data();

export const find = async (collection, field, value) =>
  (await database.collection(collection).where(field, '==', value).get()).docs.map((each) => each.data());

/** A new account that writes through the real rules and calls the real functions. */
export async function signUp(displayName) {
  const email = `${randomUUID()}@example.com`;
  const cloud = connectEmulators(email);
  const { user } = await createUserWithEmailAndPassword(cloud.auth, email, DEMO_PASSWORD);
  const write = (path, fields) => {
    const envelope = { ownerId: user.uid, updatedAt: Date.now(), syncedAt: serverTimestamp(), happenedAt: 0 };
    return setDoc(doc(getFirestore(cloud.auth.app), path), {
      id: path.split('/').at(-1),
      ...envelope,
      ...fields,
    });
  };
  const rename = (name) =>
    write(`users/${user.uid}`, {
      email,
      displayName: name,
      disclaimerAcceptedAt: 1,
      units: 'metric',
      pushToken: null,
    });
  await rename(displayName);
  return { id: user.uid, cloud, write, rename, call: (name, input) => callServer(cloud, name, input) };
}

export const writeBaby = (parent, babyId) =>
  parent.write(`babies/${babyId}`, {
    babyId,
    name: 'Mira',
    birthDate: '2026-05-01',
    dueDate: null,
    sex: 'female',
    createdAt: 1,
  });

export const codeOf = async (babyId) => (await read(`babies/${babyId}/invites/${babyId}`)).code;

export async function addBaby(parent) {
  const babyId = randomUUID();
  await writeBaby(parent, babyId);
  return { babyId, code: await eventually(() => codeOf(babyId)) };
}

export async function createFamily() {
  const [anna, sam] = await Promise.all([signUp('Anna'), signUp('Sam')]);
  const baby = await addBaby(anna);
  await sam.call('joinBaby', baby);
  return { anna, sam, ...baby };
}

export const membersOf = async (babyId) =>
  (await find('memberships', 'babyId', babyId))
    .map(({ displayName, role }) => `${displayName}: ${role}`)
    .sort();

/** Pairs a body sensor as that member and opens an alert on it. Gives both documents' paths. */
export async function raiseAlert(member, babyId) {
  const sensorId = `${babyId}_${member.id}_PB-1`;
  const paths = {
    sensor: `babies/${babyId}/sensors/${sensorId}`,
    event: `babies/${babyId}/alertEvents/${sensorId}_1`,
  };
  const hardware = { kind: 'body', hardwareId: 'PB-1', firmware: '1', batteryPct: null, lastSeenAt: null };
  const reading = { metric: 'heartRate', side: 'high', value: 190, extreme: 190, limit: 180 };
  const times = { startAt: 1, endedAt: null, firings: 1, firedAt: 1, missed: false };
  await member.write(paths.sensor, { babyId, name: 'Body sensor', state: 'connected', ...hardware });
  await member.write(paths.event, { babyId, sensorId, ...reading, ...times });
  return paths;
}
