import { createItem, createRestaurant, NEARBY_HOME } from '../../backend/test/support/catalog.ts';
import { createFundedCustomer } from '../../backend/test/support/payments.ts';
import { expect, saveScreenshot, test } from '../support/journey.ts';
import {
  createPassenger,
  expectHeading,
  getButton,
  getConfirmButton,
  openRideBooking,
} from '../support/payment-steps.ts';

const INITIAL_BALANCE = 5000;

async function openFundedBooking(server, openApp) {
  const customer = await createPassenger(server, INITIAL_BALANCE);
  const page = await openApp({ customer });
  const total = await openRideBooking(page);

  async function expectSingleOrderOpened() {
    await expectHeading(page, 'Finding a driver');
    expect((await customer.get('/orders')).items).toMatchObject([{ total, paymentStatus: 'paid' }]);
    expect(await customer.get('/wallet')).toMatchObject({ balance: INITIAL_BALANCE - total });
  }
  return { customer, page, expectSingleOrderOpened };
}

test('blocks a second order after a dropped response, then opens the first', async ({
  server,
  openApp,
}) => {
  const { page, expectSingleOrderOpened } = await openFundedBooking(server, openApp);
  await page.route('**/resolve', (route) => route.abort());
  await page.route('**/orders', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await getConfirmButton(page).dblclick();
  await expect(page.getByText('Checking whether your order went through')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Confirm Standard' })).toBeDisabled();
  await saveScreenshot(page, 'order outcome unknown');

  await page.unroute('**/resolve');
  await expect(page.getByText('Your order went through', { exact: true })).toBeVisible();
  await expectSingleOrderOpened();
});

test('reports a slow placement on Home after Back, then opens the order', async ({
  server,
  openApp,
}) => {
  const { page, expectSingleOrderOpened } = await openFundedBooking(server, openApp);
  const delayedRoutes = [];
  await page.route('**/orders', (route) => void delayedRoutes.push(route));
  await getConfirmButton(page).click();
  await getButton(page, 'Back').click();
  await expect(page.getByText('Checking whether your order went through')).toBeVisible();

  await delayedRoutes.at(-1).continue();
  await expectSingleOrderOpened();
});

test('opens the order that was placed before a restart, and empties its cart', async ({
  server,
  openApp,
}) => {
  const restaurant = await createRestaurant(server, { name: 'Reef Canteen' });
  await createItem(restaurant, { name: 'Taro soup', price: 600 });
  const customer = await createFundedCustomer(server, server.operator, 2000);
  await customer.post('/addresses', { ...NEARBY_HOME, label: 'Home' });
  const page = await openApp({ customer });

  await getButton(page, 'Food').click();
  await page.getByRole('searchbox').fill('Reef Canteen');
  await getButton(page, /^Reef Canteen/).click();
  await getButton(page, /^Taro soup/).click();
  await getButton(page, 'Add, 600 VUV').click();
  await getButton(page, /^View cart/).click();
  await page.route('**/orders', (route) => route.fetch());
  await getButton(page, 'Place order, 800 VUV').click();
  await expect.poll(() => customer.get('/wallet')).toMatchObject({ balance: 1200 });
  await saveScreenshot(page, 'checkout placing');

  await page.reload();
  await expectHeading(page, 'Waiting for the restaurant');
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Wallet, 1,200 VUV')).toBeVisible();
  await getButton(page, 'Food').click();
  await expect(page.getByRole('searchbox')).toBeVisible();
  await expect(getButton(page, /^View cart/)).not.toBeVisible();
  expect((await customer.get('/orders')).items).toHaveLength(1);
});

test('voids a request that had not reached the server before a restart', async ({
  server,
  openApp,
}) => {
  const { page, expectSingleOrderOpened } = await openFundedBooking(server, openApp);
  await page.route(/\/(orders|resolve)$/, (route) => route.abort());
  const [delayedRequest] = await Promise.all([
    page.waitForRequest('**/orders'),
    getConfirmButton(page).click(),
  ]);

  await page.reload();
  await expect(page.getByText('Checking whether your order went through')).toBeVisible();
  await page.unrouteAll();
  await expect(page.getByText('Your last order did not go through')).toBeVisible();
  await saveScreenshot(page, 'order voided');
  const response = await page.request.fetch(delayedRequest);
  expect(await response.json()).toMatchObject({ code: 'IDEMPOTENCY_KEY_VOIDED' });

  await openRideBooking(page);
  await getConfirmButton(page).click();
  await expectSingleOrderOpened();
});
