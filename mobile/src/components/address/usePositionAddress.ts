import { calculateDistanceKm, type AddressSnapshot, type Coordinates } from '@wantaem/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNearestPlaceQuery } from '../../api/queries/geo';
import { createAddress } from './selectedAddress';
import { useDeviceLocation } from './useDeviceLocation';

/** A position further than this from its landmark is named as that landmark's area. */
const LANDMARK_RADIUS_KM = 0.08;

/** Null while the landmark loads. If that fails, the position is still usable under a generic name. */
export function usePositionAddress(position: Coordinates | null): AddressSnapshot | null {
  const { t } = useTranslation();
  const { data: place, isLoading } = useNearestPlaceQuery(position);
  return useMemo(() => {
    if (!position || isLoading) return null;
    const { lat, lng } = position;
    if (!place) return { lat, lng, text: t('addresses.pin.unnamed') };
    const isAtLandmark = calculateDistanceKm(position, place) <= LANDMARK_RADIUS_KM;
    const name = isAtLandmark ? place.name : t('addresses.pin.area', { name: place.name });
    return createAddress({ ...place, name, lat, lng });
  }, [position, place, isLoading, t]);
}

export function useCurrentAddress(): AddressSnapshot | null {
  return usePositionAddress(useDeviceLocation().position);
}

/** The current address, retained when a later fix fails or loads, so that a booking keeps its pickup. */
export function useDefaultPickup(): AddressSnapshot | null {
  const currentAddress = useCurrentAddress();
  const [lastAddress, setLastAddress] = useState(currentAddress);
  if (currentAddress && currentAddress !== lastAddress) setLastAddress(currentAddress);
  return currentAddress ?? lastAddress;
}
