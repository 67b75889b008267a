import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { setCouponCode } from '../../stores/checkoutStore';
import { spacing } from '../../theme';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { Column, Row } from '../layout';
import { ListRow } from '../ListRow';
import { getCouponColor } from './couponColor';
import { CouponRejection } from './CouponRejection';
import { CouponSheet } from './CouponSheet';
import { PaymentMethodPicker } from './PaymentMethodPicker';
import type { Checkout } from './useCheckout';

function CouponRow({ checkout }: { checkout: Checkout }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { service, couponCode, quote, previousQuote, isPlacing } = checkout;
  if (!service) return null;
  const isApplied = couponCode !== null && couponCode === (quote ?? previousQuote)?.couponCode;
  return (
    <Column gap="xs">
      <Card padding="rows">
        <Row>
          <Column flex={1}>
            <ListRow
              icon={TicketPercent}
              iconColor={getCouponColor(checkout)}
              title={
                isApplied
                  ? t('checkout.coupon.applied', { code: couponCode })
                  : (couponCode ?? t('checkout.coupon.add'))
              }
              trailing={couponCode ? null : undefined}
              isDisabled={isPlacing}
              onPress={() => setIsSheetOpen(true)}
            />
          </Column>
          {couponCode ? (
            <IconButton
              variant="plain"
              icon={X}
              color="textSecondary"
              label={t('checkout.coupon.remove')}
              isDisabled={isPlacing}
              onPress={() => setCouponCode(service, null)}
              style={{ marginRight: -spacing.md }}
            />
          ) : null}
        </Row>
      </Card>
      <CouponRejection checkout={checkout} />
      <CouponSheet checkout={checkout} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </Column>
  );
}

export function PaymentSection({ checkout }: { checkout: Checkout }): ReactElement {
  return (
    <Column>
      <PaymentMethodPicker checkout={checkout} />
      <CouponRow checkout={checkout} />
    </Column>
  );
}
