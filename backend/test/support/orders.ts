import { getNextStatus, type Order, type OrderStatus } from '@wantaem/domain';
import { createProvider, type Customer, type Provider } from './actors.ts';
import { AIRPORT, CENTRAL_MARKET } from './test-map.ts';
import type { TestServer } from './test-server.ts';

/** 5 km and 12 minutes: 1,020 VUV. */
export const RIDE = {
  service: 'taxi',
  pickup: CENTRAL_MARKET,
  dropoff: AIRPORT,
  rideClass: 'standard',
};

/** 5 km: 900 VUV. */
export const LOCAL_PARCEL = {
  service: 'parcel',
  pickup: CENTRAL_MARKET,
  dropoff: AIRPORT,
  parcel: {
    size: 'M',
    weightKg: 2.5,
    contents: 'School books',
    receiverName: 'Leisale',
    receiverPhone: '+6785550199',
    scope: 'local',
  },
};

/** Places the order at its quoted total, as the app does. */
export async function placeOrder(
  customer: Customer,
  input: object = RIDE,
  paymentMethod = 'cash',
): Promise<Order> {
  const { total } = await customer.post('/quotes', input);
  return customer.post('/orders', { ...input, paymentMethod, expectedTotal: total });
}

/** Reports each status that follows `order.status`, up to `targetStatus`. */
export async function advanceOrder(
  provider: Provider,
  order: Pick<Order, 'id' | 'service' | 'status'>,
  targetStatus: OrderStatus,
) {
  let current = order;
  while (current.status !== targetStatus) {
    const status = getNextStatus(current);
    current = await provider.post(
      `/provider/orders/${order.id}/${status === 'accepted' ? 'accept' : 'status'}`,
      { status },
    );
  }
  return current;
}

/** Places a ride, which a new driver takes up to `status`. */
export async function startRide(
  server: TestServer,
  customer: Customer,
  status: OrderStatus,
  paymentMethod = 'cash',
  input: object = RIDE,
) {
  const driver = await createProvider(server, { type: 'driver' });
  const order = await placeOrder(customer, input, paymentMethod);
  await advanceOrder(driver, order, status);
  return { driver, order: await customer.get(`/orders/${order.id}`) };
}
