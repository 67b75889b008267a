import { Inject, Injectable } from '@nestjs/common';
import { roomRequestSchema, type ClientEvents } from '@wantaem/domain';
import { and, eq } from 'drizzle-orm';
import { RateLimitsService } from '../auth/rate-limits.service.ts';
import { LOGGER, type Logger } from '../common/logger.ts';
import { Database } from '../database/database.ts';
import { definePreparedQuery, type Placeholders } from '../database/prepared-query.ts';
import { getOrderRoom } from '../events/events.service.ts';
import { orders } from '../orders/orders.tables.ts';
import type { CustomerSocket } from './socket-types.ts';

const selectOwnOrder = definePreparedQuery(
  'select_room_order',
  (orm, { orderId, userId }: Placeholders<{ orderId: string; userId: string }>) =>
    orm
      .select({ id: orders.id })
      .from(orders)
      .where(and(eq(orders.id, orderId), eq(orders.userId, userId))),
);

function isAcknowledgement(value: unknown): value is (result: { ok: boolean }) => void {
  return typeof value === 'function';
}

@Injectable()
export class OrderRoomsService {
  constructor(
    private readonly database: Database,
    private readonly rateLimits: RateLimitsService,
    @Inject(LOGGER) private readonly logger: Logger,
  ) {}

  /** Handles a socket's requests one at a time, so that a `leave` never overtakes its `join`. */
  registerHandlers(socket: CustomerSocket): void {
    let queue = Promise.resolve();
    for (const action of ['join', 'leave'] as const) {
      socket.on(action, (...values) => {
        const acknowledge = values.find(isAcknowledgement);
        queue = queue.then(async () => {
          try {
            const ok = await this.changeRoom(socket, action, values[0]);
            acknowledge?.({ ok });
          } catch (error) {
            this.logger.warn({ err: error }, 'Joining an order room failed');
            // Unlike a refusal, a closed transport makes the client reconnect and join again.
            socket.conn.close();
          }
        });
      });
    }
  }

  private async changeRoom(
    socket: CustomerSocket,
    action: keyof ClientEvents,
    request: unknown,
  ): Promise<boolean> {
    const orderId = roomRequestSchema.safeParse(request).data?.orderId;
    if (!orderId || socket.disconnected) return false;
    if (action === 'join') {
      const userId = socket.data.credential.principal.id;
      await this.rateLimits.consumeRequest(userId);
      const [order] = await selectOwnOrder(this.database, { orderId, userId });
      if (!order) return false;
    }
    await socket[action](getOrderRoom(orderId));
    return true;
  }
}
