import { DAY_MS, LIMITS } from '@wantaem/domain';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { createCustomer } from '../support/actors.ts';
import { createFileForm } from '../support/api-client.ts';
import { countOutcomes } from '../support/concurrency.ts';
import { placeOrder, RIDE } from '../support/orders.ts';
import {
  createFundedCustomer,
  listWalletLines,
  recordDeposit,
  useAuditingOperator,
} from '../support/payments.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();
const operator = useAuditingOperator(server);

async function startTopUp() {
  const customer = await createCustomer(server);
  const topUp = await customer.post('/wallet/topups', { amount: 5000 });
  return { customer, topUp, getTopUp: () => customer.get(`/wallet/topups/${topUp.id}`) };
}

test('lists a new top-up as pending, with the account details and no credit', async () => {
  const { customer, topUp } = await startTopUp();
  expect(topUp).toMatchObject({
    status: 'pending',
    receivedAmount: 0,
    accountDetails: { bankName: 'Test Bank' },
  });
  expect((await customer.get('/wallet/transactions')).items).toMatchObject([
    {
      type: 'topup',
      status: 'pending',
      amount: 5000,
      balanceAfter: null,
      reference: topUp.reference,
    },
  ]);
});

test.each([5000, 4000, 6000])(
  'credits the received amount of %i as one completed line',
  async (amount) => {
    const { customer, topUp, getTopUp } = await startTopUp();
    const typedReference = `Top up ${topUp.reference.toLowerCase().replace(/(...)/g, '$1 -')} thanks`;
    expect(await recordDeposit(operator, typedReference, amount)).toMatchObject({
      status: 'matched',
    });
    expect(await getTopUp()).toMatchObject({ status: 'completed', receivedAmount: amount });
    expect(await listWalletLines(customer)).toEqual([['top_up', amount, amount]]);
  },
);

test('credits each bankTransactionId once, and refuses it with another amount', async () => {
  const { customer, topUp } = await startTopUp();
  expect(
    await countOutcomes(8, (index) =>
      recordDeposit(operator, topUp.reference, 5000, `line-${index % 2}`),
    ),
  ).toEqual({ ok: 8 });
  await expect(recordDeposit(operator, topUp.reference, 500, 'line-0')).rejects.toMatchObject({
    statusCode: 409,
  });
  expect(await customer.get('/wallet')).toMatchObject({ balance: 10_000 });
});

test('holds an unmatched deposit until the operator assigns it, once', async () => {
  const { customer, topUp } = await startTopUp();
  const deposit = await recordDeposit(operator, 'For Mere', 5000);
  expect((await operator.get('/operator/bank-deposits?status=unmatched')).items).toContainEqual(
    deposit,
  );
  const assignDeposit = (bankTransferId: string) =>
    operator.post(`/operator/bank-deposits/${deposit.id}/assign`, { bankTransferId });
  await Promise.all([assignDeposit(topUp.id), assignDeposit(topUp.id)]);
  await expect(assignDeposit((await startTopUp()).topUp.id)).rejects.toMatchObject({
    code: 'DEPOSIT_CONFLICT',
  });
  expect(await customer.get('/wallet')).toMatchObject({ balance: 5000 });
});

test('leaves a deposit that names two transfers unmatched', async () => {
  const [first, second] = await Promise.all([startTopUp(), startTopUp()]);
  expect(
    await recordDeposit(operator, `${first.topUp.reference} ${second.topUp.reference}`, 10_000),
  ).toMatchObject({ status: 'unmatched' });
});

test('reverses a deposit once, records the spent part as due, and frees its id', async () => {
  const { customer, topUp } = await startTopUp();
  const deposit = await recordDeposit(operator, topUp.reference, 5000, 'mistyped');
  await placeOrder(customer, RIDE, 'wallet');
  await countOutcomes(3, () =>
    operator.post(`/operator/bank-deposits/${deposit.id}/reverse`, { reason: 'Mistyped amount' }),
  );
  expect(await customer.get('/wallet')).toEqual({ balance: 0, amountDue: 1020 });
  await recordDeposit(operator, topUp.reference, 1500, 'mistyped');
  expect(await customer.get('/wallet')).toEqual({ balance: 480, amountDue: 0 });
});

