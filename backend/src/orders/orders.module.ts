import { Module } from '@nestjs/common';
import { EventsModule } from '../events/events.module.ts';
import { GeoModule } from '../geo/geo.module.ts';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { PaymentsModule } from '../payments/payments.module.ts';
import { PromotionsModule } from '../promotions/promotions.module.ts';
import { ProvidersModule } from '../providers/providers.module.ts';
import { SchedulingModule } from '../scheduling/scheduling.module.ts';
import { ArrivalService } from './arrival.service.ts';
import { FoodHandler } from './handlers/food.handler.ts';
import { HomeServiceHandler } from './handlers/home-service.handler.ts';
import { ParcelHandler } from './handlers/parcel.handler.ts';
import { ServiceHandlers } from './handlers/service-handlers.ts';
import { ShopHandler } from './handlers/shop.handler.ts';
import { TaxiHandler } from './handlers/taxi.handler.ts';
import { OperatorOrdersController } from './operator-orders.controller.ts';
import { OrderActionsService } from './order-actions.service.ts';
import { OrderClosingService } from './order-closing.service.ts';
import { OrderDeadlinesJob } from './order-deadlines.job.ts';
import { OrderRefundsService } from './order-refunds.service.ts';
import { OrderTransitionsService } from './order-transitions.service.ts';
import { OrdersController } from './orders.controller.ts';
import { OrdersService } from './orders.service.ts';

@Module({
  imports: [
    EventsModule,
    GeoModule,
    NotificationsModule,
    PaymentsModule,
    PromotionsModule,
    ProvidersModule,
    SchedulingModule,
  ],
  controllers: [OperatorOrdersController, OrdersController],
  providers: [
    ArrivalService,
    FoodHandler,
    HomeServiceHandler,
    ParcelHandler,
    ServiceHandlers,
    ShopHandler,
    TaxiHandler,
    OrderActionsService,
    OrderClosingService,
    OrderDeadlinesJob,
    OrderRefundsService,
    OrderTransitionsService,
    OrdersService,
  ],
  exports: [
    ArrivalService,
    OrderRefundsService,
    OrdersService,
    OrderTransitionsService,
    ServiceHandlers,
  ],
})
export class OrdersModule {}
