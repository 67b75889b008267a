import { zipSync } from 'fflate';
import { parsePath } from '../support/test-map.ts';

/** `path` is in the syntax of `parsePath`. Rings run clockwise. */
type TestFeature = [fclass: string, name: string, path: string, oneway?: string];

const LAYER_NAMES = ['places', 'pois', 'pofw', 'transport', 'natural', 'traffic']
  .flatMap((name) => [name, `${name}_a`])
  .concat('roads');
const FIELD_NAMES = ['osm_id', 'fclass', 'name', 'oneway'];
const FIELD_LENGTH = 60;
const SHAPE_TYPES = { point: 1, line: 3, polygon: 5 };

function encodeIntegers(...values: number[]) {
  return Buffer.from(new Int32Array(values).buffer);
}

/** Bounding boxes are left at zero, since the reader ignores them. */
function encodeShapes(features: TestFeature[], shapeType: number) {
  const records = features.flatMap(([, , path], index) => {
    const points = parsePath(path);
    const content = Buffer.concat([
      encodeIntegers(shapeType),
      ...(shapeType === SHAPE_TYPES.point
        ? []
        : [Buffer.alloc(32), encodeIntegers(1, points.length, 0)]),
      Buffer.from(new Float64Array(points.flatMap(({ lng, lat }) => [lng, lat])).buffer),
    ]);
    return [encodeIntegers(index + 1, content.length / 2).swap32(), content];
  });
  const file = Buffer.concat([Buffer.alloc(100), ...records]);
  file.writeInt32BE(9994, 0);
  file.writeInt32BE(file.length / 2, 24);
  encodeIntegers(1000, shapeType).copy(file, 28);
  return file;
}

function encodeAttributes(features: TestFeature[], firstId: number) {
  const header = Buffer.alloc(32 + 32 * FIELD_NAMES.length + 1);
  header.writeUInt32LE(features.length, 4);
  header.writeUInt16LE(header.length, 8);
  header.writeUInt16LE(1 + FIELD_LENGTH * FIELD_NAMES.length, 10);
  FIELD_NAMES.forEach((name, index) => {
    header.write(`${name.padEnd(11, '\0')}C`, 32 * (index + 1));
    header.writeUInt8(FIELD_LENGTH, 32 * (index + 1) + 16);
  });
  header.write('\r', header.length - 1);

  const records = features.map(([fclass, name, , oneway = 'B'], index) => {
    const record = Buffer.alloc(1 + FIELD_LENGTH * FIELD_NAMES.length, ' ');
    [String(firstId + index), fclass, name, oneway].forEach((value, fieldIndex) =>
      record.write(value, 1 + fieldIndex * FIELD_LENGTH),
    );
    return record;
  });
  return Buffer.concat([header, ...records]);
}

/** A `*-free.shp.zip` in Geofabrik's layout. Layers that `layers` omits are empty. */
export function createGeofabrikArchive(layers: Record<string, TestFeature[]>) {
  const files = LAYER_NAMES.flatMap((name, layerIndex) => {
    const features = layers[name] ?? [];
    const shapeType = name === 'roads' ? 'line' : name.endsWith('_a') ? 'polygon' : 'point';
    return [
      [`gis_osm_${name}_free_1.shp`, encodeShapes(features, SHAPE_TYPES[shapeType])],
      [`gis_osm_${name}_free_1.dbf`, encodeAttributes(features, layerIndex * 1000)],
      [`gis_osm_${name}_free_1.cpg`, Buffer.from('UTF-8')],
    ];
  });
  return zipSync(Object.fromEntries(files));
}
