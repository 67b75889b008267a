import type { Page } from 'playwright-core';
import { createCustomer, creditWallet, expect } from './journey.ts';

const AIRPORT = { lat: -17.701, lng: 168.3195, text: 'Bauerfield Airport' };

export const AIRPORT_RIDE = {
  service: 'taxi',
  rideClass: 'standard',
  pickup: { lat: -17.7404, lng: 168.3147, text: 'Central Market' },
  dropoff: AIRPORT,
};

export function formatAmount(amount: number) {
  return `${amount.toLocaleString('en-US')} VUV`;
}

/** Matches the current screen only. A string must be the whole name. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getConfirmButton(page: Page) {
  return getButton(page, /^Confirm Standard.*VUV/);
}

/** The customer has the saved address that `openRideBooking` selects. */
export async function createPassenger(server, balance = 0) {
  const customer = await createCustomer(server);
  await customer.post('/addresses', { label: 'Work', ...AIRPORT });
  if (balance > 0) await creditWallet(server.operator, customer, balance);
  return customer;
}

export async function readConfirmTotal(page: Page) {
  return Number((await getConfirmButton(page).innerText()).replace(/\D/g, ''));
}

/** Starts from Home and returns the displayed total. */
export async function openRideBooking(page: Page) {
  await getButton(page, 'Taxi').click();
  await getButton(page, /^Work/).click();
  return readConfirmTotal(page);
}

export async function selectPaymentMethod(page: Page, name: string) {
  await getButton(page, /^Payment method/).click();
  await page.getByRole('radio', { name }).click();
  await expect(page.getByRole('dialog')).not.toBeVisible();
}

/** Selects a screenshot of the instructions as the slip. */
export async function selectSlip(page: Page) {
  const buffer = await page.screenshot();
  await getButton(page, 'I have paid').click();
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Choose a photo').click(),
  ]);
  await fileChooser.setFiles({ name: 'slip.png', mimeType: 'image/png', buffer });
  await expect(page.getByRole('img', { name: 'Your photo' })).toBeVisible();
}

export function expectHeading(page: Page, name: string) {
  return expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}
