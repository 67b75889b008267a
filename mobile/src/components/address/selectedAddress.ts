import {
  calculateDistanceKm,
  LIMITS,
  type Address,
  type AddressSnapshot,
  type Place,
  type Coordinates,
} from '@wantaem/domain';
import { joinDetails } from '../joinText';

export type AddressPurpose = 'pickup' | 'dropoff' | 'delivery';

/** `id` and `label` are present when the selection is a saved address. */
export type SelectedAddress = AddressSnapshot & Partial<Pick<Address, 'id' | 'label'>>;

const LOCALITY_SEPARATOR = ', ';

/** Vanuatu has no street addresses, so the text is the nearest landmark and its neighbourhood. */
export function createAddress({ name, locality, lat, lng }: Place): AddressSnapshot {
  const text = locality && !name.includes(locality) ? name + LOCALITY_SEPARATOR + locality : name;
  return { lat, lng, text: text.slice(0, LIMITS.addressLength) };
}

/** The label, or the landmark without its neighbourhood. */
export function getAddressName({ label, text }: SelectedAddress): string {
  return label ?? text.split(LOCALITY_SEPARATOR, 1).join('');
}

export function formatAddress({ label, text }: SelectedAddress): string {
  return joinDetails(label, text);
}

const MIN_TRIP_DISTANCE_KM = 0.03;

export function areStopsIdentical(
  pickup: Coordinates | null,
  dropoff: Coordinates | null,
): boolean {
  if (!pickup || !dropoff) return false;
  return calculateDistanceKm(pickup, dropoff) < MIN_TRIP_DISTANCE_KM;
}
