import type { Notification } from '@wantaem/domain';
import type { LucideIcon } from 'lucide-react-native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Navigation from 'lucide-react-native/icons/navigation';
import PackageOpen from 'lucide-react-native/icons/package-open';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Column, IconCircle, joinLabels, ListRow, Text } from '../../components';
import { useFormat } from '../../i18n';
import { openNotification } from '../../navigation/openNotification';

const TYPE_ICONS: Record<Notification['type'], LucideIcon> = {
  order_status: ReceiptText,
  provider_nearby: Navigation,
  wallet: Wallet,
  support: MessageCircle,
  return: PackageOpen,
};

export function NotificationRow({ notification }: { notification: Notification }): ReactElement {
  const { t } = useTranslation();
  const { type, title, body, isRead, createdAt } = notification;
  const time = useFormat().formatTime(createdAt);
  return (
    <ListRow
      label={joinLabels(title, body, time, !isRead && t('notifications.unread'))}
      title={title}
      subtitle={body}
      leading={<IconCircle icon={TYPE_ICONS[type]} tone={isRead ? undefined : 'accent'} />}
      trailing={
        <Column gap="sm" style={{ alignSelf: 'flex-start', alignItems: 'flex-end', paddingTop: 2 }}>
          <Text variant="caption">{time}</Text>
          {!isRead && <Circle size={8} color="accent" />}
        </Column>
      }
      onPress={() => openNotification(notification)}
    />
  );
}
