import { Clock } from '@wantaem/backend';
import { formatVatu } from '@wantaem/domain';
import { vi } from 'vitest';
import { RIDE } from '../../backend/test/support/orders.ts';
import {
  advanceOrder,
  createCustomer,
  createProvider,
  creditWallet,
  expect,
  expectAccessible,
  placeOrder,
  test,
} from '../support/journey.ts';

test('explains each unfulfilled ride and offers to book it again', async ({ server, openApp }) => {
  const customer = await createCustomer(server);
  const driver = await createProvider(server, { type: 'driver' });
  await creditWallet(server.operator, customer, 5000);
  const firstOrder = await placeOrder(customer, RIDE, 'wallet');
  const page = await openApp({ customer });

  async function bookAgain(buttonName: string) {
    await page.getByRole('button', { name: buttonName }).click();
    await page.getByRole('button', { name: /Confirm Standard.*VUV/ }).click();
    await expect(page.getByRole('heading', { name: 'Finding a driver' })).toBeVisible();
    return (await customer.get('/orders?state=active')).items[0];
  }

  await page.getByRole('button', { name: 'Finding a driver' }).click();
  const clock = vi
    .spyOn(server.app.get(Clock), 'now')
    .mockReturnValue(new Date(firstOrder.expiresAt));
  await expect(page.getByRole('heading', { name: 'No driver found' })).toBeVisible();
  clock.mockRestore();
  await expect(page.getByText('Refunded to your wallet')).toBeVisible();
  await expectAccessible(page);

  const declinedOrder = await advanceOrder(driver, await bookAgain('Try again'), 'accepted');
  await driver.post(`/provider/orders/${declinedOrder.id}/reject`, { reason: 'Flat tyre' });
  await expect(page.getByRole('heading', { name: 'Request declined' })).toBeVisible();
  await expect(page.getByText('Flat tyre')).toBeVisible();

  const withdrawnOrder = await bookAgain('Try again');
  await server.operator.post(`/operator/orders/${withdrawnOrder.id}/cancel`, {
    reason: 'The road is flooded',
  });
  await expect(page.getByText('our support team had to cancel it')).toBeVisible();
  await expect(page.getByText('The road is flooded')).toBeVisible();
  expect(await customer.get('/wallet')).toEqual({ balance: 5000, amountDue: 0 });
});

test('asks again when a driver accepts while the cancellation sheet is open', async ({
  server,
  openApp,
}) => {
  const customer = await createCustomer(server);
  const driver = await createProvider(server, { type: 'driver' });
  await creditWallet(server.operator, customer, 5000);
  const order = await placeOrder(customer, RIDE, 'wallet');
  const page = await openApp({ customer });

  await page.getByRole('button', { name: 'Finding a driver' }).click();
  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByText('There is no fee if you cancel now.')).toBeVisible();
  await advanceOrder(driver, order, 'driver_arriving');
  await page.getByRole('button', { name: 'Cancel for free' }).click();
  await expect(page.getByText('The cancellation fee has changed')).toBeVisible();
  await expect(page.getByRole('dialog')).toContainText(formatVatu(order.total - 200, 'en'));
  expect((await customer.get(`/orders/${order.id}`)).status).toBe('driver_arriving');

  await page.getByRole('button', { name: 'Cancel and pay 200 VUV' }).click();
  await expect(page.getByRole('heading', { name: 'Ride cancelled' })).toBeVisible();
  await expect(page.getByText('Final cost').locator('..')).toContainText('200 VUV');
  expect(await customer.get('/wallet')).toEqual({ balance: 4800, amountDue: 0 });

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Menu' }).click();
  await page.getByRole('button', { name: 'Orders' }).click();
  await page.getByRole('tab', { name: 'Past' }).click();
  await expect(page.getByRole('button', { name: /Bauerfield.*refunded.*Cancelled/ })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Food' }).click();
  await expect(page.getByText('No past orders')).toBeVisible();
});
