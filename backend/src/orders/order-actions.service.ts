import { Injectable } from '@nestjs/common';
import { getCancellationTerms, type Order } from '@wantaem/domain';
import { eq } from 'drizzle-orm';
import { ApiError } from '../common/api-error.ts';
import { Database, type Transaction } from '../database/database.ts';
import { ProvidersService } from '../providers/providers.service.ts';
import { OrderTransitionsService, type Transition } from './order-transitions.service.ts';
import { OrdersService } from './orders.service.ts';
import { orders, type OrderRow } from './orders.tables.ts';

/** What customers and operators do to an existing order. */
@Injectable()
export class OrderActionsService {
  constructor(
    private readonly database: Database,
    private readonly orders: OrdersService,
    private readonly transitions: OrderTransitionsService,
    private readonly providers: ProvidersService,
  ) {}

  cancelOrder(userId: string, id: string, expectedFee: number): Promise<Order> {
    return this.updateOrder(id, userId, async (transaction, order) => {
      if (order.status === 'cancelled') return;
      const { fee } = getCancellationTerms(order, transaction.now);
      if (fee > expectedFee) throw new ApiError('CANCEL_FEE_CHANGED', { details: { fee } });
      await this.transitions.transitionOrder(transaction, order, {
        status: 'cancelled',
        actor: 'customer',
        cancelCause: 'customer',
      });
    });
  }

  rateOrder(userId: string, id: string, stars: number): Promise<Order> {
    return this.updateOrder(id, userId, async (transaction, { status, rating, providerId }) => {
      if (rating === stars) return;
      if (status !== 'completed' || rating !== null || !providerId) {
        throw new ApiError('RATING_NOT_ALLOWED');
      }
      await transaction.orm.update(orders).set({ rating: stars }).where(eq(orders.id, id));
      await this.providers.addRating(transaction, providerId, stars);
    });
  }

  setStatusAsOperator(
    id: string,
    transition: Pick<Transition, 'status' | 'etaMinutes' | 'endReason'>,
  ): Promise<Order> {
    return this.updateOrder(id, undefined, async (transaction, order) => {
      if (order.status === transition.status) return;
      await this.transitions.transitionOrder(transaction, order, {
        ...transition,
        actor: 'operator',
        cancelCause: 'operator',
      });
    });
  }

  private updateOrder(
    id: string,
    userId: string | undefined,
    update: (transaction: Transaction, order: OrderRow) => Promise<void>,
  ): Promise<Order> {
    return this.database.runTransaction(async (transaction) => {
      const order = await this.orders.lockOrder(transaction, id, userId);
      await update(transaction, order);
      return this.orders.getOrder(order, transaction);
    });
  }
}
