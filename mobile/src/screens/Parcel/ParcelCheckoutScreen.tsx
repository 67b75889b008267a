import { formatPhone, POLICY } from '@wantaem/domain';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, joinDetails, ListRow, Screen, SERVICE_ICONS, Text } from '../../components';
import { formatAddress } from '../../components/address';
import {
  PaymentSection,
  PlaceOrderButton,
  QuoteBreakdown,
  useCheckout,
} from '../../components/checkout';
import { useFormat } from '../../i18n';
import type { ScreenProps } from '../../navigation';

export function ParcelCheckoutScreen({ route }: ScreenProps<'ParcelCheckout'>): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatNumber, formatVatu } = useFormat();
  const { input } = route.params;
  const { pickup, dropoff, parcel } = input;
  const checkout = useCheckout(input);
  const expectedDeliveryAt = (checkout.quote ?? checkout.previousQuote)?.expectedDeliveryAt;

  return (
    <Screen
      title={t('catalog.checkout')}
      footer={<PlaceOrderButton checkout={checkout} label={t('common.confirm')} />}
    >
      <Card padding="rows">
        <ListRow
          icon={MapPin}
          iconColor="accent"
          title={formatAddress(dropoff)}
          subtitle={t('parcel.from', { address: formatAddress(pickup) })}
        />
        <ListRow
          icon={SERVICE_ICONS.parcel}
          iconColor="accent"
          title={parcel.contents}
          subtitle={joinDetails(
            t(`parcel.sizes.${parcel.size}.name`),
            t('orders.weight', { value: formatNumber(parcel.weightKg) }),
            t(`orders.scopes.${parcel.scope}`),
          )}
          numberOfLines={2}
        />
        <ListRow
          icon={User}
          iconColor="accent"
          title={parcel.receiverName}
          subtitle={formatPhone(parcel.receiverPhone)}
        />
        {expectedDeliveryAt ? (
          <ListRow
            icon={CalendarCheck}
            iconColor="accent"
            title={t('orders.expectedBy', { date: formatDate(expectedDeliveryAt) })}
          />
        ) : null}
      </Card>
      <PaymentSection checkout={checkout} />
      <QuoteBreakdown checkout={checkout} />
      <Text variant="caption" align="center">
        {t('parcel.cancellation', { fee: formatVatu(POLICY.cancellation.flatFee) })}
      </Text>
    </Screen>
  );
}
