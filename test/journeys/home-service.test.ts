import { PORT_VILA } from '@wantaem/domain';
import {
  advanceOrder,
  connectProvider,
  createCustomer,
  creditWallet,
  expect,
  expectAccessible,
  placeOrder,
  test,
} from '../support/journey.ts';

const HOME = { ...PORT_VILA, label: 'Home', text: 'Seaside' };

test('books 09:00 Vanuatu time from Paris after another customer takes the first slot', async ({
  server,
  openApp,
}) => {
  const customer = await createCustomer(server);
  await customer.post('/addresses', HOME);
  await creditWallet(server.operator, customer, 5000);
  const [offer] = (await customer.get('/services?q=house+cleaning')).items;
  const days = (await customer.get(`/services/${offer.id}/days`)).items;
  const dayIndex = days.findIndex((day, index) => index > 1 && day.isAvailable);
  const getSlotStart = (time: string) =>
    new Date(`${days[dayIndex].date}T${time}+11:00`).toISOString();
  const page = await openApp({ customer, timezoneId: 'Europe/Paris' });

  await page.getByRole('button', { name: 'Services', exact: true }).click();
  await expect(page.getByRole('button', { name: 'House cleaning' })).toBeVisible();
  await page.getByRole('searchbox').fill('plumber');
  await expect(page.getByRole('button', { name: 'House cleaning' })).not.toBeVisible();
  await expect(page.getByRole('button', { name: 'Leaking tap repair' })).toBeVisible();
  await page.getByRole('searchbox').clear();
  await page.getByRole('radio', { name: 'Cleaning' }).click();
  await expect(page.getByRole('button', { name: 'Leaking tap repair' })).not.toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'House cleaning' }).click();
  await expect(page.getByText('Floors swept and mopped')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Choose a time, 1,800 VUV' }).click();

  await page.getByRole('button', { name: 'Increase Estimated hours' }).click();
  await page.getByRole('radiogroup', { name: 'Day' }).getByRole('radio').nth(dayIndex).click();
  await page.getByRole('radio', { name: '13:00' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Continue, 2,250 VUV' }).click();
  await page.getByRole('radio', { name: 'Cash' }).click();
  await placeOrder(await createCustomer(server), {
    service: 'service',
    offerId: offer.id,
    dropoff: HOME,
    slotStart: getSlotStart('13:00'),
  });
  await page.getByRole('button', { name: 'Confirm, 2,250 VUV' }).click();

  await expect(page.getByText('13:00 is no longer available')).toBeVisible();
  await expect(page.getByRole('radio', { name: '13:00' })).toBeDisabled();
  await page.getByRole('radio', { name: '09:00' }).click();
  await page.getByRole('button', { name: 'Continue, 2,250 VUV' }).click();
  await expect(page.getByRole('radio', { name: 'Cash' })).toBeChecked();
  await expect(page.getByText('09:00–11:30')).toBeVisible();
  await expect(page.getByText(/Free cancellation until .*07:00/)).toBeVisible();
  await expect(page.getByText('the fee is 10% (225 VUV)')).toBeVisible();
  await page.getByRole('button', { name: 'Confirm, 2,250 VUV' }).click();

  await expect(page.getByRole('heading', { name: 'Waiting for confirmation' })).toBeVisible();
  const { items: orders } = await customer.get('/orders');
  expect(orders).toMatchObject([{ slotStart: getSlotStart('09:00'), paymentMethod: 'cash' }]);
  const professional = await connectProvider(server, offer.providerId);
  const scheduledOrder = await advanceOrder(professional, orders[0], 'scheduled');
  await expect(page.getByRole('heading', { name: 'Your visit is scheduled' })).toBeVisible();
  await expect(page.getByText('09:00–11:30')).toBeVisible();
  await advanceOrder(professional, scheduledOrder, 'completed');
  await expect(page.getByRole('heading', { name: 'Work completed' })).toBeVisible();
  await expect(page.getByText('09:00–11:30')).toBeVisible();
  await expect(page.getByText('2.5 h × 900 VUV')).toBeVisible();
});
