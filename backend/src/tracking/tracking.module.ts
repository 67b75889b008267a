import { Module } from '@nestjs/common';
import { EventsModule } from '../events/events.module.ts';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { OrdersModule } from '../orders/orders.module.ts';
import { TrackingController } from './tracking.controller.ts';
import { TrackingService } from './tracking.service.ts';

@Module({
  imports: [EventsModule, NotificationsModule, OrdersModule],
  controllers: [TrackingController],
  providers: [TrackingService],
})
export class TrackingModule {}
