import {
  notifyManager,
  useIsFetching,
  useQueryClient,
  type QueryFilters,
} from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { hasErrorCode } from './apiError';
import { PERSISTED_RESOURCES } from './queryKeys';

/** Queries that still show cached data. A `NETWORK` error counts as offline instead. */
const FAILED_REFETCHES: QueryFilters = {
  type: 'active',
  predicate: ({ queryKey, state }) =>
    hasErrorCode(state.error, 'TIMEOUT', 'SERVICE_UNAVAILABLE', 'INTERNAL_ERROR') &&
    state.data !== undefined &&
    !state.fetchMeta?.fetchMore &&
    PERSISTED_RESOURCES.includes(queryKey[0]),
};

interface FailedRefetches {
  hasFailed: boolean;
  isRetrying: boolean;
  retry: () => void;
}

export function useFailedRefetches(): FailedRefetches {
  const queryClient = useQueryClient();
  const cache = queryClient.getQueryCache();
  const hasFailed = useSyncExternalStore(
    useCallback((listener) => cache.subscribe(notifyManager.batchCalls(listener)), [cache]),
    () => cache.findAll(FAILED_REFETCHES).length > 0,
  );
  return {
    hasFailed,
    isRetrying: useIsFetching(FAILED_REFETCHES) > 0,
    retry: () => void queryClient.refetchQueries(FAILED_REFETCHES),
  };
}
