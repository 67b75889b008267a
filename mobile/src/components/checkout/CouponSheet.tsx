import { calculateDiscount, validateCoupon, type Service } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCouponsQuery } from '../../api/queries/promotions';
import { getServerTime } from '../../api/serverClock';
import { useFormat } from '../../i18n';
import { setCouponCode } from '../../stores/checkoutStore';
import { Button } from '../Button';
import { QueryState } from '../QueryState';
import { Sheet } from '../sheet/Sheet';
import { ListSkeleton } from '../Skeleton';
import { Text } from '../Text';
import { CouponCard } from './CouponCard';
import { CouponCodeField } from './CouponCodeField';
import type { Checkout } from './useCheckout';

interface CouponOptionsProps {
  checkout: Checkout;
  service: Service;
  onSelect: (code: string) => void;
}

/** The largest saving comes first. A coupon that only needs a higher subtotal is listed last. */
function CouponOptions({ checkout: { quote, couponCode }, service, onSelect }: CouponOptionsProps) {
  const { t } = useTranslation();
  const { formatVatu } = useFormat();
  const query = useCouponsQuery();
  const options = (query.data ?? [])
    .map((coupon) => {
      const subtotal = quote?.subtotal ?? coupon.minSubtotal;
      const errorCode = validateCoupon(coupon, { service, subtotal }, getServerTime());
      return {
        coupon,
        errorCode,
        discount: quote && !errorCode ? calculateDiscount(coupon, subtotal) : 0,
      };
    })
    .filter(({ errorCode }) => errorCode === null || errorCode === 'COUPON_MIN_SUBTOTAL')
    .sort((first, second) => second.discount - first.discount);

  if (query.data && options.length === 0) {
    return <Text color="textSecondary">{t('checkout.coupon.none')}</Text>;
  }
  return (
    <QueryState query={query} skeleton={<ListSkeleton rowCount={2} />}>
      {() =>
        options.map(({ coupon, errorCode, discount }) => (
          <CouponCard
            key={coupon.code}
            coupon={coupon}
            errorCode={errorCode}
            note={
              discount > 0
                ? t('checkout.coupon.saving', { amount: formatVatu(discount) })
                : undefined
            }
            isApplied={coupon.code === couponCode}
            onPress={() => onSelect(coupon.code)}
          />
        ))
      }
    </QueryState>
  );
}

interface CouponSheetProps {
  checkout: Checkout;
  isOpen: boolean;
  onClose: () => void;
}

export function CouponSheet({ checkout, isOpen, onClose }: CouponSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { service, couponCode } = checkout;
  if (!service) return null;

  const selectCoupon = (code: string | null) => {
    setCouponCode(service, code);
    onClose();
  };
  return (
    <Sheet
      isOpen={isOpen}
      title={t('checkout.coupon.title')}
      onClose={onClose}
      footer={
        couponCode && (
          <Button
            variant="secondary"
            label={t('checkout.coupon.remove')}
            onPress={() => selectCoupon(null)}
          />
        )
      }
    >
      <CouponCodeField
        submitLabel={t('checkout.coupon.apply')}
        onSaved={({ code }) => selectCoupon(code)}
      />
      <CouponOptions checkout={checkout} service={service} onSelect={selectCoupon} />
    </Sheet>
  );
}
