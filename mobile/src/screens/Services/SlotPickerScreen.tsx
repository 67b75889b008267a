import { calculateServicePrice, LIMITS } from '@wantaem/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ListRow, QuantityStepper, QueryState, Screen, Text } from '../../components';
import { DeliveryAddressRow, useDeliveryAddress } from '../../components/address';
import { useFormat } from '../../i18n';
import type { ScreenProps } from '../../navigation';
import { useIsOffline } from '../../stores/connectionStore';
import { CancellationBanner } from './CancellationBanner';
import { OfferSummary } from './OfferSummary';
import { SlotCalendar } from './SlotCalendar';
import { SlotGridSkeleton } from './SlotGrid';
import { useSlotSelection } from './useSlotSelection';

const HOURS_STEP = 0.5;

export function SlotPickerScreen({ route, navigation }: ScreenProps<'SlotPicker'>): ReactElement {
  const { t } = useTranslation();
  const { formatVatu } = useFormat();
  const { offer } = route.params;
  const isOffline = useIsOffline();
  const address = useDeliveryAddress();
  const [hours, setHours] = useState(offer.estimatedHours);
  const selection = useSlotSelection(offer.id, hours);
  const { slotStart, slotsQuery } = selection;
  const { subtotal } = calculateServicePrice(offer, hours);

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
      {offer.priceType === 'hourly' && (
        <Card padding="rows">
          <ListRow
            title={t('services.hours')}
            trailing={
              <QuantityStepper
                label={t('services.hours')}
                value={hours}
                onChange={setHours}
                min={Math.min(1, offer.estimatedHours)}
                max={LIMITS.serviceHours}
                step={HOURS_STEP}
              />
            }
          />
        </Card>
      )}
      <QueryState query={selection.daysQuery} skeleton={<SlotGridSkeleton />}>
        {(days) => <SlotCalendar days={days} selection={selection} />}
      </QueryState>
      <DeliveryAddressRow />
      {slotStart ? <CancellationBanner slotStart={slotStart} total={subtotal} /> : null}
    </Screen>
  );
}
