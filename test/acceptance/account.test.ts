import { clickButton, fillField, openMenuItem } from '../support/account-steps.ts';
import { expect, test } from '../support/acceptance.ts';

test('check 1: phone sign-up leads to Profile setup, then Home with no orders and wallet 0', async ({
  server,
  openApp,
}) => {
  const page = await openApp();
  await clickButton(page, 'Continue with phone');
  await fillField(page, 'Phone number', '555 0100');
  await clickButton(page, 'Send code');
  await expect(page.getByRole('heading', { name: 'Enter the code' })).toBeVisible();
  await fillField(page, '6-digit code', server.inbox.readCode('+6785550100'));

  await expect(page.getByRole('heading', { name: 'Set up your profile' })).toBeVisible();
  await fillField(page, 'Name', 'Mere Kalo');
  await clickButton(page, 'Continue');

  await expect(page.getByRole('button', { name: 'Wallet, 0 VUV' })).toBeVisible();
  // The orders strip follows the service buttons.
  await expect(page.getByRole('button').last()).toContainText('Services');
});

test('check 2: a place added by pin appears in Addresses and in the pickup picker', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ customer: server.accounts.createAccount() });
  const savedAddress = page.getByRole('button', { name: /^Work.*Central Market/ });
  await openMenuItem(page, 'Addresses');
  await expect(page.getByText('Add your first place')).toBeVisible();
  await clickButton(page, 'Add a place');
  await fillField(page, 'Label', 'Work');
  await clickButton(page, 'Save place');
  await expect(savedAddress).toBeVisible();

  await clickButton(page, 'Back');
  await clickButton(page, /^Pickup/);
  await expect(page.getByRole('heading', { name: 'Saved places' })).toBeVisible();
  await expect(savedAddress).toBeVisible();
});

test('check 12: Bislama survives a restart, and an untranslated string is in English', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ customer: server.accounts.createAccount() });
  await openMenuItem(page, 'Settings');
  await page.getByRole('radio', { name: 'Bislama' }).click();
  await expect(page.getByRole('heading', { name: 'Ol seting' })).toBeVisible();

  // Every string is translated, so the restart gets a bundle without the word for Promotions.
  await page.route(/\.(js|bundle)(\?|$)/, async (route) => {
    const source = await (await route.fetch()).text();
    const body = source.replaceAll('Ol diskaon', '');
    await route.fulfill({ body, contentType: 'text/javascript; charset=utf-8' });
  });
  await page.reload();

  await expect(page.getByRole('button', { name: 'Yu go wea?' })).toBeVisible();
  for (const name of ['Ol oda', 'Walet', 'Ol adres', 'Ol seting']) {
    await openMenuItem(page, name);
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
    await clickButton(page, 'Gobak');
  }
  await clickButton(page, 'Menu');
  await expect(page.getByRole('button', { name: 'Promotions' })).toBeVisible();
});
