import { Module } from '@nestjs/common';
import { EventsModule } from '../events/events.module.ts';
import { OrdersModule } from '../orders/orders.module.ts';
import { DispatchService } from './dispatch.service.ts';
import { ProviderOrdersController } from './provider-orders.controller.ts';
import { ProviderOrdersService } from './provider-orders.service.ts';

@Module({
  imports: [EventsModule, OrdersModule],
  controllers: [ProviderOrdersController],
  providers: [DispatchService, ProviderOrdersService],
})
export class DispatchModule {}
