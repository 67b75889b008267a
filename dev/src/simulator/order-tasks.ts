import { canTransition, type Order, type OrderStatus } from '@wantaem/domain';
import type { Actors } from './actors.ts';
import type { ExpireDeadline } from './deadlines.ts';
import { advanceOrder, declineOrder } from './order-actions.ts';
import { reportPosition } from './positions.ts';
import type { Task } from './task.ts';

/** Each flow takes about a minute. A home service does not wait for its slot. */
const STATUS_DURATIONS_MS: Partial<Record<OrderStatus, number>> = {
  placed: 6000,
  accepted: 2000,
  driver_arriving: 24_000,
  on_trip: 32_000,
  preparing: 22_000,
  picked_up: 3000,
  on_the_way: 28_000,
  scheduled: 40_000,
  in_progress: 15_000,
};

export async function listOrderTasks(
  actors: Actors,
  expireDeadline: ExpireDeadline,
): Promise<Task[]> {
  const orders = await actors.operator.listItems<Order>('/operator/orders', { state: 'active' });
  return orders.flatMap((order): Task[] => {
    const delayMs = STATUS_DURATIONS_MS[order.status];
    if (delayMs === undefined) return [];
    const reportNextStatus = () => advanceOrder(actors, order);
    return [
      {
        id: order.id,
        title: `Order ${order.number} · ${order.title}`,
        detail: `${order.service} · ${order.status}`,
        actions: {
          'Next status': reportNextStatus,
          ...(canTransition(order, 'rejected', 'provider') && {
            Decline: () => declineOrder(actors, order),
          }),
          ...(order.expiresAt && { 'Time out': () => expireDeadline(order.id) }),
          'Cancel as operator': () =>
            actors.operator.post(`/operator/orders/${order.id}/cancel`, {
              reason: 'The road is closed after heavy rain.',
            }),
        },
        automaticStep: { delayMs, run: reportNextStatus },
        reportPosition: (progress) => reportPosition(actors, order, progress),
      },
    ];
  });
}
