import {
  calculateRefundableAmount,
  POLICY,
  type Order,
  type RefundIneligibility,
} from '@wantaem/domain';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, Card, CheckboxRow } from '../../components';
import { useFormat } from '../../i18n';
import type { TicketForm } from './useTicketForm';

interface RefundRequestProps extends Pick<TicketForm, 'control'> {
  order: Order;
  ineligibility: RefundIneligibility | null;
}

export function RefundRequest({ control, order, ineligibility }: RefundRequestProps): ReactElement {
  const { t } = useTranslation();
  const { formatVatu } = useFormat();
  const { field } = useController({ control, name: 'refundRequested' });
  if (ineligibility) {
    return (
      <Banner
        tone="neutral"
        icon={Info}
        message={t(`help.refund.${ineligibility}`, { hours: POLICY.refundWindowHours })}
      />
    );
  }
  return (
    <Card padding="rows">
      <CheckboxRow
        title={t('help.refund.request')}
        subtitle={t('help.refund.limit', { amount: formatVatu(calculateRefundableAmount(order)) })}
        isSelected={field.value === true}
        onPress={() => field.onChange(!field.value)}
      />
    </Card>
  );
}
