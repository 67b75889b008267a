import { Body, Controller, Post } from '@nestjs/common';
import {
  orderInputSchema,
  orderSchema,
  placeOrderInputSchema,
  quoteSchema,
  type Order,
  type OrderInput,
  type PlaceOrderInput,
  type Quote,
} from '@wantaem/domain';
import { PrincipalId } from '../common/access.ts';
import { Returns } from '../common/route-decorators.ts';
import { Idempotent, type IdempotentRequest } from '../idempotency/idempotent-request.ts';
import { CouponGuessLimiter } from '../promotions/coupon-guess-limiter.ts';
import { CheckoutService } from './checkout.service.ts';
import { QuotesService } from './quotes.service.ts';

@Controller()
export class CheckoutController {
  constructor(
    private readonly quotes: QuotesService,
    private readonly couponGuessLimiter: CouponGuessLimiter,
    private readonly checkout: CheckoutService,
  ) {}

  @Post('quotes')
  @Returns(quoteSchema)
  async createQuote(
    @PrincipalId() userId: string,
    @Body({ schema: orderInputSchema }) input: OrderInput,
  ): Promise<Quote> {
    await this.couponGuessLimiter.recordAttempt(userId, input.couponCode);
    return this.quotes.createQuote(userId, input);
  }

  @Post('orders')
  @Returns(orderSchema, 201)
  async placeOrder(
    @Idempotent() request: IdempotentRequest,
    @Body({ schema: placeOrderInputSchema }) input: PlaceOrderInput,
  ): Promise<Order> {
    await this.couponGuessLimiter.recordAttempt(request.ownerId, input.couponCode);
    return this.checkout.placeOrder(request, input);
  }
}
