import {
  skipToken,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { OrderInput, Quote } from '@wantaem/domain';
import { useApi } from '../ApiContext';
import { queryKeys } from '../queryKeys';

export function useQuoteQuery(
  input: OrderInput | null,
  options?: Pick<UseQueryOptions<Quote>, 'placeholderData'>,
): UseQueryResult<Quote> {
  const api = useApi();
  return useQuery<Quote>({
    ...options,
    queryKey: queryKeys.quotes.detail(input),
    queryFn: input
      ? ({ signal }) => api.post<Quote>('/quotes', input, { signal, isIdempotent: true })
      : skipToken,
    // A quote is never reused once it has left the screen.
    gcTime: 0,
  });
}
