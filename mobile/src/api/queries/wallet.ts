import {
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Page, Wallet, WalletTransaction } from '@wantaem/domain';
import { useApi } from '../ApiContext';
import { refreshQueries } from '../queryClient';
import { queryKeys } from '../queryKeys';
import { usePagedQuery, type PagedQueryResult } from '../usePagedQuery';

export function useWalletQuery(): UseQueryResult<Wallet> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.wallet.balance,
    queryFn: ({ signal }) => api.get<Wallet>('/wallet', { signal }),
  });
}

/** Omits pending top-ups, which are listed as transfers. `refetch` refreshes the whole wallet. */
export function useWalletTransactionsQuery(): PagedQueryResult<WalletTransaction> {
  const queryClient = useQueryClient();
  const query = usePagedQuery<WalletTransaction>({
    queryKey: queryKeys.wallet.transactions,
    path: '/wallet/transactions',
  });
  const refetch = () => {
    refreshQueries(queryClient, queryKeys.wallet.balance, queryKeys.wallet.pendingTransfers);
    return query.refetch();
  };
  if (!query.data) return { ...query, refetch };
  return { ...query, refetch, data: query.data.filter(({ status }) => status !== 'pending') };
}

export function useWalletTransactionQuery(
  transactionId: string,
): UseQueryResult<WalletTransaction> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: queryKeys.wallet.transaction(transactionId),
    queryFn: ({ signal }) =>
      api.get<WalletTransaction>(`/wallet/transactions/${transactionId}`, { signal }),
    // Any listed transaction opens at once, also offline.
    initialData: () =>
      queryClient
        .getQueryData<InfiniteData<Page<WalletTransaction>>>(queryKeys.wallet.transactions)
        ?.pages.flatMap((page) => page.items)
        .find(({ id }) => id === transactionId),
  });
}
