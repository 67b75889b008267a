import { connectProvider } from '../../support/journey.ts';
import type { CaptureSession } from '../support/capture-session.ts';
import { createCustomerWithAddresses, findByName, findItem } from '../support/server-data.ts';

export async function captureFood(session: CaptureSession, server) {
  const customer = await createCustomerWithAddresses(server, 500);
  const restaurant = await findByName(customer, '/restaurants', 'Solwota Kitchen');
  const otherRestaurant = await findByName(customer, '/restaurants', 'Lagoon Noodle House');
  const closedRestaurant = await findItem(customer, '/restaurants', { isOpen: false });
  await session.launch({ customer });

  await session.openRoute('Restaurants');
  await session.fill('food.search', 'qqqq');
  await session.waitForText('catalog.noResults.title');
  await session.capture('no-results');
  await session.captureRoute('Menu', 'closed', { restaurantId: closedRestaurant.id });
  await session.captureRoute('Menu', 'default', { restaurantId: restaurant.id });
  await session.click('Coconut fish curry');
  await session.capture('dish');
  await session.click('common.add');
  await session.capture('missing-option');
  await session.click('Rice', 'radio');
  await session.click('Extra chilli', 'checkbox');
  await session.click('common.add');
  await session.captureScrolled();
  await session.captureOffline();

  await session.openRoute('Menu', { restaurantId: otherRestaurant.id });
  await session.click('Chicken chow mein');
  await session.click('common.add');
  await session.waitForText('food.newCart.title');
  await session.capture('new-cart');
  await session.click('food.newCart.cancel');

  await session.captureRoute('FoodCheckout');
  await session.click('checkout.coupon.add');
  await session.fill('promotions.enterCode', 'WELKAM');
  await session.click('checkout.coupon.apply');
  await session.waitForText('checkout.coupon.applied');
  await session.click('common.paymentMethods.wallet', 'radio');
  await session.captureScrolled();
  await session.click('common.paymentMethods.bank', 'radio');
  await session.captureOffline();

  const dish = await findItem(customer, `/restaurants/${restaurant.id}/menu`, {
    name: 'Coconut fish curry',
  });
  const provider = await connectProvider(server, restaurant.id);
  await session.runStep((device) => device.waitUntilIdle());
  await provider.patch(`/provider/items/${dish.id}`, { price: dish.price + 50 });
  await session.click('checkout.placeOrder');
  await session.waitForText('checkout.priceChange.title');
  await session.capture('price-changed');
}
