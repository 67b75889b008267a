import type { Order } from '@wantaem/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Icon,
  joinDetails,
  joinLabels,
  ListRow,
  PAYMENT_METHOD_ICONS,
} from '../../components';
import { useFormat } from '../../i18n';

interface PaymentRowProps {
  order: Order;
  onShowDetails?: () => void;
}

export function PaymentRow({ order, onShowDetails }: PaymentRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatVatu } = useFormat();
  const amount = formatVatu(order.total);
  const title = joinDetails(t(`common.paymentMethods.${order.paymentMethod}`), amount);
  const cashKey = order.parcel ? 'tracking.cashFromReceiver' : 'tracking.cashReady';
  const cashInstruction = order.paymentStatus === 'unpaid' ? t(cashKey, { amount }) : null;
  const paidLabel = order.paymentStatus === 'paid' ? t('tracking.paid') : null;
  return (
    <ListRow
      icon={PAYMENT_METHOD_ICONS[order.paymentMethod]}
      iconColor="textSecondary"
      title={title}
      subtitle={cashInstruction}
      label={joinLabels(t('orders.details'), title, cashInstruction, paidLabel)}
      onPress={onShowDetails}
      trailing={
        <>
          {paidLabel !== null && <Badge tone="success" label={paidLabel} />}
          {onShowDetails && <Icon icon={ChevronRight} size={18} color="textSecondary" />}
        </>
      }
    />
  );
}
