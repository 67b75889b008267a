import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Wallet } from '@wantaem/domain';
import { useApi } from '../ApiContext';
import { queryKeys } from '../queryKeys';

export function useWalletQuery(): UseQueryResult<Wallet> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.wallet.balance,
    queryFn: ({ signal }) => api.get<Wallet>('/wallet', { signal }),
  });
}
