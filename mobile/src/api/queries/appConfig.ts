import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { AppConfig } from '@wantaem/domain';
import { useApi } from '../ApiContext';
import { queryKeys } from '../queryKeys';

export function useAppConfigQuery(): UseQueryResult<AppConfig> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.appConfig,
    queryFn: ({ signal }) => api.get<AppConfig>('/config', { signal }),
  });
}
