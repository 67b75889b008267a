import { Injectable } from '@nestjs/common';
import {
  canTransition,
  hasFulfilmentStarted,
  type AcceptOrderInput,
  type OrderStatus,
  type ProviderOrder,
  type RejectOrderInput,
  type StatusInput,
} from '@wantaem/domain';
import { eq } from 'drizzle-orm';
import { ApiError, createNotFoundError } from '../common/api-error.ts';
import type { Transaction } from '../database/database.ts';
import { EventsService } from '../events/events.service.ts';
import {
  createTransitionError,
  OrderTransitionsService,
  type Transition,
} from '../orders/order-transitions.service.ts';
import { orders, type OrderRow } from '../orders/orders.tables.ts';
import { providers } from '../providers/providers.tables.ts';
import { isOfferedToDriver } from './order-visibility.ts';
import { ProviderOrdersService } from './provider-orders.service.ts';

/** Restaurant and courier each report their own part; either may report the handover. */
function canReportStatus(order: OrderRow, providerId: string, status: OrderStatus): boolean {
  if (status === 'completed' && order.parcel?.scope === 'regional') return false;
  if (!order.courierId || status === 'picked_up') return true;
  return (
    (providerId === order.courierId) === hasFulfilmentStarted({ service: order.service, status })
  );
}

@Injectable()
export class DispatchService {
  constructor(
    private readonly providerOrders: ProviderOrdersService,
    private readonly transitions: OrderTransitionsService,
    private readonly events: EventsService,
  ) {}

  acceptOrder(
    providerId: string,
    orderId: string,
    { etaMinutes }: AcceptOrderInput,
  ): Promise<ProviderOrder> {
    return this.providerOrders.updateOrder(providerId, orderId, async (transaction, order) => {
      if (order.status === 'accepted' && order.providerId === providerId) return order;
      return this.transitions.transitionOrder(transaction, order, {
        status: 'accepted',
        actor: 'provider',
        providerId,
        etaMinutes,
      });
    });
  }

  claimOrder(courierId: string, orderId: string): Promise<ProviderOrder> {
    return this.providerOrders.updateOrder(courierId, orderId, async (transaction, order) => {
      if (order.courierId === courierId) return order;
      const needsCourier =
        order.service === 'food' &&
        !order.courierId &&
        !order.endedAt &&
        !hasFulfilmentStarted(order);
      if (!needsCourier || order.providerId === courierId) {
        throw new ApiError('INVALID_TRANSITION', {
          message: `Order cannot be claimed: orderId=${order.id}, status=${order.status}`,
        });
      }
      return this.assignCourier(transaction, order, courierId);
    });
  }

  declineOrder(
    providerId: string,
    orderId: string,
    { reason }: RejectOrderInput,
  ): Promise<ProviderOrder> {
    return this.providerOrders.updateOrder(providerId, orderId, async (transaction, order) => {
      const rejection: Transition = { status: 'rejected', actor: 'provider' };
      if (order.providerId === providerId) {
        return order.status === 'rejected'
          ? order
          : this.transitions.transitionOrder(transaction, order, {
              ...rejection,
              endReason: reason,
            });
      }
      const driverId = order.service === 'food' ? order.courierId : order.providerId;
      if (driverId && driverId !== providerId) throw createNotFoundError('Order');
      if (!canTransition(order, 'rejected', 'provider')) {
        throw createTransitionError(order, 'rejected');
      }
      await transaction.orm
        .update(orders)
        .set({ declinedDriverIds: [...order.declinedDriverIds, providerId] })
        .where(eq(orders.id, orderId));
      if (order.courierId === providerId) return this.assignCourier(transaction, order, null);
      if (order.providerId || (await this.hasRemainingDriver(transaction, orderId))) return order;
      return this.transitions.transitionOrder(transaction, order, rejection);
    });
  }

  reportStatus(providerId: string, orderId: string, input: StatusInput): Promise<ProviderOrder> {
    return this.providerOrders.updateOrder(providerId, orderId, async (transaction, order) => {
      if (![order.providerId, order.courierId].includes(providerId)) {
        throw createNotFoundError('Order');
      }
      if (order.status === input.status) return order;
      if (!canReportStatus(order, providerId, input.status)) {
        throw createTransitionError(order, input.status);
      }
      return this.transitions.transitionOrder(transaction, order, { ...input, actor: 'provider' });
    });
  }

  private async assignCourier(
    transaction: Transaction,
    order: OrderRow,
    courierId: string | null,
  ): Promise<OrderRow> {
    await transaction.orm
      .update(orders)
      .set({ courierId, lastPing: null })
      .where(eq(orders.id, order.id));
    this.events.publishToUser(transaction, order.userId, 'order', { orderId: order.id });
    return { ...order, courierId, lastPing: null };
  }

  private async hasRemainingDriver({ orm }: Transaction, orderId: string): Promise<boolean> {
    const drivers = await orm
      .select({ id: providers.id })
      .from(orders)
      .innerJoin(providers, isOfferedToDriver)
      .where(eq(orders.id, orderId))
      .limit(1);
    return drivers.length > 0;
  }
}
