import type { Order } from '@wantaem/domain';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, Screen, SectionHeading, Text } from '../../components';
import { AmountDueBanner, PriceBreakdown } from '../../components/checkout';
import { OrderDetails, ProviderCard } from '../../components/order';
import { useAppNavigation } from '../../navigation';
import { ReturnsSection } from '../Returns/ReturnsSection';
import { NextStepButton } from './NextStepButton';
import { getTotalLabelKey } from './outcome';
import { OutcomeHeader } from './OutcomeHeader';
import { RatingCard } from './RatingCard';
import { SettlementCard } from './SettlementCard';
import { ShareReceiptButton } from './ShareReceiptButton';

interface ReceiptProps {
  /** An order with a terminal status. */
  order: Order;
  onRefresh: () => Promise<unknown>;
}

export function Receipt({ order, onRefresh }: ReceiptProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen
      title={t('receipt.title')}
      headerRight={<ShareReceiptButton order={order} />}
      footer={<NextStepButton order={order} />}
      onRefresh={onRefresh}
    >
      <OutcomeHeader order={order} />
      {order.status === 'completed' && <RatingCard key={order.id} order={order} />}
      <SettlementCard order={order} />
      {order.paymentMethod === 'cash' && order.cancelFee > 0 && <AmountDueBanner />}
      <ReturnsSection order={order} />
      <SectionHeading title={t('orders.details')} />
      <OrderDetails order={order} />
      <PriceBreakdown price={order} totalLabel={t(getTotalLabelKey(order))} />
      <ProviderCard provider={order.provider} />
      <ProviderCard provider={order.courier} />
      <Card padding="rows">
        <ListRow
          icon={LifeBuoy}
          title={t('receipt.help')}
          onPress={() => navigation.navigate('NewTicket', { orderId: order.id })}
        />
      </Card>
      <Text variant="caption" align="center">
        {t('receipt.footnote')}
      </Text>
    </Screen>
  );
}
