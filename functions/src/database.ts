import { initializeApp } from 'firebase-admin/app';
import { getFirestore, type CollectionReference, type DocumentData } from 'firebase-admin/firestore';
import type { Kind, RecordOf } from '@/lib/records';
import { collectionPath, documentPath } from '@/lib/records/cloud';

export const database = getFirestore(initializeApp());

const collection = <Fields extends DocumentData>(path: string) =>
  database.collection(path) as CollectionReference<Fields>;

export const records = <K extends Kind>(kind: K, babyId?: string) =>
  collection<RecordOf<K>>(collectionPath(kind, babyId));

// The rules let no phone read or write the collections below.

export const inviteCodes = collection<{ babyId: string }>('inviteCodes');

/** By account: when it last tried wrong codes. */
export const joinAttempts = collection<{ wrongAt: number[] }>('joinAttempts');

/** By baby: starts the erasure, and then keeps a phone that was offline from bringing the baby back. */
export const deletedBabies = collection<{ deletedAt: number }>('deletedBabies');

/** By alert event and firing: the pushes that have gone out. */
export const pushes = (babyId: string) =>
  collection<{ userIds: string[] }>(`${documentPath('baby', babyId)}/pushes`);
