import {
  advanceOrder,
  createProvider,
  expect,
  expectAccessible,
  placeOrder,
  recordDeposit,
  saveScreenshot,
  test,
} from '../support/journey.ts';
import {
  AIRPORT_RIDE,
  createPassenger,
  expectHeading,
  formatAmount,
  getButton,
  getConfirmButton,
  openRideBooking,
  selectPaymentMethod,
  selectSlip,
} from '../support/payment-steps.ts';

test('tops up with a slip, pays for a ride, cancels it and lists the refund and the fee', async ({
  server,
  openApp,
}) => {
  const customer = await createPassenger(server);
  const driver = await createProvider(server, { type: 'driver' });
  const page = await openApp({ customer });

  await getButton(page, 'Wallet, 0 VUV').click();
  await expectHeading(page, 'No transactions yet');
  await getButton(page, 'Top up').click();
  await page.getByRole('radio', { name: '5,000 VUV' }).click();
  await expectAccessible(page);
  await saveScreenshot(page, 'top-up');
  await getButton(page, 'Continue, 5,000 VUV').click();

  await expect(page.getByText('Send exactly')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, /reference.*Copy/).click();
  const reference = await page.evaluate<string>('navigator.clipboard.readText()');

  await selectSlip(page);
  await page.route('**/slip', (route) => route.abort(), { times: 1 });
  await getButton(page, 'Send slip').click();
  await expect(page.getByText('We cannot reach Wantaem')).toBeVisible();
  await saveScreenshot(page, 'slip retry');
  await getButton(page, 'Try again').click();
  await expect(page.getByRole('img', { name: 'Your slip' })).toBeVisible();
  await saveScreenshot(page, 'slip sent');

  await recordDeposit(server.operator, reference, 5000);
  await expectHeading(page, 'Transfer confirmed');
  await getButton(page, 'Done').click();
  await expect(page.getByTestId('wallet-balance')).toContainText('5,000 VUV');
  await getButton(page, 'Back').click();

  const total = await openRideBooking(page);
  await getConfirmButton(page).click();
  await expectHeading(page, 'Finding a driver');
  expect(await customer.get('/wallet')).toMatchObject({ balance: 5000 - total });

  const [order] = (await customer.get('/orders')).items;
  await advanceOrder(driver, order, 'driver_arriving');
  await expectHeading(page, 'Your driver is arriving');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Cancel and pay 200 VUV').click();
  await expectHeading(page, 'Ride cancelled');
  await getButton(page, 'Back').click();

  await getButton(page, 'Wallet, 4,800 VUV').click();
  await expect(getButton(page, /^Cancellation fee.*−200.*4,800 VUV/)).toBeVisible();
  await expect(getButton(page, /^Bauerfield Airport/)).toContainText(formatAmount(5000 - total));
  await expectAccessible(page);
  await saveScreenshot(page, 'wallet');
  await getButton(page, /^Refund.*5,000 VUV/).click();
  await expect(page.getByText(`+${formatAmount(total)}`, { exact: true })).toBeVisible();
  await getButton(page, /^Bauerfield Airport/).click();
  await expectHeading(page, 'Ride cancelled');
});

test('a top-up of the shortfall covers the amount due and keeps the booking', async ({
  server,
  openApp,
}) => {
  const customer = await createPassenger(server);
  const cancelledRide = await placeOrder(customer, AIRPORT_RIDE);
  await advanceOrder(await createProvider(server, { type: 'driver' }), cancelledRide, 'accepted');
  await customer.post(`/orders/${cancelledRide.id}/cancel`, { expectedFee: 200 });
  const page = await openApp({ customer });

  await getButton(page, 'Wallet, 0 VUV, 200 VUV is due').click();
  await expect(page.getByText('200 VUV is due')).toBeVisible();
  await getButton(page, 'Back').click();

  const total = await openRideBooking(page);
  await selectPaymentMethod(page, 'Wallet');
  await expect(page.getByText('Insufficient balance')).toBeVisible();
  await expect(getConfirmButton(page)).toBeDisabled();
  await saveScreenshot(page, 'shortfall');
  await getButton(page, 'Top up').click();
  await getButton(page, `Continue, ${formatAmount(total + 200)}`).click();
  await expect(page.getByText('Send exactly')).toBeVisible();

  const [{ reference, amount }] = (await customer.get('/wallet/topups')).items;
  await recordDeposit(server.operator, reference, amount);
  await getButton(page, 'Done').click();
  await getConfirmButton(page).click();
  await expectHeading(page, 'Finding a driver');
  expect(await customer.get('/wallet')).toEqual({ balance: 0, amountDue: 0 });
});

test('a pending top-up opens offline, and shows its withdrawal, rejection or reversal', async ({
  server,
  openApp,
}) => {
  const { operator } = server;
  const customer = await createPassenger(server);
  await customer.post('/wallet/topups', { amount: 1000 });
  const rejectedTopUp = await customer.post('/wallet/topups', { amount: 2000 });
  const reversedTopUp = await customer.post('/wallet/topups', { amount: 3000 });
  const page = await openApp({ customer });

  await expect(getButton(page, /^Top-up of 1,000 VUV/)).toBeVisible();
  await page.context().setOffline(true);
  await getButton(page, /^Top-up of 1,000 VUV/).click();
  await expect(getButton(page, /^Account number/)).toBeVisible();
  await expect(getButton(page, 'Cancel top-up')).toBeDisabled();
  await page.context().setOffline(false);
  await getButton(page, 'Cancel top-up').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel top-up' }).click();
  await expectHeading(page, 'Transfer cancelled');
  await getButton(page, 'Done').click();

  await getButton(page, /^Top-up of 2,000 VUV/).click();
  await operator.post(`/operator/bank-transfers/${rejectedTopUp.id}/reject`, {
    reason: 'The slip is for another account',
  });
  await expect(page.getByText('The slip is for another account')).toBeVisible();
  await saveScreenshot(page, 'transfer rejected');
  await getButton(page, 'Done').click();

  await getButton(page, /^Top-up of 3,000 VUV/).click();
  const deposit = await recordDeposit(operator, reversedTopUp.reference, 3000);
  await expectHeading(page, 'Transfer confirmed');
  await operator.post(`/operator/bank-deposits/${deposit.id}/reverse`, {
    reason: 'Recorded in error',
  });
  await expectHeading(page, 'Deposit reversed');
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Wallet, 0 VUV')).toBeVisible();
  await expect(getButton(page, /^Top-up of/)).not.toBeVisible();
});
