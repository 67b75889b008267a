import type { Page } from 'playwright-core';
import { expect } from 'vitest';

export function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function fillField(page: Page, label: string, text: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
}

export async function openMenuItem(page: Page, name: string | RegExp) {
  await clickButton(page, 'Menu');
  await clickButton(page, name);
}

export function expectHomeScreen(page: Page) {
  return expect(page.getByRole('button', { name: 'Where to?' })).toBeVisible();
}

export async function signInWithEmail(page: Page, { email, password }) {
  await clickButton(page, 'Continue with email');
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await clickButton(page, 'Sign in');
}

export async function signOut(page: Page) {
  await openMenuItem(page, 'Settings');
  await clickButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
}
