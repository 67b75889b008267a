import type { Notification } from '@wantaem/domain';
import type { LucideIcon } from 'lucide-react-native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Navigation from 'lucide-react-native/icons/navigation';
import PackageOpen from 'lucide-react-native/icons/package-open';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Circle, Column, IconCircle, joinLabels, Row, Text, Touchable } from '../../components';
import { useFormat } from '../../i18n';
import { openNotification } from '../../navigation/openNotification';
import { spacing } from '../../theme';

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
    <Touchable
      label={joinLabels(title, time, body, !isRead && t('notifications.unread'))}
      onPress={() => openNotification(notification)}
      style={styles.row}
    >
      <IconCircle icon={TYPE_ICONS[type]} tone={isRead ? undefined : 'accent'} />
      <Column gap="none" flex={1}>
        <Row gap="sm">
          <Text weight="medium" style={styles.title}>
            {title}
          </Text>
          {!isRead && <Circle size={8} color="accent" />}
          <Text variant="caption">{time}</Text>
        </Row>
        <Text variant="caption">{body}</Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: 10 },
  title: { flex: 1 },
});
