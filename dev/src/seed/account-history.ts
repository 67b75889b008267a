import {
  POLICY,
  type Order,
  type OrderInput,
  type PaymentMethod,
  type Ticket,
} from '@wantaem/domain';
import type { ApiClient } from '../simulator/api-client.ts';
import { placeOrder, replayStatuses, topUpWallet } from './customers.ts';
import {
  createFoodInput,
  createServiceInput,
  createShopInput,
  REGIONAL_PARCEL,
  RIDE_TO_AIRPORT,
  RIDE_TO_WORK,
  SAVED_ADDRESSES,
} from './order-inputs.ts';
import type { SeedContext } from './seed-context.ts';

async function seedAnsweredTicket(
  { operator, clock }: SeedContext,
  customer: ApiClient,
  order: Order,
): Promise<void> {
  clock.advanceMinutes(10);
  const ticket = await customer.post<Ticket>('/tickets', {
    orderId: order.id,
    issue: 'missing_item',
    text: 'The bubble tea was not in the bag. Everything else was lovely.',
    refundRequested: true,
  });
  clock.advanceMinutes(12);
  await operator.post(`/operator/orders/${order.id}/refunds`, {
    amount: 450,
    reason: 'Refund for the missing bubble tea.',
    ticketId: ticket.id,
  });
  // Leaves the reply as the only unread notification.
  await customer.post('/notifications/read');
  await operator.post(`/operator/tickets/${ticket.id}/messages`, {
    text: 'Sori tumas! We have told the restaurant. Is there anything else we can do?',
  });
}

/** Ten days of use, in chronological order, because lists are sorted by insertion. */
export async function seedAccountHistory(context: SeedContext, customer: ApiClient): Promise<void> {
  const { clock } = context;

  async function seedOrder(
    paymentMethod: PaymentMethod,
    input: OrderInput,
    intervalsMinutes: number[],
  ): Promise<Order> {
    const order = await placeOrder(customer, paymentMethod, input);
    await replayStatuses(context, customer, order, intervalsMinutes);
    return order;
  }

  clock.setTime(-10, '09:10');
  for (const address of Object.values(SAVED_ADDRESSES)) await customer.post('/addresses', address);
  await topUpWallet(context, customer, 10_000);

  clock.setTime(-9, '07:35');
  const ride = await seedOrder('wallet', RIDE_TO_WORK, [1, 0, 4, 6]);
  await customer.post(`/orders/${ride.id}/rating`, { stars: 5 });

  clock.setTime(-8, '10:05');
  await seedOrder('wallet', REGIONAL_PARCEL, [1, 0, 7, 35, 2700]);

  clock.setTime(-5, '09:20');
  await topUpWallet(context, customer, 10_000);
  await seedOrder('wallet', await createShopInput(customer), [12, 30, 1320, 5, 40]);

  clock.setTime(-3, '08:15');
  const repairInput = await createServiceInput(customer, clock.resolveTime(-3, '14:00'));
  const repair = await seedOrder('cash', repairInput, [14, 1, 330, 45]);
  await customer.post(`/orders/${repair.id}/rating`, { stars: 5 });

  clock.setTime(-2, '08:27');
  const cancelledRide = await seedOrder('wallet', RIDE_TO_AIRPORT, [1, 1]);
  await customer.post(`/orders/${cancelledRide.id}/cancel`, {
    expectedFee: POLICY.cancellation.flatFee,
  });

  clock.setTime(-1, '18:40');
  const dinner = await seedOrder('wallet', await createFoodInput(customer), [1, 1, 21, 1, 9]);
  await seedAnsweredTicket(context, customer, dinner);
}
