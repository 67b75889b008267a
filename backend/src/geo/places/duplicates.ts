import { calculateDistanceKm, normalizeSearchText } from '@wantaem/domain';
import type { MapPlace } from '../map-data.ts';
import { getProminence, getRadiusKm } from './place-categories.ts';

type NamedPlace = Pick<MapPlace, 'name' | 'category' | 'lat' | 'lng'>;

function isSameSite(first: NamedPlace, second: NamedPlace): boolean {
  const radiusKm = Math.max(getRadiusKm(first), getRadiusKm(second));
  return calculateDistanceKm(first, second) < radiusKm;
}

/** Drops each place that follows a namesake at the same site, unless `isProtected` keeps it. */
function dropLaterNamesakes<Item extends NamedPlace>(
  places: readonly Item[],
  isProtected?: (place: Item) => boolean,
): Item[] {
  const placesByName = new Map<string, Item[]>();
  for (const place of places) {
    const name = normalizeSearchText(place.name);
    const namesakes = placesByName.get(name) ?? [];
    if (isProtected?.(place) || !namesakes.some((other) => isSameSite(place, other))) {
      placesByName.set(name, [...namesakes, place]);
    }
  }
  return [...placesByName.values()].flat();
}

/** One place is often mapped as both a point and a polygon, and one street as many ways. */
export function mergeDuplicates(places: readonly MapPlace[]): MapPlace[] {
  return dropLaterNamesakes(
    places.toSorted((first, second) => getProminence(second) - getProminence(first)),
  );
}

/** A curated place takes precedence over an imported one of the same name nearby. */
export function removeOverriddenPlaces<Item extends NamedPlace & { isCurated: boolean }>(
  places: readonly Item[],
): Item[] {
  return dropLaterNamesakes(
    places.toSorted((first, second) => Number(second.isCurated) - Number(first.isCurated)),
    (place) => place.isCurated,
  );
}
