import { measureDistance, type Point } from './geometry.ts';

const CELL_SIZE = 50;

function getCell(coordinate: number): number {
  return Math.floor(coordinate / CELL_SIZE);
}

function getKey(column: number, row: number): number {
  return column * 2 ** 15 + row;
}

/** A spatial hash, which unlike a k-d tree accepts points between queries. */
export class PointGrid<Item extends Point> {
  private readonly cells = new Map<number, Item[]>();

  addPoints(points: readonly Item[]): this {
    for (const point of points) {
      const key = getKey(getCell(point.x), getCell(point.y));
      this.cells.set(key, [...(this.cells.get(key) ?? []), point]);
    }
    return this;
  }

  /** Nearest first. */
  findWithin(center: Point, radius: number): Item[] {
    const points: Item[] = [];
    for (let column = getCell(center.x - radius); column <= getCell(center.x + radius); column++) {
      for (let row = getCell(center.y - radius); row <= getCell(center.y + radius); row++) {
        for (const point of this.cells.get(getKey(column, row)) ?? []) {
          if (measureDistance(center, point) <= radius) points.push(point);
        }
      }
    }
    return points.sort(
      (first, second) => measureDistance(center, first) - measureDistance(center, second),
    );
  }

  hasWithin(center: Point, radius: number): boolean {
    return this.findWithin(center, radius).length > 0;
  }
}
