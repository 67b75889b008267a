import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.ts';
import { EventsModule } from '../events/events.module.ts';
import { IdempotencyModule } from '../idempotency/idempotency.module.ts';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { OrdersModule } from '../orders/orders.module.ts';
import { UploadsModule } from '../uploads/uploads.module.ts';
import { CustomerSupportController } from './customer-support.controller.ts';
import { CustomerSupportService } from './customer-support.service.ts';
import { OperatorSupportController } from './operator-support.controller.ts';
import { OperatorSupportService } from './operator-support.service.ts';
import { TicketsService } from './tickets.service.ts';

@Module({
  imports: [
    AuthModule,
    EventsModule,
    IdempotencyModule,
    NotificationsModule,
    OrdersModule,
    UploadsModule,
  ],
  controllers: [CustomerSupportController, OperatorSupportController],
  providers: [CustomerSupportService, OperatorSupportService, TicketsService],
})
export class SupportModule {}
