import ChevronDown from 'lucide-react-native/icons/chevron-down';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { radii, sizes, spacing } from '../../theme';
import { TouchableCard } from '../Card';
import { Icon } from '../Icon';
import { PAYMENT_METHOD_ICONS } from '../icons';
import { joinLabels } from '../joinText';
import { Column, Row } from '../layout';
import { Sheet } from '../sheet/Sheet';
import { Text } from '../Text';
import { getCouponColor } from './couponColor';
import { CouponRejection } from './CouponRejection';
import { CouponSheet } from './CouponSheet';
import { PaymentMethodPicker } from './PaymentMethodPicker';
import { PaymentNotice } from './PaymentNotice';
import type { Checkout } from './useCheckout';

/** In a narrower window the longest labels share one row only without the chevron. */
const MIN_CHEVRON_WINDOW_WIDTH = 350;

/** The payment section in one row, for a panel over the map. */
export function CompactPaymentSection({ checkout }: { checkout: Checkout }): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const [openSheet, setOpenSheet] = useState<'method' | 'coupon' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const { service, paymentMethod, couponCode, isPlacing } = checkout;
  const methodName = t(`common.paymentMethods.${paymentMethod}`);
  return (
    <Column gap="sm">
      <Row gap="sm" style={styles.row}>
        <TouchableCard
          label={joinLabels(t('checkout.paymentMethod'), methodName)}
          isDisabled={isPlacing}
          onPress={() => setOpenSheet('method')}
          style={styles.button}
        >
          <Icon icon={PAYMENT_METHOD_ICONS[paymentMethod]} size={18} />
          <Text style={styles.label}>{methodName}</Text>
          {width >= MIN_CHEVRON_WINDOW_WIDTH && <Icon icon={ChevronDown} size={16} />}
        </TouchableCard>
        <TouchableCard
          label={
            couponCode
              ? joinLabels(t('checkout.coupon.title'), couponCode)
              : t('checkout.coupon.add')
          }
          isDisabled={isPlacing || !service}
          onPress={() => setOpenSheet('coupon')}
          style={styles.button}
        >
          <Icon icon={TicketPercent} size={18} color={getCouponColor(checkout)} />
          <Text color={service ? 'text' : 'textSecondary'} numberOfLines={1} style={styles.label}>
            {couponCode ?? t('checkout.coupon.add')}
          </Text>
        </TouchableCard>
      </Row>
      <CouponRejection checkout={checkout} />
      <PaymentNotice checkout={checkout} />
      <Sheet
        isOpen={openSheet === 'method'}
        title={t('checkout.paymentMethod')}
        onClose={closeSheet}
      >
        <PaymentMethodPicker checkout={checkout} onSelect={closeSheet} />
      </Sheet>
      <CouponSheet checkout={checkout} isOpen={openSheet === 'coupon'} onClose={closeSheet} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap' },
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minWidth: '42%',
    maxWidth: '100%',
    minHeight: sizes.roundButton,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  label: { flexGrow: 1, flexShrink: 1 },
});
