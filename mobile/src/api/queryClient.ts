import { QueryClient, type QueryKey } from '@tanstack/react-query';
import { DAY_MS } from '@wantaem/domain';
import type { ApiError } from './apiError';
import { PERSISTED_RESOURCES } from './queryKeys';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
  }
}

/** Events can be lost, so active orders and pending transfers also refetch at this interval. */
export const POLL_INTERVAL_MS = 30_000;

const STALE_TIME_MS = 30_000;
const PERSISTED_GC_TIME_MS = 7 * DAY_MS;

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // The transport does the one retry.
      queries: { retry: false, staleTime: STALE_TIME_MS },
      // The default mode would queue an offline mutation, and move money at some later time.
      mutations: { networkMode: 'always' },
    },
  });
  for (const resource of PERSISTED_RESOURCES) {
    queryClient.setQueryDefaults([resource], { gcTime: PERSISTED_GC_TIME_MS });
  }
  return queryClient;
}

/** Refetches after a change. Invalidation alone would accept a first load that predates it. */
export function refreshQueries(queryClient: QueryClient, ...keys: QueryKey[]): void {
  for (const queryKey of keys) {
    void queryClient
      .cancelQueries({ queryKey, type: 'active' })
      .then(() => queryClient.invalidateQueries({ queryKey }));
  }
}
