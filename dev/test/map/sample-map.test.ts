import polylineCodec from '@googlemaps/polyline-codec';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { calculateDistanceKm, PORT_VILA } from '@wantaem/domain';
import type { Polygon } from 'geojson';
import { describe, expect, it } from 'vitest';
import { buildRoutableSegments } from '../../../backend/src/geo/import/road-segments.ts';
import { Router } from '../../../backend/src/geo/routing/router.ts';
import { AIRPORT } from '../../../backend/test/support/test-map.ts';
import { createSampleMap } from '../../src/map/server/sample/sample-map.ts';

describe('sample map', () => {
  const { mapData, layers } = createSampleMap();
  const router = new Router(buildRoutableSegments(mapData.roads));

  function isAtSea(position: number[]) {
    return !layers.land.some(({ geometry }) =>
      booleanPointInPolygon(position, geometry as Polygon),
    );
  }

  it('is the same on every run', () => {
    expect(JSON.stringify(createSampleMap().mapData)).toBe(JSON.stringify(mapData));
  });

  it('is about as far from the market to the airport as the real town', () => {
    expect(router.measureRoute(PORT_VILA, AIRPORT)?.distanceKm).toBeCloseTo(5.5, 0);
  });

  it('has a route from town to every place on the mainland of Efate, and to no other', () => {
    const mismatches = mapData.places.filter((place) => {
      const isOnMainland =
        place.island === 'Efate' && !/^(Ifira|Iririki( Island.*)?)$/.test(place.name);
      return isOnMainland !== (router.measureRoute(PORT_VILA, place) !== null);
    });
    expect(mismatches).toEqual([]);
  });

  it('has a road up to the market and to the airport terminal', () => {
    const path = polylineCodec
      .decode(router.findRoute(PORT_VILA, AIRPORT)?.polyline ?? '')
      .map(([lat, lng]) => ({ lat, lng }));
    expect(calculateDistanceKm(path[0], PORT_VILA)).toBeLessThan(0.015);
    expect(calculateDistanceKm(path[path.length - 1], AIRPORT)).toBeLessThan(0.015);
  });

  it('has every place on land', () => {
    expect(mapData.places.filter(({ lng, lat }) => isAtSea([lng, lat]))).toEqual([]);
  });

  it('has every building on land', () => {
    const corners = layers.building.map(({ geometry }) => (geometry as Polygon).coordinates[0][0]);
    expect(corners.length).toBeGreaterThan(5000);
    expect(corners.filter(isAtSea)).toEqual([]);
  });

  it('has every road on land, apart from the bridge over the lagoon', () => {
    const roadsAtSea = layers.road.filter((_, index) =>
      mapData.roads[index].coordinates.some(isAtSea),
    );
    expect(roadsAtSea.map(({ properties }) => properties?.name)).toEqual(['Erakor Road']);
  });
});
