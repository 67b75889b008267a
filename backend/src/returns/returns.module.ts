import { Module } from '@nestjs/common';
import { EventsModule } from '../events/events.module.ts';
import { IdempotencyModule } from '../idempotency/idempotency.module.ts';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { OrdersModule } from '../orders/orders.module.ts';
import { OperatorReturnsController } from './operator-returns.controller.ts';
import { OperatorReturnsService } from './operator-returns.service.ts';
import { ReturnsController } from './returns.controller.ts';
import { ReturnsService } from './returns.service.ts';

@Module({
  imports: [EventsModule, IdempotencyModule, NotificationsModule, OrdersModule],
  controllers: [OperatorReturnsController, ReturnsController],
  providers: [OperatorReturnsService, ReturnsService],
})
export class ReturnsModule {}
