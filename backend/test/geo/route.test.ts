import { formatCoordinates, type Coordinates } from '@wantaem/domain';
import { beforeAll, describe, expect, it } from 'vitest';
import { Database, storeMap, type MapData } from '../../src/index.ts';
import { createCustomer, type Customer } from '../support/actors.ts';
import {
  AIRPORT,
  CENTRAL_MARKET,
  createPlace,
  createRoad,
  LUGANVILLE,
  TEST_MAP,
} from '../support/test-map.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();
let customer: Customer;

function getRoute(from: Coordinates, to: Coordinates) {
  return customer.get(`/route?from=${formatCoordinates(from)}&to=${formatCoordinates(to)}`);
}

function importMap(map: MapData) {
  return storeMap(server.app.get(Database), map);
}

beforeAll(async () => {
  customer = await createCustomer(server);
});

describe('GET /route', () => {
  it('returns the distance, minutes and polyline', async () => {
    expect(await getRoute(CENTRAL_MARKET, AIRPORT)).toEqual({
      distanceKm: 5,
      minutes: 12,
      polyline: expect.any(String),
    });
  });

  it.each([LUGANVILLE, { lat: 90, lng: -180 }])('returns 422 NO_ROUTE to $lat,$lng', async (to) => {
    await expect(getRoute(CENTRAL_MARKET, to)).rejects.toMatchObject({
      statusCode: 422,
      code: 'NO_ROUTE',
    });
  });

  it('names an invalid parameter', async () => {
    await expect(customer.get('/route?from=market&to=-17.7,168.3')).rejects.toMatchObject({
      details: { fields: [{ path: 'from' }] },
    });
  });
});

describe('storeMap', () => {
  const roads = [createRoad([CENTRAL_MARKET, AIRPORT])];

  it.each([
    ['has no roads', { roads: [], places: [] }],
    ['fails after its roads', { roads, places: [createPlace('\0', 'other', AIRPORT)] }],
  ])('keeps the previous map when an import %s', async (_, map) => {
    const readTables = () =>
      Promise.all(
        ['road_segments', 'places', 'map_revisions'].map((table) =>
          server.queryRows(`TABLE ${table} ORDER BY 1`),
        ),
      );
    const previousTables = await readTables();
    await expect(importMap(map)).rejects.toThrow();
    expect(await readTables()).toEqual(previousTables);
  });

  it('applies concurrent imports one after the other', async () => {
    await Promise.all([importMap(TEST_MAP), importMap(TEST_MAP)]);
    expect((await customer.get('/places?q=market')).items).toHaveLength(2);
  });

  it('replaces the map of a running instance', async () => {
    await importMap({ roads, places: [] });
    expect((await customer.get('/places?q=market')).items).toEqual([]);
    await expect.poll(() => getRoute(CENTRAL_MARKET, AIRPORT)).toMatchObject({ distanceKm: 4.3 });
  });
});
