import { sumBy, type Order } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { TouchableCard } from '../Card';
import { IconCircle } from '../IconCircle';
import { SERVICE_ICONS } from '../icons';
import { joinDetails, joinLabels } from '../joinText';
import { Column, Row } from '../layout';
import { Text } from '../Text';
import { calculateNetCost, calculateNetRefund } from './orderAmounts';
import { OrderStatusBadge } from './OrderStatusBadge';
import { useOrderText } from './useOrderText';

function useOrderSummary(order: Order): string {
  const { t } = useTranslation();
  const { formatNumber, formatVatu } = useFormat();
  const refund = calculateNetRefund(order);
  if (refund > 0) return t('orders.refunded', { amount: formatVatu(refund) });
  if (order.parcel) {
    const weight = t('orders.weight', { value: formatNumber(order.parcel.weightKg) });
    return joinDetails(t(`orders.scopes.${order.parcel.scope}`), weight);
  }
  const count = sumBy(order.items, (item) => item.qty);
  if (count > 0) return t('common.itemCount', { count });
  return t(`common.paymentMethods.${order.paymentMethod}`);
}

interface OrderRowProps {
  order: Order;
  /** Defaults to opening the order. */
  onPress?: () => void;
  isSelected?: boolean;
}

export function OrderRow({ order, onPress, isSelected }: OrderRowProps): ReactElement {
  const { formatTime, formatVatu } = useFormat();
  const { getTitle, getStatusLabel } = useOrderText();
  const navigation = useAppNavigation();
  const details = joinDetails(formatTime(order.createdAt), useOrderSummary(order));
  const amount = formatVatu(order.status === 'completed' ? order.total : calculateNetCost(order));
  return (
    <TouchableCard
      label={joinLabels(getTitle(order), amount, details, getStatusLabel(order))}
      isSelected={isSelected}
      onPress={onPress ?? (() => navigation.navigate('OrderTracking', { orderId: order.id }))}
    >
      <Row>
        <IconCircle icon={SERVICE_ICONS[order.service]} />
        <Column gap="none" flex={1}>
          <Row gap="sm">
            <Text variant="label" numberOfLines={2} style={{ flex: 1 }}>
              {getTitle(order)}
            </Text>
            <Text variant="label">{amount}</Text>
          </Row>
          <Row gap="sm">
            <Text variant="caption" style={{ flex: 1 }}>
              {details}
            </Text>
            <OrderStatusBadge order={order} />
          </Row>
        </Column>
      </Row>
    </TouchableCard>
  );
}
