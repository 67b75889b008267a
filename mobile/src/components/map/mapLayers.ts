import type {
  ExpressionSpecification,
  LayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Colors } from '../../theme';

/** The id of the style's vector source, whose tiles follow the Mapbox Streets v8 schema. */
export const STREETS_SOURCE = 'streets';

/** Bottom to top. */
export const ROUTE_LINES = [
  { id: 'route-casing', color: 'surface', width: 7.5 },
  { id: 'route-line', color: 'accent', width: 4.5 },
] as const;

const PARK_CLASSES = ['park', 'grass', 'pitch', 'cemetery', 'wood'];
const MAJOR_ROAD_CLASSES = ['motorway', 'trunk', 'primary', 'secondary'];

/** `widths` are in pixels at zoom 11, 14.5 and 18. */
const ROAD_LINES = [
  {
    id: 'lane',
    classes: ['service', 'track', 'pedestrian'],
    color: 'minorRoad',
    minzoom: 12,
    widths: [0.3, 1.6, 9],
  },
  {
    id: 'street',
    classes: ['street', 'street_limited'],
    color: 'minorRoad',
    minzoom: 10,
    widths: [0.5, 2.8, 16],
  },
  {
    id: 'tertiary',
    classes: ['tertiary', 'tertiary_link'],
    color: 'majorRoad',
    minzoom: 8,
    widths: [1, 4, 22],
  },
  {
    id: 'major',
    classes: MAJOR_ROAD_CLASSES.flatMap((name) => [name, `${name}_link`]),
    color: 'majorRoad',
    minzoom: 7,
    widths: [1.4, 6, 30],
  },
] as const;

function selectLayer(
  id: string,
  sourceLayer = id,
): { id: string; source: string; 'source-layer': string } {
  return { id, source: STREETS_SOURCE, 'source-layer': sourceLayer };
}

function matchClasses(classes: readonly string[]): ExpressionSpecification {
  return ['in', ['get', 'class'], ['literal', classes]];
}

function scaleWithZoom([far, middle, close]: readonly [
  number,
  number,
  number,
]): ExpressionSpecification {
  return ['interpolate', ['exponential', 1.6], ['zoom'], 11, far, 14.5, middle, 18, close];
}

function createLabelLayers(colors: Colors, fontStack: string[]): SymbolLayerSpecification[] {
  const paint = {
    'text-color': colors.textSecondary,
    'text-halo-color': colors.map.land,
    'text-halo-width': 1.2,
  };
  const layout = {
    'text-field': '{name}',
    'text-font': fontStack,
    'text-size': 11,
    'text-max-width': 8,
  };
  return [
    {
      ...selectLayer('road-label', 'road'),
      type: 'symbol',
      minzoom: 15.2,
      paint,
      layout: { ...layout, 'text-size': 10, 'symbol-placement': 'line' },
    },
    {
      ...selectLayer('poi_label'),
      type: 'symbol',
      minzoom: 15.5,
      paint,
      layout: { ...layout, 'text-padding': 14 },
    },
    {
      ...selectLayer('place_label'),
      type: 'symbol',
      filter: matchClasses(['settlement', 'settlement_subdivision']),
      maxzoom: 15.5,
      paint,
      layout: { ...layout, 'text-padding': 16, 'symbol-sort-key': ['get', 'symbolrank'] },
    },
  ];
}

/** Everything that both maps draw above the land. */
export function createMapLayers(colors: Colors, fontStack: string[]): LayerSpecification[] {
  const { park, water, building, minorRoad } = colors.map;
  return [
    {
      ...selectLayer('park', 'landuse'),
      type: 'fill',
      filter: matchClasses(PARK_CLASSES),
      paint: { 'fill-color': park },
    },
    {
      ...selectLayer('airport', 'landuse'),
      type: 'fill',
      filter: matchClasses(['airport']),
      paint: { 'fill-color': building },
    },
    { ...selectLayer('water'), type: 'fill', paint: { 'fill-color': water } },
    {
      ...selectLayer('waterway'),
      type: 'line',
      minzoom: 10,
      paint: { 'line-color': water, 'line-width': scaleWithZoom([0.8, 3, 14]) },
    },
    {
      ...selectLayer('runway', 'aeroway'),
      type: 'line',
      filter: ['all', ['==', ['get', 'type'], 'runway'], ['==', ['geometry-type'], 'LineString']],
      minzoom: 9,
      paint: { 'line-color': minorRoad, 'line-width': scaleWithZoom([1.5, 14, 150]) },
    },
    { ...selectLayer('building'), type: 'fill', minzoom: 13, paint: { 'fill-color': building } },
    ...ROAD_LINES.map(({ id, classes, color, minzoom, widths }): LayerSpecification => ({
      ...selectLayer(id, 'road'),
      type: 'line',
      filter: matchClasses(classes),
      minzoom,
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: { 'line-color': colors.map[color], 'line-width': scaleWithZoom(widths) },
    })),
    ...createLabelLayers(colors, fontStack),
  ];
}
