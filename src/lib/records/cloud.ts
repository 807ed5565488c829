import { z } from 'zod';
import { KINDS, type Entry, type Kind } from './kinds';

/** What has a Firestore document: each kind of record, and blocks of up to 60 samples. */
export type CloudKind = Kind | 'sampleBlock';

const TOP_COLLECTIONS = { user: 'users', baby: 'babies', membership: 'memberships' };
type TopKind = keyof typeof TOP_COLLECTIONS;

const isTopKind = (kind: CloudKind): kind is TopKind => kind in TOP_COLLECTIONS;

/** A baby's records lie under it, so one membership look-up guards them and one recursive delete removes them. */
export const collectionPath = (kind: CloudKind, babyId?: string | null): string =>
  isTopKind(kind) ? TOP_COLLECTIONS[kind] : `babies/${babyId}/${kind}s`;

export const documentPath = (kind: CloudKind, id: string, babyId?: string | null): string =>
  `${collectionPath(kind, babyId)}/${id}`;

/** The server's time of a phone's last write to a document. Changes are pulled by it. */
export const SYNCED_AT = 'syncedAt';

/** The last moment of the baby's life that a document tells of. History is fetched by it, newest first. */
export const HAPPENED_AT = 'happenedAt';

const tombstoneShape = z.object({
  id: z.string(),
  babyId: z.string(),
  ownerId: z.string(),
  updatedAt: z.int(),
  deleted: z.literal(true),
});

/** The record or tombstone that a document holds, or null if it is malformed. */
export function parseEntry<K extends Kind>(kind: K, fields: unknown): Entry<K> | null {
  const isDeleted = typeof fields === 'object' && fields !== null && 'deleted' in fields;
  const shape = isDeleted ? tombstoneShape : KINDS[kind].shape;
  return (shape.safeParse(fields).data as Entry<K> | undefined) ?? null;
}
