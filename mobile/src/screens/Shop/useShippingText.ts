import type { Merchant } from '@wantaem/domain';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../components';

/** "Local · 1–2 days". */
export function useShippingText(): (merchant: Merchant) => string {
  const { t } = useTranslation();

  function formatDays({ minShippingDays: min, shippingDays: max }: Merchant) {
    if (max === 0) return t('shop.shipping.sameDay');
    return min && min < max
      ? t('shop.shipping.dayRange', { min, max })
      : t('shop.shipping.days', { count: max });
  }

  return (merchant) =>
    joinDetails(
      t(merchant.isOverseas ? 'shop.shipping.overseas' : 'shop.shipping.local'),
      formatDays(merchant),
    );
}
