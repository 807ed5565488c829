import { keepPreviousData, QueryClient, useQuery, useQueryClient, type Query } from '@tanstack/react-query';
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
    const predicate = (query: Query) => [...written].some((table) => tablesRead.get(query)?.has(table));
    void client.invalidateQueries({ predicate });
  });
  return client;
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
  const store = useStore();
  const cache = useQueryClient().getQueryCache();
  return useQuery<T>({
    queryKey,
    queryFn() {
      const tables = new Set<string>();
      const query = cache.find({ queryKey });
      if (query) tablesRead.set(query, tables);
      return store.read(read, tables);
    },
    enabled,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}
