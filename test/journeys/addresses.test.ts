import { PORT_VILA } from '@wantaem/domain';
import type { Page } from 'playwright-core';
import { createCustomer, expect, expectAccessible, test } from '../support/journey.ts';

async function openAddresses(page: Page) {
  await page.getByRole('button', { name: 'Menu' }).click();
  await page.getByRole('button', { name: 'Addresses' }).click();
}

test('adds, uses, edits and deletes a place while location is denied', async ({
  server,
  openApp,
}) => {
  const customer = await createCustomer(server);
  const listAddresses = async () => (await customer.get('/addresses')).items;
  const page = await openApp({ customer, device: { location: 'denied' } });
  await expect(page.getByText('Location is off for Wantaem')).toBeVisible();

  await openAddresses(page);
  await expect(page.getByText('Add your first place')).toBeVisible();
  await page.getByRole('button', { name: 'Add a place' }).click();
  await page.getByRole('button', { name: 'Save place' }).click();
  await expect(page.getByText('Fill this in')).toBeVisible();
  await expectAccessible(page);

  await page.mouse.move(300, 260);
  await page.mouse.down();
  await page.mouse.move(40, 260, { steps: 5 });
  await page.mouse.up();
  await expect(page.getByText('Central Market')).not.toBeVisible();
  await page.getByRole('textbox', { name: 'Label' }).fill(' Work ');
  await page.getByRole('textbox', { name: 'Notes' }).fill('Blue gate');
  await page.getByRole('button', { name: 'Save place' }).dblclick();
  await expect(page.getByRole('button', { name: /^Work.*Blue gate/ })).toBeVisible();
  const [address, ...duplicates] = await listAddresses();
  expect(duplicates).toEqual([]);
  expect(address).toMatchObject({ label: 'Work', notes: 'Blue gate' });
  expect(address.lng).toBeGreaterThan(PORT_VILA.lng);

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Where from?' }).click();
  await expect(page.getByRole('heading', { name: 'Saved places' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: /^Work/ }).click();
  await expect(page.getByRole('button', { name: 'Pickup, Work' })).toBeVisible();

  await openAddresses(page);
  await page.getByRole('button', { name: /^Work/ }).click();
  await page.getByRole('searchbox').fill('hospital');
  await page.getByRole('button', { name: 'Vila Central Hospital' }).click();
  await page.getByRole('textbox', { name: 'Label' }).fill('Clinic');
  await page.getByRole('button', { name: 'Save place' }).click();
  await page.getByRole('button', { name: /^Clinic.*Vila Central Hospital/ }).click();
  expect(await listAddresses()).toMatchObject([{ id: address.id, label: 'Clinic' }]);

  await page.getByRole('button', { name: 'Delete place' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('Add your first place')).toBeVisible();
  expect(await listAddresses()).toEqual([]);
});
