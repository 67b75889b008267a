import { SERVICES, type CustomerCoupon } from '@wantaem/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { joinDetails } from '../joinText';

/** Above this count the number of remaining uses is not worth showing. */
const MAX_DISPLAYED_USE_COUNT = 20;

export function useCouponText(
  coupon: CustomerCoupon,
): Record<'value' | 'conditions' | 'validity', string> {
  const { t } = useTranslation();
  const { formatVatu, formatDate } = useFormat();
  const { kind, value, services, minSubtotal, maxDiscount, usesLeft, expiresAt } = coupon;
  const serviceNames = SERVICES.every((service) => services.includes(service))
    ? [t('promotions.coupon.allServices')]
    : services.map((service) => t(`common.services.${service}`));
  return {
    value: kind === 'percent' ? t('promotions.coupon.percent', { value }) : formatVatu(value),
    conditions: joinDetails(
      ...serviceNames,
      minSubtotal > 0 && t('promotions.coupon.minSubtotal', { amount: formatVatu(minSubtotal) }),
      maxDiscount !== null &&
        t('promotions.coupon.maxDiscount', { amount: formatVatu(maxDiscount) }),
    ),
    validity: joinDetails(
      t('promotions.coupon.until', { date: formatDate(expiresAt) }),
      usesLeft > 1 &&
        usesLeft <= MAX_DISPLAYED_USE_COUNT &&
        t('promotions.coupon.usesLeft', { count: usesLeft }),
    ),
  };
}
