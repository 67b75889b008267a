import { calculateServicePrice, LIMITS, type ServiceOffer } from '@wantaem/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/apiError';
import { useOfferQuery } from '../../api/queries/services';
import { Button, Card, ListRow, QuantityStepper, QueryState, Screen, Text } from '../../components';
import { DeliveryAddressRow, useDeliveryAddress } from '../../components/address';
import { useFormat } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { useIsOffline } from '../../stores/connectionStore';
import { CancellationBanner } from './CancellationBanner';
import { OfferFallbackScreen } from './OfferFallbackScreen';
import { OfferSummary } from './OfferSummary';
import { SlotCalendar, SlotCalendarSkeleton } from './SlotCalendar';
import { useSlotSelection } from './useSlotSelection';

const HOURS_STEP = 0.5;

export function SlotPickerScreen({ route }: ScreenProps<'SlotPicker'>): ReactElement {
  const query = useOfferQuery(route.params.offerId);
  if (!query.data) return <OfferFallbackScreen query={query} />;
  return <SlotPicker offer={query.data} refetchOffer={query.refetch} />;
}

function SlotPicker({ offer, refetchOffer }: { offer: ServiceOffer; refetchOffer: () => unknown }) {
  const { t } = useTranslation();
  const { formatVatu } = useFormat();
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const address = useDeliveryAddress();
  const [hours, setHours] = useState(offer.estimatedHours);
  const selection = useSlotSelection(offer.id, hours);
  const { slotStart, daysQuery, slotsQuery } = selection;
  const { subtotal } = calculateServicePrice(offer, hours);
  const isHourly = offer.priceType === 'hourly';
  const minHours = Math.min(1, offer.estimatedHours);

  const isWithdrawn = hasErrorCode(daysQuery.error ?? slotsQuery.error, 'NOT_FOUND');
  useEffect(() => {
    if (isWithdrawn) refetchOffer();
  }, [isWithdrawn, refetchOffer]);

  return (
    <Screen
      title={t('services.chooseTime')}
      footer={
        <>
          {slotStart && !address ? (
            <Text variant="caption" align="center">
              {t('services.addressRequired')}
            </Text>
          ) : null}
          <Button
            label={t(slotStart ? 'common.continue' : 'services.chooseTime')}
            trailingText={formatVatu(subtotal)}
            isDisabled={!slotStart || !address || isOffline}
            isLoading={slotsQuery.isPlaceholderData && slotsQuery.isFetching}
            onPress={() =>
              slotStart && navigation.navigate('ServiceCheckout', { offer, slotStart, hours })
            }
          />
        </>
      }
    >
      <Card>
        <OfferSummary offer={offer} />
      </Card>
      {isHourly && (
        <Card padding="rows">
          <ListRow
            title={t('services.hours')}
            trailing={
              <QuantityStepper
                label={t('services.hours')}
                value={hours}
                onChange={setHours}
                min={minHours}
                max={LIMITS.serviceHours}
                step={HOURS_STEP}
              />
            }
          />
        </Card>
      )}
      <QueryState query={daysQuery} skeleton={<SlotCalendarSkeleton />}>
        {(days) => (
          <SlotCalendar
            days={days}
            selection={selection}
            canReduceHours={isHourly && hours > minHours}
          />
        )}
      </QueryState>
      <DeliveryAddressRow />
      {slotStart ? <CancellationBanner slotStart={slotStart} total={subtotal} /> : null}
    </Screen>
  );
}
