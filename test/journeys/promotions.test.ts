import { addMilliseconds, DAY_MS } from '@wantaem/domain';
import {
  advanceOrder,
  createCoupon,
  createProvider,
  expect,
  expectAccessible,
  placeOrder,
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
  readConfirmTotal,
} from '../support/payment-steps.ts';

test('checkout shows the reason for each rejected coupon and charges the discounted total', async ({
  server,
  openApp,
}) => {
  const customer = await createPassenger(server, 5000);
  const page = await openApp({ customer });
  const fare = await openRideBooking(page);

  async function applyCode(code: string) {
    await page.getByRole('textbox', { name: 'Enter a code' }).fill(code);
    await getButton(page, 'Apply').click();
  }

  await getButton(page, 'Add coupon').click();
  await applyCode('UNKNOWN');
  await expect(page.getByText('Coupon not found')).toBeVisible();
  await applyCode(
    await createCoupon(server.operator, { expiresAt: addMilliseconds(new Date(), -DAY_MS) }),
  );
  await expect(page.getByText('Coupon expired')).toBeVisible();
  await saveScreenshot(page, 'coupon sheet');
  await applyCode(await createCoupon(server.operator, { services: ['food'] }));
  await expect(page.getByText('This coupon is for another service')).toBeVisible();

  await getButton(page, /^Coupon, /).click();
  await applyCode(await createCoupon(server.operator, { minSubtotal: 9000 }));
  await expect(page.getByText('needs a subtotal of at least 9,000 VUV')).toBeVisible();
  expect(await readConfirmTotal(page)).toBe(fare);

  await getButton(page, /^Coupon, /).click();
  await createCoupon(server.operator, { code: 'TANGKIU300', value: 300 });
  await applyCode(' tangkiu300 ');
  await getButton(page, `Confirm Standard, ${formatAmount(fare - 300)}`).click();
  await expectHeading(page, 'Finding a driver');
  expect(await customer.get('/wallet')).toMatchObject({ balance: 5000 - fare + 300 });
});

test('the promo banner applies its coupon and disappears once it is used', async ({
  server,
  openApp,
}) => {
  const customer = await createPassenger(server);
  const couponCode = await createCoupon(server.operator, {
    code: 'TAKSI250',
    value: 250,
    services: ['taxi'],
    isPublic: true,
  });
  const page = await openApp({ customer });

  await getButton(page, /^250 VUV off your next ride/).click();
  await getButton(page, /^Work/).click();
  await getConfirmButton(page).click();
  await expectHeading(page, 'Finding a driver');
  expect((await customer.get('/orders')).items).toMatchObject([
    { couponCode, discount: 250, paymentMethod: 'cash' },
  ]);

  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Taxi')).toBeVisible();
  await expect(page.getByText(`Use ${couponCode}`)).not.toBeVisible();
});

test('earned points are swapped for a coupon that discounts a ride', async ({
  server,
  openApp,
}) => {
  const customer = await createPassenger(server);
  const driver = await createProvider(server, { type: 'driver' });
  let points = 0;
  while (points < 100) {
    const order = await placeOrder(customer, AIRPORT_RIDE);
    await advanceOrder(driver, order, 'completed');
    points += Math.floor(order.total / 100);
  }
  const page = await openApp({ customer, theme: 'light' });
  await getButton(page, 'Menu').click();
  await getButton(page, /^Promotions/).click();
  await expect(page.getByTestId('loyalty-points')).toContainText(String(points));
  await expectAccessible(page);
  await saveScreenshot(page, 'promotions');

  await getButton(page, 'Swap 100 points for 100 VUV').click();
  await expect(page.getByText(`${200 - points} more points for a 100 VUV coupon`)).toBeVisible();
  await getButton(page, 'Points history').click();
  await expect(page.getByText('−100')).toBeVisible();
  await expect(getButton(page, /^Points earned/)).toBeVisible();
  await getButton(page, 'Back').click();

  const [{ code }] = (await customer.get('/coupons')).items;
  await page.getByRole('button', { name: code }).click();
  await getButton(page, 'Taxi').click();
  await getButton(page, /^Work/).click();
  await getConfirmButton(page).click();
  await expectHeading(page, 'Finding a driver');
  expect((await customer.get('/orders?state=active')).items).toMatchObject([
    { couponCode: code, discount: 100 },
  ]);
});
