import { MINUTE_MS, type BankDeposit, type BankTransfer } from '@wantaem/domain';
import { randomUUID } from 'node:crypto';
import type { ApiClient } from './api-client.ts';
import type { ExpireDeadline } from './deadlines.ts';
import type { Action, Task } from './task.ts';

const CONFIRMATION_DELAY_MS = 10_000;
/** How long ended transfers and matched deposits stay in the dev panel. */
const RETENTION_MS = 15 * MINUTE_MS;
const SURPLUS_AMOUNT = 500;

function isRecent({ createdAt }: { createdAt: string }): boolean {
  return Date.now() - Date.parse(createdAt) < RETENTION_MS;
}

export function recordDeposit(
  operator: ApiClient,
  reference: string,
  amount: number,
  bankTransactionId: string = randomUUID(),
): Promise<BankDeposit> {
  return operator.post('/operator/bank-deposits', { bankTransactionId, reference, amount });
}

function describeTransfer(transfer: BankTransfer): Omit<Task, 'actions'> {
  const { id, orderId, reference, status, receivedAmount, amount, slipUrl } = transfer;
  return {
    id,
    title: `${orderId ? 'Order payment' : 'Top-up'} ${reference}`,
    detail: `${status} · ${receivedAmount} of ${amount} VUV received · ${slipUrl ? 'slip sent' : 'no slip'}`,
  };
}

function createPendingTask(
  operator: ApiClient,
  transfer: BankTransfer,
  expireDeadline: ExpireDeadline,
): Task {
  const { id, reference } = transfer;
  const remainingAmount = transfer.amount - transfer.receivedAmount;
  const confirmTransfer = () => recordDeposit(operator, reference, remainingAmount);
  return {
    ...describeTransfer(transfer),
    actions: {
      'Pay exactly': confirmTransfer,
      'Pay half': () => recordDeposit(operator, reference, Math.ceil(remainingAmount / 2)),
      Overpay: () => recordDeposit(operator, reference, remainingAmount + SURPLUS_AMOUNT),
      'Pay without reference': () => recordDeposit(operator, 'Counter deposit', remainingAmount),
      Reject: () =>
        operator.post(`/operator/bank-transfers/${id}/reject`, {
          reason: 'We could not find this payment on our bank statement.',
        }),
      ...(transfer.expiresAt && { 'Time out': () => expireDeadline(transfer.orderId ?? id) }),
    },
    ...(transfer.slipUrl && {
      automaticStep: { delayMs: CONFIRMATION_DELAY_MS, run: confirmTransfer },
    }),
  };
}

function createEndedTask(operator: ApiClient, transfer: BankTransfer): Task {
  return {
    ...describeTransfer(transfer),
    actions: { 'Pay late': () => recordDeposit(operator, transfer.reference, transfer.amount) },
  };
}

function createDepositTask(
  operator: ApiClient,
  deposit: BankDeposit,
  pendingTransfers: BankTransfer[],
): Task {
  const { id, reference, amount, status, bankTransactionId } = deposit;
  const path = `/operator/bank-deposits/${id}`;
  const assignments = pendingTransfers.map((transfer): [string, Action] => [
    `Assign to ${transfer.reference}`,
    () => operator.post(`${path}/assign`, { bankTransferId: transfer.id }),
  ]);
  return {
    id,
    title: `Deposit of ${amount} VUV`,
    detail: `${status} · ${reference}`,
    actions: {
      ...(status === 'unmatched' && Object.fromEntries(assignments)),
      'Record again': () => recordDeposit(operator, reference, amount, bankTransactionId),
      Reverse: () => operator.post(`${path}/reverse`, { reason: 'Recorded in error.' }),
    },
  };
}

export async function listBankTasks(
  operator: ApiClient,
  expireDeadline: ExpireDeadline,
): Promise<Task[]> {
  const [transfers, deposits] = await Promise.all([
    operator.listItems<BankTransfer>('/operator/bank-transfers'),
    operator.listItems<BankDeposit>('/operator/bank-deposits'),
  ]);
  const pendingTransfers = transfers.filter(({ status }) => status === 'pending');
  return [
    ...pendingTransfers.map((transfer) => createPendingTask(operator, transfer, expireDeadline)),
    ...deposits
      .filter((deposit) =>
        deposit.status === 'matched' ? isRecent(deposit) : deposit.status === 'unmatched',
      )
      .map((deposit) => createDepositTask(operator, deposit, pendingTransfers)),
    ...transfers
      .filter((transfer) => transfer.status !== 'pending' && isRecent(transfer))
      .map((transfer) => createEndedTask(operator, transfer)),
  ];
}
