import { Injectable } from '@nestjs/common';
import {
  validateRefundRequest,
  type Ticket,
  type TicketInput,
  type TicketMessageInput,
} from '@wantaem/domain';
import { RateLimitsService } from '../auth/rate-limits.service.ts';
import { ApiError, requireRow } from '../common/api-error.ts';
import { Database } from '../database/database.ts';
import { IdempotencyService } from '../idempotency/idempotency.service.ts';
import type { IdempotentRequest } from '../idempotency/idempotent-request.ts';
import { OrdersService } from '../orders/orders.service.ts';
import { encodePhoto } from '../uploads/image-encoding.ts';
import { PhotosService } from '../uploads/photos.service.ts';
import { tickets } from './support.tables.ts';
import { TicketsService } from './tickets.service.ts';

/** What a customer can do with their own tickets. */
@Injectable()
export class CustomerSupportService {
  constructor(
    private readonly database: Database,
    private readonly idempotency: IdempotencyService,
    private readonly rateLimits: RateLimitsService,
    private readonly orders: OrdersService,
    private readonly photos: PhotosService,
    private readonly tickets: TicketsService,
  ) {}

  async createTicket(request: IdempotentRequest, input: TicketInput): Promise<Ticket> {
    const userId = request.ownerId;
    await this.rateLimits.consumeAttempt('dailyTicketPosts', userId);
    return this.idempotency.runOnce(request, input, async (transaction) => {
      const order = await this.orders.getOrder({ id: input.orderId, userId }, transaction);
      const reason = input.refundRequested && validateRefundRequest(order, transaction.now);
      if (reason) throw new ApiError('REFUND_NOT_ELIGIBLE', { details: { reason } });
      const rows = await transaction.orm
        .insert(tickets)
        .values({ ...input, userId, messages: [], createdAt: transaction.now.toISOString() })
        .returning({ id: tickets.id });
      return this.tickets.getTicket(requireRow(rows, 'Ticket'), transaction);
    });
  }

  /** Reopens an answered or resolved ticket, so that support sees the message. */
  async sendMessage(
    request: IdempotentRequest,
    id: string,
    input: TicketMessageInput,
  ): Promise<Ticket> {
    await this.rateLimits.consumeAttempt('dailyTicketPosts', request.ownerId);
    return this.idempotency.runOnce(request, input, async (transaction) => {
      const ticket = await this.tickets.lockTicket(transaction, id, request.ownerId);
      return this.tickets.addMessage(transaction, ticket, { author: 'customer', ...input }, 'open');
    });
  }

  async attachPhoto(userId: string, id: string, upload: Buffer): Promise<Ticket> {
    await this.rateLimits.consumeAttempt('dailyTicketPosts', userId);
    const photo = await encodePhoto(upload);
    return this.database.runTransaction(async (transaction) => {
      const ticket = await this.tickets.lockTicket(transaction, id, userId);
      const photoId = await this.photos.replacePhoto(transaction, userId, ticket.photoId, photo);
      return this.tickets.updateTicket(transaction, ticket, { photoId, status: 'open' });
    });
  }
}
