import { formatVatu, MINUTE_MS } from '@wantaem/domain';
import {
  advanceOrder,
  createCustomer,
  createProvider,
  expect,
  expectAccessible,
  test,
} from '../support/journey.ts';

const DRIVER = {
  type: 'driver',
  name: 'Kalo',
  phone: '+6785550111',
  vehicle: 'White Toyota Corolla',
  plate: 'T 4821',
} as const;

test('books a cash ride, tracks it, then rates and shares its receipt', async ({
  server,
  openApp,
}) => {
  const customer = await createCustomer(server);
  const driver = await createProvider(server, DRIVER);
  const page = await openApp({ customer });
  // Deadlines and the age of a position must not depend on the device's clock.
  await page.clock.setSystemTime(Date.now() + 10 * MINUTE_MS);

  await expect(page.getByRole('button', { name: 'Pickup, Central Market' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Where to?' }).click();
  await page.getByRole('searchbox').fill('aiport');
  await page.getByRole('button', { name: /^Bauerfield International Airport/ }).click();
  await expect(page.getByRole('radio', { name: 'Standard' })).toContainText(/\d+ min away/);
  await expect(page.getByRole('radio', { name: 'Premium' })).toContainText('VUV');
  await expectAccessible(page);
  const confirmButton = page.getByRole('button', { name: /Confirm Standard.*VUV/ });
  const confirmText = await confirmButton.innerText();
  await confirmButton.click();

  await expect(page.getByRole('heading', { name: 'Finding a driver' })).toBeVisible();
  await expect(page.getByText(/answer within [2-5] min/)).toBeVisible();
  const [order] = (await customer.get('/orders')).items;
  const total = formatVatu(order.total, 'en');
  expect(confirmText).toContain(total);
  await expect(page.getByText(`Have ${total} ready`)).toBeVisible();

  const sendPing = (lat: number, ageMs: number) =>
    driver.post(`/provider/orders/${order.id}/pings`, {
      lat,
      lng: 168.312,
      heading: 180,
      at: new Date(Date.now() - ageMs),
    });
  const arrivingOrder = await advanceOrder(driver, order, 'driver_arriving');
  await expect(page.getByRole('heading', { name: 'Your driver is arriving' })).toBeVisible();
  await expect(page.getByText(DRIVER.plate)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Call' })).toBeVisible();
  await sendPing(-17.73, 90_000);
  await expect(page.getByText('Position delayed')).toBeVisible();
  await sendPing(-17.735, 0);
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
  await expectAccessible(page);

  await page.context().setOffline(true);
  await expect(page.getByText(/Last known position at .*\d\d:\d\d/)).toBeVisible();
  await expect(page.getByTestId('map-marker-taxi')).toBeVisible();
  const startedOrder = await advanceOrder(driver, arrivingOrder, 'on_trip');
  await page.context().setOffline(false);
  await expect(page.getByRole('heading', { name: 'You are on your way' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Cancel' })).not.toBeVisible();

  await advanceOrder(driver, startedOrder, 'completed');
  await expect(page.getByRole('heading', { name: 'Ride completed' })).toBeVisible();
  await expect(page.getByText('You paid · Cash').locator('..')).toContainText(total);
  await expect(page.getByText(`+${Math.floor(order.total / 100)}`, { exact: true })).toBeVisible();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('button', { name: 'Send rating' }).click();
  await expect(page.getByText('Thanks for your rating')).toBeVisible();
  await expectAccessible(page);
  expect(await customer.get(`/orders/${order.id}`)).toMatchObject({
    paymentStatus: 'paid',
    rating: 4,
  });

  await page.getByRole('button', { name: 'Share receipt' }).click();
  await expect(page.getByRole('log')).toContainText(`Total: ${total}`);

  // The destination is now a recent address, three taps from Home.
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Where to?' }).click();
  await page.getByRole('button', { name: /^Bauerfield International Airport/ }).click();
  await confirmButton.click();
  await expect(page.getByRole('heading', { name: 'Finding a driver' })).toBeVisible();
});

test('hides the fares and disables Confirm when no road connects the stops', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ customer: await createCustomer(server) });

  await page.getByRole('button', { name: 'Where to?' }).click();
  await page.getByRole('searchbox').fill('Luganville Market');
  await page.getByRole('button', { name: 'Luganville Market' }).click();
  await expect(page.getByText('No road connects these two places.')).toBeVisible();
  await expect(page.getByRole('radio', { name: /VUV/ })).not.toBeVisible();
  await expect(page.getByRole('button', { name: 'Confirm Standard', exact: true })).toBeDisabled();

  await page.getByRole('button', { name: 'Drop-off' }).click();
  await page.getByRole('searchbox').fill('hospital');
  await page.getByRole('button', { name: 'Vila Central Hospital' }).click();
  await page.getByRole('radio', { name: /Premium.*VUV/ }).click();
  await expect(page.getByRole('button', { name: /Confirm Premium.*VUV/ })).toBeEnabled();
});
