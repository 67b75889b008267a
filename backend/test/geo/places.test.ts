import { formatCoordinates, type Coordinates, type Place } from '@wantaem/domain';
import { beforeAll, describe, expect, it } from 'vitest';
import { Database, storeMap } from '../../src/index.ts';
import { createCustomer, createOperator, type Customer, type Operator } from '../support/actors.ts';
import {
  AIRPORT,
  CENTRAL_MARKET,
  createPlace,
  createPoint,
  LUGANVILLE,
  TEST_MAP,
} from '../support/test-map.ts';
import { useTestServer } from '../support/test-server.ts';

const PLACES = [
  ...TEST_MAP.places,
  createPlace('Bauerfield International Airport', 'airport', createPoint(0.4, 4.9)),
  createPlace('Seaside Market', 'market', createPoint(0.6, -0.3)),
  createPlace('Jill’s Café', 'cafe', createPoint(0, 0.4)),
  createPlace('Coffee Tree', 'cafe', createPoint(0, 0.2)),
  createPlace('Vila Central Hospital', 'hospital', createPoint(0.8, -0.3)),
  createPlace("École Jeanne d'Arc", 'school', createPoint(0.3, 0.6)),
  createPlace('Tana Ruset', 'store', createPoint(0, 1.3)),
  createPlace('Aid Post', 'clinic', createPoint(-4, 5), { locality: 'Mele' }),
  createPlace('Aid Post', 'clinic', createPoint(-2, -4), { locality: 'Pango' }),
  createPlace('Luganville Store', 'store', createPoint(1, 1)),
  createPlace('Luganville', 'town', createPoint(0, 1, LUGANVILLE), {
    locality: null,
    island: 'Espiritu Santo',
  }),
];

const server = useTestServer();
let customer: Customer;
let operator: Operator;

function importMap() {
  return storeMap(server.app.get(Database), { ...TEST_MAP, places: PLACES });
}

async function searchPlaces(q: string, near: Coordinates = CENTRAL_MARKET): Promise<Place[]> {
  const query = new URLSearchParams({ q, near: formatCoordinates(near) });
  return (await customer.get(`/places?${query}`)).items;
}

async function searchNames(q: string, near?: Coordinates) {
  return (await searchPlaces(q, near)).map(({ name }) => name);
}

beforeAll(async () => {
  [customer, operator] = await Promise.all([createCustomer(server), createOperator(server)]);
  await importMap();
});

describe('GET /places', () => {
  it.each([
    ['  JILLS  cafe ', 'Jill’s Café'],
    ["jill's", 'Jill’s Café'],
    ['ecole darc', "École Jeanne d'Arc"],
    ['market cent', 'Port Vila Central Market'],
    ['hosptial', 'Vila Central Hospital'],
    ['aiport', 'Bauerfield International Airport'],
    ['eapot', 'Bauerfield International Airport'],
    ['aéroport', 'Bauerfield International Airport'],
    ['机场', 'Bauerfield International Airport'],
    ['luganville airport', 'Santo-Pekoa International Airport'],
    ['luganville', 'Luganville'],
  ])('ranks first for %j: %s', async (q, expectedName) => {
    expect((await searchNames(q))[0]).toBe(expectedName);
  });

  it('ranks a match in the name above a match in the category', async () => {
    expect(await searchNames('cafe')).toEqual(['Jill’s Café', 'Coffee Tree']);
  });

  it('ranks equal matches by distance from near', async () => {
    expect(await searchNames('market')).toEqual([
      'Port Vila Central Market',
      'Seaside Market',
      'Luganville Market',
    ]);
    expect((await searchNames('market', LUGANVILLE))[0]).toBe('Luganville Market');
  });

  it('returns the terminal in place of the imported airport', async () => {
    expect(await searchPlaces('bauerfield')).toEqual([
      {
        id: expect.any(String),
        name: 'Bauerfield International Airport',
        locality: 'Port Vila',
        island: 'Efate',
        lat: AIRPORT.lat,
        lng: AIRPORT.lng,
      },
    ]);
  });

  it('suggests varied well-known places for an empty q', async () => {
    expect((await searchNames('')).slice(0, 3)).toEqual([
      'Bauerfield International Airport',
      'Port Vila Central Market',
      'Vila Central Hospital',
    ]);
  });

  it.each(['%', "'; --", '🙂', 'constructor', 'zzzzzz'])('finds nothing for %j', async (q) => {
    expect(await searchNames(q)).toEqual([]);
  });

  it('paginates in rank order', async () => {
    const first = await customer.get('/places?q=market&limit=2');
    const second = await customer.get(`/places?q=market&limit=2&cursor=${first.nextCursor}`);
    expect([...first.items, ...second.items]).toEqual(await searchPlaces('market'));
    expect(second.nextCursor).toBeNull();
  });
});

describe('GET /places/reverse', () => {
  it('returns the nearest landmark with its locality', async () => {
    const place = await customer.get(
      `/places/reverse?location=${formatCoordinates(createPoint(-2, -3.5))}`,
    );
    expect(place).toMatchObject({ name: 'Aid Post', locality: 'Pango', island: 'Efate' });
  });

  it('returns 404 outside Vanuatu', async () => {
    await expect(customer.get('/places/reverse?location=-33.87,151.21')).rejects.toMatchObject({
      code: 'NOT_FOUND',
    });
  });
});

describe('operator places', () => {
  it('overrides only the namesake nearby, also after a new import', async () => {
    const place = await operator.post('/operator/places', {
      name: 'AID POST',
      ...createPoint(-4, 5.1),
    });
    await importMap();
    expect(await searchPlaces('aid post')).toEqual([
      place,
      expect.objectContaining({ locality: 'Pango' }),
    ]);
  });

  it('keeps the correction of an imported place after a new import', async () => {
    const [{ id }] = await searchPlaces('tana');
    const place = await operator.patch(`/operator/places/${id}`, {
      name: 'Tana Russet Plaza',
      ...createPoint(0, 2),
    });
    expect(await searchPlaces('tana')).toEqual([place]);
    await importMap();
    expect(await searchPlaces('tana')).toEqual([place]);
  });

  it('refuses a position outside Vanuatu and changes nothing', async () => {
    const [place] = await searchPlaces('coffee tree');
    await expect(
      operator.patch(`/operator/places/${place.id}`, { lat: 17.74 }),
    ).rejects.toMatchObject({ code: 'VALIDATION_FAILED' });
    expect(await searchPlaces('coffee tree')).toEqual([place]);
  });

  it('returns 404 for an unknown id', async () => {
    await expect(operator.patch(`/operator/places/${customer.id}`, {})).rejects.toMatchObject({
      code: 'NOT_FOUND',
    });
  });
});
