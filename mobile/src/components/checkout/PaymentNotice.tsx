import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { Banner } from '../Banner';
import { calculateSuggestedTopUp, type PaymentIssue } from './paymentIssue';
import type { Checkout } from './useCheckout';

function PaymentIssueBanner({ code, shortfall, amountDue }: PaymentIssue) {
  const { t } = useTranslation();
  const { formatVatu } = useFormat();
  const navigation = useAppNavigation();
  const amounts = { shortfall: formatVatu(shortfall), amountDue: formatVatu(amountDue) };
  const text =
    code === 'CASH_UNAVAILABLE'
      ? { title: t('checkout.cashUnavailable'), message: t('checkout.payAmountDue', amounts) }
      : {
          title: t('errors.api.INSUFFICIENT_BALANCE'),
          message: t(
            amountDue > 0 ? 'checkout.shortfallWithAmountDue' : 'checkout.shortfall',
            amounts,
          ),
        };
  // The top-up opens above the checkout screen, which keeps its state.
  const openTopUp = () =>
    navigation.navigate('TopUp', { suggestedAmount: calculateSuggestedTopUp(shortfall) });
  return (
    <Banner tone="danger" {...text} action={{ label: t('wallet.topUp'), onPress: openTopUp }} />
  );
}

/** What the customer must know about the selected method before confirming. */
export function PaymentNotice({ checkout }: { checkout: Checkout }): ReactElement | null {
  const { t } = useTranslation();
  const { paymentIssue, paymentMethod, service, quote } = checkout;
  if (paymentIssue) return <PaymentIssueBanner {...paymentIssue} />;
  if (quote?.total === 0) return null;
  if (paymentMethod === 'bank') return <Banner icon={Info} message={t('checkout.bankNotice')} />;
  if (paymentMethod === 'cash' && service === 'parcel') {
    return <Banner icon={Info} message={t('checkout.receiverPaysNotice')} />;
  }
  return null;
}
