import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { LngLat } from '../map-data.ts';
import { calculateBounds, type LayerFeature } from './geofabrik-layers.ts';

/** The point itself, then about 200 m each way, because wharves lie outside the outline. */
const PROBE_OFFSETS: LngLat[] = [
  [0, 0],
  [0.002, 0],
  [-0.002, 0],
  [0, 0.002],
  [0, -0.002],
];

export type IslandLocator = (point: LngLat) => string | null;

export function createIslandLocator(placeAreas: readonly LayerFeature[]): IslandLocator {
  const islands = placeAreas.flatMap((feature) => {
    const { fclass, name, geometry } = feature;
    const isArea = geometry.type === 'Polygon' || geometry.type === 'MultiPolygon';
    if (fclass !== 'island' || !isArea) return [];
    return { name, outline: { ...geometry, bbox: calculateBounds(feature) } };
  });

  return ([lng, lat]) => {
    for (const [lngOffset, latOffset] of PROBE_OFFSETS) {
      const probe = [lng + lngOffset, lat + latOffset];
      const island = islands.find(({ outline }) => booleanPointInPolygon(probe, outline));
      if (island) return island.name || null;
    }
    return null;
  };
}
