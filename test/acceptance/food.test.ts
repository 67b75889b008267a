import type { Page } from 'playwright-core';
import { AIRPORT } from '../stand-in/sample-data.ts';
import { clickButton, openMenuItem } from '../support/account-steps.ts';
import { expect, placeRide, test } from '../support/acceptance.ts';

const HOME_ADDRESS = { ...AIRPORT, text: 'Tagabe', label: 'Home' };

async function addDish(page: Page, restaurant: RegExp, dish: RegExp) {
  await clickButton(page, 'Food');
  await clickButton(page, restaurant);
  await clickButton(page, dish);
  await clickButton(page, /^Add,/);
}

test('check 4: an item from another restaurant asks "Start new cart?" and replaces the cart', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ customer: server.accounts.createAccount() });
  await addDish(page, /^Solwota Kitchen/, /^Laplap/);
  await clickButton(page, 'Back');
  await clickButton(page, /^Nambawan Grill/);
  await clickButton(page, /^Tuluk/);
  await page.getByRole('radio', { name: 'Beef' }).click();
  await clickButton(page, /^Add,/);

  await expect(page.getByRole('dialog', { name: 'Start new cart?' })).toBeVisible();
  await clickButton(page, 'Start new cart');
  await clickButton(page, 'View cart · 1 item, 400 VUV');
  await expect(page.getByRole('heading', { name: 'Checkout' })).toBeVisible();
  await expect(page.getByText('Tuluk')).toBeVisible();
  await expect(page.getByText('Laplap')).not.toBeVisible();
});

test('check 5: Add without a required choice is blocked and highlights the group', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ customer: server.accounts.createAccount() });
  await addDish(page, /^Nambawan Grill/, /^Tuluk/);
  await expect(page.getByRole('radiogroup', { name: 'Filling' })).toContainText(
    'Choose 1 to continue',
  );
  await expect(page.getByText('View cart')).not.toBeVisible();
});

test('check 6: a wallet of 500 for a total of 800 disables Place order with "Insufficient balance"', async ({
  server,
  openApp,
}) => {
  const customer = server.accounts.createAccount({ walletBalance: 500 });
  customer.addresses.push(HOME_ADDRESS);
  const page = await openApp({ customer });
  const placeOrderButton = page.getByRole('button', { name: 'Place order, 800 VUV' });
  await addDish(page, /^Solwota Kitchen/, /^Laplap/);
  await clickButton(page, /^View cart/);
  await page.getByRole('radio', { name: 'Cash' }).click();
  await expect(placeOrderButton).toBeEnabled();

  await page.getByRole('radio', { name: 'Wallet' }).click();
  await expect(page.getByText('Insufficient balance')).toBeVisible();
  await expect(placeOrderButton).toBeDisabled();
});

test('check 11: in airplane mode Food shows the banner, ordering is off and past orders open', async ({
  server,
  openApp,
}) => {
  const customer = server.accounts.createAccount();
  customer.addresses.push(HOME_ADDRESS);
  server.emitter.replayScript(customer, placeRide(customer), [
    'accepted',
    'driver_arriving',
    'on_trip',
    'completed',
  ]);
  const page = await openApp({ customer });
  await addDish(page, /^Solwota Kitchen/, /^Laplap/);
  await clickButton(page, /^View cart/);
  await expect(page.getByRole('button', { name: 'Place order' })).toBeEnabled();
  for (let depth = 3; depth > 0; depth--) await clickButton(page, 'Back');

  await page.context().setOffline(true);
  await clickButton(page, 'Food');
  await expect(page.getByRole('button', { name: /^Solwota Kitchen/ })).toBeVisible();
  await expect(page.getByText('You are offline')).toBeVisible();
  await clickButton(page, /^View cart/);
  await expect(page.getByRole('button', { name: 'Place order' })).toBeDisabled();

  await clickButton(page, 'Back');
  await clickButton(page, 'Back');
  await openMenuItem(page, 'Orders');
  await page.getByRole('tab', { name: 'Past' }).click();
  await clickButton(page, /Bauerfield Airport/);
  await expect(page.getByRole('heading', { name: 'Ride completed' })).toBeVisible();
});
