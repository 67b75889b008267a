import { Injectable } from '@nestjs/common';
import type { Order, RefundInput, Ticket } from '@wantaem/domain';
import { createValidationError } from '../common/validation.ts';
import { Database } from '../database/database.ts';
import { IdempotencyService } from '../idempotency/idempotency.service.ts';
import type { IdempotentRequest } from '../idempotency/idempotent-request.ts';
import { OrderRefundsService } from '../orders/order-refunds.service.ts';
import { OrdersService } from '../orders/orders.service.ts';
import { TicketsService } from './tickets.service.ts';

/** What support staff can do with any ticket or order. */
@Injectable()
export class OperatorSupportService {
  constructor(
    private readonly database: Database,
    private readonly idempotency: IdempotencyService,
    private readonly orders: OrdersService,
    private readonly refunds: OrderRefundsService,
    private readonly tickets: TicketsService,
  ) {}

  sendReply(id: string, text: string): Promise<Ticket> {
    return this.database.runTransaction(async (transaction) => {
      const ticket = await this.tickets.lockTicket(transaction, id);
      return this.tickets.addMessage(transaction, ticket, { author: 'support', text }, 'answered');
    });
  }

  /** A repeat does not add the closing message again. */
  resolveTicket(id: string, text?: string): Promise<Ticket> {
    return this.database.runTransaction(async (transaction) => {
      const ticket = await this.tickets.lockTicket(transaction, id);
      const isRepeat = ticket.status === 'resolved' && ticket.messages.at(-1)?.text === text;
      return text && !isRepeat
        ? this.tickets.addMessage(transaction, ticket, { author: 'support', text }, 'resolved')
        : this.tickets.updateTicket(transaction, ticket, { status: 'resolved' });
    });
  }

  /** With `ticketId`, the refund and its reason also appear in that ticket's conversation. */
  grantRefund(request: IdempotentRequest, orderId: string, input: RefundInput): Promise<Order> {
    const { amount, reason, ticketId } = input;
    return this.idempotency.runOnce(request, input, async (transaction) => {
      const order = await this.orders.lockOrder(transaction, orderId);
      await this.refunds.refundOrder(transaction, order, amount);
      if (ticketId) {
        const ticket = await this.tickets.lockTicket(transaction, ticketId);
        if (ticket.orderId !== orderId) {
          throw createValidationError({
            path: 'ticketId',
            message: `The ticket is about another order: orderId=${ticket.orderId}`,
          });
        }
        const message = { author: 'support', text: reason, refundAmount: amount } as const;
        await this.tickets.addMessage(transaction, ticket, message, 'answered');
      }
      return this.orders.getOrder(order, transaction);
    });
  }
}
