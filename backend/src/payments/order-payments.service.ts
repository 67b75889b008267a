import { Injectable } from '@nestjs/common';
import { POLICY, type Order, type WalletTransactionReason } from '@wantaem/domain';
import { ApiError } from '../common/api-error.ts';
import type { Transaction } from '../database/database.ts';
import { LedgerService, type AccountReference } from '../ledger/ledger.service.ts';
import { BankTransfersService } from './bank-transfers.service.ts';
import type { BankTransferRow } from './payments.tables.ts';
import { WalletService } from './wallet.service.ts';

type PayableOrder = { courierId: string | null } & Pick<
  Order,
  | 'id'
  | 'userId'
  | 'number'
  | 'service'
  | 'title'
  | 'providerId'
  | 'parcel'
  | 'subtotal'
  | 'deliveryFee'
  | 'discount'
  | 'total'
  | 'paymentMethod'
  | 'paymentStatus'
  | 'refundedAmount'
  | 'refundedFee'
  | 'expiresAt'
>;

export type RefundReason = Extract<WalletTransactionReason, 'order_refund' | 'return_refund'>;

function getEscrowAccount(order: PayableOrder): AccountReference {
  return { account: 'order_escrow', ownerId: order.id };
}

function identifyPosting(
  order: PayableOrder,
  eventName: string,
): { userId: string; order: PayableOrder; businessKey: string } {
  return { userId: order.userId, order, businessKey: `order:${order.id}:${eventName}` };
}

/** The ledger postings of an order's life. A prepaid total stays in escrow until the order ends. */
@Injectable()
export class OrderPaymentsService {
  constructor(
    private readonly ledger: LedgerService,
    private readonly wallet: WalletService,
    private readonly transfers: BankTransfersService,
  ) {}

  /** Returns the bank transfer that the order waits for, if any. */
  async startPayment(
    transaction: Transaction,
    order: PayableOrder,
  ): Promise<BankTransferRow | null> {
    const { id: orderId, userId, total: amount, expiresAt } = order;
    if (amount === 0) return null;
    switch (order.paymentMethod) {
      case 'bank':
        return this.transfers.createTransfer(transaction, { userId, orderId, amount, expiresAt });
      case 'wallet':
        await this.wallet.debitWallet(transaction, {
          ...identifyPosting(order, 'payment'),
          reason: 'order_payment',
          amount,
          counterparty: getEscrowAccount(order),
        });
        return null;
      case 'cash': {
        const { amountDue } = await this.ledger.lockWallet(transaction, userId);
        if (amountDue >= POLICY.cashBlockingAmountDue) {
          throw new ApiError('CASH_UNAVAILABLE', { details: { amountDue } });
        }
        return null;
      }
    }
  }

  /** Providers earn the undiscounted price; the operator funds the coupon. */
  async settleOrder(transaction: Transaction, order: PayableOrder): Promise<void> {
    const carrierId = order.courierId ?? order.providerId;
    const cashCollectorId = order.parcel?.scope === 'regional' ? null : carrierId;
    const source: AccountReference =
      order.paymentMethod === 'cash'
        ? { account: 'cash_collected', ownerId: cashCollectorId }
        : getEscrowAccount(order);
    await this.ledger.postLedgerTransaction(transaction, {
      businessKey: identifyPosting(order, 'settlement').businessKey,
      reason: 'order_settlement',
      orderId: order.id,
      entries: [
        { ...source, amount: -order.total },
        { account: 'promotions', amount: -order.discount },
        { account: 'provider_payable', ownerId: order.providerId, amount: order.subtotal },
        { account: 'provider_payable', ownerId: carrierId, amount: order.deliveryFee },
      ],
    });
  }

  /** For an order that ends unfulfilled: returns its escrow to the wallet and charges the fee. */
  async releasePayment(
    transaction: Transaction,
    order: PayableOrder,
    { cancelFee, cancelCause }: Pick<Order, 'cancelFee' | 'cancelCause'>,
  ): Promise<void> {
    const release = { ...identifyPosting(order, 'release'), counterparty: getEscrowAccount(order) };
    if (order.paymentStatus === 'pending') {
      const transfer = await this.transfers.lockOrderTransfer(transaction, order);
      await this.wallet.creditWallet(transaction, {
        ...release,
        transfer,
        reason: 'transfer_credit',
        amount: transfer.receivedAmount,
      });
      if (transfer.status !== 'pending') return;
      await this.transfers.updateTransfer(transaction, transfer, {
        status: cancelCause === 'payment_timeout' ? 'expired' : 'cancelled',
      });
      return;
    }
    await this.wallet.creditWallet(
      transaction,
      {
        ...release,
        reason: 'order_refund',
        amount: order.paymentStatus === 'paid' ? order.total : 0,
      },
      {
        ...identifyPosting(order, 'fee'),
        reason: 'cancellation_fee',
        amount: cancelFee,
        counterparty: { account: 'fees' },
      },
    );
  }

  /** The merchant bears a return, because it gets the goods back. The operator bears the rest. */
  refundTotal(
    transaction: Transaction,
    order: PayableOrder,
    amount: number,
    reason: RefundReason,
  ): Promise<void> {
    return this.wallet.creditWallet(transaction, {
      ...identifyPosting(order, `refund:${order.refundedAmount}`),
      reason,
      amount,
      counterparty:
        reason === 'return_refund'
          ? { account: 'provider_payable', ownerId: order.providerId }
          : { account: 'refunds' },
    });
  }

  refundFee(transaction: Transaction, order: PayableOrder, amount: number): Promise<void> {
    return this.wallet.refundFee(transaction, {
      ...identifyPosting(order, `fee_refund:${order.refundedFee}`),
      reason: 'fee_refund',
      amount,
      counterparty: { account: 'fees' },
    });
  }
}
