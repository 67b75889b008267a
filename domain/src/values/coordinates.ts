export interface Coordinates {
  lat: number;
  lng: number;
}

export const PORT_VILA: Coordinates = { lat: -17.740171, lng: 168.31397 };

const EARTH_RADIUS_KM = 6371.0088;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function isInVanuatu({ lat, lng }: Coordinates): boolean {
  return lat >= -20.5 && lat <= -13 && lng >= 166.4 && lng <= 170.3;
}

/** Great-circle distance. Prices use the road distance instead. */
export function calculateDistanceKm(from: Coordinates, to: Coordinates): number {
  const latTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lngTerm = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lngScale = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(latTerm + lngScale * lngTerm)));
}

/** The `lat,lng` form that query parameters use. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat},${lng}`;
}
