import { PORT_VILA, type Coordinates } from '@wantaem/domain';
import type { MapData, MapPlace, MapRoad } from '../../src/geo/map-data.ts';

const KM_PER_DEGREE = 111.195;
const BLOCK_KM = 0.5;

/** A point east and north of `origin`. Multiples of 0.5 km are junctions of the test grid. */
export function createPoint(eastKm: number, northKm: number, origin: Coordinates = PORT_VILA) {
  return {
    lat: origin.lat + northKm / KM_PER_DEGREE,
    lng: origin.lng + eastKm / (KM_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180)),
  };
}

/** Parses "east,north east,north ...", in km from Central Market. */
export function parsePath(path: string) {
  const offsets = path.split(' ').map((pair) => pair.split(',').map(Number));
  return offsets.map(([eastKm, northKm]) => createPoint(eastKm, northKm));
}

export const CENTRAL_MARKET = { ...PORT_VILA, text: 'Central Market' };
/** 5 km and 12 minutes from Central Market. */
export const AIRPORT = { lat: -17.70174, lng: 168.31962, text: 'Bauerfield Airport' };
/** On another island, so no road leads there from Port Vila. */
export const LUGANVILLE = { lat: -15.5133, lng: 167.1767, text: 'Luganville Market' };

export function createRoad(points: Coordinates[], overrides: Partial<MapRoad> = {}): MapRoad {
  return {
    roadClass: 'residential',
    isOneWay: false,
    island: 'Efate',
    coordinates: points.map(({ lng, lat }) => [lng, lat]),
    ...overrides,
  };
}

export function createPlace(
  name: string,
  category: MapPlace['category'],
  { lat, lng }: Coordinates,
  overrides: Partial<MapPlace> = {},
): MapPlace {
  const area = { locality: 'Port Vila', island: 'Efate' };
  return { sourceId: `${name}@${lat},${lng}`, name, category, lat, lng, ...area, ...overrides };
}

function createGrid(origin: Coordinates, radiusKm: number, island: string) {
  const offsets = Array.from(
    { length: (2 * radiusKm) / BLOCK_KM + 1 },
    (_, index) => index * BLOCK_KM - radiusKm,
  );
  return offsets
    .flatMap((fixed) => [
      offsets.map((offset) => createPoint(fixed, offset, origin)),
      offsets.map((offset) => createPoint(offset, fixed, origin)),
    ])
    .map((points) => createRoad(points, { island }));
}

export const TEST_MAP: MapData = {
  roads: [...createGrid(PORT_VILA, 6, 'Efate'), ...createGrid(LUGANVILLE, 1, 'Espiritu Santo')],
  places: [
    createPlace('Port Vila Central Market', 'market', CENTRAL_MARKET),
    createPlace('Luganville Market', 'market', LUGANVILLE, {
      locality: 'Luganville',
      island: 'Espiritu Santo',
    }),
  ],
};
