import { parcelSchema, POLICY } from '@wantaem/domain';
import Ship from 'lucide-react-native/icons/ship';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Column, FieldError, SegmentedControl } from '../../components';
import { LocationBanner, TripCard } from '../../components/address';
import type { ParcelTrip } from './useParcelTrip';

interface ParcelTripSectionProps {
  trip: ParcelTrip;
  isSubmitted: boolean;
}

export function ParcelTripSection({ trip, isSubmitted }: ParcelTripSectionProps): ReactElement {
  const { t } = useTranslation();

  function getErrorMessage() {
    if (trip.hasIdenticalStops) return t('taxi.identicalStops');
    if (isSubmitted && !trip.pickup) return t('parcel.pickupRequired');
    if (isSubmitted && !trip.dropoff) return t('parcel.dropoffRequired');
    return undefined;
  }

  return (
    <>
      <SegmentedControl
        label={t('parcel.scope')}
        options={parcelSchema.shape.scope.options.map((value) => ({
          value,
          label: t(`orders.scopes.${value}`),
        }))}
        value={trip.scope}
        onChange={trip.setScope}
      />
      {trip.scope === 'regional' && (
        <Banner
          icon={Ship}
          message={t(trip.hasNoRoute ? 'parcel.regional.noRoute' : 'parcel.regional.description', {
            days: POLICY.regionalParcelDays,
          })}
        />
      )}
      {!trip.pickup && <LocationBanner />}
      <Column gap="xs">
        <TripCard
          pickup={trip.pickup}
          dropoff={trip.dropoff}
          dropoffPrompt={t('parcel.dropoffPrompt')}
          onPickupChange={trip.setPickup}
          onDropoffChange={trip.setDropoff}
        />
        <FieldError message={getErrorMessage()} />
      </Column>
    </>
  );
}
