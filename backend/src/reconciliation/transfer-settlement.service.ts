import { Injectable } from '@nestjs/common';
import { getOpenState, type BankTransfer } from '@wantaem/domain';
import { eq } from 'drizzle-orm';
import { Database, type Transaction } from '../database/database.ts';
import { LedgerService } from '../ledger/ledger.service.ts';
import type { LedgerAccount } from '../ledger/ledger.tables.ts';
import { OrderTransitionsService } from '../orders/order-transitions.service.ts';
import { OrdersService } from '../orders/orders.service.ts';
import { orders, type OrderRow } from '../orders/orders.tables.ts';
import { BankTransfersService } from '../payments/bank-transfers.service.ts';
import type { BankTransferRow } from '../payments/payments.tables.ts';
import { WalletService } from '../payments/wallet.service.ts';
import { ProvidersService } from '../providers/providers.service.ts';
import type { BankDepositRow } from './reconciliation.tables.ts';

/** Applies the bank's outcomes to a transfer, its order and its customer's wallet. */
@Injectable()
export class TransferSettlementService {
  constructor(
    private readonly database: Database,
    private readonly ledger: LedgerService,
    private readonly wallet: WalletService,
    private readonly transfers: BankTransfersService,
    private readonly providers: ProvidersService,
    private readonly orders: OrdersService,
    private readonly transitions: OrderTransitionsService,
  ) {}

  /** A waiting order takes what it still needs. Everything else goes to the wallet. */
  async applyDeposit(
    transaction: Transaction,
    deposit: BankDepositRow,
    transferId: string,
  ): Promise<void> {
    const { transfer, order } = await this.lockTransferAndOrder(transaction, transferId);
    const waitingOrder = order?.status === 'awaiting_payment' ? order : null;
    const orderShare = waitingOrder
      ? Math.min(deposit.amount, transfer.amount - transfer.receivedAmount)
      : 0;
    if (waitingOrder) {
      await this.postEscrow(
        transaction,
        transfer,
        `deposit:${deposit.id}:escrow`,
        'unmatched_deposits',
        orderShare,
      );
    }
    await this.wallet.creditWallet(transaction, {
      userId: transfer.userId,
      order,
      transfer,
      reason: order ? 'transfer_credit' : 'top_up',
      businessKey: `deposit:${deposit.id}:credit`,
      amount: deposit.amount - orderShare,
      counterparty: { account: 'unmatched_deposits' },
    });

    const receivedAmount = transfer.receivedAmount + deposit.amount;
    const remainingAmount = transfer.amount - receivedAmount;
    const isCompleted = !order || (waitingOrder && remainingAmount <= 0);
    await this.transfers.updateTransfer(transaction, transfer, {
      receivedAmount,
      ...(isCompleted && { status: 'completed' }),
    });
    if (!waitingOrder) return;
    if (isCompleted) await this.startPaidOrder(transaction, waitingOrder);
    else await this.transfers.notifyRemainder(transaction, transfer, remainingAmount);
  }

  /** An order that the deposit already started goes on, and the customer owes its money instead. */
  async reclaimDeposit(
    transaction: Transaction,
    { id, amount }: BankDepositRow,
    transferId: string,
  ): Promise<void> {
    const { transfer, order } = await this.lockTransferAndOrder(transaction, transferId);
    const businessKey = `deposit:${id}:reversal`;
    if (order?.status === 'awaiting_payment') {
      await this.postEscrow(transaction, transfer, businessKey, 'bank', -amount);
    } else {
      await this.wallet.reclaimCredit(transaction, {
        userId: transfer.userId,
        order,
        transfer,
        reason: 'deposit_reversal',
        businessKey,
        amount,
        counterparty: { account: 'bank' },
      });
    }
    await this.transfers.updateTransfer(transaction, transfer, {
      receivedAmount: transfer.receivedAmount - amount,
    });
  }

  rejectTransfer(transferId: string, reason: string): Promise<BankTransfer> {
    return this.database.runTransaction(async (transaction) => {
      const { transfer, order } = await this.lockTransferAndOrder(transaction, transferId);
      if (transfer.status === 'rejected') return this.transfers.mapTransfer(transfer);
      const rejectedTransfer = await this.transfers.rejectTransfer(transaction, transfer, reason);
      if (order) {
        await this.transitions.transitionOrder(transaction, order, {
          status: 'cancelled',
          actor: 'operator',
          cancelCause: 'transfer_rejected',
          endReason: reason,
        });
      }
      return this.transfers.mapTransfer(rejectedTransfer);
    });
  }

  private async lockTransferAndOrder(
    transaction: Transaction,
    transferId: string,
  ): Promise<{ transfer: BankTransferRow; order: OrderRow | null }> {
    const { orderId, userId } = await this.transfers.getTransfer(transaction, transferId);
    // The deadline decides whether money is late, whenever the deadline job gets to the order.
    const order = orderId
      ? await this.transitions.enforceDeadline(
          transaction,
          await this.orders.lockOrder(transaction, orderId),
        )
      : null;
    return { order, transfer: await this.transfers.lockTransfer(transaction, transferId, userId) };
  }

  private async startPaidOrder(transaction: Transaction, order: OrderRow): Promise<void> {
    await transaction.orm
      .update(orders)
      .set({ paymentStatus: 'paid' })
      .where(eq(orders.id, order.id));
    const restaurant =
      order.service === 'food' && order.providerId
        ? await this.providers.getProvider(transaction, order.providerId)
        : null;
    const isClosed = restaurant && !getOpenState(restaurant, transaction.now).isOpen;
    await this.transitions.transitionOrder(
      transaction,
      { ...order, paymentStatus: 'paid' },
      isClosed
        ? { status: 'cancelled', actor: 'system', cancelCause: 'provider_closed' }
        : { status: 'placed', actor: 'system' },
    );
  }

  private async postEscrow(
    transaction: Transaction,
    { id, orderId }: BankTransferRow,
    businessKey: string,
    counterAccount: LedgerAccount,
    amount: number,
  ): Promise<void> {
    await this.ledger.postLedgerTransaction(transaction, {
      businessKey,
      orderId,
      bankTransferId: id,
      reason: amount > 0 ? 'order_payment' : 'deposit_reversal',
      entries: [
        { account: 'order_escrow', ownerId: orderId, amount },
        { account: counterAccount, amount: -amount },
      ],
    });
  }
}
