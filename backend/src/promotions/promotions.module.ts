import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.ts';
import { IdempotencyModule } from '../idempotency/idempotency.module.ts';
import { LedgerModule } from '../ledger/ledger.module.ts';
import { CouponGuessLimiter } from './coupon-guess-limiter.ts';
import { CouponsService } from './coupons.service.ts';
import { LoyaltyService } from './loyalty.service.ts';
import { OperatorCouponsController } from './operator-coupons.controller.ts';
import { OperatorCouponsService } from './operator-coupons.service.ts';
import { PromotionsController } from './promotions.controller.ts';

@Module({
  imports: [AuthModule, IdempotencyModule, LedgerModule],
  controllers: [OperatorCouponsController, PromotionsController],
  providers: [CouponGuessLimiter, CouponsService, LoyaltyService, OperatorCouponsService],
  exports: [CouponGuessLimiter, CouponsService, LoyaltyService],
})
export class PromotionsModule {}
