import { paymentMethodSchema, type PaymentMethod, type Service } from '@wantaem/domain';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWalletQuery } from '../../api/queries/wallet';
import { useFormat } from '../../i18n';
import { setPaymentMethod } from '../../stores/checkoutStore';
import { spacing } from '../../theme';
import { Card } from '../Card';
import { PAYMENT_METHOD_ICONS } from '../icons';
import { RadioRow } from '../selectionRows';
import { PaymentNotice } from './PaymentNotice';
import type { Checkout } from './useCheckout';

const CASH_HINTS = {
  taxi: 'afterRide',
  food: 'onDelivery',
  parcel: 'receiverPays',
  shop: 'onDelivery',
  service: 'afterJob',
} as const satisfies Record<Service, string>;

interface PaymentMethodPickerProps {
  checkout: Checkout;
  onSelect?: () => void;
}

export function PaymentMethodPicker({
  checkout,
  onSelect,
}: PaymentMethodPickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatVatu } = useFormat();
  const { data: wallet } = useWalletQuery();
  const { service, paymentMethod } = checkout;
  const hints: Record<PaymentMethod, string | undefined> = {
    wallet: wallet && formatVatu(wallet.balance),
    cash: service && t(`checkout.methodHints.${CASH_HINTS[service]}`),
    bank: t('checkout.methodHints.startsOncePaid'),
  };
  return (
    <Card
      padding="rows"
      role="radiogroup"
      aria-label={t('checkout.paymentMethod')}
      style={paymentMethod === 'bank' && { paddingBottom: spacing.lg }}
    >
      {paymentMethodSchema.options.map((method) => (
        <Fragment key={method}>
          <RadioRow
            icon={PAYMENT_METHOD_ICONS[method]}
            title={t(`common.paymentMethods.${method}`)}
            value={hints[method]}
            isSelected={method === paymentMethod}
            isDisabled={checkout.isPlacing}
            onPress={() => {
              setPaymentMethod(method);
              onSelect?.();
            }}
          />
          {method === paymentMethod && <PaymentNotice checkout={checkout} />}
        </Fragment>
      ))}
    </Card>
  );
}
