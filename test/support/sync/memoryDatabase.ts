import isEqual from 'lodash.isequal';
import { membershipId } from '@/lib/records';
import { documentPath, SYNCED_AT } from '@/lib/records/cloud';
import { Denied } from '@/services/sync/server';

const split = (path) => [path.slice(0, path.lastIndexOf('/')), path.slice(path.lastIndexOf('/') + 1)];
const compare = ([a, aId], [b, bId]) => a - b || Number(aId > bId) - Number(aId < bId);

/** Firestore and the part of its rules that sync leans on, in memory. The contract tests hold it to the real ones. */
export class MemoryDatabase {
  collections = new Map();
  listeners = new Set();
  /** A test's own rule: says which writes to deny besides. */
  denies = () => false;

  constructor(clock) {
    this.clock = clock;
  }

  all(collection) {
    return [...(this.collections.get(collection)?.values() ?? [])];
  }

  find(path) {
    const [collection, id] = split(path);
    return this.collections.get(collection)?.get(id) ?? null;
  }

  /** Writes as a Cloud Function would, past the rules. Null deletes. */
  put(path, fields, syncedAt = 0) {
    const [collection, id] = split(path);
    if (!this.collections.has(collection)) this.collections.set(collection, new Map());
    if (fields) this.collections.get(collection).set(id, { id, syncedAt, fields });
    else this.collections.get(collection).delete(id);
    this.listeners.forEach((listener) => listener(collection, id));
  }

  isMember(userId, babyId) {
    return this.find(documentPath('membership', membershipId(babyId, userId))) !== null;
  }

  checkRead(userId, query) {
    const [root, id, nested] = (query.document ?? query.collection).split('/');
    const allowed = {
      users: () => id === userId,
      memberships: () =>
        query.field === 'userId' ? query.equals === userId : this.isMember(userId, query.equals),
      babies: () =>
        this.isMember(userId, id) || (!nested && this.find(query.document)?.fields.ownerId === userId),
    };
    if (!allowed[root]()) throw new Denied();
  }

  mayWrite(userId, { path, fields, mode }) {
    const [root, id, nested] = path.split('/');
    const before = this.find(path)?.fields;
    if (fields.ownerId !== userId || (root === 'users' && id !== userId)) return false;
    if (nested && !this.isMember(userId, id)) return false;
    if (!before) return mode !== 'update';
    const isLatest = mode === 'merge' || fields.updatedAt > before.updatedAt || isEqual(fields, before);
    return before.ownerId === userId && isLatest;
  }

  commit(userId, writes) {
    if (writes.some((write) => !this.mayWrite(userId, write) || this.denies(write))) throw new Denied();
    this.committedAt = Math.max(this.clock.now(), (this.committedAt ?? 0) + 1);
    for (const { path, fields, mode } of writes) {
      const merged = mode === 'merge' && {
        samples: { ...this.find(path)?.fields.samples, ...fields.samples },
      };
      this.put(path, { ...fields, ...merged }, this.committedAt);
    }
  }

  page(userId, query) {
    this.checkRead(userId, query);
    const { collection, orderBy, after, limit } = query;
    const key = ({ id, syncedAt, fields }) => [orderBy === SYNCED_AT ? syncedAt : fields[orderBy], id];
    return this.all(collection)
      .filter((document) => !after || compare(key(document), after) < 0)
      .sort((a, b) => compare(key(b), key(a)))
      .slice(0, limit);
  }

  result(userId, query) {
    this.checkRead(userId, query);
    if (query.document) return [this.find(query.document) ?? []].flat();
    if (query.field)
      return this.all(query.collection).filter(({ fields }) => fields[query.field] === query.equals);
    return this.all(query.collection)
      .filter(({ syncedAt }) => syncedAt >= query.since)
      .sort((a, b) => compare([a.syncedAt, a.id], [b.syncedAt, b.id]))
      .slice(0, query.limit);
  }
}
