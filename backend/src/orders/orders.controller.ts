import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import {
  cancelOrderInputSchema,
  orderListQuerySchema,
  orderSchema,
  ratingInputSchema,
  type CancelOrderInput,
  type Order,
  type OrderListQuery,
  type Page,
  type RatingInput,
} from '@wantaem/domain';
import { PrincipalId } from '../common/access.ts';
import { IdParam, Returns, ReturnsPage } from '../common/route-decorators.ts';
import { OrderActionsService } from './order-actions.service.ts';
import { OrdersService } from './orders.service.ts';

@Controller('orders')
export class OrdersController {
  constructor(
    private readonly orders: OrdersService,
    private readonly actions: OrderActionsService,
  ) {}

  @Get()
  @ReturnsPage(orderSchema)
  listOrders(
    @PrincipalId() userId: string,
    @Query({ schema: orderListQuerySchema }) query: OrderListQuery,
  ): Promise<Page<Order>> {
    return this.orders.listCustomerOrders(userId, query);
  }

  @Get(':id')
  @Returns(orderSchema)
  getOrder(@PrincipalId() userId: string, @IdParam() id: string): Promise<Order> {
    return this.orders.getOrder({ id, userId });
  }

  @Post(':id/cancel')
  @Returns(orderSchema)
  cancelOrder(
    @PrincipalId() userId: string,
    @IdParam() id: string,
    @Body({ schema: cancelOrderInputSchema }) { expectedFee }: CancelOrderInput,
  ): Promise<Order> {
    return this.actions.cancelOrder(userId, id, expectedFee);
  }

  @Post(':id/rating')
  @Returns(orderSchema)
  rateOrder(
    @PrincipalId() userId: string,
    @IdParam() id: string,
    @Body({ schema: ratingInputSchema }) { stars }: RatingInput,
  ): Promise<Order> {
    return this.actions.rateOrder(userId, id, stars);
  }
}
