import type { LngLat } from '@wantaem/backend';
import { PORT_VILA } from '@wantaem/domain';
import type { LineString, Polygon } from 'geojson';

const METRES_PER_DEGREE = { lat: 111_195, lng: 105_908 };

/** Metres east and north of Port Vila's Central Market. */
export interface Point {
  x: number;
  y: number;
}

export function toLngLat({ x, y }: Point): LngLat {
  return [
    Math.round((PORT_VILA.lng + x / METRES_PER_DEGREE.lng) * 1e6) / 1e6,
    Math.round((PORT_VILA.lat + y / METRES_PER_DEGREE.lat) * 1e6) / 1e6,
  ];
}

export function toLineString(path: readonly Point[]): LineString {
  return { type: 'LineString', coordinates: path.map(toLngLat) };
}

export function toPolygon(ring: readonly Point[]): Polygon {
  return { type: 'Polygon', coordinates: [ring.map(toLngLat)] };
}

/** Parses "x,y x,y ...", the syntax of SVG's `points`. */
export function parsePoints(text: string, metresPerUnit = 1): Point[] {
  return [...text.matchAll(/(\S+),(\S+)/g)].map(([, x, y]) => ({
    x: Number(x) * metresPerUnit,
    y: Number(y) * metresPerUnit,
  }));
}

export function measureDistance(from: Point, to: Point): number {
  return Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);
}

/** In radians, anticlockwise from east. */
export function measureAngle(from: Point, to: Point): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

export function movePoint({ x, y }: Point, angle: number, distance: number): Point {
  return { x: x + Math.cos(angle) * distance, y: y + Math.sin(angle) * distance };
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

export function listSegments<Item>(path: readonly Item[]): [from: Item, to: Item][] {
  return path.slice(1).map((point, index) => [path[index] ?? point, point]);
}

export function closeRing(points: readonly Point[]): Point[] {
  return [...points, ...points.slice(0, 1)];
}

function cutCorners(path: readonly Point[]): Point[] {
  return listSegments(path).flatMap(([from, to]) => [
    interpolatePoint(from, to, 0.25),
    interpolatePoint(from, to, 0.75),
  ]);
}

/** Chaikin's algorithm. The ends stay where they are. */
export function smoothPath(path: Point[], passCount = 3): Point[] {
  if (passCount === 0) return path;
  return smoothPath([...path.slice(0, 1), ...cutCorners(path), ...path.slice(-1)], passCount - 1);
}

export function smoothRing(points: Point[], passCount = 3): Point[] {
  const ring = closeRing(points);
  return passCount === 0 ? ring : smoothRing(cutCorners(ring), passCount - 1);
}

/** Points at every `spacing` metres along `path`, and its end. */
export function resamplePath(path: readonly Point[], spacing: number): Point[] {
  const points: Point[] = [];
  let offset = 0;
  for (const [from, to] of listSegments(path)) {
    const length = measureDistance(from, to);
    for (; offset < length; offset += spacing) {
      points.push(interpolatePoint(from, to, offset / length));
    }
    offset -= length;
  }
  return [...points, ...path.slice(-1)];
}
