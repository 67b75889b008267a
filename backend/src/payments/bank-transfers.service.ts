import { Inject, Injectable } from '@nestjs/common';
import type { BankTransfer, BankTransferQuery, Order, Page } from '@wantaem/domain';
import { and, desc, eq, lt } from 'drizzle-orm';
import { ApiError, requireRow } from '../common/api-error.ts';
import { createPage, getPageBounds } from '../common/pagination.ts';
import { CONFIG, type Config } from '../config/config.ts';
import { matchOptional } from '../database/conditions.ts';
import { Database, type Executor, type Transaction } from '../database/database.ts';
import { EventsService } from '../events/events.service.ts';
import { LedgerService } from '../ledger/ledger.service.ts';
import { NotificationsService } from '../notifications/notifications.service.ts';
import { encodePhoto } from '../uploads/image-encoding.ts';
import { PhotosService } from '../uploads/photos.service.ts';
import { getPhotoUrl } from '../uploads/upload-urls.ts';
import { generateBankReference } from './bank-reference.ts';
import { bankTransfers, type BankTransferRow } from './payments.tables.ts';
import { WalletService } from './wallet.service.ts';

type NewTransfer = Pick<BankTransferRow, 'userId' | 'orderId' | 'amount' | 'expiresAt'>;

export function assertTransferPending({ id, status }: BankTransferRow): void {
  if (status === 'pending') return;
  throw new ApiError('TRANSFER_NOT_PENDING', {
    message: `Bank transfer is not pending: id=${id}, status=${status}`,
  });
}

@Injectable()
export class BankTransfersService {
  private readonly accountDetails: BankTransfer['accountDetails'];

  constructor(
    @Inject(CONFIG) config: Config,
    private readonly database: Database,
    private readonly ledger: LedgerService,
    private readonly wallet: WalletService,
    private readonly photos: PhotosService,
    private readonly events: EventsService,
    private readonly notifications: NotificationsService,
  ) {
    this.accountDetails = {
      bankName: config.BANK_NAME,
      accountName: config.BANK_ACCOUNT_NAME,
      accountNumber: config.BANK_ACCOUNT_NUMBER,
    };
  }

  mapTransfer({ sequence, slipPhotoId, ...transfer }: BankTransferRow): BankTransfer {
    return { ...transfer, accountDetails: this.accountDetails, slipUrl: getPhotoUrl(slipPhotoId) };
  }

  /** Without `userId`, finds any customer's transfer. */
  async getTransfer({ orm }: Executor, id: string, userId?: string): Promise<BankTransferRow> {
    const rows = await orm
      .select()
      .from(bankTransfers)
      .where(and(eq(bankTransfers.id, id), matchOptional(bankTransfers.userId, userId)));
    return requireRow(rows, 'Bank transfer');
  }

  async listTransfers(query: BankTransferQuery, userId?: string): Promise<Page<BankTransfer>> {
    const { beforeSequence, rowLimit } = getPageBounds(query);
    const rows = await this.database.orm
      .select()
      .from(bankTransfers)
      .where(
        and(
          matchOptional(bankTransfers.userId, userId),
          matchOptional(bankTransfers.status, query.status),
          lt(bankTransfers.sequence, beforeSequence),
        ),
      )
      .orderBy(desc(bankTransfers.sequence))
      .limit(rowLimit);
    return createPage(rows, query, (row) => this.mapTransfer(row));
  }

  async lockTransfer(
    transaction: Transaction,
    id: string,
    userId: string,
  ): Promise<BankTransferRow> {
    await this.ledger.lockWallet(transaction, userId);
    return this.getTransfer(transaction, id, userId);
  }

  async lockOrderTransfer(
    transaction: Transaction,
    order: Pick<Order, 'id' | 'userId'>,
  ): Promise<BankTransferRow> {
    await this.ledger.lockWallet(transaction, order.userId);
    return requireRow(
      await transaction.orm.select().from(bankTransfers).where(eq(bankTransfers.orderId, order.id)),
      'Bank transfer',
    );
  }

  async createTransfer(transaction: Transaction, transfer: NewTransfer): Promise<BankTransferRow> {
    const [row] = await transaction.orm
      .insert(bankTransfers)
      .values({
        ...transfer,
        reference: generateBankReference(),
        createdAt: transaction.now.toISOString(),
      })
      .onConflictDoNothing({ target: bankTransfers.reference })
      .returning();
    return row ?? this.createTransfer(transaction, transfer);
  }

  /** `transfer` must be locked. */
  async updateTransfer(
    transaction: Transaction,
    transfer: BankTransferRow,
    changes: Partial<BankTransferRow>,
  ): Promise<BankTransferRow> {
    const { id, userId, orderId } = transfer;
    await transaction.orm.update(bankTransfers).set(changes).where(eq(bankTransfers.id, id));
    // A completed top-up is announced by the event of its wallet line, which has the new balance.
    if (orderId || changes.status !== 'completed') {
      await this.wallet.publishWallet(transaction, userId);
    }
    if (orderId) this.events.publishToUser(transaction, userId, 'order', { orderId });
    return { ...transfer, ...changes };
  }

  async rejectTransfer(
    transaction: Transaction,
    transfer: BankTransferRow,
    rejectionReason: string | null,
  ): Promise<BankTransferRow> {
    assertTransferPending(transfer);
    await this.notifications.createNotification(transaction, transfer.userId, {
      kind: 'transfer_rejected',
      bankTransferId: transfer.id,
      amount: transfer.amount,
    });
    return this.updateTransfer(transaction, transfer, { status: 'rejected', rejectionReason });
  }

  notifyRemainder(
    transaction: Transaction,
    { id, userId }: BankTransferRow,
    remainingAmount: number,
  ): Promise<void> {
    return this.notifications.createNotification(transaction, userId, {
      kind: 'transfer_partial',
      bankTransferId: id,
      remainingAmount,
    });
  }

  async attachSlip(userId: string, id: string, upload: Buffer): Promise<BankTransfer> {
    const photo = await encodePhoto(upload);
    return this.database.runTransaction(async (transaction) => {
      const transfer = await this.lockTransfer(transaction, id, userId);
      assertTransferPending(transfer);
      const slipPhotoId = await this.photos.replacePhoto(
        transaction,
        userId,
        transfer.slipPhotoId,
        photo,
      );
      const expiresAt = transfer.orderId ? transfer.expiresAt : null;
      return this.mapTransfer(
        await this.updateTransfer(transaction, transfer, { slipPhotoId, expiresAt }),
      );
    });
  }
}
