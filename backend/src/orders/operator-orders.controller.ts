import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import {
  operatorOrderQuerySchema,
  orderSchema,
  reasonInputSchema,
  statusInputSchema,
  type OperatorOrderQuery,
  type Order,
  type Page,
  type ReasonInput,
  type StatusInput,
} from '@wantaem/domain';
import { AllowRoles } from '../common/access.ts';
import { IdParam, Returns, ReturnsPage } from '../common/route-decorators.ts';
import { OrderActionsService } from './order-actions.service.ts';
import { OrdersService } from './orders.service.ts';

@Controller('operator/orders')
@AllowRoles('operator')
export class OperatorOrdersController {
  constructor(
    private readonly orders: OrdersService,
    private readonly actions: OrderActionsService,
  ) {}

  @Get()
  @ReturnsPage(orderSchema)
  searchOrders(
    @Query({ schema: operatorOrderQuerySchema }) query: OperatorOrderQuery,
  ): Promise<Page<Order>> {
    return this.orders.searchOrders(query);
  }

  @Post(':id/cancel')
  @Returns(orderSchema)
  cancelOrder(
    @IdParam() id: string,
    @Body({ schema: reasonInputSchema }) { reason }: ReasonInput,
  ): Promise<Order> {
    return this.actions.setStatusAsOperator(id, { status: 'cancelled', endReason: reason });
  }

  @Post(':id/status')
  @Returns(orderSchema)
  setStatus(
    @IdParam() id: string,
    @Body({ schema: statusInputSchema }) input: StatusInput,
  ): Promise<Order> {
    return this.actions.setStatusAsOperator(id, input);
  }
}
