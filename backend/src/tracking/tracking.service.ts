import { Injectable } from '@nestjs/common';
import type { Ping } from '@wantaem/domain';
import { ApiError, createNotFoundError } from '../common/api-error.ts';
import { batchCalls } from '../common/batch-calls.ts';
import { Database, type Transaction } from '../database/database.ts';
import { EventsService } from '../events/events.service.ts';
import { NotificationsService } from '../notifications/notifications.service.ts';
import { ArrivalService, calculateEtaMinutes, getDestination } from '../orders/arrival.service.ts';
import {
  lockAvailableOrders,
  lockOrders,
  updatePositions,
  type TrackedOrder,
} from './tracking-queries.ts';

const NEARBY_MINUTES = 2;

interface Report {
  providerId: string;
  orderId: string;
  ping: Ping;
}

type PositionChanges = Pick<
  TrackedOrder,
  'lastPing' | 'arrivalAt' | 'isArrivalStated' | 'isNearbyNotified'
>;

@Injectable()
export class TrackingService {
  /** Concurrent positions share one commit, and none of them waits for another's row lock. */
  private readonly storeInBatch = batchCalls((reports: Report[]) =>
    this.storeReports(reports, lockAvailableOrders),
  );

  constructor(
    private readonly database: Database,
    private readonly arrival: ArrivalService,
    private readonly events: EventsService,
    private readonly notifications: NotificationsService,
  ) {}

  /** Returns the order's latest position, which is an earlier one if `ping` arrived out of order. */
  async recordPing(providerId: string, orderId: string, ping: Ping): Promise<Ping> {
    const report = { providerId, orderId, ping };
    const order =
      (await this.storeInBatch(report)).get(report) ??
      (await this.storeReports([report], lockOrders)).get(report);
    if (order?.endedAt) {
      throw new ApiError('INVALID_TRANSITION', {
        message: `Order has ended: orderId=${orderId}, status=${order.status}`,
      });
    }
    if (!order?.lastPing) throw createNotFoundError('Order');
    return order.lastPing;
  }

  /** Returns the order as each report left it, for the reports whose order was locked. */
  private storeReports(
    reports: Report[],
    lockReportedOrders: typeof lockOrders,
  ): Promise<Map<Report, TrackedOrder>> {
    return this.database.runTransaction(async (transaction) => {
      const rows = await lockReportedOrders(transaction, {
        orderIds: reports.map((report) => report.orderId),
        providerIds: reports.map((report) => report.providerId),
      });
      const ordersById = new Map(rows.map(({ order }) => [order.id, order]));
      const changesByOrder = new Map<TrackedOrder, PositionChanges & Pick<Report, 'orderId'>>();
      const results = new Map<Report, TrackedOrder>();
      for (const report of reports) {
        const order = ordersById.get(report.orderId);
        if (!order || (order.courierId ?? order.providerId) !== report.providerId) continue;
        const changes = await this.applyPing(transaction, order, report.ping);
        if (changes) changesByOrder.set(order, { orderId: order.id, ...changes });
        Object.assign(order, changes);
        results.set(report, { ...order });
      }
      await updatePositions(transaction, {
        changesJson: JSON.stringify([...changesByOrder.values()]),
      });
      return results;
    });
  }

  /** Returns null if the order has ended or has a newer position. */
  private async applyPing(
    transaction: Transaction,
    order: TrackedOrder,
    ping: Ping,
  ): Promise<PositionChanges | null> {
    const { now } = transaction;
    const at = new Date(Math.min(Date.parse(ping.at), now.getTime())).toISOString();
    if (order.endedAt || (order.lastPing && order.lastPing.at >= at)) return null;

    const lastPing = { ...ping, at };
    const arrival = this.arrival.estimateArrival(order, lastPing, now);
    const etaMinutes = calculateEtaMinutes(arrival, now);
    const isNearbyNotified =
      order.isNearbyNotified || (await this.notifyIfNearby(transaction, order, etaMinutes));
    transaction.afterCommit(() =>
      this.events.publishPing({ orderId: order.id, ...lastPing, etaMinutes }),
    );
    return { lastPing, isNearbyNotified, ...arrival };
  }

  private async notifyIfNearby(
    transaction: Transaction,
    order: TrackedOrder,
    etaMinutes: number | null,
  ): Promise<boolean> {
    const destination = getDestination(order);
    // A passenger on the trip is already with the driver.
    if (
      !destination ||
      order.status === 'on_trip' ||
      etaMinutes === null ||
      etaMinutes > NEARBY_MINUTES
    ) {
      return false;
    }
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
