import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  LIMITS,
  type CustomerCoupon,
  type Loyalty,
  type LoyaltyEntry,
  type SaveCouponInput,
} from '@wantaem/domain';
import { useApi } from '../ApiContext';
import type { ApiError } from '../apiError';
import { refreshQueries } from '../queryClient';
import { queryKeys } from '../queryKeys';
import { usePagedQuery, type PagedQueryResult } from '../usePagedQuery';

export function useCouponsQuery(): PagedQueryResult<CustomerCoupon> {
  return usePagedQuery({
    queryKey: queryKeys.coupons,
    path: '/coupons',
    params: { limit: LIMITS.pageSize },
  });
}

/** Adds a coupon to the customer's list, or fails with the reason that it cannot be used. */
export function useSaveCouponMutation(): UseMutationResult<
  CustomerCoupon,
  ApiError,
  SaveCouponInput
> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => api.post<CustomerCoupon>('/coupons', input, { isIdempotent: true }),
    onSuccess: () => refreshQueries(queryClient, queryKeys.coupons),
  });
}

export function usePointsQuery(): UseQueryResult<number> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.loyalty.summary,
    queryFn: async ({ signal }) =>
      (await api.get<Loyalty>('/loyalty', { params: { limit: 1 }, signal })).points,
  });
}

export function useLoyaltyEntriesQuery(): PagedQueryResult<LoyaltyEntry> {
  return usePagedQuery({ queryKey: queryKeys.loyalty.entries, path: '/loyalty' });
}
