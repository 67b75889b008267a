import { SERVICES } from '@wantaem/domain';
import type { CaptureSession } from '../support/capture-session.ts';
import { findItem, signInMainCustomer } from '../support/server-data.ts';

export async function captureHistory(session: CaptureSession, server) {
  const customer = await signInMainCustomer(server);
  const findOrderId = async (fields: object) => (await findItem(customer, '/orders', fields)).id;
  await session.launch({ customer });

  await session.openRoute('Orders');
  await session.click('orders.tabs.past', 'tab');
  await session.capture('past');
  await session.captureOffline();
  for (const service of SERVICES) {
    const orderId = await findOrderId({ service, status: 'completed' });
    await session.captureRoute('OrderTracking', `${service}-receipt`, { orderId });
  }
  await session.captureScrolled();
  await session.captureRoute('OrderTracking', 'cancelled', {
    orderId: await findOrderId({ status: 'cancelled' }),
  });

  // The server translates notifications into the account's language, which the passes share.
  for (const device of session.devices) {
    await customer.patch('/me', { language: device.pass.language });
    await device.openRoute('Notifications');
    await device.waitUntilIdle();
  }
  await session.capture('default');
  await session.captureRoute('Help');
  await session.captureRoute('Ticket', 'answered', {
    ticketId: (await findItem(customer, '/tickets', { status: 'answered' })).id,
  });
  await session.captureRoute('NewTicket', 'order-picker', {});
  await session.captureRoute('NewTicket', 'default', {
    orderId: await findOrderId({ service: 'food' }),
  });
  await session.click('help.issues.damage', 'radio');
  await session.fill('help.form.description', 'The soup leaked into the bag.');
  await session.selectPhoto();
  await session.captureScrolled();
  await session.runStep(({ page }) =>
    page.route('**/tickets/*/photo', (route) => route.fulfill({ status: 500 })),
  );
  await session.click('help.form.submit');
  await session.waitForText('help.form.photoFailed.title');
  await session.capture('photo-failed');
}
