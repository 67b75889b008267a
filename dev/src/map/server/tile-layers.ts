import type { MapPlace, RoadClass } from '@wantaem/backend';
import type { Feature, Geometry } from 'geojson';

/** The layers of Mapbox Streets v8 that the app's style draws, and `land`. */
export type TileLayers = Record<
  | 'land'
  | 'landuse'
  | 'water'
  | 'waterway'
  | 'aeroway'
  | 'building'
  | 'road'
  | 'place_label'
  | 'poi_label',
  Feature[]
>;

const LABEL_RANKS: Partial<Record<MapPlace['category'], number>> = {
  town: 1,
  village: 2,
  hamlet: 3,
};

export function createFeature(geometry: Geometry, properties: Feature['properties'] = {}): Feature {
  return { type: 'Feature', geometry, properties };
}

export function createRoadFeature(geometry: Geometry, roadClass: RoadClass, name = ''): Feature {
  return createFeature(geometry, {
    class: roadClass === 'residential' ? 'street' : roadClass,
    name,
  });
}

export function createLabelLayers(
  places: readonly MapPlace[],
): Pick<TileLayers, 'place_label' | 'poi_label'> {
  const labels: Pick<TileLayers, 'place_label' | 'poi_label'> = { place_label: [], poi_label: [] };
  for (const { name, category, lng, lat } of places) {
    const point: Geometry = { type: 'Point', coordinates: [lng, lat] };
    const symbolrank = LABEL_RANKS[category];
    if (symbolrank) {
      labels.place_label.push(createFeature(point, { name, class: 'settlement', symbolrank }));
    } else if (category !== 'street') labels.poi_label.push(createFeature(point, { name }));
  }
  return labels;
}
