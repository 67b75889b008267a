import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { LIMITS, type Address, type AddressInput, type Page } from '@wantaem/domain';
import { useApi } from '../ApiContext';
import type { ApiError } from '../apiError';
import { refreshQueries } from '../queryClient';
import { queryKeys } from '../queryKeys';

/** The saved addresses, newest first. */
export function useAddressesQuery(): UseQueryResult<Address[]> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.addresses,
    queryFn: async ({ signal }) => {
      const params = { limit: LIMITS.pageSize };
      return (await api.get<Page<Address>>('/addresses', { params, signal })).items;
    },
  });
}

/** Creates an address, or updates the one with `addressId`. */
export function useSaveAddressMutation(
  addressId: string | undefined,
): UseMutationResult<Address, ApiError, AddressInput> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) =>
      addressId
        ? api.patch<Address>(`/addresses/${addressId}`, input, { isIdempotent: true })
        : api.post<Address>('/addresses', input),
    onSuccess: (saved) =>
      queryClient.setQueryData<Address[]>(queryKeys.addresses, (addresses = []) =>
        addresses.some(({ id }) => id === saved.id)
          ? addresses.map((address) => (address.id === saved.id ? saved : address))
          : [saved, ...addresses],
      ),
    onSettled: () => refreshQueries(queryClient, queryKeys.addresses),
  });
}

export function useDeleteAddressMutation(
  addressId: string,
): UseMutationResult<unknown, ApiError, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.delete(`/addresses/${addressId}`),
    onSuccess: () =>
      queryClient.setQueryData<Address[]>(queryKeys.addresses, (addresses) =>
        addresses?.filter((address) => address.id !== addressId),
      ),
    onSettled: () => refreshQueries(queryClient, queryKeys.addresses),
  });
}
