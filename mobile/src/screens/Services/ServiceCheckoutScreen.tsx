import { addMilliseconds, calculateBookingDurationMs } from '@wantaem/domain';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/apiError';
import { useOfferReset } from '../../api/queries/services';
import { Card, joinDetails, ListRow, Screen, SERVICE_ICONS } from '../../components';
import { DeliveryAddressRow, useDeliveryAddress } from '../../components/address';
import {
  PaymentSection,
  PlaceOrderButton,
  QuoteBreakdown,
  useCheckout,
} from '../../components/checkout';
import { useFormat } from '../../i18n';
import type { ScreenProps } from '../../navigation';
import { CancellationBanner } from './CancellationBanner';

export function ServiceCheckoutScreen({
  route,
  navigation,
}: ScreenProps<'ServiceCheckout'>): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormat();
  const { offer, slotStart, hours } = route.params;
  const slotEnd = addMilliseconds(slotStart, calculateBookingDurationMs(offer, hours));
  const dropoff = useDeliveryAddress();
  const checkout = useCheckout(
    dropoff && { service: 'service', offerId: offer.id, dropoff, slotStart, hours },
  );
  const quote = checkout.quote ?? checkout.previousQuote;

  // The picker below still holds the day and the hours, and explains what happened.
  const resetOffer = useOfferReset(offer.id);
  const isUnavailable = hasErrorCode(
    checkout.error,
    'SLOT_UNAVAILABLE',
    'PROVIDER_CLOSED',
    'NOT_FOUND',
  );
  useEffect(() => {
    if (!isUnavailable) return;
    resetOffer();
    navigation.popTo('SlotPicker', { offerId: offer.id });
  }, [isUnavailable, resetOffer, navigation, offer.id]);

  return (
    <Screen
      title={t('catalog.checkout')}
      footer={<PlaceOrderButton checkout={checkout} label={t('common.confirm')} />}
    >
      <Card padding="rows">
        <ListRow
          icon={SERVICE_ICONS.service}
          iconColor="accent"
          title={offer.name}
          subtitle={offer.professional.name}
        />
        <ListRow
          icon={CalendarCheck}
          iconColor="accent"
          title={formatDay(slotStart)}
          subtitle={joinDetails(
            `${formatTime(slotStart)}–${formatTime(slotEnd)}`,
            t('services.timeZone'),
          )}
        />
      </Card>
      <DeliveryAddressRow />
      {quote && <CancellationBanner slotStart={slotStart} total={quote.total} />}
      <PaymentSection checkout={checkout} />
      <QuoteBreakdown checkout={checkout} />
    </Screen>
  );
}
