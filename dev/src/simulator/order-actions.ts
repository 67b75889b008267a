import {
  calculateDistanceKm,
  getNextStatus,
  type Coordinates,
  type Order,
  type Provider,
} from '@wantaem/domain';
import type { Actors } from './actors.ts';
import { ignoreConflict } from './api-client.ts';

type Driver = Provider & Coordinates;

export async function listDrivers({ operator }: Actors): Promise<Driver[]> {
  const drivers = await operator.listItems<Provider>('/operator/providers', { type: 'driver' });
  return drivers.filter((driver): driver is Driver => driver.lat !== null && driver.lng !== null);
}

export async function postAsProvider(
  actors: Actors,
  providerId: string,
  order: Order,
  route: 'accept' | 'claim' | 'reject' | 'status' | 'pings',
  body?: object,
): Promise<object> {
  const provider = await actors.connectProvider(providerId);
  return provider.post(`/provider/orders/${order.id}/${route}`, body);
}

/** Tries the nearest driver of the order's class first. The backend decides who is eligible. */
async function assignDriver(
  actors: Actors,
  order: Order,
  route: 'accept' | 'claim',
): Promise<void> {
  const pickup = order.pickup ?? order.dropoff;
  const hasOtherClass = (driver: Driver) => driver.rideClass !== (order.rideClass ?? 'standard');
  const drivers = (await listDrivers(actors)).sort(
    (left, right) =>
      Number(hasOtherClass(left)) - Number(hasOtherClass(right)) ||
      calculateDistanceKm(left, pickup) - calculateDistanceKm(right, pickup),
  );
  for (const { id } of drivers) {
    if (await postAsProvider(actors, id, order, route).catch(ignoreConflict)) return;
  }
}

/** Reports the order's next status as the party that is responsible for it. */
export async function advanceOrder(actors: Actors, order: Order): Promise<void> {
  const status = getNextStatus(order);
  if (!order.providerId) {
    await assignDriver(actors, order, 'accept');
  } else if (status === 'accepted') {
    await postAsProvider(actors, order.providerId, order, 'accept');
  } else if (status === 'completed' && order.parcel?.scope === 'regional') {
    await actors.operator.post(`/operator/orders/${order.id}/status`, { status });
  } else if (status === 'preparing' && order.service === 'food') {
    await postAsProvider(actors, order.providerId, order, 'status', { status });
    await assignDriver(actors, order, 'claim');
  } else {
    await postAsProvider(actors, order.courier?.id ?? order.providerId, order, 'status', {
      status,
    });
  }
}

/** An order without a provider is rejected only once every eligible driver has declined. */
export async function declineOrder(actors: Actors, order: Order): Promise<void> {
  const providers = order.provider ? [order.provider] : await listDrivers(actors);
  const reason = 'Sorry, we cannot take this order today.';
  for (const { id } of providers) {
    await postAsProvider(actors, id, order, 'reject', { reason }).catch(ignoreConflict);
  }
}
