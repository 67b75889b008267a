import type { Page } from 'playwright-core';
import { AIRPORT, MARKET } from '../stand-in/sample-data.ts';
import { clickButton, fillField } from '../support/account-steps.ts';
import { expect, placeRide, test } from '../support/acceptance.ts';

async function openTaxiBooking(page: Page) {
  await clickButton(page, 'Where to?');
  await clickButton(page, /^Bauerfield Airport/);
}

function openActiveOrder(page: Page) {
  return clickButton(page, /^(Finding a driver|Your driver is arriving|You are on your way)/);
}

async function isTaxiOver(page: Page, stop: 'pickup' | 'dropoff') {
  const [taxi, target] = await Promise.all(
    ['taxi', stop].map((kind) =>
      page.getByTestId(`map-marker-${kind}`).filter({ visible: true }).boundingBox(),
    ),
  );
  return Math.hypot(taxi.x - target.x, taxi.y - target.y) < taxi.width;
}

test('check 3: 5 km and 12 min cost 1,020 VUV standard and 1,530 VUV premium', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ customer: server.accounts.createAccount() });
  await openTaxiBooking(page);
  await expect(page.getByRole('radio', { name: 'Standard' })).toContainText('1,020 VUV');
  await expect(page.getByRole('radio', { name: 'Premium' })).toContainText('1,530 VUV');
});

test('check 7: a coupon that expired yesterday shows "Coupon expired" and gives no discount', async ({
  server,
  openApp,
}) => {
  const customer = server.accounts.createAccount();
  customer.coupons.push({
    code: 'KRISMAS',
    kind: 'fixed',
    value: 300,
    minSubtotal: 0,
    services: ['taxi'],
    isActive: true,
    usesLeft: 1,
    expiresAt: new Date(Date.now() - 86_400_000).toISOString(),
  });
  const page = await openApp({ customer });
  await openTaxiBooking(page);
  await clickButton(page, 'Add coupon');
  await fillField(page, 'Enter a code', 'krismas');
  await clickButton(page, 'Apply');
  await expect(page.getByText('Coupon expired')).toBeVisible();

  await page.getByRole('button', { name: 'Close' }).click({ position: { x: 10, y: 10 } });
  await clickButton(page, 'Confirm Standard, 1,020 VUV');
  await expect.poll(() => customer.orders).toMatchObject([{ discount: 0, total: 1020 }]);
});

test('check 8: cancelling before acceptance is free and refunds the wallet', async ({
  server,
  openApp,
}) => {
  const customer = server.accounts.createAccount({ walletBalance: 2000 });
  const order = placeRide(customer, 'wallet');
  const page = await openApp({ customer });
  await expect(page.getByRole('button', { name: 'Wallet, 980 VUV' })).toBeVisible();
  await openActiveOrder(page);
  await clickButton(page, 'Cancel');
  await clickButton(page, 'Cancel for free');

  await expect(page.getByRole('heading', { name: 'Ride cancelled' })).toBeVisible();
  expect(order).toMatchObject({ status: 'cancelled', cancelFee: 0 });
  await clickButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'Wallet, 2,000 VUV' })).toBeVisible();
});

test('check 9: with the driver arriving, the 200 VUV fee is shown before confirming', async ({
  server,
  openApp,
}) => {
  const customer = server.accounts.createAccount();
  const order = placeRide(customer);
  server.emitter.replayScript(customer, order, ['accepted', 'driver_arriving']);
  const page = await openApp({ customer });
  await openActiveOrder(page);
  await clickButton(page, 'Cancel');

  await expect(page.getByRole('dialog')).toContainText('200 VUV');
  expect(order.status).toBe('driver_arriving');
  await clickButton(page, 'Cancel and pay 200 VUV');
  await expect.poll(() => order).toMatchObject({ status: 'cancelled', cancelFee: 200 });
});

test('check 10: a pushed position moves the marker, and a status change sends a push', async ({
  server,
  openApp,
}) => {
  const customer = server.accounts.createAccount();
  const order = placeRide(customer);
  server.emitter.replayScript(customer, order, ['accepted', 'driver_arriving', 'on_trip', MARKET]);
  const page = await openApp({ customer, areNotificationsEnabled: true });
  await openActiveOrder(page);
  await expect.poll(() => isTaxiOver(page, 'pickup')).toBe(true);
  await expect
    .poll(() => server.emitter.isOrderTracked(order) && customer.user.pushId)
    .toBeTruthy();

  server.emitter.replayScript(customer, order, [AIRPORT]);
  // Only the event can move the marker now, and the periodic refetch cannot.
  order.lastPing = null;
  await expect.poll(() => isTaxiOver(page, 'dropoff')).toBe(true);
  expect(await isTaxiOver(page, 'pickup')).toBe(false);

  server.emitter.replayScript(customer, order, ['completed']);
  await expect(page.getByRole('log', { name: 'System banner' })).toContainText(
    `Order ${order.number} completed`,
  );
  await expect(page.getByRole('heading', { name: 'Ride completed' })).toBeVisible();
});
