import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import {
  customerCouponSchema,
  loyaltySchema,
  pageQuerySchema,
  saveCouponInputSchema,
  type CustomerCoupon,
  type Loyalty,
  type Page,
  type PageQuery,
  type SaveCouponInput,
} from '@wantaem/domain';
import { PrincipalId } from '../common/access.ts';
import { Returns, ReturnsPage } from '../common/route-decorators.ts';
import { Idempotent, type IdempotentRequest } from '../idempotency/idempotent-request.ts';
import { CouponGuessLimiter } from './coupon-guess-limiter.ts';
import { CouponsService } from './coupons.service.ts';
import { LoyaltyService } from './loyalty.service.ts';

@Controller()
export class PromotionsController {
  constructor(
    private readonly coupons: CouponsService,
    private readonly guessLimiter: CouponGuessLimiter,
    private readonly loyalty: LoyaltyService,
  ) {}

  @Get('coupons')
  @ReturnsPage(customerCouponSchema)
  listCoupons(
    @PrincipalId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<CustomerCoupon>> {
    return this.coupons.listCoupons(userId, query);
  }

  @Post('coupons')
  @Returns(customerCouponSchema)
  async saveCoupon(
    @PrincipalId() userId: string,
    @Body({ schema: saveCouponInputSchema }) { code }: SaveCouponInput,
  ): Promise<CustomerCoupon> {
    await this.guessLimiter.recordAttempt(userId, code);
    return this.coupons.saveCoupon(userId, code);
  }

  @Get('loyalty')
  @Returns(loyaltySchema)
  getLoyalty(
    @PrincipalId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Loyalty> {
    return this.loyalty.getLoyalty(userId, query);
  }

  @Post('loyalty/redemptions')
  @Returns(customerCouponSchema, 201)
  redeemPoints(@Idempotent() request: IdempotentRequest): Promise<CustomerCoupon> {
    return this.loyalty.redeemPoints(request);
  }
}
