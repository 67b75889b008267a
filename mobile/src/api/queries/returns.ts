import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { OrderReturn, Page, ReturnInput } from '@wantaem/domain';
import { useApi } from '../ApiContext';
import type { ApiError } from '../apiError';
import { refreshQueries } from '../queryClient';
import { queryKeys } from '../queryKeys';
import { useIdempotentPost } from '../useIdempotentPost';

/** All of the order's returns, newest first. */
export function useReturnsQuery(orderId: string): UseQueryResult<OrderReturn[]> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.orders.returns(orderId),
    queryFn: async ({ signal }) =>
      (await api.get<Page<OrderReturn>>(`/orders/${orderId}/returns`, { signal })).items,
  });
}

export function useRequestReturnMutation(
  orderId: string,
): UseMutationResult<OrderReturn, ApiError, ReturnInput> {
  const postIdempotently = useIdempotentPost();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => postIdempotently<OrderReturn>(`/orders/${orderId}/returns`, input),
    onSettled: () => refreshQueries(queryClient, queryKeys.orders.returns(orderId)),
  });
}
