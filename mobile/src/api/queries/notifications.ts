import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Notification, Page } from '@wantaem/domain';
import { useApi } from '../ApiContext';
import type { ApiError } from '../apiError';
import { refreshQueries } from '../queryClient';
import { queryKeys } from '../queryKeys';
import { usePagedQuery, type PagedQueryResult } from '../usePagedQuery';

export function useNotificationsQuery(): PagedQueryResult<Notification> {
  return usePagedQuery({
    queryKey: queryKeys.notifications.list,
    path: '/notifications',
    staleTime: 0,
  });
}

/** Notifications are marked as read all at once, so the newest one decides. */
export function useHasUnreadNotificationsQuery({
  isEnabled,
}: {
  isEnabled: boolean;
}): UseQueryResult<boolean> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.notifications.hasUnread,
    enabled: isEnabled,
    queryFn: async ({ signal }) => {
      const { items } = await api.get<Page<Notification>>('/notifications', {
        params: { limit: 1 },
        signal,
      });
      return items.some((notification) => !notification.isRead);
    },
  });
}

/** Leaves the cached list unchanged, so the open screen keeps highlighting what was unread. */
export function useMarkNotificationsReadMutation(): UseMutationResult<void, ApiError, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.post('/notifications/read', {}, { isIdempotent: true }),
    onSuccess: () => refreshQueries(queryClient, queryKeys.notifications.hasUnread),
  });
}
