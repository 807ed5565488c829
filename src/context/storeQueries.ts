import {
  keepPreviousData,
  QueryClient,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type Query,
} from '@tanstack/react-query';
import type { Db, Store } from '@/services/store';
import { useStore } from './account';

const tablesRead = new WeakMap<Query, Set<string>>();

/** A cache for one account, in which a query goes stale when a table that it read is written. */
export function createStoreClient(store: Store): QueryClient {
  const client = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 60_000, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
  store.onChange((written) => {
    for (const query of client.getQueryCache().getAll()) {
      if (![...written].some((table) => tablesRead.get(query)?.has(table))) continue;
      // Its next read sees every write until then, so those need not cancel it and start another.
      tablesRead.get(query)?.clear();
      void client.invalidateQueries({ predicate: (other) => other === query });
    }
  });
  return client;
}

function useNotedRead(queryKey: readonly unknown[]) {
  const store = useStore();
  const cache = useQueryClient().getQueryCache();
  return <T>(read: (db: Db) => PromiseLike<T>) => {
    const query = cache.find({ queryKey });
    if (query && !tablesRead.has(query)) tablesRead.set(query, new Set());
    return store.read(read, query && tablesRead.get(query));
  };
}

interface StoreQueryOptions {
  enabled?: boolean;
  /** Shows the last result while a new key loads. Never use it where the key can change to another baby. */
  keepPrevious?: boolean;
}

/** Reads from the store, and again whenever a table that it read changes. The key names all its inputs. */
export function useStoreQuery<T extends object | string | number | boolean | null>(
  queryKey: readonly unknown[],
  read: (db: Db) => PromiseLike<T>,
  { enabled, keepPrevious }: StoreQueryOptions = {},
) {
  const notedRead = useNotedRead(queryKey);
  return useQuery<T>({
    queryKey,
    queryFn: () => notedRead(read),
    enabled,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}

/** Makes a slow read once, when `ready`, so that the `useStoreQuery` with this key has an answer at hand. */
export function useReadAhead<T extends object>(
  queryKey: readonly unknown[],
  read: (db: Db) => PromiseLike<T>,
  ready: boolean,
): void {
  const notedRead = useNotedRead(queryKey);
  useQuery<T>({
    queryKey,
    queryFn: () => notedRead(read),
    enabled: ({ state }) => ready && state.data === undefined,
    notifyOnChangeProps: [],
  });
}

/** `useStoreQuery` for a long list. The first page's cursor is null, and `after` gives null at the end. */
export function useStorePages<Page, Cursor>(
  queryKey: readonly unknown[],
  read: (db: Db, cursor: Cursor | null) => PromiseLike<Page>,
  after: (page: Page) => Cursor | null,
  { enabled }: Pick<StoreQueryOptions, 'enabled'> = {},
) {
  const notedRead = useNotedRead(queryKey);
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => notedRead((db) => read(db, pageParam as Cursor | null)),
    initialPageParam: null as Cursor | null,
    getNextPageParam: after,
    enabled,
  });
}
