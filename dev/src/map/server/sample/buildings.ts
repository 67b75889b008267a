import { findDistrict, measureRelativeDistance } from './districts.ts';
import { closeRing, measureDistance, movePoint, type Point } from './geometry.ts';
import { PointGrid } from './point-grid.ts';
import { createRandom } from './random.ts';
import type { StreetNetwork, StreetVertex } from './street-network.ts';

/** The distances from a street at which its rows of buildings stand. */
const SETBACKS = [19, 37, 58];
const STREET_CLEARANCE = 8;
const MAX_RADIUS = 23;
const TOWN_CENTER = { x: 0, y: 150 };
const TOWN_CENTER_RADIUS = 750;

interface Building extends Point {
  radius: number;
  angle: number;
  /** The angle between the long side and the diagonal. */
  diagonalAngle: number;
}

function createFootprint(building: Building): Point[] {
  const { angle, diagonalAngle, radius } = building;
  const cornerAngles = [
    diagonalAngle,
    Math.PI - diagonalAngle,
    Math.PI + diagonalAngle,
    -diagonalAngle,
  ];
  return closeRing(cornerAngles.map((corner) => movePoint(building, angle + corner, radius)));
}

/** Lines the streets with buildings, which are larger in town and sparser on the outskirts. */
export function generateBuildings(network: StreetNetwork, barriers: PointGrid<Point>): Point[][] {
  const random = createRandom(678);
  const buildings = new PointGrid<Building>();
  const footprints: Point[][] = [];

  function addBuildings(vertex: StreetVertex, direction: number, density: number): void {
    const isInTown = measureDistance(vertex, TOWN_CENTER) < TOWN_CENTER_RADIUS;
    for (const setback of SETBACKS) {
      const isLarge = random() < (isInTown ? 0.7 : 0.12);
      const radius = isLarge ? random(11, MAX_RADIUS) : random(6, 11);
      const center = movePoint(vertex, direction + random(-0.15, 0.15), setback + radius - 9);
      // The rows behind this one would stand in the water or in a park.
      if (barriers.hasWithin(center, Math.max(radius + 3, 15))) return;
      const isOccupied =
        network.vertices.hasWithin(center, radius + STREET_CLEARANCE) ||
        buildings
          .findWithin(center, radius + MAX_RADIUS)
          .some((other) => measureDistance(center, other) < (radius + other.radius) * 0.88);
      if (isOccupied || random() > density * (1.2 - setback / 70)) continue;

      const angle = vertex.angle + random(-0.08, 0.08);
      const building = { ...center, radius, angle, diagonalAngle: random(0.4, 1.15) };
      buildings.addPoints([building]);
      footprints.push(createFootprint(building));
    }
  }

  for (const vertex of network.streets.flatMap((street) => street.vertices)) {
    const variation = 0.3 * Math.sin(vertex.x / 90) * Math.sin(vertex.y / 130);
    const density =
      0.8 + variation - 0.4 * measureRelativeDistance(findDistrict(vertex), vertex) ** 2;
    if (density <= 0 || barriers.hasWithin(vertex, MAX_RADIUS)) continue;
    addBuildings(vertex, vertex.angle + Math.PI / 2, density);
    addBuildings(vertex, vertex.angle - Math.PI / 2, density);
  }
  return footprints;
}
