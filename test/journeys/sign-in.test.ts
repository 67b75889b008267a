import type { Page } from 'playwright-core';
import {
  clickButton,
  expectHomeScreen,
  fillField,
  openMenuItem,
  signInWithEmail,
  signOut,
} from '../support/account-steps.ts';
import { expect, expectAccessible, test } from '../support/journey.ts';

async function enterCode(page: Page, readCode: () => string) {
  await expect(page.getByLabel('6-digit code')).toBeVisible();
  await fillField(page, '6-digit code', readCode());
}

async function requestSignInCode(page: Page, phoneText: string) {
  await clickButton(page, 'Continue with phone');
  await fillField(page, 'Phone number', phoneText);
  await clickButton(page, 'Send code');
}

test('signs up by phone, replaces the number and signs in with the new one', async ({
  server,
  openApp,
}) => {
  const page = await openApp();
  await clickButton(page, 'Privacy');
  await expect(page.getByText('After 14 days we erase')).toBeVisible();
  await clickButton(page, 'Back');
  await expectAccessible(page);

  await requestSignInCode(page, '555');
  await expect(page.getByRole('alert')).toContainText('Check the number');
  await fillField(page, 'Phone number', '00678 555-0171');
  await clickButton(page, 'Send code');
  const readCode = () => server.inbox.readCode('+6785550171');
  await enterCode(page, () => (readCode() === '000000' ? '111111' : '000000'));
  await expect(page.getByRole('alert')).toContainText('That code is wrong');
  await expect(page.getByRole('button', { name: /^Send a new code/ })).toBeVisible();
  await expectAccessible(page);
  await enterCode(page, readCode);

  await fillField(page, 'Name', ' ');
  await clickButton(page, 'Continue');
  await expect(page.getByRole('alert')).toContainText('Fill this in');
  await fillField(page, 'Name', 'Leisale Kalo');
  await clickButton(page, 'Continue');

  await openMenuItem(page, /Leisale Kalo, \+678 555 0171/);
  await fillField(page, 'Phone number', '555 0172');
  await clickButton(page, 'Save');
  await enterCode(page, () => server.inbox.readCode('+6785550172'));
  await expect(page.getByText('You can sign in with this number.')).toBeVisible();
  await clickButton(page, 'Back');
  await signOut(page);

  await requestSignInCode(page, '5550172');
  await enterCode(page, () => server.inbox.readCode('+6785550172'));
  await clickButton(page, 'Menu');
  await expect(page.getByRole('button', { name: /Leisale Kalo, \+678 555 0172/ })).toBeVisible();
});

test('registers by email, verifies the contact number and resets the password', async ({
  server,
  openApp,
}) => {
  const email = 'tom.sope@example.com';
  const page = await openApp();
  await clickButton(page, 'Continue with email');
  await page.getByRole('tab', { name: 'Create account' }).click();
  await fillField(page, 'Email', ' Tom.Sope@Example.com ');
  await fillField(page, 'Password', 'short');
  await clickButton(page, 'Create account');
  await expect(page.getByRole('alert')).toContainText('Use 8 to 128 characters');
  await expectAccessible(page);
  await fillField(page, 'Password', 'first password');
  await clickButton(page, 'Create account');
  await fillField(page, 'Name', 'Tom Sope');
  await fillField(page, 'Phone number', '555 0173');
  await clickButton(page, 'Continue');

  await openMenuItem(page, /Tom Sope/);
  await clickButton(page, 'Verify this number');
  await enterCode(page, () => server.inbox.readCode('+6785550173'));
  await expect(page.getByText('You can sign in with this number.')).toBeVisible();
  await fillField(page, 'Name', 'Thomas Sope');
  await clickButton(page, 'Save');
  await signOut(page);

  await signInWithEmail(page, { email, password: 'wrong password' });
  await expect(page.getByRole('alert')).toContainText('The email or password is not right.');
  await clickButton(page, 'Forgot your password?');
  await clickButton(page, 'Send code');
  await enterCode(page, () => server.inbox.readCode(email));
  await fillField(page, 'New password', 'second password');
  await clickButton(page, 'Save and sign in');
  await expectHomeScreen(page);

  const { user } = await server.anonymous.post('/auth/login', {
    email,
    password: 'second password',
  });
  expect(user).toMatchObject({ name: 'Thomas Sope', phone: '+6785550173', isPhoneVerified: true });
});

test('signs up with Google and with Facebook, and returns to the Google account', async ({
  openApp,
}) => {
  const page = await openApp();
  await clickButton(page, 'Google');
  await clickButton(page, 'Cancel');

  for (const provider of ['Google', 'Facebook']) {
    await clickButton(page, provider);
    await clickButton(page, /^Continue as/);
    await fillField(page, 'Name', `${provider} customer`);
    await clickButton(page, 'Continue');
    await signOut(page);
  }

  await clickButton(page, 'Google');
  await clickButton(page, /^Continue as/);
  await clickButton(page, 'Menu');
  await expect(page.getByRole('button', { name: /Google customer/ })).toBeVisible();
});
