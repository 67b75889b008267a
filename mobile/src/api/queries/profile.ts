import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { User } from '@wantaem/domain';
import { useSessionStore } from '../../stores/sessionStore';
import { useApi } from '../ApiContext';
import { queryKeys } from '../queryKeys';

export function useProfileQuery(): UseQueryResult<User> {
  const api = useApi();
  const isSignedIn = useSessionStore((state) => state.status === 'signedIn');
  return useQuery({
    queryKey: queryKeys.profile,
    queryFn: ({ signal }) => api.get<User>('/me', { signal }),
    enabled: isSignedIn,
  });
}
