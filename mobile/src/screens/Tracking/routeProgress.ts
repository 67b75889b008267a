import { calculateDistanceKm, type Coordinates } from '@wantaem/domain';

const KM_PER_DEGREE = 111.2;

interface RouteProgress {
  remainingPath: Coordinates[];
  /** The distance from the position to the nearest point of the path. */
  deviationKm: number;
}

function projectOntoSegment(point: Coordinates, start: Coordinates, end: Coordinates): Coordinates {
  const lngWeight = Math.cos((start.lat * Math.PI) / 180) ** 2;
  const latSpan = end.lat - start.lat;
  const lngSpan = end.lng - start.lng;
  const squaredLength = latSpan ** 2 + lngWeight * lngSpan ** 2;
  if (squaredLength === 0) return start;
  const dotProduct =
    (point.lat - start.lat) * latSpan + lngWeight * (point.lng - start.lng) * lngSpan;
  const fraction = Math.min(1, Math.max(0, dotProduct / squaredLength));
  return { lat: start.lat + fraction * latSpan, lng: start.lng + fraction * lngSpan };
}

/** Cuts `path` at its nearest point to `position`. */
export function calculateRouteProgress(path: Coordinates[], position: Coordinates): RouteProgress {
  let nearest = { index: 0, point: position, deviationKm: Infinity };
  path.forEach((start, index) => {
    const point = projectOntoSegment(position, start, path[index + 1] ?? start);
    const deviationKm = calculateDistanceKm(position, point);
    if (deviationKm < nearest.deviationKm) nearest = { index, point, deviationKm };
  });
  const { index, point, deviationKm } = nearest;
  return { remainingPath: [point, ...path.slice(index + 1)], deviationKm };
}

/** Opposite corners of the square that contains every point within `radiusKm` of the centre. */
export function createBounds({ lat, lng }: Coordinates, radiusKm: number): Coordinates[] {
  const latRadius = radiusKm / KM_PER_DEGREE;
  const lngRadius = latRadius / Math.cos((lat * Math.PI) / 180);
  return [-1, 1].map((sign) => ({ lat: lat + sign * latRadius, lng: lng + sign * lngRadius }));
}
