import type { Coordinates } from '@wantaem/domain';
import type { FeatureCollection } from 'geojson';

export function toLngLat({ lng, lat }: Coordinates): [lng: number, lat: number] {
  return [lng, lat];
}

export function createRouteShape(route: readonly Coordinates[] = []): FeatureCollection {
  const geometry = { type: 'LineString' as const, coordinates: route.map(toLngLat) };
  return {
    type: 'FeatureCollection',
    features: route.length < 2 ? [] : [{ type: 'Feature', properties: {}, geometry }],
  };
}
