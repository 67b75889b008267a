import { Clock } from '@wantaem/backend';
import { addMilliseconds, DAY_MS } from '@wantaem/domain';
import { vi } from 'vitest';
import {
  expect,
  expectAccessible,
  recordDeposit,
  saveScreenshot,
  test,
} from '../support/journey.ts';
import {
  createPassenger,
  expectHeading,
  formatAmount,
  getButton,
  getConfirmButton,
  openRideBooking,
  selectPaymentMethod,
} from '../support/payment-steps.ts';

async function bookRideByBank(server, openApp) {
  const customer = await createPassenger(server);
  const page = await openApp({ customer });
  const total = await openRideBooking(page);
  await selectPaymentMethod(page, 'Bank transfer');
  await expect(page.getByText('starts only once your transfer arrives')).toBeVisible();
  await getConfirmButton(page).click();
  await expectHeading(page, 'Bank transfer');
  const [{ bankTransfer }] = (await customer.get('/orders')).items;
  expect(bankTransfer.amount).toBe(total);
  return { page, total, reference: bankTransfer.reference };
}

test('a short transfer shows the remainder, and a second one starts the ride', async ({
  server,
  openApp,
}) => {
  const { page, total, reference } = await bookRideByBank(server, openApp);
  await expectAccessible(page);
  await saveScreenshot(page, 'bank transfer');

  await recordDeposit(server.operator, reference, 300);
  await expect(page.getByText(`We received 300 VUV of ${formatAmount(total)}`)).toBeVisible();
  await expect(page.getByText(formatAmount(total - 300), { exact: true })).toBeVisible();

  await getButton(page, 'Back').click();
  await getButton(page, 'Wallet, 0 VUV').click();
  await getButton(page, /^Order of.*still to send/).click();
  await recordDeposit(server.operator, reference, total);
  await expectHeading(page, 'Transfer confirmed');
  await expect(page.getByText('Added to your wallet').locator('..')).toContainText('300 VUV');
  await saveScreenshot(page, 'transfer confirmed');

  await getButton(page, 'View order').click();
  await expectHeading(page, 'Finding a driver');
});

test('an unpaid order times out, and late money goes to the wallet', async ({
  server,
  openApp,
  onTestFinished,
}) => {
  const { page, total, reference } = await bookRideByBank(server, openApp);
  const clockSpy = vi
    .spyOn(server.app.get(Clock), 'now')
    .mockImplementation(() => addMilliseconds(new Date(), DAY_MS));
  onTestFinished(() => clockSpy.mockRestore());
  await expectHeading(page, 'Time ran out');

  await recordDeposit(server.operator, reference, total);
  await expect(page.getByText('Added to your wallet')).toBeVisible();
  await saveScreenshot(page, 'transfer expired');
  await getButton(page, 'Done').click();
  await expect(getButton(page, `Wallet, ${formatAmount(total)}`)).toBeVisible();
});
