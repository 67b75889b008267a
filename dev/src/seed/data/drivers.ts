import type { RideClass } from '@wantaem/domain';
import { LOCATIONS } from './locations.ts';
import type { ProviderSeed } from './types.ts';

type DriverRow = [
  name: string,
  rideClass: RideClass,
  vehicle: string,
  plate: string,
  location: keyof typeof LOCATIONS,
  rating: ProviderSeed['rating'],
];

const DRIVER_ROWS: DriverRow[] = [
  ['Kalo Tari', 'standard', 'White Toyota Corolla', 'T 4821', 'nambatri', [4.9, 48]],
  ['Jimmy Malas', 'standard', 'Silver Hyundai Accent', 'T 2307', 'tebakor', [4.7, 31]],
  ['Rose Bule', 'standard', 'Red Kia Picanto', 'T 6154', 'tagabe', [4.8, 26]],
  ['Sam Iauko', 'standard', 'Blue Suzuki Swift', 'T 3962', 'airport', [4.6, 19]],
  ['Willie Sope', 'premium', 'Black Toyota Prado', 'T 9010', 'korman', [4.9, 37]],
  ['Anna Leodoro', 'premium', 'Grey Hyundai Santa Fe', 'T 7745', 'anabrou', [4.8, 22]],
  ['Moli Vira', 'standard', 'White Toyota Hilux', 'T 1288', 'luganvilleWharf', [4.7, 15]],
  ['Nako Yawus', 'standard', 'Green Ford Ranger', 'T 5530', 'lenakel', [4.8, 12]],
];

export const DRIVERS: ProviderSeed[] = DRIVER_ROWS.map(
  ([name, rideClass, vehicle, plate, location, rating]) => ({
    profile: { name, rideClass, vehicle, plate, ...LOCATIONS[location] },
    rating,
  }),
);
