import type { MapData, MapPlace } from '@wantaem/backend';
import {
  createFeature,
  createLabelLayers,
  createRoadFeature,
  type TileLayers,
} from '../tile-layers.ts';
import { generateBuildings } from './buildings.ts';
import { DISTRICTS, findDistrict } from './districts.ts';
import { resamplePath, toLineString, toLngLat, toPolygon, type Point } from './geometry.ts';
import { LANDMARKS } from './landmarks.ts';
import { MAIN_ROADS } from './main-roads.ts';
import { PointGrid } from './point-grid.ts';
import { growSideStreets } from './side-streets.ts';
import { StreetNetwork } from './street-network.ts';
import { AIRFIELD, BARRIERS, LAND, PARKS, RIVERS, RUNWAY } from './terrain.ts';

const BARRIER_SPACING = 12;
const TOWN_ISLANDS: Record<string, string> = {
  'Port Vila': 'Efate',
  Luganville: 'Espiritu Santo',
  Lenakel: 'Tanna',
};

function createPlace(point: Point, details: Omit<MapPlace, 'sourceId' | 'lat' | 'lng'>): MapPlace {
  const [lng, lat] = toLngLat(point);
  return { sourceId: `sample/${details.name}`, lat, lng, ...details };
}

function listPlaces(): MapPlace[] {
  const districts = DISTRICTS.map(({ name, ...center }) => {
    const island = TOWN_ISLANDS[name];
    return island
      ? createPlace(center, { name, category: 'town', locality: null, island })
      : createPlace(center, { name, category: 'village', locality: 'Port Vila', island: 'Efate' });
  });
  const landmarks = Object.entries(LANDMARKS).flatMap(([island, rows]) =>
    rows.map(([name, category, x, y, locality = findDistrict({ x, y }).name]) =>
      createPlace({ x, y }, { name, category, locality, island }),
    ),
  );
  return [...districts, ...landmarks];
}

/** An impression of Port Vila. Its side streets and buildings are generated, not surveyed. */
export function createSampleMap(): { mapData: MapData; layers: TileLayers } {
  const barriers = new PointGrid().addPoints(
    BARRIERS.flatMap((line) => resamplePath(line, BARRIER_SPACING)),
  );
  const network = new StreetNetwork();
  for (const road of MAIN_ROADS) network.addMainRoad(...road);
  growSideStreets(network, barriers);

  const places = listPlaces();
  const roads = network.streets.map(({ roadClass, vertices }) => ({
    roadClass,
    isOneWay: false,
    // Every generated street is connected, so no island has fragments to discard.
    island: null,
    coordinates: vertices.map(toLngLat),
  }));

  return {
    mapData: { roads, places },
    layers: {
      land: LAND.map((ring) => createFeature(toPolygon(ring))),
      landuse: [
        ...PARKS.map((ring) => createFeature(toPolygon(ring), { class: 'park' })),
        createFeature(toPolygon(AIRFIELD), { class: 'airport' }),
      ],
      water: [],
      waterway: RIVERS.map((path) => createFeature(toLineString(path))),
      aeroway: [createFeature(toLineString(RUNWAY), { type: 'runway' })],
      building: generateBuildings(network, barriers).map((ring) => createFeature(toPolygon(ring))),
      road: network.streets.map(({ vertices, roadClass, name }) =>
        createRoadFeature(toLineString(vertices), roadClass, name),
      ),
      ...createLabelLayers(places),
    },
  };
}
