import { zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { parseGeofabrikExtract } from '../../src/index.ts';
import { createPoint, createRoad, parsePath } from '../support/test-map.ts';
import { createGeofabrikArchive } from './geofabrik-archive.ts';

const archive = createGeofabrikArchive({
  roads: [
    ['primary', 'Lini Highway', '0,0 0,1 0,2'],
    ['primary', 'Lini Highway', '0,2 0,3', 'F'],
    ['track_grade2', '', '0,3 1,3', 'T'],
    ['footway', 'Seafront Walk', '0,0 -1,0'],
    ['unclassified', '', '50,0 51,0'],
  ],
  places: [
    ['national_capital', 'Port Vila', '0,0'],
    ['village', 'Mele', '-5,6'],
  ],
  places_a: [['island', 'Efate', '-9,-9 -9,30 9,30 9,-9 -9,-9']],
  pois: [
    ['museum', 'Musée  National', '1,1'],
    ['clinic', 'Aid Post', '-5,5.5'],
    ['clinic', 'Aid Post', '0,28'],
    ['bench', '', '2,2'],
  ],
  pois_a: [
    ['museum', 'Musee national', '1,1 1,1.1 1.1,1.1 1.1,1 1,1'],
    ['stadium', 'Korman Stadium', '2,0 2,2 4,2 4,0 2,0'],
  ],
  transport: [['ferry_terminal', 'Main Wharf', '-9.1,0']],
});

describe('parseGeofabrikExtract', () => {
  const { roads, places } = parseGeofabrikExtract(archive);

  it('keeps drivable roads, in their direction of travel, with their island', () => {
    expect(roads).toEqual([
      createRoad(parsePath('0,0 0,1 0,2'), { roadClass: 'primary' }),
      createRoad(parsePath('0,2 0,3'), { roadClass: 'primary', isOneWay: true }),
      createRoad(parsePath('1,3 0,3'), { roadClass: 'track', isOneWay: true }),
      createRoad(parsePath('50,0 51,0'), { island: null }),
    ]);
  });

  it('lists each named place once, with its locality and island', () => {
    const rows = places.map(({ name, category, locality, island }) => [
      name,
      category,
      locality,
      island,
    ]);
    expect(rows.sort()).toEqual([
      ['Aid Post', 'clinic', null, 'Efate'],
      ['Aid Post', 'clinic', 'Mele', 'Efate'],
      ['Korman Stadium', 'stadium', 'Port Vila', 'Efate'],
      ['Lini Highway', 'street', 'Port Vila', 'Efate'],
      ['Main Wharf', 'wharf', 'Port Vila', 'Efate'],
      ['Mele', 'village', null, 'Efate'],
      ['Musée National', 'museum', 'Port Vila', 'Efate'],
      ['Port Vila', 'town', null, 'Efate'],
    ]);
  });

  it('locates an area at its centre', () => {
    const { lat, lng } = createPoint(3, 1);
    expect(places.find(({ name }) => name === 'Korman Stadium')).toMatchObject({
      lat: expect.closeTo(lat, 5),
      lng: expect.closeTo(lng, 5),
    });
  });

  it.each([
    ['a web page', Buffer.from('<html>Not found</html>'), 'not a complete ZIP archive'],
    ['a truncated download', archive.slice(0, 500), 'not a complete ZIP archive'],
    ['another archive', zipSync({ README: Buffer.from('') }), 'lacks gis_osm_roads_free_1.shp'],
  ])('names the cause when given %s', (_, file, message) => {
    expect(() => parseGeofabrikExtract(file)).toThrow(message);
  });
});
