import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { BankTransfer, Page } from '@wantaem/domain';
import type { Photo } from '../../platform';
import { useApi } from '../ApiContext';
import type { ApiError } from '../apiError';
import { POLL_INTERVAL_MS, refreshQueries } from '../queryClient';
import { queryKeys } from '../queryKeys';

/** Stores the transfer that a mutation returned, and refetches what such a mutation can change. */
export function cacheTransfer(queryClient: QueryClient, transfer: BankTransfer): void {
  queryClient.setQueryData(queryKeys.wallet.transfer(transfer.id), transfer);
  refreshQueries(queryClient, queryKeys.wallet.all);
}

function getCachedPendingTransfers(queryClient: QueryClient): BankTransfer[] {
  return queryClient.getQueryData(queryKeys.wallet.pendingTransfers) ?? [];
}

/** Top-ups and order payments. Their limits keep them within one page. */
export function usePendingTransfersQuery(): UseQueryResult<BankTransfer[]> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: queryKeys.wallet.pendingTransfers,
    queryFn: async ({ signal }) => {
      const { items } = await api.get<Page<BankTransfer>>('/wallet/topups', {
        params: { status: 'pending' },
        signal,
      });
      const pendingIds = new Set(items.map(({ id }) => id));
      // Polling can find a settled transfer whose `wallet` event was lost.
      if (getCachedPendingTransfers(queryClient).some(({ id }) => !pendingIds.has(id))) {
        refreshQueries(queryClient, queryKeys.wallet.balance, queryKeys.wallet.transactions);
      }
      return items;
    },
    refetchInterval: ({ state }) => (state.data?.length ? POLL_INTERVAL_MS : false),
  });
}

export function useTransferQuery(transferId: string): UseQueryResult<BankTransfer> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: queryKeys.wallet.transfer(transferId),
    queryFn: ({ signal }) => api.get<BankTransfer>(`/wallet/topups/${transferId}`, { signal }),
    // The instructions must open at a bank counter without a connection.
    initialData: () => getCachedPendingTransfers(queryClient).find(({ id }) => id === transferId),
    initialDataUpdatedAt: 0,
    refetchInterval: ({ state }) => (state.data?.status === 'pending' ? POLL_INTERVAL_MS : false),
  });
}

export function useUploadSlipMutation(
  transferId: string,
  onProgress: (fraction: number) => void,
): UseMutationResult<BankTransfer, ApiError, Photo> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (photo) =>
      api.uploadPhoto<BankTransfer>(`/wallet/topups/${transferId}/slip`, photo, onProgress),
    onMutate: () => onProgress(0),
    onSuccess: (transfer) => cacheTransfer(queryClient, transfer),
    onError: () => refreshQueries(queryClient, queryKeys.wallet.all),
  });
}

export function useWithdrawTopUpMutation(
  transferId: string,
): UseMutationResult<BankTransfer, ApiError, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      api.post<BankTransfer>(`/wallet/topups/${transferId}/cancel`, {}, { isIdempotent: true }),
    onSuccess: (transfer) => cacheTransfer(queryClient, transfer),
    onError: () => refreshQueries(queryClient, queryKeys.wallet.all),
  });
}
