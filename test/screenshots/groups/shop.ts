import { expect, placeOrder } from '../../support/journey.ts';
import type { CaptureSession } from '../support/capture-session.ts';
import {
  connectProviders,
  createCatalogInputs,
  createCustomerWithAddresses,
  findByName,
} from '../support/server-data.ts';

export async function captureShop(session: CaptureSession, server) {
  const customer = await createCustomerWithAddresses(server, 20_000);
  const dress = await findByName(customer, '/products', 'Island dress');
  const headphones = await findByName(customer, '/products', 'Headphones');
  const camera = await findByName(customer, '/products', 'Waterproof camera');
  await session.launch({ customer });

  await session.captureRoute('Shop');
  await session.captureOffline();
  await session.captureRoute('Product', 'sold-out', { productId: camera.id });
  await session.captureRoute('Product', 'default', { productId: dress.id });
  await session.click('M', 'radio');
  await session.click('Blue', 'radio');
  await session.captureScrolled();
  await session.click('common.add');
  await session.openRoute('Product', { productId: headphones.id });
  await session.waitForText('Headphones');
  await session.click('common.add');
  await session.openRoute('Shop');
  await session.capture('added');
  await session.runStep((device) => expect(device.getText('shop.added')).not.toBeVisible());
  await session.captureRoute('ShopCart');
  await session.captureSheet('Island dress', 'edit-line');
  await session.captureRoute('ShopCheckout', 'default', { merchantId: dress.providerId });

  const providers = await connectProviders(server, customer);
  const order = await placeOrder(
    customer,
    (await createCatalogInputs(server, customer)).shop,
    'wallet',
  );
  await providers.advanceTo(order, 'picked_up');
  await session.captureRoute('OrderTracking', 'shipped', { orderId: order.id });
  await providers.advanceTo(order, 'completed');
  await session.waitForText('receipt.completed.shop');
  await session.click('returns.start');
  await session.capture('default');
  await session.click('Malekula chocolate', 'checkbox');
  await session.click('returns.reasons.description', 'radio');
  await session.click('returns.form.unopened', 'checkbox');
  await session.captureScrolled();
  await session.click('common.back');
  await session.click('common.discard.confirm');
  await customer.post(`/orders/${order.id}/returns`, {
    items: [{ orderItemId: order.items[1].id, qty: 2 }],
    reason: 'Not as described',
    isUnopened: true,
  });
  await session.waitForText('returns.status.requested');
  await session.capture('return-requested');
}
