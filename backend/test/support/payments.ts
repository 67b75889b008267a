import { addMilliseconds, DAY_MS } from '@wantaem/domain';
import { randomBytes, randomUUID } from 'node:crypto';
import { afterEach, beforeAll, expect } from 'vitest';
import { createCustomer, createOperator, type Customer, type Operator } from './actors.ts';
import type { TestServer } from './test-server.ts';

export function recordDeposit(
  operator: Operator,
  reference: string,
  amount: number,
  bankTransactionId: string = randomUUID(),
) {
  return operator.post('/operator/bank-deposits', { bankTransactionId, reference, amount });
}

export async function creditWallet(operator: Operator, customer: Customer, amount: number) {
  const { reference } = await customer.post('/wallet/topups', { amount });
  return recordDeposit(operator, reference, amount);
}

export async function createFundedCustomer(
  server: TestServer,
  operator: Operator,
  balance: number,
) {
  const customer = await createCustomer(server);
  await creditWallet(operator, customer, balance);
  return customer;
}

/** Returns `[reason, amount, balanceAfter]` of each wallet line, oldest first. */
export async function listWalletLines(customer: Customer) {
  const { items } = await customer.get('/wallet/transactions?limit=100');
  return items.map((line) => [line.reason, line.amount, line.balanceAfter]).reverse();
}

/** Returns the code of a new coupon: by default 100 VUV off any order, once per customer. */
export async function createCoupon(operator: Operator, terms: object = {}): Promise<string> {
  const coupon = await operator.post('/operator/coupons', {
    code: randomBytes(5).toString('hex'),
    kind: 'fixed',
    value: 100,
    expiresAt: addMilliseconds(new Date(), 1000 * DAY_MS),
    ...terms,
  });
  return coupon.code;
}

/** Gives the enclosing file an operator, and fails any test that leaves the ledger inconsistent. */
export function useAuditingOperator(server: TestServer) {
  const operator = {} as Operator;
  beforeAll(async () => void Object.assign(operator, await createOperator(server)));
  afterEach(async () => {
    expect(await operator.get('/operator/ledger/audit')).toEqual({
      isConsistent: true,
      discrepancies: [],
    });
  });
  return operator;
}
