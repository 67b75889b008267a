import { Module } from '@nestjs/common';
import { GeoModule } from '../geo/geo.module.ts';
import { IdempotencyModule } from '../idempotency/idempotency.module.ts';
import { LedgerModule } from '../ledger/ledger.module.ts';
import { OrdersModule } from '../orders/orders.module.ts';
import { PaymentsModule } from '../payments/payments.module.ts';
import { PromotionsModule } from '../promotions/promotions.module.ts';
import { CheckoutController } from './checkout.controller.ts';
import { CheckoutService } from './checkout.service.ts';
import { QuotesService } from './quotes.service.ts';

@Module({
  imports: [
    GeoModule,
    IdempotencyModule,
    LedgerModule,
    OrdersModule,
    PaymentsModule,
    PromotionsModule,
  ],
  controllers: [CheckoutController],
  providers: [CheckoutService, QuotesService],
})
export class CheckoutModule {}
