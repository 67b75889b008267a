import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { eq, lte } from 'drizzle-orm';
import { Clock } from '../common/clock.ts';
import { Database } from '../database/database.ts';
import { OrderTransitionsService } from './order-transitions.service.ts';
import { orders } from './orders.tables.ts';

@Injectable()
export class OrderDeadlinesJob {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly transitions: OrderTransitionsService,
  ) {}

  @Cron(CronExpression.EVERY_SECOND, { waitForCompletion: true })
  async endOverdueOrders(): Promise<void> {
    const overdueOrders = await this.database.orm
      .select({ id: orders.id })
      .from(orders)
      .where(lte(orders.expiresAt, this.clock.now().toISOString()))
      .orderBy(orders.expiresAt);
    await this.database.processRows(overdueOrders, async (transaction, id) => {
      const [order] = await transaction.orm
        .select()
        .from(orders)
        .where(eq(orders.id, id))
        .for('no key update', { skipLocked: true });
      if (order) await this.transitions.enforceDeadline(transaction, order);
    });
  }
}
