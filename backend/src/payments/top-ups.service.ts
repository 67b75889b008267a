import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import {
  addMilliseconds,
  DAY_MS,
  POLICY,
  type BankTransfer,
  type TopUpInput,
} from '@wantaem/domain';
import { and, eq, isNull, lte } from 'drizzle-orm';
import { ApiError, createNotFoundError } from '../common/api-error.ts';
import { Clock } from '../common/clock.ts';
import { Database } from '../database/database.ts';
import { IdempotencyService } from '../idempotency/idempotency.service.ts';
import type { IdempotentRequest } from '../idempotency/idempotent-request.ts';
import { LedgerService } from '../ledger/ledger.service.ts';
import { assertTransferPending, BankTransfersService } from './bank-transfers.service.ts';
import { assertNoDeletionPending } from './deletion-guard.ts';
import { bankTransfers } from './payments.tables.ts';

const isPendingTopUp = and(isNull(bankTransfers.orderId), eq(bankTransfers.status, 'pending'));

@Injectable()
export class TopUpsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly idempotency: IdempotencyService,
    private readonly ledger: LedgerService,
    private readonly transfers: BankTransfersService,
  ) {}

  createTopUp(request: IdempotentRequest, input: TopUpInput): Promise<BankTransfer> {
    const userId = request.ownerId;
    return this.idempotency.runOnce(request, input, async (transaction) => {
      await this.ledger.lockWallet(transaction, userId);
      await assertNoDeletionPending(transaction, userId);
      const pendingCount = await transaction.orm.$count(
        bankTransfers,
        and(eq(bankTransfers.userId, userId), isPendingTopUp),
      );
      if (pendingCount >= POLICY.topUp.maxPendingCount) {
        throw new ApiError('TOO_MANY_PENDING_TOP_UPS');
      }
      const expiresAt = addMilliseconds(
        transaction.now,
        POLICY.topUp.slipTimeoutDays * DAY_MS,
      ).toISOString();
      return this.transfers.mapTransfer(
        await this.transfers.createTransfer(transaction, {
          userId,
          orderId: null,
          amount: input.amount,
          expiresAt,
        }),
      );
    });
  }

  withdrawTopUp(userId: string, id: string): Promise<BankTransfer> {
    return this.database.runTransaction(async (transaction) => {
      const transfer = await this.transfers.lockTransfer(transaction, id, userId);
      if (transfer.orderId) throw createNotFoundError('Top-up');
      if (transfer.status === 'cancelled') return this.transfers.mapTransfer(transfer);
      assertTransferPending(transfer);
      return this.transfers.mapTransfer(
        await this.transfers.updateTransfer(transaction, transfer, { status: 'cancelled' }),
      );
    });
  }

  @Cron(CronExpression.EVERY_5_SECONDS, { waitForCompletion: true })
  async rejectOverdueTopUps(): Promise<void> {
    const isOverdue = and(
      isPendingTopUp,
      lte(bankTransfers.expiresAt, this.clock.now().toISOString()),
    );
    const rows = await this.database.orm
      .select({ id: bankTransfers.id })
      .from(bankTransfers)
      .where(isOverdue);
    await this.database.processRows(rows, async (transaction, id) => {
      const { userId } = await this.transfers.getTransfer(transaction, id);
      const transfer = await this.transfers.lockTransfer(transaction, id, userId);
      if (transfer.status === 'pending' && !transfer.slipPhotoId) {
        await this.transfers.rejectTransfer(transaction, transfer, null);
      }
    });
  }
}
