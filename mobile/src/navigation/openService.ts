import type { Service } from '@wantaem/domain';
import type { AppNavigation } from './types';

const ENTRY_ROUTES = {
  food: 'Restaurants',
  parcel: 'ParcelForm',
  shop: 'Shop',
  service: 'Services',
} as const;

export function openService(navigation: AppNavigation, service: Service): void {
  if (service === 'taxi') navigation.navigate('TaxiBooking', {});
  else navigation.navigate(ENTRY_ROUTES[service]);
}
