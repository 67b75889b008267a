import { Injectable } from '@nestjs/common';
import type { PayoutInput, WalletTransaction } from '@wantaem/domain';
import { IdempotencyService } from '../idempotency/idempotency.service.ts';
import type { IdempotentRequest } from '../idempotency/idempotent-request.ts';
import { WalletService } from './wallet.service.ts';

@Injectable()
export class PayoutsService {
  constructor(
    private readonly idempotency: IdempotencyService,
    private readonly wallet: WalletService,
  ) {}

  recordPayout(
    request: IdempotentRequest,
    userId: string,
    input: PayoutInput,
  ): Promise<WalletTransaction> {
    return this.idempotency.runOnce(request, input, (transaction) =>
      this.wallet.debitWallet(transaction, {
        userId,
        reason: 'payout',
        businessKey: `payout:${request.ownerId}:${request.key}`,
        amount: input.amount,
        counterparty: { account: 'bank' },
      }),
    );
  }
}
