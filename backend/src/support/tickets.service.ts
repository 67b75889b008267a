import { Injectable } from '@nestjs/common';
import {
  sumBy,
  type Page,
  type Ticket,
  type TicketMessage,
  type TicketQuery,
} from '@wantaem/domain';
import { and, desc, eq, getTableColumns, lt, type SQL } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { requireRow } from '../common/api-error.ts';
import { createPage, getPageBounds } from '../common/pagination.ts';
import { matchOptional } from '../database/conditions.ts';
import { Database, type Executor, type Transaction } from '../database/database.ts';
import { EventsService } from '../events/events.service.ts';
import { NotificationsService } from '../notifications/notifications.service.ts';
import { orders } from '../orders/orders.tables.ts';
import { getPhotoUrl } from '../uploads/upload-urls.ts';
import { tickets, type TicketRow } from './support.tables.ts';

type NewMessage = Pick<TicketMessage, 'author' | 'text'> & { refundAmount?: number };

function selectTickets({ orm }: Executor, condition: SQL | undefined) {
  return orm
    .select({
      ...getTableColumns(tickets),
      orderNumber: orders.number,
      orderTitle: orders.title,
      orderService: orders.service,
    })
    .from(tickets)
    .innerJoin(orders, eq(orders.id, tickets.orderId))
    .where(condition);
}

/** Without `userId`, matches any customer's ticket. */
function matchTicket(id: string, userId?: string): SQL | undefined {
  return and(eq(tickets.id, id), matchOptional(tickets.userId, userId));
}

function mapTicket({
  sequence,
  photoId,
  ...ticket
}: TicketRow & Pick<Ticket, 'orderNumber' | 'orderTitle' | 'orderService'>): Ticket {
  const refundedAmount = sumBy(ticket.messages, ({ refundAmount }) => refundAmount ?? 0);
  return { ...ticket, photoUrl: getPhotoUrl(photoId), refundedAmount };
}

@Injectable()
export class TicketsService {
  constructor(
    private readonly database: Database,
    private readonly events: EventsService,
    private readonly notifications: NotificationsService,
  ) {}

  async listTickets(query: TicketQuery, userId?: string): Promise<Page<Ticket>> {
    const { beforeSequence, rowLimit } = getPageBounds(query);
    const condition = and(
      matchOptional(tickets.userId, userId),
      matchOptional(tickets.status, query.status),
      lt(tickets.sequence, beforeSequence),
    );
    const rows = await selectTickets(this.database, condition)
      .orderBy(desc(tickets.sequence))
      .limit(rowLimit);
    return createPage(rows, query, mapTicket);
  }

  async getTicket(
    { id, userId }: { id: string; userId?: string },
    executor: Executor = this.database,
  ): Promise<Ticket> {
    return mapTicket(requireRow(await selectTickets(executor, matchTicket(id, userId)), 'Ticket'));
  }

  async lockTicket({ orm }: Transaction, id: string, userId?: string): Promise<TicketRow> {
    const rows = await orm
      .select()
      .from(tickets)
      .where(matchTicket(id, userId))
      .for('no key update');
    return requireRow(rows, 'Ticket');
  }

  /** `ticket` must be locked. */
  async updateTicket(
    transaction: Transaction,
    ticket: TicketRow,
    changes: Partial<Pick<TicketRow, 'status' | 'messages' | 'photoId'>>,
  ): Promise<Ticket> {
    await transaction.orm.update(tickets).set(changes).where(eq(tickets.id, ticket.id));
    this.events.publishToUser(transaction, ticket.userId, 'ticket', { ticketId: ticket.id });
    return this.getTicket(ticket, transaction);
  }

  /** `ticket` must be locked. A message from support notifies the customer. */
  async addMessage(
    transaction: Transaction,
    ticket: TicketRow,
    message: NewMessage,
    status: Ticket['status'],
  ): Promise<Ticket> {
    const createdAt = transaction.now.toISOString();
    const messages = [
      ...ticket.messages,
      { id: randomUUID(), refundAmount: null, ...message, createdAt },
    ];
    const updatedTicket = await this.updateTicket(transaction, ticket, { messages, status });
    if (message.author === 'support') {
      await this.notifications.createNotification(transaction, ticket.userId, {
        kind: 'support_reply',
        ticketId: ticket.id,
        orderNumber: updatedTicket.orderNumber,
      });
    }
    return updatedTicket;
  }
}
