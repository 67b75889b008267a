import { and, eq, inArray, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import { addresses } from '../addresses/addresses.tables.ts';
import { apiKeys, operatorActions } from '../auth/auth.tables.ts';
import type { Transaction } from '../database/database.ts';
import { idempotencyKeys } from '../idempotency/idempotency.tables.ts';
import { notifications } from '../notifications/notifications.tables.ts';
import { orders } from '../orders/orders.tables.ts';
import { bankTransfers } from '../payments/payments.tables.ts';
import { savedCoupons } from '../promotions/promotions.tables.ts';
import { bankDeposits } from '../reconciliation/reconciliation.tables.ts';
import { orderReturns } from '../returns/returns.tables.ts';
import { tickets } from '../support/support.tables.ts';
import { photos } from '../uploads/uploads.tables.ts';
import { identities, users } from '../users/users.tables.ts';
import { anonymizeOrder, ERASED_TEXT } from './anonymize-order.ts';

function selectIds(
  { orm }: Transaction,
  table: typeof orders | typeof bankTransfers,
  userId: string,
) {
  return orm.select({ id: table.id }).from(table).where(eq(table.userId, userId));
}

function selectDepositIds(transaction: Transaction, userId: string) {
  return transaction.orm
    .select({ id: bankDeposits.id })
    .from(bankDeposits)
    .where(inArray(bankDeposits.bankTransferId, selectIds(transaction, bankTransfers, userId)));
}

function selectReturnIds(transaction: Transaction, userId: string) {
  return transaction.orm
    .select({ id: orderReturns.id })
    .from(orderReturns)
    .where(inArray(orderReturns.orderId, selectIds(transaction, orders, userId)));
}

/** Deposits and orders precede the wallet in the lock order. */
export async function lockFinancialRecords(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  await selectDepositIds(transaction, userId).orderBy(bankDeposits.id).for('no key update');
  await selectIds(transaction, orders, userId).orderBy(orders.id).for('no key update');
}

async function anonymizeOrders(transaction: Transaction, userId: string): Promise<void> {
  const { orm } = transaction;
  for (const order of await orm.select().from(orders).where(eq(orders.userId, userId))) {
    await orm.update(orders).set(anonymizeOrder(order)).where(eq(orders.id, order.id));
  }
  await orm
    .update(orderReturns)
    .set({ reason: ERASED_TEXT, rejectionReason: null })
    .where(inArray(orderReturns.id, selectReturnIds(transaction, userId)));
}

async function anonymizeTickets({ orm }: Transaction, userId: string): Promise<void> {
  const rows = await orm
    .update(tickets)
    .set({ text: ERASED_TEXT, photoId: null, status: 'resolved' })
    .where(eq(tickets.userId, userId))
    .returning();
  for (const ticket of rows) {
    const messages = ticket.messages.map((message) => ({ ...message, text: ERASED_TEXT }));
    await orm.update(tickets).set({ messages }).where(eq(tickets.id, ticket.id));
  }
}

/** A bank statement's text often names the payer. */
async function anonymizeBankRecords(transaction: Transaction, userId: string): Promise<void> {
  const { orm } = transaction;
  await orm
    .update(bankTransfers)
    .set({ slipPhotoId: null, rejectionReason: null })
    .where(eq(bankTransfers.userId, userId));
  await orm
    .update(bankDeposits)
    .set({ reference: ERASED_TEXT })
    .where(inArray(bankDeposits.id, selectDepositIds(transaction, userId)));
}

async function anonymizeOperatorRecords(transaction: Transaction, userId: string): Promise<void> {
  const { orm } = transaction;
  const targetIds = unionAll(
    orm.select({ id: users.id }).from(users).where(eq(users.id, userId)),
    selectIds(transaction, orders, userId),
    selectIds(transaction, bankTransfers, userId),
    selectDepositIds(transaction, userId),
    selectReturnIds(transaction, userId),
  );
  await orm
    .update(operatorActions)
    .set({ reason: null })
    .where(inArray(operatorActions.targetId, targetIds));
  // The keys themselves stay, so that a repeated refund or payout still pays nothing.
  await orm
    .update(idempotencyKeys)
    .set({ result: sql`json_build_object('id', ${idempotencyKeys.result} -> 'id')` })
    .where(
      and(
        inArray(idempotencyKeys.ownerId, orm.select({ id: apiKeys.id }).from(apiKeys)),
        sql`${idempotencyKeys.result} ->> 'userId' = ${userId}`,
      ),
    );
}

/** Keeps amounts, dates and the ledger, under an id that no longer identifies anyone. */
export async function erasePersonalData(transaction: Transaction, userId: string): Promise<void> {
  const { orm, now } = transaction;
  await anonymizeOrders(transaction, userId);
  await anonymizeTickets(transaction, userId);
  await anonymizeBankRecords(transaction, userId);
  await anonymizeOperatorRecords(transaction, userId);
  for (const table of [identities, addresses, photos, notifications, savedCoupons]) {
    await orm.delete(table).where(eq(table.userId, userId));
  }
  await orm.delete(idempotencyKeys).where(eq(idempotencyKeys.ownerId, userId));
  await orm
    .update(users)
    .set({
      name: '',
      phone: null,
      email: null,
      pushId: null,
      language: 'en',
      erasedAt: now.toISOString(),
    })
    .where(eq(users.id, userId));
}
