import { getRoadClass, readGeofabrikLayer, type MapPlace } from '@wantaem/backend';
import { calculateDistanceKm } from '@wantaem/domain';
import type { Feature, Geometry } from 'geojson';
import { toPolygon } from './sample/geometry.ts';
import { IRIRIKI } from './sample/terrain.ts';
import {
  createFeature,
  createLabelLayers,
  createRoadFeature,
  type TileLayers,
} from './tile-layers.ts';

const PARK_CLASSES = /^(park|forest|grass|cemetery|recreation_ground|pitch|golf_course|stadium)$/;
/** Buildings are drawn only this near a town: the whole country's are slow to cut into tiles. */
const TOWN_RADIUS_KM = 6;

export function readExtractLayers(archive: Uint8Array, places: readonly MapPlace[]): TileLayers {
  const towns = places.filter(({ category }) => category === 'town');

  function isInTown({ bbox }: Geometry): boolean {
    if (!bbox) return false;
    const [lng, lat] = bbox;
    return towns.some((town) => calculateDistanceKm(town, { lat, lng }) < TOWN_RADIUS_KM);
  }

  function readFeatures(layerName: string, classPattern = /./, properties = {}): Feature[] {
    return readGeofabrikLayer(archive, layerName)
      .filter(({ fclass }) => classPattern.test(fclass))
      .map(({ geometry }) => createFeature(geometry, properties));
  }

  return {
    // The extract has no outline of Iririki, which lies in view of the town centre.
    land: [...readFeatures('places_a', /^island$/), createFeature(toPolygon(IRIRIKI))],
    landuse: [
      ...readFeatures('landuse_a', PARK_CLASSES, { class: 'park' }),
      ...readFeatures('pois_a', PARK_CLASSES, { class: 'park' }),
      ...readFeatures('transport_a', /^airport$/, { class: 'airport' }),
    ],
    water: readFeatures('water_a', /^(water|riverbank|reservoir)$/),
    waterway: readFeatures('waterways'),
    // The extract has no runways.
    aeroway: [],
    building: readGeofabrikLayer(archive, 'buildings_a', isInTown).map(({ geometry }) =>
      createFeature(geometry),
    ),
    road: readGeofabrikLayer(archive, 'roads').flatMap(({ fclass, geometry, name }) => {
      const roadClass = getRoadClass(fclass);
      return roadClass ? createRoadFeature(geometry, roadClass, name) : [];
    }),
    ...createLabelLayers(places),
  };
}
