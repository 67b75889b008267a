import { getRoadClass, readGeofabrikLayer, type MapPlace } from '@wantaem/backend';
import type { Feature } from 'geojson';
import {
  createFeature,
  createLabelLayers,
  createRoadFeature,
  type TileLayers,
} from './tile-layers.ts';

const PARK_CLASSES = /^(park|forest|grass|cemetery|recreation_ground|pitch|golf_course|stadium)$/;

export function readExtractLayers(archive: Uint8Array, places: readonly MapPlace[]): TileLayers {
  function readFeatures(layerName: string, classPattern = /./, properties = {}): Feature[] {
    return readGeofabrikLayer(archive, layerName)
      .filter(({ fclass }) => classPattern.test(fclass))
      .map(({ geometry }) => createFeature(geometry, properties));
  }

  return {
    land: readFeatures('places_a', /^island$/),
    landuse: [
      ...readFeatures('landuse_a', PARK_CLASSES, { class: 'park' }),
      ...readFeatures('pois_a', PARK_CLASSES, { class: 'park' }),
      ...readFeatures('transport_a', /^airport$/, { class: 'airport' }),
    ],
    water: readFeatures('water_a', /^(water|riverbank|reservoir)$/),
    waterway: readFeatures('waterways'),
    // The extract has no runways.
    aeroway: [],
    building: readFeatures('buildings_a'),
    road: readGeofabrikLayer(archive, 'roads').flatMap(({ fclass, geometry, name }) => {
      const roadClass = getRoadClass(fclass);
      return roadClass ? createRoadFeature(geometry, roadClass, name) : [];
    }),
    ...createLabelLayers(places),
  };
}
