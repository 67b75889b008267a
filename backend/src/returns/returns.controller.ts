import { Body, Controller, Get, Post } from '@nestjs/common';
import {
  orderReturnSchema,
  returnInputSchema,
  type OrderReturn,
  type Page,
  type ReturnInput,
} from '@wantaem/domain';
import { PrincipalId } from '../common/access.ts';
import { IdParam, Returns, ReturnsPage } from '../common/route-decorators.ts';
import { Idempotent, type IdempotentRequest } from '../idempotency/idempotent-request.ts';
import { ReturnsService } from './returns.service.ts';

@Controller('orders/:id/returns')
export class ReturnsController {
  constructor(private readonly returns: ReturnsService) {}

  @Get()
  @ReturnsPage(orderReturnSchema)
  listReturns(
    @PrincipalId() userId: string,
    @IdParam() orderId: string,
  ): Promise<Page<OrderReturn>> {
    return this.returns.listReturns(userId, orderId);
  }

  @Post()
  @Returns(orderReturnSchema, 201)
  requestReturn(
    @Idempotent() request: IdempotentRequest,
    @IdParam() orderId: string,
    @Body({ schema: returnInputSchema }) input: ReturnInput,
  ): Promise<OrderReturn> {
    return this.returns.requestReturn(request, orderId, input);
  }
}
