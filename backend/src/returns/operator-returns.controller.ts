import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import {
  orderReturnSchema,
  reasonInputSchema,
  returnQuerySchema,
  type OrderReturn,
  type Page,
  type ReasonInput,
  type ReturnQuery,
} from '@wantaem/domain';
import { AllowRoles } from '../common/access.ts';
import { IdParam, Returns, ReturnsPage } from '../common/route-decorators.ts';
import { OperatorReturnsService } from './operator-returns.service.ts';

@Controller('operator/returns')
@AllowRoles('operator')
export class OperatorReturnsController {
  constructor(private readonly returns: OperatorReturnsService) {}

  @Get()
  @ReturnsPage(orderReturnSchema)
  listReturns(
    @Query({ schema: returnQuerySchema }) query: ReturnQuery,
  ): Promise<Page<OrderReturn>> {
    return this.returns.listReturns(query);
  }

  @Post(':id/approve')
  @Returns(orderReturnSchema)
  approveReturn(@IdParam() id: string): Promise<OrderReturn> {
    return this.returns.applyDecision(id, { status: 'approved' });
  }

  @Post(':id/reject')
  @Returns(orderReturnSchema)
  rejectReturn(
    @IdParam() id: string,
    @Body({ schema: reasonInputSchema }) { reason }: ReasonInput,
  ): Promise<OrderReturn> {
    return this.returns.applyDecision(id, { status: 'rejected', rejectionReason: reason });
  }

  @Post(':id/refund')
  @Returns(orderReturnSchema)
  refundReturn(@IdParam() id: string): Promise<OrderReturn> {
    return this.returns.applyDecision(id, { status: 'refunded' });
  }
}
