import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useMarkNotificationsReadMutation,
  useNotificationsQuery,
} from '../../api/queries/notifications';
import { EmptyState, PaginatedList, Screen } from '../../components';
import type { ScreenProps } from '../../navigation';
import { useIsOffline } from '../../stores/connectionStore';
import { NotificationRow } from './NotificationRow';

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>): ReactElement {
  const { t } = useTranslation();
  const query = useNotificationsQuery();
  const isOffline = useIsOffline();
  const isFocused = useIsFocused();
  const { mutate: markAsRead } = useMarkNotificationsReadMutation();
  const newestUnreadId = query.data?.find((notification) => !notification.isRead)?.id;

  useEffect(() => {
    if (newestUnreadId && isFocused && !isOffline) markAsRead();
  }, [newestUnreadId, isFocused, isOffline, markAsRead]);

  return (
    <Screen title={t('notifications.title')} isScrollable={false} savedAt={query.dataUpdatedAt}>
      <PaginatedList
        isGrouped
        query={query}
        getTimestamp={(notification) => notification.createdAt}
        renderItem={(notification) => <NotificationRow notification={notification} />}
        empty={
          <EmptyState
            illustration="bell"
            title={t('notifications.empty.title')}
            message={t('notifications.empty.message')}
            action={{
              label: t('notifications.empty.action'),
              onPress: () => navigation.popTo('Home'),
            }}
          />
        }
      />
    </Screen>
  );
}
