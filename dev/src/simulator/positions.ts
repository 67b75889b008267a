import polylineCodec from '@googlemaps/polyline-codec';
import {
  calculateDistanceKm,
  formatCoordinates,
  type Coordinates,
  type Order,
  type Ping,
  type Route,
} from '@wantaem/domain';
import type { Actors } from './actors.ts';
import { listDrivers, postAsProvider } from './order-actions.ts';

/** The vehicle arrives at this fraction of the stage, and waits for the rest. */
const ARRIVAL_PROGRESS = 0.9;

function calculateHeading(from: Coordinates, to: Coordinates): number {
  const east = (to.lng - from.lng) * Math.cos((from.lat * Math.PI) / 180);
  return ((Math.atan2(east, to.lat - from.lat) * 180) / Math.PI + 360) % 360;
}

/** Returns the position at `fraction` of the path's length, or null if the path has no length. */
function interpolatePath(path: Coordinates[], fraction: number): Omit<Ping, 'at'> | null {
  const segments = path
    .map((to, index) => {
      const from = path[index - 1] ?? to;
      return { from, to, lengthKm: calculateDistanceKm(from, to) };
    })
    .filter(({ lengthKm }) => lengthKm > 0);
  let remainingKm = fraction * segments.reduce((sum, { lengthKm }) => sum + lengthKm, 0);
  for (const [index, { from, to, lengthKm }] of segments.entries()) {
    if (remainingKm <= lengthKm || index === segments.length - 1) {
      return {
        lat: from.lat + ((to.lat - from.lat) * remainingKm) / lengthKm,
        lng: from.lng + ((to.lng - from.lng) * remainingKm) / lengthKm,
        heading: calculateHeading(from, to),
      };
    }
    remainingKm -= lengthKm;
  }
  return null;
}

async function findPath(
  actors: Actors,
  from: Coordinates,
  to: Coordinates,
): Promise<Coordinates[]> {
  const route = await actors.operator
    .get<Route>(`/route?from=${formatCoordinates(from)}&to=${formatCoordinates(to)}`)
    .catch(() => null);
  // A pickup on an offshore island has no road to the driver.
  if (!route) return [from, to];
  return polylineCodec.decode(route.polyline).map(([lat, lng]) => ({ lat, lng }));
}

/** Returns the path that the driver follows in the order's status. Empty if nobody is driving. */
async function findCurrentLeg(
  actors: Actors,
  order: Order,
  driverId: string,
): Promise<Coordinates[]> {
  const { status, pickup, dropoff } = order;
  if (!pickup || order.service === 'shop') return [];
  if (status === 'driver_arriving' || status === 'preparing') {
    const driver = (await listDrivers(actors)).find(({ id }) => id === driverId);
    return driver ? findPath(actors, driver, pickup) : [];
  }
  const isDelivering = status === 'on_the_way' && order.parcel?.scope !== 'regional';
  return status === 'on_trip' || isDelivering ? findPath(actors, pickup, dropoff) : [];
}

export async function reportPosition(
  actors: Actors,
  order: Order,
  progress: number,
): Promise<void> {
  const driverId = order.courier?.id ?? order.providerId;
  if (!driverId) return;
  const path = await findCurrentLeg(actors, order, driverId);
  const position = interpolatePath(path, Math.min(1, progress / ARRIVAL_PROGRESS));
  if (!position) return;
  await postAsProvider(actors, driverId, order, 'pings', { ...position, at: new Date() });
}
