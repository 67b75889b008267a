import { Module } from '@nestjs/common';
import { ScheduleModule } from '@nestjs/schedule';
import { AccountDeletionModule } from './account-deletion/account-deletion.module.ts';
import { AddressesModule } from './addresses/addresses.module.ts';
import { AuthModule } from './auth/auth.module.ts';
import { CatalogModule } from './catalog/catalog.module.ts';
import { CheckoutModule } from './checkout/checkout.module.ts';
import { DispatchModule } from './dispatch/dispatch.module.ts';
import { EventsModule } from './events/events.module.ts';
import { GeoModule } from './geo/geo.module.ts';
import { HealthModule } from './health/health.module.ts';
import { IdempotencyModule } from './idempotency/idempotency.module.ts';
import { LedgerModule } from './ledger/ledger.module.ts';
import { NotificationsModule } from './notifications/notifications.module.ts';
import { OrdersModule } from './orders/orders.module.ts';
import { PaymentsModule } from './payments/payments.module.ts';
import { PromotionsModule } from './promotions/promotions.module.ts';
import { ProvidersModule } from './providers/providers.module.ts';
import { RealtimeModule } from './realtime/realtime.module.ts';
import { ReconciliationModule } from './reconciliation/reconciliation.module.ts';
import { ReturnsModule } from './returns/returns.module.ts';
import { SchedulingModule } from './scheduling/scheduling.module.ts';
import { StatementsModule } from './statements/statements.module.ts';
import { SupportModule } from './support/support.module.ts';
import { TrackingModule } from './tracking/tracking.module.ts';
import { UploadsModule } from './uploads/uploads.module.ts';
import { UsersModule } from './users/users.module.ts';

@Module({
  imports: [
    ScheduleModule.forRoot(),
    AccountDeletionModule,
    AddressesModule,
    AuthModule,
    CatalogModule,
    CheckoutModule,
    DispatchModule,
    EventsModule,
    GeoModule,
    HealthModule,
    IdempotencyModule,
    LedgerModule,
    NotificationsModule,
    OrdersModule,
    PaymentsModule,
    PromotionsModule,
    ProvidersModule,
    RealtimeModule,
    ReconciliationModule,
    ReturnsModule,
    SchedulingModule,
    StatementsModule,
    SupportModule,
    TrackingModule,
    UploadsModule,
    UsersModule,
  ],
})
export class AppModule {}