test('shows the reason of a rejection, and still credits money that arrives later', async () => {
  const { customer, topUp, getTopUp } = await startTopUp();
  await operator.post(`/operator/bank-transfers/${topUp.id}/reject`, { reason: 'Slip unreadable' });
  expect(await getTopUp()).toMatchObject({
    status: 'rejected',
    rejectionReason: 'Slip unreadable',
  });
  await recordDeposit(operator, topUp.reference, 5000);
  expect(await customer.get('/wallet')).toMatchObject({ balance: 5000 });
});

test('allows 5 pending top-ups, and another after one is withdrawn', async () => {
  const { customer, topUp } = await startTopUp();
  const createTopUp = () => customer.post('/wallet/topups', { amount: 100 });
  expect(await countOutcomes(6, createTopUp)).toEqual({ ok: 4, TOO_MANY_PENDING_TOP_UPS: 2 });
  await customer.post(`/wallet/topups/${topUp.id}/cancel`);
  expect(await createTopUp()).toMatchObject({ status: 'pending' });
});

test('pays out at most the balance', async () => {
  const customer = await createFundedCustomer(server, operator, 1000);
  expect(
    await countOutcomes(3, () =>
      operator.post(`/operator/users/${customer.id}/payouts`, { amount: 600, reason: 'Requested' }),
    ),
  ).toEqual({ ok: 1, INSUFFICIENT_BALANCE: 2 });
  expect((await customer.get('/wallet/transactions')).items[0]).toMatchObject({
    type: 'reversal',
    reason: 'payout',
    balanceAfter: 400,
  });
});

describe('slips', () => {
  const createImage = (width: number, height: number) =>
    sharp({ create: { width, height, channels: 3, background: 'white' } });

  test('stores a rotated 12-megapixel photo upright, scaled down, private and without metadata', async () => {
    const { customer, topUp } = await startTopUp();
    const upload = await createImage(4000, 3000)
      .withExif({ IFD3: { GPSLatitudeRef: 'S' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    const { slipUrl, status } = await customer.post(
      `/wallet/topups/${topUp.id}/slip`,
      createFileForm(upload),
    );
    expect(status).toBe('pending');
    const { width, height, exif } = await sharp(await operator.get(slipUrl)).metadata();
    expect({ width, height, exif }).toEqual({ width: 1500, height: 2000, exif: undefined });
    await expect((await createCustomer(server)).get(slipUrl)).rejects.toMatchObject({
      statusCode: 404,
    });
    await expect(server.anonymous.get(slipUrl)).rejects.toMatchObject({ statusCode: 401 });
  });

  test.each([
    ['text', async () => Buffer.from('not an image'), 'INVALID_IMAGE'],
    [
      'SVG',
      async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      'INVALID_IMAGE',
    ],
    [
      'a truncated JPEG',
      async () => (await createImage(900, 900).jpeg().toBuffer()).subarray(0, 400),
      'INVALID_IMAGE',
    ],
    ['64 megapixels', () => createImage(8000, 8000).jpeg().toBuffer(), 'INVALID_IMAGE'],
    ['over 15 MB', async () => Buffer.alloc(LIMITS.photoBytes + 1), 'PAYLOAD_TOO_LARGE'],
  ])('refuses %s named photo.jpg', async (_, createContent, code) => {
    const { customer, topUp } = await startTopUp();
    await expect(
      customer.post(`/wallet/topups/${topUp.id}/slip`, createFileForm(await createContent())),
    ).rejects.toMatchObject({ code });
  });

  test('rejects a top-up after 7 days only if it has no slip', async () => {
    const [withSlip, withoutSlip] = [await startTopUp(), await startTopUp()];
    await withSlip.customer.post(
      `/wallet/topups/${withSlip.topUp.id}/slip`,
      createFileForm(await createImage(9, 9).png().toBuffer()),
    );
    server.clock.advanceTime(7 * DAY_MS);
    await expect.poll(withoutSlip.getTopUp).toMatchObject({ status: 'rejected' });
    expect(await withSlip.getTopUp()).toMatchObject({ status: 'pending' });
  });
});
