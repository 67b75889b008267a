import { Body, Controller, Param, Patch, Post } from '@nestjs/common';
import {
  couponCodeSchema,
  couponInputSchema,
  couponSchema,
  updateCouponInputSchema,
  type Coupon,
  type CouponInput,
  type UpdateCouponInput,
} from '@wantaem/domain';
import { AllowRoles } from '../common/access.ts';
import { Returns } from '../common/route-decorators.ts';
import { OperatorCouponsService } from './operator-coupons.service.ts';

@Controller('operator/coupons')
@AllowRoles('operator')
export class OperatorCouponsController {
  constructor(private readonly coupons: OperatorCouponsService) {}

  @Post()
  @Returns(couponSchema, 201)
  createCoupon(@Body({ schema: couponInputSchema }) input: CouponInput): Promise<Coupon> {
    return this.coupons.createCoupon(input);
  }

  @Patch(':code')
  @Returns(couponSchema)
  updateCoupon(
    @Param('code', { schema: couponCodeSchema }) code: string,
    @Body({ schema: updateCouponInputSchema }) input: UpdateCouponInput,
  ): Promise<Coupon> {
    return this.coupons.updateCoupon(code, input);
  }
}
