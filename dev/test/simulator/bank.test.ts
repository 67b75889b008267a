import { expect } from 'vitest';
import { createFileForm } from '../../../backend/test/support/api-client.ts';
import { placeOrder } from '../../../backend/test/support/orders.ts';
import { composeTile } from '../../src/seed/images.ts';
import { RIDE_TO_AIRPORT } from '../../src/seed/order-inputs.ts';
import { it, LONG_TICK_MS } from './simulator-test.ts';

function runOnNewestDeposit(runner, action: string) {
  const { id } = runner.getState().tasks.find(({ title }) => title.startsWith('Deposit'));
  return runner.runCommand({ taskId: id, action });
}

it('confirms a top-up only after its slip', async ({ customer, runner }) => {
  const { id } = await customer.post('/wallet/topups', { amount: 2000 });
  await runner.runTick(LONG_TICK_MS);
  expect(await customer.get('/wallet')).toMatchObject({ balance: 0 });

  const slip = await composeTile('🧾', 'teal', 'thumbnail');
  await customer.post(`/wallet/topups/${id}/slip`, createFileForm(slip));
  await runner.runTick(LONG_TICK_MS);
  expect(await customer.get('/wallet')).toMatchObject({ balance: 2000 });
});

it.for([
  ['Pay exactly', 'completed', 2000],
  ['Pay half', 'completed', 1000],
  ['Overpay', 'completed', 2500],
  ['Reject', 'rejected', 0],
  ['Time out', 'rejected', 0],
])(
  '"%s" leaves a top-up of 2000 %s with balance %i',
  async ([action, status, balance], { customer, runner }) => {
    const { id } = await customer.post('/wallet/topups', { amount: 2000 });
    await runner.runCommand({ taskId: id, action });
    await expect.poll(() => customer.get(`/wallet/topups/${id}`)).toMatchObject({ status });
    expect(await customer.get('/wallet')).toMatchObject({ balance });
  },
);

it('assigns, repeats and reverses an unmatched deposit', async ({ customer, runner }) => {
  const { id, reference } = await customer.post('/wallet/topups', { amount: 2000 });
  await runner.runCommand({ taskId: id, action: 'Pay without reference' });
  expect(await customer.get('/wallet')).toMatchObject({ balance: 0 });
  await runOnNewestDeposit(runner, `Assign to ${reference}`);
  await runOnNewestDeposit(runner, 'Record again');
  expect(await customer.get('/wallet')).toMatchObject({ balance: 2000 });
  await runOnNewestDeposit(runner, 'Reverse');
  expect(await customer.get('/wallet')).toMatchObject({ balance: 0 });
});

it('times out a bank order, and pays it late into the wallet', async ({ customer, runner }) => {
  const { id, total, bankTransfer } = await placeOrder(customer, RIDE_TO_AIRPORT, 'bank');
  await runner.runCommand({ taskId: bankTransfer.id, action: 'Time out' });
  await expect
    .poll(() => customer.get(`/orders/${id}`))
    .toMatchObject({ cancelCause: 'payment_timeout' });
  await runner.runCommand({ taskId: bankTransfer.id, action: 'Pay late' });
  expect(await customer.get('/wallet')).toMatchObject({ balance: total });
});
