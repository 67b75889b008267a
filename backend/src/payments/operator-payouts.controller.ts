import { Body, Controller, Post } from '@nestjs/common';
import {
  payoutInputSchema,
  walletTransactionSchema,
  type PayoutInput,
  type WalletTransaction,
} from '@wantaem/domain';
import { AllowRoles } from '../common/access.ts';
import { IdParam, Returns } from '../common/route-decorators.ts';
import { Idempotent, type IdempotentRequest } from '../idempotency/idempotent-request.ts';
import { PayoutsService } from './payouts.service.ts';

@Controller('operator/users/:id/payouts')
@AllowRoles('operator')
export class OperatorPayoutsController {
  constructor(private readonly payouts: PayoutsService) {}

  @Post()
  @Returns(walletTransactionSchema, 201)
  recordPayout(
    @Idempotent() request: IdempotentRequest,
    @IdParam() userId: string,
    @Body({ schema: payoutInputSchema }) input: PayoutInput,
  ): Promise<WalletTransaction> {
    return this.payouts.recordPayout(request, userId, input);
  }
}
