import type { RoadClass } from '../map-data.ts';
import type { PlaceCategory } from '../places/place-categories.ts';

/** Any other `fclass`, such as `footway` or `steps`, is not drivable. */
const ROAD_CLASS_PATTERNS: [RegExp, RoadClass][] = [
  [/^(motorway|trunk|primary)/, 'primary'],
  [/^secondary/, 'secondary'],
  [/^tertiary/, 'tertiary'],
  [/^(residential|unclassified|living_street)$/, 'residential'],
  [/^service$/, 'service'],
  [/^track/, 'track'],
];

const PLACE_CATEGORY_PATTERNS: [RegExp, PlaceCategory][] = [
  [/^(national_capital|city)$/, 'town'],
  [/^(town|village|suburb)$/, 'village'],
  [/^(hamlet|locality)$/, 'hamlet'],
  [/^(airport|airfield)$/, 'airport'],
  [/^(ferry_terminal|pier|marina)$/, 'wharf'],
  [/^market_?place$/, 'market'],
  [/^(supermarket|mall|department_store)$/, 'supermarket'],
  [/^(convenience|general|kiosk|bakery|butcher|clothes|doityourself|\w+shop)$/, 'store'],
  [/^hospital$/, 'hospital'],
  [/^(clinic|doctors|dentist)$/, 'clinic'],
  [/^(pharmacy|chemist)$/, 'pharmacy'],
  [/^(hotel|motel|guesthouse|hostel|chalet)$/, 'hotel'],
  [/^(restaurant|fast_food|food_court)$/, 'restaurant'],
  [/^cafe$/, 'cafe'],
  [/^(bar|pub|nightclub)$/, 'bar'],
  [/^(bank|atm)$/, 'bank'],
  [/^(school|college|kindergarten)$/, 'school'],
  [/^university$/, 'university'],
  [/^christian/, 'church'],
  [/^police$/, 'police'],
  [/^post_office$/, 'post'],
  [/^fuel$/, 'fuel'],
  [/^beach$/, 'beach'],
  [/^park$/, 'park'],
  [/^museum$/, 'museum'],
  [/^stadium$/, 'stadium'],
];

export function getRoadClass(fclass: string): RoadClass | null {
  return ROAD_CLASS_PATTERNS.find(([pattern]) => pattern.test(fclass))?.[1] ?? null;
}

export function getPlaceCategory(fclass: string, name: string): PlaceCategory {
  // Mappers tag many small practices as hospitals.
  if (fclass === 'hospital' && !/h[oô]s?pit/i.test(name)) return 'clinic';
  if (getRoadClass(fclass)) return 'street';
  return PLACE_CATEGORY_PATTERNS.find(([pattern]) => pattern.test(fclass))?.[1] ?? 'other';
}
