import type { Order } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Column, joinDetails, joinLabels, Row, Text, TouchableCard } from '../../components';
import {
  OrderEta,
  OrderImage,
  OrderProgressBar,
  useEtaText,
  useOrderText,
} from '../../components/order';
import { useAppNavigation } from '../../navigation';
import { spacing } from '../../theme';

function ActiveOrderCard({ order, style }: { order: Order; style?: StyleProp<ViewStyle> }) {
  const navigation = useAppNavigation();
  const { getHeadline, getSchedule, getTitle } = useOrderText();
  const etaText = useEtaText(order);
  const details = joinDetails(getSchedule(order), getTitle(order));

  function openOrder() {
    if (order.status === 'awaiting_payment' && order.bankTransfer) {
      navigation.navigate('BankTransfer', { transferId: order.bankTransfer.id });
    } else navigation.navigate('OrderTracking', { orderId: order.id });
  }

  return (
    <TouchableCard
      label={joinLabels(getHeadline(order), details, etaText)}
      onPress={openOrder}
      style={[styles.card, style]}
    >
      <Row style={styles.summary}>
        <OrderImage order={order} size={44} />
        <Column gap="none" flex={1}>
          <Text variant="label" numberOfLines={2}>
            {getHeadline(order)}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {details}
          </Text>
        </Column>
        <OrderEta order={order} variant="label" />
      </Row>
      <OrderProgressBar order={order} />
    </TouchableCard>
  );
}

export function ActiveOrderStrip({ orders }: { orders: Order[] }): ReactElement | null {
  const { t } = useTranslation();
  const [firstOrder] = orders;
  if (!firstOrder) return null;
  if (orders.length === 1) return <ActiveOrderCard order={firstOrder} />;
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('home.activeOrders')}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {orders.map((order) => (
        <ActiveOrderCard key={order.id} order={order} style={styles.stripCard} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  summary: { flexGrow: 1 },
  strip: { marginHorizontal: -spacing.lg },
  stripContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  // The next card shows at the edge of the narrowest screen.
  stripCard: { width: 284 },
});
