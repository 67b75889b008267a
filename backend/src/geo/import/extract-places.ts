import { calculateDistanceKm, normalizeSearchText } from '@wantaem/domain';
import { findMinimum } from '../find-minimum.ts';
import { toCoordinates, type LngLat, type MapPlace } from '../map-data.ts';
import { mergeDuplicates } from '../places/duplicates.ts';
import { getRadiusKm, isSettlement } from '../places/place-categories.ts';
import { calculateBounds, type LayerFeature } from './geofabrik-layers.ts';
import type { IslandLocator } from './islands.ts';
import { getPlaceCategory } from './osm-classes.ts';

/** Their centres are not destinations, and may lie in the sea. */
const EXCLUDED_CLASSES = new Set(['island', 'region', 'county']);
/** A settlement is the locality of places within this multiple of its radius. */
const MAX_LOCALITY_RADII = 3;

function findCenter(feature: LayerFeature): LngLat {
  const { type, coordinates } = feature.geometry;
  const middleVertex = type === 'LineString' && coordinates[Math.floor(coordinates.length / 2)];
  const [west, south, east, north] = calculateBounds(feature);
  const [lng, lat] = middleVertex || [(west + east) / 2, (south + north) / 2];
  return [Number(lng.toFixed(6)), Number(lat.toFixed(6))];
}

function findLocality(place: MapPlace, settlements: readonly MapPlace[]): string | null {
  const settlement = findMinimum(
    settlements.filter(({ island }) => island === place.island),
    (candidate) => calculateDistanceKm(place, candidate) / getRadiusKm(candidate),
    MAX_LOCALITY_RADII,
  );
  return settlement && settlement !== place ? settlement.name : null;
}

export function extractPlaces(
  features: readonly LayerFeature[],
  locateIsland: IslandLocator,
): MapPlace[] {
  const places = mergeDuplicates(
    features
      .filter(({ name, fclass }) => normalizeSearchText(name) && !EXCLUDED_CLASSES.has(fclass))
      .map((feature) => {
        const center = findCenter(feature);
        return {
          // OpenStreetMap numbers its nodes and its ways separately.
          sourceId: `${feature.geometry.type === 'Point' ? 'node' : 'way'}/${feature.osm_id}`,
          name: feature.name.replace(/\s+/g, ' '),
          category: getPlaceCategory(feature.fclass, feature.name),
          locality: null,
          island: locateIsland(center),
          ...toCoordinates(center),
        };
      }),
  );
  const settlements = places.filter(isSettlement);
  return places.map((place) => ({ ...place, locality: findLocality(place, settlements) }));
}
