import { unzipSync, type Unzipped } from 'fflate';
import type { Geometry } from 'geojson';
import { parseDbf, parseShp } from 'shpjs';
import * as z from 'zod';
import type { LngLat } from '../map-data.ts';

const pointSchema = z.tuple([z.number(), z.number()]);
const lineSchema = z.array(pointSchema).min(2);
const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: pointSchema }),
  z.object({ type: z.literal('LineString'), coordinates: lineSchema }),
  z.object({ type: z.literal('MultiLineString'), coordinates: z.array(lineSchema) }),
  z.object({ type: z.literal('Polygon'), coordinates: z.array(lineSchema) }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(z.array(lineSchema)) }),
]);

const featureSchema = z.object({
  osm_id: z.string(),
  fclass: z.string(),
  name: z.string().trim(),
  /** Roads only. B: both directions, F: forward, T: reverse. */
  oneway: z.string().optional(),
  geometry: geometrySchema,
});

export type LayerFeature = z.infer<typeof featureSchema>;

function extractFiles(archive: Uint8Array, namePrefix: string): Unzipped {
  try {
    return unzipSync(archive, { filter: ({ name }) => name.startsWith(namePrefix) });
  } catch (cause) {
    throw new Error('The file is not a complete ZIP archive: expected a *-free.shp.zip', { cause });
  }
}

/** Reads one layer, such as `roads` or `places_a`, of a Geofabrik `*-free.shp.zip`. */
export function readGeofabrikLayer(
  archive: Uint8Array,
  layerName: string,
  isIncluded: (geometry: Geometry) => boolean = () => true,
): LayerFeature[] {
  const baseName = `gis_osm_${layerName}_free_1`;
  const files = extractFiles(archive, baseName);
  const [shapes, attributes, encoding] = ['shp', 'dbf', 'cpg'].map(
    (extension) => files[`${baseName}.${extension}`],
  );
  if (!shapes || !attributes || !encoding) {
    throw new Error(`The archive lacks ${baseName}.shp, .dbf or .cpg`);
  }

  const records = parseDbf(attributes, encoding);
  return parseShp(shapes).flatMap((geometry, index) =>
    geometry && isIncluded(geometry) ? featureSchema.parse({ ...records[index], geometry }) : [],
  );
}

/** The feature's lines or rings. A point is a line of one coordinate. */
export function listLines({ geometry }: LayerFeature): LngLat[][] {
  switch (geometry.type) {
    case 'Point':
      return [[geometry.coordinates]];
    case 'LineString':
      return [geometry.coordinates];
    case 'MultiPolygon':
      return geometry.coordinates.flat();
    default:
      return geometry.coordinates;
  }
}

export function calculateBounds(
  feature: LayerFeature,
): [west: number, south: number, east: number, north: number] {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [lng, lat] of listLines(feature).flat()) {
    [west, east] = [Math.min(west, lng), Math.max(east, lng)];
    [south, north] = [Math.min(south, lat), Math.max(north, lat)];
  }
  return [west, south, east, north];
}
