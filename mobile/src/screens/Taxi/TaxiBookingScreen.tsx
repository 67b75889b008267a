import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackButton, OfflineBanner, Text } from '../../components';
import {
  AddressList,
  LocationBanner,
  TripCard,
  useDefaultPickup,
  useKnownAddresses,
  type SelectedAddress,
} from '../../components/address';
import { PlaceOrderButton } from '../../components/checkout';
import { MapLayout } from '../../components/map/MapLayout';
import type { ScreenProps } from '../../navigation';
import { FareDetailsButton } from './FareDetailsButton';
import { RideOptions } from './RideOptions';
import { TripMap } from './TripMap';
import { TripSummary } from './TripSummary';
import { useRideBooking } from './useRideBooking';

const SUGGESTION_COUNT = 3;

export function TaxiBookingScreen({ route, navigation }: ScreenProps<'TaxiBooking'>): ReactElement {
  const { t } = useTranslation();
  const defaultPickup = useDefaultPickup();
  const pickup = route.params.pickup ?? defaultPickup;
  const dropoff = route.params.dropoff ?? null;
  const hasBothStops = pickup !== null && dropoff !== null;
  const booking = useRideBooking(pickup, dropoff);
  const { checkout, routeQuery, rideClass } = booking;

  const { saved, recent } = useKnownAddresses();
  const suggestions = [...saved, ...recent]
    .filter(({ text }) => text !== (pickup ?? dropoff)?.text)
    .slice(0, SUGGESTION_COUNT);
  const handlers = {
    onPickupChange: (address: SelectedAddress) => navigation.setParams({ pickup: address }),
    onDropoffChange: (address: SelectedAddress) => navigation.setParams({ dropoff: address }),
  };

  return (
    <MapLayout
      renderMap={(padding) => (
        <TripMap pickup={pickup} dropoff={dropoff} route={routeQuery.data} padding={padding} />
      )}
      header={
        <>
          <BackButton />
          {checkout.quote && <FareDetailsButton checkout={checkout} />}
        </>
      }
      overlay={
        <>
          <OfflineBanner />
          {!pickup && <LocationBanner />}
        </>
      }
      footer={
        hasBothStops && (
          <PlaceOrderButton
            checkout={checkout}
            label={t('taxi.confirm', { rideClass: t(`taxi.classes.${rideClass}`) })}
            isDisabled={!routeQuery.data}
          />
        )
      }
    >
      {hasBothStops ? (
        <>
          <TripSummary pickup={pickup} dropoff={dropoff} {...handlers} />
          <RideOptions booking={booking} />
        </>
      ) : (
        <>
          <Text role="heading" variant="title">
            {t('taxi.title')}
          </Text>
          <TripCard pickup={pickup} dropoff={dropoff} {...handlers} />
          <AddressList
            addresses={suggestions}
            onSelect={dropoff ? handlers.onPickupChange : handlers.onDropoffChange}
          />
        </>
      )}
    </MapLayout>
  );
}
