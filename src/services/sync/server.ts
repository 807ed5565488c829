export type Fields = Record<string, unknown>;

export interface CloudDocument {
  id: string;
  /** The server's time of a phone's last write to it, or 0 if only the server writes it. */
  syncedAt: number;
  fields: Fields;
}

export interface Write {
  path: string;
  fields: Fields;
  /** `merge` adds to the maps that the document holds. `update` is denied if the document is gone. */
  mode: 'set' | 'merge' | 'update';
}

/** A collection's documents from the highest `orderBy` down. Equal ones go by id, highest first. */
interface PageQuery {
  collection: string;
  orderBy: string;
  after?: [value: number, id: string];
  limit: number;
}

export type WatchQuery =
  | { document: string }
  | { collection: string; field: string; equals: string }
  /** The first `limit` documents written at or after the server time `since`, in that order. */
  | { collection: string; since: number; limit: number };

interface Watcher {
  /** The query's whole result as the server has it: at first, on each change and after an outage. */
  onResult(documents: CloudDocument[]): void;
  onUnreachable?(): void;
  /** The watch has ended. */
  onError(error: unknown): void;
}

/** The server's rules said no. Any other failure is worth another try. */
export class Denied extends Error {
  override name = 'Denied';
}

/** All that sync asks of the shared database. */
export interface SyncServer {
  /** Makes all the writes or none, under one server time. It stays pending through an outage. */
  commit(writes: Write[]): Promise<void>;
  get(path: string): Promise<CloudDocument | null>;
  page(query: PageQuery): Promise<CloudDocument[]>;
  /** Gives a function that ends the watch. */
  watch(query: WatchQuery, watcher: Watcher): () => void;
  /** Tries the connection now, and not when its back-off is over. */
  reconnect(): Promise<void>;
}
