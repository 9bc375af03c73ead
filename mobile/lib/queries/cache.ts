import { DAY_MS } from '@pondok/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { dehydrate, hydrate, QueryClient, type DehydratedState } from '@tanstack/react-query';
import { useSession } from '../store/account';
import { CACHE } from '../store/storage';

// Android allows 2 MB a row and 6 MB in all, and the deposit queue must always find room.
const MAX_STORED_CHARACTERS = 700_000;
const SAVE_DELAY_MS = 500;
// The longest that a JavaScript timer can wait is 24 days.
const KEPT_MS = 21 * DAY_MS;

export function createAccountCache(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The HTTP client decides what offline means, and polling is the retry.
      queries: { networkMode: 'always', retry: false, staleTime: 2000, gcTime: KEPT_MS },
      mutations: { networkMode: 'always' },
    },
  });
}

/** The most recently fetched replies that fit. One whose last refetch failed is still worth keeping. */
function snapshotOf(client: QueryClient): DehydratedState {
  const { queries } = dehydrate(client, {
    shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.fleeting,
  });
  let size = 0;
  const kept = queries
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
    .map(({ promise: _, ...query }) => ({
      ...query,
      state: { ...query.state, status: 'success' as const, error: null, fetchFailureReason: null },
    }))
    .filter((query) => {
      const length = JSON.stringify(query).length;
      if (size + length > MAX_STORED_CHARACTERS) return false;
      size += length;
      return true;
    });
  return { queries: kept, mutations: [] };
}

/** Fills the cache from the device, then keeps the device's copy current until told to stop. */
export async function keepOnDevice(client: QueryClient, userId: string): Promise<() => void> {
  const persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: `${CACHE}${userId}:queries`,
    throttleTime: 0,
  });
  const stored = await Promise.resolve(persister.restoreClient()).catch(() => undefined);
  if (stored) hydrate(client, stored.clientState as DehydratedState);
  const saved = new WeakMap<object, unknown>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  function save(): void {
    timer = undefined;
    if (useSession.getState().account?.user.id !== userId) return;
    void persister.persistClient({
      buster: '',
      timestamp: Date.now(),
      clientState: snapshotOf(client),
    });
  }
  return client.getQueryCache().subscribe(({ type, query }) => {
    // An unchanged poll leaves the same object in place, and writes nothing.
    if (type !== 'updated' || query.meta?.fleeting || saved.get(query) === query.state.data) return;
    saved.set(query, query.state.data);
    timer ??= setTimeout(save, SAVE_DELAY_MS);
  });
}
