import { PORT_VILA } from '@wantaem/domain';
import { MAIN_LOGIN, EMPTY_LOGIN } from '@wantaem/dev';
import type { Page } from 'playwright-core';
import { openMenuItem, signInWithEmail, signOut } from '../support/account-steps.ts';
import {
  advanceOrder,
  createCustomer,
  createProvider,
  creditWallet,
  expect,
  placeOrder,
  test,
} from '../support/journey.ts';

const readStorage = (page: Page) => page.evaluate<string>('JSON.stringify(localStorage)');

test('refreshes an invalid access token once for the requests and the socket', async ({
  server,
  openApp,
}) => {
  const customer = await createCustomer(server);
  const driver = await createProvider(server, { type: 'driver' });
  const order = await advanceOrder(driver, await placeOrder(customer), 'driver_arriving');
  let refreshCount = 0;
  server.app.getHttpServer().on('request', ({ url }) => url === '/auth/refresh' && refreshCount++);

  const page = await openApp({ customer: { ...customer, accessToken: 'invalid' } });
  await page.getByRole('button', { name: 'Your driver is arriving' }).click();
  await advanceOrder(driver, order, 'on_trip');
  await expect(page.getByRole('heading', { name: 'You are on your way' })).toBeVisible();
  await driver.post(`/provider/orders/${order.id}/pings`, {
    ...PORT_VILA,
    heading: 0,
    at: new Date(),
  });
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
  expect(refreshCount).toBe(1);
});

test('starts from the cache while the server is unreachable, and recovers by itself', async ({
  server,
  openApp,
}) => {
  const customer = await createCustomer(server);
  await creditWallet(server.operator, customer, 1234);
  const page = await openApp({ customer });
  await expect.poll(() => readStorage(page)).toMatch(/balance\W+1234/);

  await page.route('**', (route) =>
    route.request().resourceType() === 'xhr' ? route.abort() : route.continue(),
  );
  await page.reload();
  await expect(page.getByText('You are offline')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Wallet, 1,234 VUV' })).toBeVisible();

  await creditWallet(server.operator, customer, 1000);
  await page.unrouteAll();
  await expect(page.getByRole('button', { name: 'Wallet, 2,234 VUV' })).toBeVisible();
  await expect(page.getByText('You are offline')).not.toBeVisible();
});

test('keeps nothing of one customer for the next one on the same phone', async ({ openApp }) => {
  const page = await openApp();
  await signInWithEmail(page, MAIN_LOGIN);
  await expect.poll(() => readStorage(page)).toContain('statusHistory');
  await signOut(page);

  await signInWithEmail(page, EMPTY_LOGIN);
  await openMenuItem(page, 'Addresses');
  await expect(page.getByText('Add your first place')).toBeVisible();
  await expect.poll(() => readStorage(page)).toContain(EMPTY_LOGIN.email);
  expect(await readStorage(page)).not.toMatch(/leiwia|statusHistory/i);
});
