import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { User } from '@wantaem/domain';
import { useApi } from '../ApiContext';
import { queryKeys } from '../queryKeys';

export function useProfileQuery(): UseQueryResult<User> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.profile,
    queryFn: ({ signal }) => api.get<User>('/me', { signal }),
  });
}
