import { Injectable } from '@nestjs/common';
import type { WalletTransaction, WalletTransactionReason } from '@wantaem/domain';
import { ApiError } from '../common/api-error.ts';
import type { Transaction } from '../database/database.ts';
import { EventsService } from '../events/events.service.ts';
import { LedgerService, type AccountReference } from '../ledger/ledger.service.ts';
import { NotificationsService } from '../notifications/notifications.service.ts';
import { mapWalletTransaction, type WalletLineSubjects } from './wallet-transaction.mapper.ts';

interface CustomerPosting extends WalletLineSubjects {
  userId: string;
  reason: WalletTransactionReason;
  businessKey: string;
  /** Never negative; the method decides the direction. */
  amount: number;
  counterparty: AccountReference;
}

/** Changes a customer's balance or amount due, and tells the customer. */
@Injectable()
export class WalletService {
  constructor(
    private readonly ledger: LedgerService,
    private readonly events: EventsService,
    private readonly notifications: NotificationsService,
  ) {}

  /** `fee` is taken from the credited money before an older amount due is. */
  async creditWallet(
    transaction: Transaction,
    credit: CustomerPosting,
    fee?: CustomerPosting,
  ): Promise<void> {
    if (credit.amount > 0) await this.postWalletLine(transaction, credit, credit.amount);
    if (fee) await this.chargeFee(transaction, fee);
    await this.collectAmountDue(transaction, credit);
  }

  async debitWallet(transaction: Transaction, debit: CustomerPosting): Promise<WalletTransaction> {
    const { balance } = await this.ledger.lockWallet(transaction, debit.userId);
    if (balance < debit.amount) {
      throw new ApiError('INSUFFICIENT_BALANCE', { details: { balance } });
    }
    return this.postWalletLine(transaction, debit, -debit.amount);
  }

  /** Takes the whole fee from the wallet, or records the whole fee as due. */
  async chargeFee(transaction: Transaction, fee: CustomerPosting): Promise<void> {
    const { balance } = await this.ledger.lockWallet(transaction, fee.userId);
    await this.chargeCustomer(transaction, fee, balance >= fee.amount ? fee.amount : 0);
  }

  /** Takes what the wallet holds, and records the shortfall as due. */
  async reclaimCredit(transaction: Transaction, reversal: CustomerPosting): Promise<void> {
    const { balance } = await this.ledger.lockWallet(transaction, reversal.userId);
    await this.chargeCustomer(transaction, reversal, Math.min(balance, reversal.amount));
  }

  /** Reduces the amount due first, and credits the rest. */
  async refundFee(transaction: Transaction, refund: CustomerPosting): Promise<void> {
    const { amountDue } = await this.ledger.lockWallet(transaction, refund.userId);
    const waivedAmount = Math.min(amountDue, refund.amount);
    if (waivedAmount > 0) await this.postAmountDue(transaction, refund, waivedAmount);
    await this.creditWallet(transaction, { ...refund, amount: refund.amount - waivedAmount });
  }

  async publishWallet(
    transaction: Transaction,
    userId: string,
    line: WalletTransaction | null = null,
  ): Promise<void> {
    const wallet = await this.ledger.lockWallet(transaction, userId);
    this.events.publishToUser(transaction, userId, 'wallet', { ...wallet, transaction: line });
  }

  private async chargeCustomer(
    transaction: Transaction,
    charge: CustomerPosting,
    walletShare: number,
  ): Promise<void> {
    if (walletShare > 0) await this.postWalletLine(transaction, charge, -walletShare);
    if (walletShare < charge.amount) {
      await this.postAmountDue(transaction, charge, walletShare - charge.amount);
    }
  }

  private async collectAmountDue(
    transaction: Transaction,
    { userId, businessKey }: CustomerPosting,
  ): Promise<void> {
    const { balance, amountDue } = await this.ledger.lockWallet(transaction, userId);
    if (amountDue === 0 || balance < amountDue) return;
    await this.debitWallet(transaction, {
      userId,
      reason: 'amount_due_payment',
      businessKey: `${businessKey}:collection`,
      amount: amountDue,
      counterparty: { account: 'amount_due', ownerId: userId },
    });
  }

  private async postWalletLine(
    transaction: Transaction,
    posting: CustomerPosting,
    amount: number,
  ): Promise<WalletTransaction> {
    const { userId, reason } = posting;
    const balance = (await this.ledger.lockWallet(transaction, userId)).balance + amount;
    const id = await this.postEntries(transaction, posting, 'wallet', amount);
    const line = mapWalletTransaction({
      ...posting,
      id,
      amount,
      balanceAfter: balance,
      status: 'completed',
      createdAt: transaction.now.toISOString(),
    });
    await this.publishWallet(transaction, userId, line);
    await this.notifications.createNotification(transaction, userId, {
      kind: 'wallet_transaction',
      reason,
      amount,
      balance,
    });
    return line;
  }

  private async postAmountDue(
    transaction: Transaction,
    posting: CustomerPosting,
    amount: number,
  ): Promise<void> {
    const { userId, businessKey } = posting;
    await this.postEntries(
      transaction,
      { ...posting, businessKey: `${businessKey}:due` },
      'amount_due',
      amount,
    );
    const { amountDue } = await this.ledger.lockWallet(transaction, userId);
    await this.publishWallet(transaction, userId);
    await this.notifications.createNotification(transaction, userId, {
      kind: 'amount_due',
      amountDue,
    });
  }

  private postEntries(
    transaction: Transaction,
    { userId, businessKey, reason, counterparty, order, transfer }: CustomerPosting,
    account: 'wallet' | 'amount_due',
    amount: number,
  ): Promise<string> {
    return this.ledger.postLedgerTransaction(transaction, {
      businessKey,
      reason,
      orderId: order?.id,
      bankTransferId: transfer?.id,
      entries: [
        { account, ownerId: userId, amount },
        { ...counterparty, amount: -amount },
      ],
    });
  }
}
