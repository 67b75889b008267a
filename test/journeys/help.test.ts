import { fileURLToPath } from 'node:url';
import { startRide } from '../../backend/test/support/orders.ts';
import { clickButton, fillField, openMenuItem } from '../support/account-steps.ts';
import { createCustomer, expect, expectAccessible, test } from '../support/journey.ts';

const PHOTO_PATH = fileURLToPath(new URL('../../mobile/assets/icon.png', import.meta.url));

test('reports a problem with a photo and receives the reply and the refund live', async ({
  server,
  openApp,
}) => {
  const customer = await createCustomer(server);
  const { order } = await startRide(server, customer, 'completed');
  const page = await openApp({ customer });
  await openMenuItem(page, 'Help');
  await clickButton(page, 'Report a problem');
  await clickButton(page, /Completed/);

  await clickButton(page, 'Send report');
  await expect(page.getByRole('alert')).toContainText('Choose what went wrong');
  await page.getByRole('radio', { name: 'Delay' }).click();
  await fillField(page, 'Tell us what happened', 'The taxi was <b>40 minutes</b> late.');
  await page.getByRole('checkbox', { name: 'Request a refund' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose a photo');
  await (await fileChooser).setFiles(PHOTO_PATH);
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  await expectAccessible(page);
  await clickButton(page, 'Back');
  await clickButton(page, 'Keep editing');

  await page.route('**/tickets/*/photo', (route) => route.fulfill({ status: 500 }), { times: 1 });
  await clickButton(page, 'Send report');
  await expect(page.getByRole('dialog')).toContainText('The photo was not sent');
  await clickButton(page, 'Try again');
  await expect(page.getByText('We have your message')).toBeVisible();
  const { items: tickets } = await customer.get('/tickets');
  expect(tickets).toMatchObject([
    { issue: 'delay', refundRequested: true, photoUrl: expect.any(String) },
  ]);

  const ticketId = tickets[0].id;
  await server.operator.post(`/operator/tickets/${ticketId}/messages`, {
    text: 'Did you miss your flight?',
  });
  await expect(page.getByText('Did you miss your flight?')).toBeVisible();
  await fillField(page, 'Write a message', 'Almost.');
  await clickButton(page, 'Send');
  await expect(page.getByText('We have your message')).toBeVisible();
  await server.operator.post(`/operator/orders/${order.id}/refunds`, {
    amount: 500,
    reason: 'Sorry for the delay.',
    ticketId,
  });
  await expect(page.getByText('500 VUV refunded')).toBeVisible();
  await expect(page.getByText('The taxi was <b>40 minutes</b> late.')).toBeVisible();
  await expectAccessible(page);

  await clickButton(page, 'Back');
  await expect(page.getByRole('button', { name: /^Delay/ })).toContainText('Answered');
  await expectAccessible(page);
  await clickButton(page, 'Back');
  await expect(page.getByRole('button', { name: /^Wallet/ })).toContainText('500 VUV');
});

test('creates one ticket after lost responses, and opens it from a push notification', async ({
  server,
  openApp,
}) => {
  const customer = await createCustomer(server);
  await startRide(server, customer, 'on_trip');
  const page = await openApp({ customer, areNotificationsEnabled: true });
  await clickButton(page, 'Notifications, unread');
  await page
    .getByRole('button', { name: /\d\d:\d\d, .*, unread$/ })
    .first()
    .click();
  await clickButton(page, 'Help');
  await expect(page.getByText('You can request a refund once this order has ended.')).toBeVisible();
  await page.getByRole('radio', { name: 'Driver conduct' }).click();
  await fillField(page, 'Tell us what happened', 'Too fast.');

  await page.route(
    '**/tickets',
    async (route) => {
      await route.fetch();
      await route.fulfill({ status: 504 });
    },
    { times: 2 },
  );
  await clickButton(page, 'Send report');
  await expect(page.getByRole('alert')).toContainText('The connection is too slow');
  await clickButton(page, 'Send report');
  await expect(page.getByText('We have your message')).toBeVisible();
  const { items: tickets } = await customer.get('/tickets');
  expect(tickets).toHaveLength(1);

  for (const name of ['Driver conduct', 'You are on your way', 'Notifications']) {
    await expect(page.getByRole('heading', { name })).toBeVisible();
    await clickButton(page, 'Back');
  }
  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();
  await server.operator.post(`/operator/tickets/${tickets[0].id}/messages`, {
    text: 'We called the driver.',
  });
  await page.getByRole('log').getByRole('button', { name: 'Support replied' }).click();
  await expect(page.getByText('We called the driver.')).toBeVisible();
});
