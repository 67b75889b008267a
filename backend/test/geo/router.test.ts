import polylineCodec from '@googlemaps/polyline-codec';
import { calculateDistanceKm, roundHalfUp } from '@wantaem/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildRoutableSegments } from '../../src/geo/import/road-segments.ts';
import type { MapRoad } from '../../src/geo/map-data.ts';
import { Router } from '../../src/geo/routing/router.ts';
import {
  AIRPORT,
  CENTRAL_MARKET,
  createPoint,
  createRoad,
  LUGANVILLE,
  parsePath,
  TEST_MAP,
} from '../support/test-map.ts';

function createRouter(...roads: MapRoad[]) {
  return new Router(buildRoutableSegments(roads));
}

function parseRoad(path: string, overrides?: Partial<MapRoad>) {
  return createRoad(parsePath(path), overrides);
}

describe('Router', () => {
  it('measures 5 km and 12 minutes from the market to the airport on the test map', () => {
    const router = createRouter(...TEST_MAP.roads);
    expect(router.measureRoute(CENTRAL_MARKET, AIRPORT)).toEqual({ distanceKm: 5, minutes: 12 });
  });

  it('routes within each island and never between them', () => {
    const router = createRouter(...TEST_MAP.roads);
    expect(router.measureRoute(LUGANVILLE, createPoint(1, 0, LUGANVILLE))?.distanceKm).toBe(1);
    expect(router.measureRoute(CENTRAL_MARKET, LUGANVILLE)).toBeNull();
  });

  it('returns null for an islet that lies within snapping distance of the mainland', () => {
    const router = createRouter(
      parseRoad('0,0 5,0'),
      parseRoad('0,0.6 0.2,0.6', { island: 'Ifira' }),
    );
    expect(router.measureRoute(createPoint(5, 0), createPoint(0, 0.6))).toBeNull();
  });

  it('returns null before any import', () => {
    expect(new Router([]).findRoute(CENTRAL_MARKET, AIRPORT)).toBeNull();
  });

  it('joins roads at a shared interior vertex and snaps between junctions', () => {
    const router = createRouter(parseRoad('-2,0 -1,0 0,0 2,0'), parseRoad('0,3 0,2 0,1 0,0 0,-1'));
    const route = router.findRoute(createPoint(-1, 0.1), createPoint(0.1, 2));
    expect(route).toEqual({
      distanceKm: 3,
      minutes: 7,
      polyline: polylineCodec.encode([
        createPoint(-1, 0),
        createPoint(0, 0),
        createPoint(0, 1),
        createPoint(0, 2),
      ]),
    });
  });

  it('drives round a one-way loop to reach a point behind the origin', () => {
    const router = createRouter(parseRoad('0,0 1,0 2,0 2,1 0,1 0,0', { isOneWay: true }));
    expect(router.measureRoute(createPoint(1, 0), createPoint(2, 0))?.distanceKm).toBe(1);
    expect(router.measureRoute(createPoint(2, 0), createPoint(1, 0))?.distanceKm).toBe(5);
  });

  it.each([
    ['an unconnected fragment', parseRoad('3,0.5 3.2,0.5')],
    ['a one-way dead end', parseRoad('3,0 3,0.5', { isOneWay: true })],
    ['a pier outside the island outline', parseRoad('3,0.5 3.2,0.5', { island: null })],
  ])('does not snap to %s', (_, road) => {
    const router = createRouter(parseRoad('0,0 3,0'), road);
    expect(router.measureRoute(createPoint(3, 0.5), createPoint(0, 0))?.distanceKm).toBe(3);
  });

  it('snaps up to 2 km from a road', () => {
    const router = createRouter(parseRoad('0,0 3,0'));
    expect(router.measureRoute(createPoint(0, 0), createPoint(4.95, 0))?.distanceKm).toBe(3);
    expect(router.measureRoute(createPoint(0, 0), createPoint(3, 2.05))).toBeNull();
  });

  it('takes the shortest route even when a longer one is faster', () => {
    const router = createRouter(
      parseRoad('0,0 3,0', { roadClass: 'service' }),
      parseRoad('0,0 1.5,1 3,0', { roadClass: 'primary' }),
    );
    expect(router.measureRoute(createPoint(0, 0), createPoint(3, 0))).toEqual({
      distanceKm: 3,
      minutes: 12,
    });
  });

  it('reports at least 1 minute', () => {
    const router = createRouter(parseRoad('0,0 3,0'));
    expect(router.measureRoute(CENTRAL_MARKET, CENTRAL_MARKET)).toEqual({
      distanceKm: 0,
      minutes: 1,
    });
  });

  it('agrees with Floyd-Warshall on a one-way ring with random shortcuts', () => {
    const points = Array.from({ length: 10 }, (_, index) =>
      createPoint(3 * Math.cos(index * 0.61), 2 * Math.sin(index * 0.61)),
    );
    const indexes = [...points.keys()];
    const shortcut = fc.record({
      path: fc.shuffledSubarray(indexes, { minLength: 2, maxLength: 3 }),
      isOneWay: fc.boolean(),
    });

    const property = fc.property(fc.array(shortcut, { maxLength: 5 }), (shortcuts) => {
      const roads = [{ path: [...indexes, 0], isOneWay: true }, ...shortcuts];
      const distances = indexes.map((from) => indexes.map((to) => (from === to ? 0 : Infinity)));
      for (const { path, isOneWay } of roads) {
        path.slice(1).forEach((to, index) => {
          const from = path[index];
          distances[from][to] = calculateDistanceKm(points[from], points[to]);
          if (!isOneWay) distances[to][from] = distances[from][to];
        });
      }
      for (const via of indexes) {
        for (const row of distances) {
          for (const to of indexes) row[to] = Math.min(row[to], row[via] + distances[via][to]);
        }
      }

      const router = createRouter(
        ...roads.map(({ path, isOneWay }) =>
          createRoad(
            path.map((index) => points[index]),
            { isOneWay },
          ),
        ),
      );
      expect(
        points.map((from) => points.map((to) => router.measureRoute(from, to)?.distanceKm)),
      ).toEqual(distances.map((row) => row.map((distanceKm) => roundHalfUp(distanceKm, 1))));
      for (const to of points) {
        const expected = points.map((from) => router.measureRoute(from, to));
        expect(points.map(router.createRouteMeter(to))).toEqual(expected);
      }
    });
    fc.assert(property, { seed: 1 });
  });
});
