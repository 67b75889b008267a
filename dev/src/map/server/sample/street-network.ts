import type { RoadClass } from '@wantaem/backend';
import { measureAngle, parsePoints, resamplePath, smoothPath, type Point } from './geometry.ts';
import { PointGrid } from './point-grid.ts';

/** The distance between a street's vertices. */
export const STEP_LENGTH = 20;
const MAIN_ROAD_JOIN_RADIUS = 60;

export interface StreetVertex extends Point {
  angle: number;
}

export interface Street {
  name: string;
  roadClass: RoadClass;
  vertices: StreetVertex[];
}

export class StreetNetwork {
  readonly streets: Street[] = [];
  readonly vertices = new PointGrid<StreetVertex>();

  addStreet(name: string, roadClass: RoadClass, path: readonly Point[]): void {
    const vertices = path.map((point, index) => ({
      x: point.x,
      y: point.y,
      angle: measureAngle(path[index - 1] ?? point, path[index + 1] ?? point),
    }));
    this.streets.push({ name, roadClass, vertices });
    this.vertices.addPoints(vertices);
  }

  addMainRoad(name: string, roadClass: RoadClass, controlPoints: string): void {
    const points = parsePoints(controlPoints).map((point, index, { length }) => {
      const isEnd = index === 0 || index === length - 1;
      return (isEnd && this.vertices.findWithin(point, MAIN_ROAD_JOIN_RADIUS)[0]) || point;
    });
    this.addStreet(name, roadClass, resamplePath(smoothPath(points), STEP_LENGTH));
  }
}
