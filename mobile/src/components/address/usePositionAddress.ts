import type { AddressSnapshot, Coordinates } from '@wantaem/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useNearestPlaceQuery } from '../../api/queries/geo';
import { createAddress } from './selectedAddress';
import { useDeviceLocation } from './useDeviceLocation';

/** Null while the landmark loads. If that fails, the position is still usable under a generic name. */
export function usePositionAddress(position: Coordinates | null): AddressSnapshot | null {
  const { t } = useTranslation();
  const { data: place, isLoading } = useNearestPlaceQuery(position);
  return useMemo(() => {
    if (!position || isLoading) return null;
    if (place) return createAddress(place, position);
    return { lat: position.lat, lng: position.lng, text: t('addresses.pin.unnamed') };
  }, [position, place, isLoading, t]);
}

export function useCurrentAddress(): AddressSnapshot | null {
  return usePositionAddress(useDeviceLocation().position);
}
