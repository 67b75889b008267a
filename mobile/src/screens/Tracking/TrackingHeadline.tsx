import { hasFulfilmentStarted, type Order } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Column, Row, Text } from '../../components';
import { getAddressName } from '../../components/address';
import { OrderEta, useOrderText } from '../../components/order';
import { useRemainingMinutes } from '../../hooks/useRemainingMinutes';
import { useFormat } from '../../i18n';
import { useTheme } from '../../theme';

function useSubtitle(order: Order): string {
  const { t } = useTranslation();
  if (order.service === 'food') return order.title;
  if (order.pickup && !hasFulfilmentStarted(order)) {
    return t('tracking.meetAt', { name: getAddressName(order.pickup) });
  }
  const name = getAddressName(order.dropoff);
  return order.parcel
    ? t('tracking.forReceiver', { name, receiver: order.parcel.receiverName })
    : t('tracking.headingTo', { name });
}

function AcceptanceDeadline({ expiresAt }: { expiresAt: string }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const duration = formatDuration(useRemainingMinutes(expiresAt));
  return <Text variant="caption">{t('tracking.acceptanceDeadline', { duration })}</Text>;
}

export function TrackingHeadline({ order }: { order: Order }): ReactElement {
  const { colors } = useTheme();
  const { getHeadline } = useOrderText();
  const subtitle = useSubtitle(order);
  const isAwaitingProvider = order.status === 'placed';
  return (
    <Row>
      <Column gap="none" flex={1}>
        <Text role="heading" aria-live="polite" variant="title">
          {getHeadline(order)}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {subtitle}
        </Text>
        {isAwaitingProvider && order.expiresAt !== null && (
          <AcceptanceDeadline expiresAt={order.expiresAt} />
        )}
      </Column>
      {isAwaitingProvider && <ActivityIndicator aria-hidden color={colors.accent} />}
      <OrderEta order={order} variant="headline" />
    </Row>
  );
}
