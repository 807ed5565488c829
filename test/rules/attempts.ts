import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  where,
} from 'firebase/firestore';
import { openFirestoreProject } from '../support/firestoreProject';
import { PEOPLE, STORED } from './documents';

function perform(firestore, attempt) {
  if (attempt.set) return setDoc(doc(firestore, attempt.set.path), attempt.set.fields);
  if (attempt.delete) return deleteDoc(doc(firestore, attempt.delete));
  if (attempt.get) return getDocFromServer(doc(firestore, attempt.get));
  const filters = attempt.where ? [where(...attempt.where)] : [];
  return getDocsFromServer(query(collection(firestore, attempt.list), ...filters));
}

/** A project that holds the stored documents, and holds them again after each attempt. */
export async function openAttempts() {
  const project = await openFirestoreProject();
  const connections = new Map(Object.values(PEOPLE).map((userId) => [userId, project.connect(userId)]));
  await project.put(STORED);

  async function isAllowed(attempt) {
    const path = attempt.set?.path ?? attempt.delete;
    const inTheWay = attempt.creates && path in STORED;
    if (inTheWay) await project.put({ [path]: null });
    const allowed = await perform(connections.get(attempt.userId), attempt).then(
      () => true,
      (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
    );
    if (path && (allowed || inTheWay)) await project.put({ [path]: STORED[path] ?? null });
    return allowed;
  }
  return { ...project, isAllowed };
}
