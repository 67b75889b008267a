import { Injectable } from '@nestjs/common';
import type { Ping } from '@wantaem/domain';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { ApiError, requireRow } from '../common/api-error.ts';
import { Database, type Transaction } from '../database/database.ts';
import { definePreparedQuery, type Placeholders } from '../database/prepared-query.ts';
import { EventsService } from '../events/events.service.ts';
import { NotificationsService } from '../notifications/notifications.service.ts';
import { ArrivalService, calculateEtaMinutes, getDestination } from '../orders/arrival.service.ts';
import { orders, type OrderRow } from '../orders/orders.tables.ts';

const NEARBY_MINUTES = 2;

const selectTrackedOrder = definePreparedQuery(
  'select_tracked_order',
  (orm, { orderId, providerId }: Placeholders<{ orderId: string; providerId: string }>) =>
    orm
      .select()
      .from(orders)
      .where(
        and(
          eq(orders.id, orderId),
          sql`coalesce(${orders.courierId}, ${orders.providerId}) = ${providerId}`,
          isNotNull(orders.acceptedAt),
        ),
      )
      .for('no key update'),
);

@Injectable()
export class TrackingService {
  constructor(
    private readonly database: Database,
    private readonly arrival: ArrivalService,
    private readonly events: EventsService,
    private readonly notifications: NotificationsService,
  ) {}

  /** Returns the order's latest position, which is an earlier one if `ping` arrived out of order. */
  recordPing(providerId: string, orderId: string, ping: Ping): Promise<Ping> {
    return this.database.runTransaction(async (transaction) => {
      const { now } = transaction;
      const order = requireRow(
        await selectTrackedOrder(transaction, { orderId, providerId }),
        'Order',
      );
      if (order.endedAt)
        throw new ApiError('INVALID_TRANSITION', {
          message: `Order has ended: orderId=${orderId}, status=${order.status}`,
        });
      const lastPing = {
        ...ping,
        at: new Date(Math.min(Date.parse(ping.at), now.getTime())).toISOString(),
      };
      if (order.lastPing && order.lastPing.at >= lastPing.at) return order.lastPing;

      const arrival = this.arrival.estimateArrival(order, lastPing, now);
      const etaMinutes = calculateEtaMinutes(arrival, now);
      const isNearbyNotified =
        order.isNearbyNotified || (await this.notifyIfNearby(transaction, order, etaMinutes));
      await transaction.orm
        .update(orders)
        .set({ lastPing, ...arrival, isNearbyNotified })
        .where(eq(orders.id, orderId));
      transaction.afterCommit(() => this.events.publishPing({ orderId, ...lastPing, etaMinutes }));
      return lastPing;
    });
  }

  private async notifyIfNearby(
    transaction: Transaction,
    order: OrderRow,
    etaMinutes: number | null,
  ): Promise<boolean> {
    const destination = getDestination(order);
    // A passenger on the trip is already with the driver.
    if (
      !destination ||
      order.status === 'on_trip' ||
      etaMinutes === null ||
      etaMinutes > NEARBY_MINUTES
    )
      return false;
    await this.notifications.createNotification(transaction, order.userId, {
      kind: 'provider_nearby',
      orderId: order.id,
      orderNumber: order.number,
      service: order.service,
      destination,
    });
    return true;
  }
}
