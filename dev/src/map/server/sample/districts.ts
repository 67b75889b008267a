import { measureDistance, type Point } from './geometry.ts';

export interface District extends Point {
  name: string;
  radius: number;
  /** The direction of its streets, in degrees anticlockwise from east. */
  angle: number;
  /** The usual distance between parallel streets. */
  blockSize: number;
}

type DistrictRow = [
  name: string,
  x: number,
  y: number,
  radius: number,
  angle: number,
  blockSize: number,
];

const DISTRICT_ROWS: DistrictRow[] = [
  ['Port Vila', 240, 520, 620, 30, 75],
  ['Seaside', 660, -260, 680, 58, 95],
  ['Nambatu', 260, -1040, 680, 85, 90],
  ['Nambatri', -160, -2180, 620, 45, 100],
  ['Elluk', -900, -2950, 640, 35, 140],
  ['Melcoffee', 90, 1330, 560, 50, 100],
  ['Tassiriki', 1300, 440, 600, 15, 110],
  ['Freswota', 1020, 1730, 900, 85, 85],
  ['Anabrou', 200, 2120, 600, 25, 90],
  ['Tebakor', -800, 2520, 560, 10, 140],
  ['Ohlen', 240, 2860, 640, 85, 100],
  ['Tagabe', -170, 3380, 600, 5, 130],
  ['Bladinière', -650, 4400, 850, 62, 110],
  ['Bauerfield', 40, 4130, 620, 62, 120],
  ['Malapoa', -1450, 1380, 720, 50, 140],
  ['Blacksands', -1650, 2880, 620, 20, 160],
  ['Bellevue', 2400, 1020, 700, 20, 140],
  ['Erakor Half Road', 1900, -1200, 720, 65, 160],
  ['Erakor', 750, -3750, 520, 80, 110],
  ['Pango', -2450, -4130, 560, 70, 110],
  ['Mele', -4580, 5800, 560, 28, 90],
  ['Mele Maat', -5850, 7230, 360, 60, 100],
  ['Prima', -2450, 5050, 380, 45, 140],
  ['Ifira', -2120, -840, 360, 30, 100],
  ['Iririki', -465, -480, 380, 70, 200],
  ['Luganville', -120_200, 248_100, 800, 2, 120],
  ['Lenakel', 101_550, -199_200, 450, 25, 130],
];

export const DISTRICTS: District[] = DISTRICT_ROWS.map(
  ([name, x, y, radius, angle, blockSize]) => ({ name, x, y, radius, angle, blockSize }),
);

/** 0 at the district's centre and 1 on its edge. */
export function measureRelativeDistance(district: District, point: Point): number {
  return measureDistance(district, point) / district.radius;
}

export function findDistrict(point: Point): District {
  return DISTRICTS.reduce((nearest, district) =>
    measureRelativeDistance(district, point) < measureRelativeDistance(nearest, point)
      ? district
      : nearest,
  );
}

/** The direction of one axis of the street pattern, which bends from one district to the next. */
export function calculateStreetAngle(point: Point): number {
  // Directions a quarter turn apart give the same pattern, so average them at four times the angle.
  let [sine, cosine] = [0, 0];
  for (const district of DISTRICTS) {
    const weight = 1 / (0.01 + measureRelativeDistance(district, point) ** 6);
    sine += weight * Math.sin((district.angle * Math.PI) / 45);
    cosine += weight * Math.cos((district.angle * Math.PI) / 45);
  }
  const { x, y } = point;
  const bend = Math.sin(x / 170 + Math.cos(y / 260)) * Math.cos(y / 190 + Math.sin(x / 310));
  return Math.atan2(sine, cosine) / 4 + (bend * findDistrict(point).blockSize) / 380;
}
