import { formatVatu } from '@wantaem/domain';
import type { Page } from 'playwright-core';
import {
  advanceOrder,
  createCustomer,
  createProvider,
  creditWallet,
  expect,
  expectAccessible,
  test,
} from '../support/journey.ts';

async function selectDropoff(page: Page, name: string) {
  await page.getByRole('button', { name: 'Where to?' }).click();
  await page.getByRole('searchbox').fill(name);
  await page.getByRole('button', { name }).click();
}

async function fillDetails(page: Page, weightText: string) {
  await page.getByRole('textbox', { name: 'Weight' }).fill(weightText);
  await page.getByRole('textbox', { name: 'Contents' }).fill('School books');
  await page.getByRole('textbox', { name: 'Receiver', exact: true }).fill('Leisale');
  await page.getByRole('textbox', { name: 'phone' }).fill('555 0103');
}

test('validates a local parcel, sends it for cash and shows its receipt', async ({
  server,
  openApp,
}) => {
  const customer = await createCustomer(server);
  const courier = await createProvider(server, { type: 'driver' });
  const page = await openApp({ customer });
  const continueButton = page.getByRole('button', { name: 'Continue' });

  await page.getByRole('button', { name: 'Parcel', exact: true }).click();
  await expect(page.getByText('500 VUV + 80 VUV per km')).toBeVisible();
  await page.getByRole('textbox', { name: 'phone' }).fill('12');
  await continueButton.click();
  await expect(page.getByText('Choose where the parcel goes')).toBeVisible();
  await expect(page.getByText('Check the number')).toBeVisible();

  const weightError = page.getByText('Enter a weight above 0 and up to 20 kg');
  for (const invalidWeight of ['0', '20.1']) {
    await page.getByRole('textbox', { name: 'Weight' }).fill(invalidWeight);
    await expect(weightError).toBeVisible();
    await page.getByRole('textbox', { name: 'Weight' }).fill('20');
    await expect(weightError).not.toBeVisible();
  }

  await selectDropoff(page, 'Mele Beach');
  await page.getByRole('radio', { name: 'Small' }).click();
  await fillDetails(page, '2,5');
  await expect(page.getByText('km × 80 VUV')).toBeVisible();
  await expectAccessible(page);
  const previewText = await continueButton.innerText();
  await continueButton.click();
  await expect(page.getByText('The receiver pays in cash on delivery')).toBeVisible();
  await page.getByRole('button', { name: /Confirm, .*VUV/ }).click();

  await expect(page.getByRole('heading', { name: 'Finding a courier' })).toBeVisible();
  const [order] = (await customer.get('/orders')).items;
  expect(previewText).toContain(formatVatu(order.total, 'en'));
  expect(order.parcel).toEqual({
    scope: 'local',
    size: 'S',
    weightKg: 2.5,
    contents: 'School books',
    receiverName: 'Leisale',
    receiverPhone: '+6785550103',
  });

  await advanceOrder(courier, order, 'completed');
  await expect(page.getByRole('heading', { name: 'Parcel delivered' })).toBeVisible();
  await expect(page.getByText(`${order.distanceKm} km × 80 VUV`)).toBeVisible();
});

test('switches to regional without a road, and prefills the form after a decline', async ({
  server,
  openApp,
}) => {
  const customer = await createCustomer(server);
  const courier = await createProvider(server, { type: 'driver' });
  await creditWallet(server.operator, customer, 5000);
  const page = await openApp({ customer });

  async function confirmParcel() {
    await page.getByRole('button', { name: 'Continue, 2,800 VUV' }).click();
    await expect(page.getByText('Expected by')).toBeVisible();
    await expectAccessible(page);
    await page.getByRole('button', { name: 'Confirm, 2,800 VUV' }).click();
    await expect(page.getByRole('heading', { name: 'Finding a courier' })).toBeVisible();
    return (await customer.get('/orders')).items[0];
  }

  await page.getByRole('button', { name: 'Parcel', exact: true }).click();
  await selectDropoff(page, 'Luganville Market');
  await expect(page.getByText('No road connects these places')).toBeVisible();
  await expect(page.getByRole('tab', { selected: true })).toContainText('Regional');
  await fillDetails(page, '4 kg');
  const declinedOrder = await advanceOrder(courier, await confirmParcel(), 'accepted');
  await courier.post(`/provider/orders/${declinedOrder.id}/reject`);
  await page.getByRole('button', { name: 'Try again' }).click();

  const order = await advanceOrder(courier, await confirmParcel(), 'on_the_way');
  expect(order.parcel).toEqual(declinedOrder.parcel);
  await expect(page.getByRole('heading', { name: 'Your parcel is on the way' })).toBeVisible();
  await expect(page.getByText('Expected by')).toBeVisible();
  await server.operator.post(`/operator/orders/${order.id}/status`, { status: 'completed' });
  await expect(page.getByRole('heading', { name: 'Parcel delivered' })).toBeVisible();
  await expect(page.getByText('4 kg × 200 VUV')).toBeVisible();
  expect(await customer.get('/wallet')).toMatchObject({ balance: 2200 });
});
