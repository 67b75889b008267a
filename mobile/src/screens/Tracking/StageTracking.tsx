import type { Order } from '@wantaem/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Card,
  Column,
  PAYMENT_METHOD_ICONS,
  Row,
  Screen,
  Text,
} from '../../components';
import { PriceBreakdown } from '../../components/checkout';
import {
  OrderDetails,
  OrderEta,
  OrderImage,
  ProviderCard,
  useOrderText,
} from '../../components/order';
import { useFormat } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { spacing } from '../../theme';
import { getRemainingAmount } from '../BankTransfer/transferState';
import { OrderActions } from './OrderActions';
import { PaymentRow } from './PaymentRow';
import { StatusTimeline } from './StatusTimeline';

interface StageTrackingProps {
  order: Order;
  savedAt: number;
  onRefresh: () => Promise<unknown>;
}

/** Tracks an order that has no vehicle to follow. */
export function StageTracking({ order, ...screenProps }: StageTrackingProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatVatu } = useFormat();
  const { getHeadline, getSchedule, getTitle } = useOrderText();
  const navigation = useAppNavigation();
  const schedule = getSchedule(order);
  const transfer = order.status === 'awaiting_payment' ? order.bankTransfer : null;
  return (
    <Screen
      title={t('tracking.title')}
      footer={
        <>
          {transfer && (
            <Button
              label={t('tracking.openTransfer')}
              trailingText={formatVatu(getRemainingAmount(transfer))}
              onPress={() =>
                navigation.navigate('BankTransfer', { transferId: transfer.id }, { pop: true })
              }
            />
          )}
          <OrderActions order={order} />
        </>
      }
      {...screenProps}
    >
      <Card style={{ gap: spacing.md }}>
        <Row>
          <OrderImage order={order} size={56} />
          <Column gap="none" flex={1}>
            <Text role="heading" aria-live="polite" variant="title">
              {getHeadline(order)}
            </Text>
            <Text variant="caption">{getTitle(order)}</Text>
          </Column>
          <OrderEta order={order} variant="label" />
        </Row>
        {schedule ? <Banner icon={CalendarClock} message={schedule} /> : null}
        {transfer?.expiresAt ? (
          <Banner
            tone="warning"
            icon={PAYMENT_METHOD_ICONS.bank}
            message={t('tracking.transferDeadline', { time: formatDateTime(transfer.expiresAt) })}
          />
        ) : null}
      </Card>
      <StatusTimeline order={order} />
      <ProviderCard provider={order.provider} />
      <Card padding="rows">
        <PaymentRow order={order} />
      </Card>
      <OrderDetails order={order} />
      <PriceBreakdown price={order} />
    </Screen>
  );
}
