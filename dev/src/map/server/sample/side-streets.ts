import { calculateStreetAngle, findDistrict, measureRelativeDistance } from './districts.ts';
import { interpolatePoint, measureAngle, movePoint, type Point } from './geometry.ts';
import type { PointGrid } from './point-grid.ts';
import { createRandom } from './random.ts';
import { STEP_LENGTH, type StreetNetwork, type StreetVertex } from './street-network.ts';

const QUARTER_TURN = Math.PI / 2;
const MAX_TURN_PER_STEP = 0.13;
const JOIN_RADIUS = 17;
const BARRIER_CLEARANCE = 22;
const CROSSING_PROBABILITY = 0.7;
const DEAD_END_PROBABILITY = 0.45;

/** Turns `heading` towards the nearer axis of the street pattern. */
function steerHeading(heading: number, point: Point): number {
  const difference = calculateStreetAngle(point) - heading;
  const turn = difference - Math.round(difference / QUARTER_TURN) * QUARTER_TURN;
  return heading + Math.max(-MAX_TURN_PER_STEP, Math.min(MAX_TURN_PER_STEP, turn));
}

/** Branches streets off the main roads, and off those streets, until the districts are full. */
export function growSideStreets(network: StreetNetwork, barriers: PointGrid<Point>): void {
  const random = createRandom(1980);

  function hasParallelStreet(point: Point, heading: number): boolean {
    const district = findDistrict(point);
    const isCrossStreet = Math.abs(Math.cos(heading - (district.angle * Math.PI) / 180)) < 0.7;
    return network.vertices
      .findWithin(point, district.blockSize * (isCrossStreet ? 1.15 : 0.68))
      .some(
        (vertex) =>
          Math.abs(Math.cos(vertex.angle - heading)) > 0.8 &&
          Math.abs(Math.sin(measureAngle(point, vertex) - heading)) > 0.8,
      );
  }

  function traceStreet(start: StreetVertex, initialHeading: number): void {
    const path: Point[] = [start];
    const [maxStepCount, maxRelativeDistance] = [random(12, 44), random(0.9, 1.25)];
    let position: Point = start;
    let heading = initialHeading;
    let joinedLength = 0;

    while (path.length < maxStepCount) {
      position = movePoint(position, heading, STEP_LENGTH);
      const isBlocked =
        measureRelativeDistance(findDistrict(position), position) > maxRelativeDistance ||
        barriers.hasWithin(position, BARRIER_CLEARANCE) ||
        hasParallelStreet(position, heading);
      if (isBlocked) break;

      const [junction] = network.vertices.findWithin(position, JOIN_RADIUS);
      if (junction && path.length === Math.max(1, joinedLength)) break;
      position = junction ?? position;
      path.push(position);
      if (junction) {
        straightenApproach(path, joinedLength);
        joinedLength = path.length;
        if (random() > CROSSING_PROBABILITY) break;
      }
      heading = steerHeading(heading, position);
    }

    const hasDeadEnd = path.length - joinedLength > 3 && random() < DEAD_END_PROBABILITY;
    const street = hasDeadEnd ? path : path.slice(0, joinedLength);
    const isLane = joinedLength === 0 && street.length < 8;
    if (street.length > 2) network.addStreet('', isLane ? 'service' : 'residential', street);
  }

  // The iteration also visits the streets that it appends.
  for (const { vertices } of network.streets) {
    for (const side of [QUARTER_TURN, -QUARTER_TURN]) {
      let distanceToBranch = random(40, 90);
      for (const vertex of vertices) {
        distanceToBranch -= STEP_LENGTH;
        if (distanceToBranch > 0 || barriers.hasWithin(vertex, BARRIER_CLEARANCE)) continue;
        const streetCount = network.streets.length;
        traceStreet(vertex, vertex.angle + side);
        const hasBranched = network.streets.length > streetCount;
        distanceToBranch = findDistrict(vertex).blockSize * (hasBranched ? random(0.8, 1.9) : 0.5);
      }
    }
  }
}

/** Spreads the sideways jump onto a junction over the vertices before it. */
function straightenApproach(path: Point[], fixedLength: number): void {
  const startIndex = Math.max(fixedLength - 1, path.length - 6, 0);
  const [from, to] = [path[startIndex], path.at(-1)];
  if (!from || !to) return;
  const stepCount = path.length - 1 - startIndex;
  for (let step = 1; step < stepCount; step++) {
    path[startIndex + step] = interpolatePoint(from, to, step / stepCount);
  }
}
