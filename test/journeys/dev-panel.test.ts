import { MAIN_LOGIN } from '@wantaem/dev';
import { expect, test } from '../support/journey.ts';

test('signs in with the code from the dev panel, which can also take the phone offline', async ({
  openApp,
}) => {
  const page = await openApp({ viewport: { width: 1280, height: 900 }, hasMapTiles: true });
  const phone = page.frameLocator('iframe');
  await expect(page.getByRole('region', { name: 'Test logins' })).toContainText(MAIN_LOGIN.phone);

  await phone.getByRole('button', { name: 'Continue with phone' }).click();
  await phone.getByLabel('Phone number').fill(MAIN_LOGIN.phone);
  await phone.getByRole('button', { name: 'Send code' }).click();
  const code = await page.getByRole('button', { name: /^\d{6}$/ }).innerText();
  await phone.getByLabel('6-digit code').fill(code);
  await expect(phone.getByRole('button', { name: 'Where to?' })).toBeVisible();

  await page.getByRole('switch', { name: 'Offline' }).click();
  await expect(phone.getByText('You are offline')).toBeVisible();
});
