import { Inject, Injectable } from '@nestjs/common';
import {
  addMilliseconds,
  canTransition,
  hasFulfilmentStarted,
  isTerminalStatus,
  STATUS_FLOWS,
  type Actor,
  type Order,
  type OrderStatus,
} from '@wantaem/domain';
import { eq } from 'drizzle-orm';
import { ApiError } from '../common/api-error.ts';
import { CONFIG, type Config } from '../config/config.ts';
import type { Transaction } from '../database/database.ts';
import { EventsService } from '../events/events.service.ts';
import { NotificationsService } from '../notifications/notifications.service.ts';
import { getProviderPosition } from '../providers/provider.mapper.ts';
import { ProvidersService } from '../providers/providers.service.ts';
import { ArrivalService, calculateEtaMinutes } from './arrival.service.ts';
import { OrderClosingService } from './order-closing.service.ts';
import { calculateDeadline, isOverdue } from './order-deadline.ts';
import { orders, orderStatusHistory, type OrderRow } from './orders.tables.ts';

export interface Transition {
  status: OrderStatus;
  actor: Actor;
  /** The driver who accepts an offered order. */
  providerId?: string;
  etaMinutes?: number;
  cancelCause?: Order['cancelCause'];
  endReason?: string;
}

export function createTransitionError(order: OrderRow, to: OrderStatus): ApiError {
  return new ApiError('INVALID_TRANSITION', {
    message: `Invalid status transition: orderId=${order.id}, from=${order.status}, to=${to}`,
  });
}

@Injectable()
export class OrderTransitionsService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly closing: OrderClosingService,
    private readonly arrival: ArrivalService,
    private readonly providers: ProvidersService,
    private readonly events: EventsService,
    private readonly notifications: NotificationsService,
  ) {}

  /** The only function that changes an order's status. `order` must be locked. */
  async transitionOrder(
    transaction: Transaction,
    order: OrderRow,
    transition: Transition,
  ): Promise<OrderRow> {
    const { status, actor, providerId = order.providerId } = transition;
    // After an outage, an accept can reach an overdue order before the deadline job does.
    const isAcceptable = providerId && !isOverdue(order, transaction.now);
    if (!canTransition(order, status, actor) || (status === 'accepted' && !isAcceptable)) {
      throw createTransitionError(order, status);
    }
    const { orm, now } = transaction;
    const provider = providerId ? await this.providers.getProvider(transaction, providerId) : null;
    const changes: Partial<OrderRow> = {
      status,
      providerId,
      version: order.version + 1,
      expiresAt: calculateDeadline({ ...order, status }, this.config, now),
      ...(await this.applyEffects(transaction, order, transition)),
    };
    const startPosition = hasFulfilmentStarted({ ...order, status })
      ? order.pickup
      : provider && getProviderPosition(provider);
    const arrival = this.arrival.estimateArrival(
      { ...order, ...changes },
      order.lastPing ?? startPosition,
      now,
      transition.etaMinutes,
    );
    const updatedOrder = { ...order, ...changes, ...arrival };
    await orm
      .update(orders)
      .set({ ...changes, ...arrival })
      .where(eq(orders.id, order.id));
    await orm.insert(orderStatusHistory).values({
      orderId: order.id,
      version: updatedOrder.version,
      status,
      actor,
      at: now.toISOString(),
    });
    await this.publishStatus(transaction, updatedOrder, provider?.name ?? null);
    return updatedOrder;
  }

  /** Ends `order`, which must be locked, if its deadline for payment or acceptance has passed. */
  async enforceDeadline(transaction: Transaction, order: OrderRow): Promise<OrderRow> {
    if (!isOverdue(order, transaction.now)) return order;
    return this.transitionOrder(
      transaction,
      order,
      order.status === 'placed'
        ? { status: 'expired', actor: 'system' }
        : { status: 'cancelled', actor: 'system', cancelCause: 'payment_timeout' },
    );
  }

  /** Returns the changes that entering the status makes to the order. */
  private async applyEffects(
    transaction: Transaction,
    order: OrderRow,
    { status, cancelCause = null, endReason }: Transition,
  ): Promise<Partial<OrderRow>> {
    const now = transaction.now.toISOString();
    if (status === 'accepted') return { acceptedAt: now };
    if (status === 'completed') {
      return { endedAt: now, ...(await this.closing.completeOrder(transaction, order)) };
    }
    if (isTerminalStatus(status)) {
      return {
        endedAt: now,
        endReason: endReason || null,
        ...(await this.closing.releaseOrder(transaction, order, cancelCause)),
      };
    }
    if (status === 'placed' && order.expectedDeliveryAt) {
      const paymentDelayMs = transaction.now.getTime() - Date.parse(order.createdAt);
      return {
        expectedDeliveryAt: addMilliseconds(order.expectedDeliveryAt, paymentDelayMs).toISOString(),
      };
    }
    // The provider now heads for the drop-off, so what was known about its arrival is void.
    const isNewDestination = status === STATUS_FLOWS[order.service].fulfilmentStart;
    return isNewDestination ? { isArrivalStated: false, isNearbyNotified: false } : {};
  }

  private publishStatus(
    transaction: Transaction,
    order: OrderRow,
    providerName: string | null,
  ): Promise<void> {
    const {
      id: orderId,
      number: orderNumber,
      userId,
      service,
      status,
      version,
      cancelCause,
    } = order;
    this.events.publishToUser(transaction, userId, 'status', {
      orderId,
      status,
      version,
      etaMinutes: calculateEtaMinutes(order, transaction.now),
    });
    return this.notifications.createNotification(transaction, userId, {
      kind: 'order_status',
      orderId,
      orderNumber,
      service,
      status,
      cancelCause,
      providerName,
    });
  }
}
