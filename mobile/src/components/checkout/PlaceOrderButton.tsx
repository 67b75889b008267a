import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/apiError';
import { useIsInDoubleTapInterval } from '../../hooks/useIsInDoubleTapInterval';
import { useFormat } from '../../i18n';
import { Button } from '../Button';
import { ErrorBanner } from '../ErrorBanner';
import { Column } from '../layout';
import { ConfirmSheet } from '../sheet/ConfirmSheet';
import { AttemptBanner } from './AttemptBanner';
import { QuoteBreakdown } from './QuoteBreakdown';
import type { Checkout } from './useCheckout';

interface PlaceOrderButtonProps {
  checkout: Checkout;
  label?: string;
  isDisabled?: boolean;
}

/** The primary action with its total, the reason for a failure, and the price reconfirmation. */
export function PlaceOrderButton({
  checkout,
  label,
  isDisabled,
}: PlaceOrderButtonProps): ReactElement {
  const { t } = useTranslation();
  const { formatVatu } = useFormat();
  const { quote, refusedTotal, isPlacing, isQuoting, canPlaceOrder, placeOrder } = checkout;
  const error = hasErrorCode(checkout.error, 'PRICE_CHANGED') ? null : checkout.error;
  const total = quote && !isQuoting ? formatVatu(quote.total) : undefined;
  const isBlocked = isDisabled || !canPlaceOrder;
  const isInDoubleTapInterval = useIsInDoubleTapInterval();
  return (
    <Column gap="sm">
      <AttemptBanner />
      <ErrorBanner error={error} onRetry={checkout.retryQuote} />
      <Button
        label={label ?? t('checkout.placeOrder')}
        trailingText={total}
        isLoading={isPlacing || isQuoting || isInDoubleTapInterval}
        isDisabled={isBlocked}
        onPress={placeOrder}
      />
      {refusedTotal !== null && (
        <ConfirmSheet
          isOpen
          title={t('checkout.priceChange.title')}
          message={t('checkout.priceChange.message', { amount: formatVatu(refusedTotal) })}
          confirmLabel={
            total ? t('checkout.priceChange.confirm', { amount: total }) : t('common.confirm')
          }
          isLoading={isQuoting}
          isConfirmDisabled={isBlocked}
          error={error}
          onConfirm={placeOrder}
          onClose={checkout.dismissPriceChange}
        >
          <QuoteBreakdown checkout={checkout} />
        </ConfirmSheet>
      )}
    </Column>
  );
}
