import { Injectable } from '@nestjs/common';
import type { BankDeposit, BankDepositInput, BankDepositQuery, Page } from '@wantaem/domain';
import { and, desc, eq, inArray, lt, ne } from 'drizzle-orm';
import { ApiError, requireRow } from '../common/api-error.ts';
import { createPage, getPageBounds } from '../common/pagination.ts';
import { matchOptional } from '../database/conditions.ts';
import { Database, type Transaction } from '../database/database.ts';
import { LedgerService } from '../ledger/ledger.service.ts';
import { extractBankReferences } from '../payments/bank-reference.ts';
import { bankTransfers } from '../payments/payments.tables.ts';
import { bankDeposits, type BankDepositRow } from './reconciliation.tables.ts';
import { TransferSettlementService } from './transfer-settlement.service.ts';

function mapDeposit({ sequence, ...deposit }: BankDepositRow): BankDeposit {
  return deposit;
}

function createConflictError({ id, status, amount }: BankDepositRow): ApiError {
  return new ApiError('DEPOSIT_CONFLICT', {
    message: `Request conflicts with the recorded deposit: id=${id}, status=${status}, amount=${amount}`,
  });
}

@Injectable()
export class BankDepositsService {
  constructor(
    private readonly database: Database,
    private readonly ledger: LedgerService,
    private readonly settlement: TransferSettlementService,
  ) {}

  async listDeposits(query: BankDepositQuery): Promise<Page<BankDeposit>> {
    const { beforeSequence, rowLimit } = getPageBounds(query);
    const rows = await this.database.orm
      .select()
      .from(bankDeposits)
      .where(
        and(
          matchOptional(bankDeposits.status, query.status),
          lt(bankDeposits.sequence, beforeSequence),
        ),
      )
      .orderBy(desc(bankDeposits.sequence))
      .limit(rowLimit);
    return createPage(rows, query, mapDeposit);
  }

  recordDeposit(input: BankDepositInput): Promise<BankDeposit> {
    return this.database.runTransaction(async (transaction) => {
      const { orm, now } = transaction;
      const [deposit] = await orm
        .insert(bankDeposits)
        .values({ ...input, createdAt: now.toISOString() })
        .onConflictDoNothing()
        .returning();
      if (!deposit) return this.getRecordedDeposit(transaction, input);
      await this.postUnmatched(transaction, `deposit:${deposit.id}`, deposit.amount);
      const [transfer, otherTransfer] = await orm
        .select({ id: bankTransfers.id })
        .from(bankTransfers)
        .where(inArray(bankTransfers.reference, extractBankReferences(input.reference)));
      // A line that names two transfers is left to the operator.
      return transfer && !otherTransfer
        ? this.matchDeposit(transaction, deposit, transfer.id)
        : mapDeposit(deposit);
    });
  }

  assignDeposit(id: string, bankTransferId: string): Promise<BankDeposit> {
    return this.database.runTransaction(async (transaction) => {
      const deposit = await this.lockDeposit(transaction, id);
      if (deposit.status === 'matched' && deposit.bankTransferId === bankTransferId) {
        return mapDeposit(deposit);
      }
      if (deposit.status !== 'unmatched') throw createConflictError(deposit);
      return this.matchDeposit(transaction, deposit, bankTransferId);
    });
  }

  reverseDeposit(id: string): Promise<BankDeposit> {
    return this.database.runTransaction(async (transaction) => {
      const deposit = await this.lockDeposit(transaction, id);
      if (deposit.status === 'reversed') return mapDeposit(deposit);
      if (deposit.bankTransferId) {
        await this.settlement.reclaimDeposit(transaction, deposit, deposit.bankTransferId);
      } else await this.postUnmatched(transaction, `deposit:${id}:reversal`, -deposit.amount);
      return this.updateDeposit(transaction, deposit, { status: 'reversed' });
    });
  }

  private async getRecordedDeposit(
    { orm }: Transaction,
    input: BankDepositInput,
  ): Promise<BankDeposit> {
    const rows = await orm
      .select()
      .from(bankDeposits)
      .where(
        and(
          eq(bankDeposits.bankTransactionId, input.bankTransactionId),
          ne(bankDeposits.status, 'reversed'),
        ),
      );
    const deposit = requireRow(rows, 'Bank deposit');
    if (deposit.amount !== input.amount) throw createConflictError(deposit);
    return mapDeposit(deposit);
  }

  private async matchDeposit(
    transaction: Transaction,
    deposit: BankDepositRow,
    bankTransferId: string,
  ): Promise<BankDeposit> {
    await this.settlement.applyDeposit(transaction, deposit, bankTransferId);
    return this.updateDeposit(transaction, deposit, { status: 'matched', bankTransferId });
  }

  private async lockDeposit({ orm }: Transaction, id: string): Promise<BankDepositRow> {
    return requireRow(
      await orm.select().from(bankDeposits).where(eq(bankDeposits.id, id)).for('no key update'),
      'Bank deposit',
    );
  }

  private async updateDeposit(
    { orm }: Transaction,
    deposit: BankDepositRow,
    changes: Partial<BankDeposit>,
  ): Promise<BankDeposit> {
    await orm.update(bankDeposits).set(changes).where(eq(bankDeposits.id, deposit.id));
    return mapDeposit({ ...deposit, ...changes });
  }

  private async postUnmatched(
    transaction: Transaction,
    businessKey: string,
    amount: number,
  ): Promise<void> {
    await this.ledger.postLedgerTransaction(transaction, {
      businessKey,
      reason: amount > 0 ? 'bank_deposit' : 'deposit_reversal',
      entries: [
        { account: 'unmatched_deposits', amount },
        { account: 'bank', amount: -amount },
      ],
    });
  }
}
