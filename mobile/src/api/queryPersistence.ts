import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { partialMatchKey, type QueryClient, type QueryKey } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { createCustomerStorage } from '../stores/customerStorage';
import { PERSISTED_RESOURCES, queryKeys } from './queryKeys';

/** Increment when a cached response changes shape; a cache of another version is discarded. */
const CACHE_VERSION = '1';

/** Android cannot read a row over 2 MB, and one UTF-16 code unit takes up to 3 bytes. */
const MAX_CACHE_LENGTH = 600_000;

/** What Home needs. These are kept first, and then the most recently updated entries. */
const ESSENTIAL_KEYS = [
  queryKeys.profile,
  queryKeys.appConfig,
  queryKeys.addresses,
  queryKeys.wallet.balance,
  queryKeys.orders.list({ state: 'active' }),
];

type PersistedQuery = PersistedClient['clientState']['queries'][number];

function isPersisted({ queryKey }: { queryKey: QueryKey }): boolean {
  return PERSISTED_RESOURCES.includes(queryKey[0]);
}

function getPriority({ queryKey, state }: PersistedQuery): number {
  const isEssential = ESSENTIAL_KEYS.some((key) => partialMatchKey(queryKey, key));
  return isEssential ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt;
}

/** Keeps the data of a query whose refetch failed, and has it refetched after a restart. */
function normalizeQuery(query: PersistedQuery): PersistedQuery {
  return {
    ...query,
    state: {
      ...query.state,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

function serializeCache(client: PersistedClient): string {
  const serializeQueries = (queries: PersistedQuery[]) =>
    JSON.stringify({ ...client, clientState: { mutations: [], queries } });

  const candidates = client.clientState.queries.map(normalizeQuery);
  candidates.sort((first, second) => getPriority(second) - getPriority(first));

  const queries: PersistedQuery[] = [];
  let remainingLength = MAX_CACHE_LENGTH - serializeQueries([]).length;
  for (const query of candidates) {
    const length = JSON.stringify(query).length + ','.length;
    if (length > remainingLength) continue;
    queries.push(query);
    remainingLength -= length;
  }
  return serializeQueries(queries);
}

/** Restores the customer's cache, then saves it on new data until the returned function is called. */
export async function startQueryPersistence(
  queryClient: QueryClient,
  customerId: string,
): Promise<() => void> {
  const persister = createAsyncStoragePersister({
    storage: createCustomerStorage(customerId),
    key: 'queries',
    serialize: serializeCache,
  });
  const options = { queryClient, persister, buster: CACHE_VERSION };

  // The library discards an unreadable cache before it rejects.
  await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(() => undefined);

  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    if (!isPersisted(event.query)) return;
    void persistQueryClientSave({
      ...options,
      dehydrateOptions: {
        shouldDehydrateQuery: (query) => isPersisted(query) && query.state.data !== undefined,
      },
    });
  });
}
