import type { OrderPrice, PriceLine } from '@wantaem/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { joinDetails } from '../joinText';

interface PriceRow {
  label: string;
  amount: number;
}

/** The translated rows that sum to `price.total`. */
export function usePriceRows(price: OrderPrice): PriceRow[] {
  const { t } = useTranslation();
  const { formatNumber, formatVatu, formatDistance } = useFormat();

  const createLineRow = ({ kind, quantity = 0, rate = 0, amount }: PriceLine) => ({
    label: t(`checkout.priceLines.${kind}`, {
      quantity: formatNumber(quantity),
      rate: kind === 'premium' ? formatNumber(rate) : formatVatu(rate),
    }),
    amount,
  });
  const discountRow = {
    label: joinDetails(t('checkout.discount'), price.couponCode),
    amount: -price.discount,
  };

  if (price.priceLines.length > 0) {
    const lineRows = price.priceLines.map(createLineRow);
    return price.discount > 0 ? [...lineRows, discountRow] : lineRows;
  }
  const deliveryLabel = price.expectedDeliveryAt
    ? t('checkout.shipping')
    : joinDetails(
        t('checkout.deliveryFee'),
        price.distanceKm !== null && formatDistance(price.distanceKm),
      );
  return [
    { label: t('checkout.subtotal'), amount: price.subtotal },
    { label: deliveryLabel, amount: price.deliveryFee },
    discountRow,
  ];
}
