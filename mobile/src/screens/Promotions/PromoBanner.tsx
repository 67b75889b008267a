import {
  MINUTE_MS,
  SERVICES,
  validateCouponAvailability,
  type CustomerCoupon,
} from '@wantaem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCouponsQuery } from '../../api/queries/promotions';
import { Illustration, joinDetails, joinLabels, ListRow, TouchableCard } from '../../components';
import { useCouponText } from '../../components/checkout';
import { useNow } from '../../hooks/useNow';
import { useFormat } from '../../i18n';
import { useCouponLauncher } from './useCouponLauncher';

function getCouponScope({ services }: CustomerCoupon) {
  const [service, ...otherServices] = services;
  if (service && otherServices.length === 0) return service;
  return services.length === SERVICES.length ? 'allServices' : 'someServices';
}

function CouponBanner({ coupon }: { coupon: CustomerCoupon }) {
  const { t } = useTranslation();
  const { formatDate, formatVatu } = useFormat();
  const { value } = useCouponText(coupon);
  const { startOrder, serviceSheet } = useCouponLauncher();
  const title = t(`promotions.banner.${getCouponScope(coupon)}`, { value });
  const subtitle = joinDetails(
    t('promotions.banner.hint', { code: coupon.code, date: formatDate(coupon.expiresAt) }),
    coupon.minSubtotal > 0 &&
      t('promotions.coupon.minSubtotal', { amount: formatVatu(coupon.minSubtotal) }),
  );
  return (
    <>
      <TouchableCard
        tone="accent"
        padding="rows"
        label={joinLabels(title, subtitle)}
        onPress={() => startOrder(coupon)}
      >
        <ListRow
          title={title}
          subtitle={subtitle}
          trailing={<Illustration name="gift" size={46} />}
        />
      </TouchableCard>
      {serviceSheet}
    </>
  );
}

/** The newest coupon that this customer can still use. */
export function PromoBanner(): ReactElement | null {
  const now = useNow(MINUTE_MS);
  const coupon = useCouponsQuery().data?.find(
    (candidate) => validateCouponAvailability(candidate, now) === null,
  );
  return coupon ? <CouponBanner coupon={coupon} /> : null;
}
