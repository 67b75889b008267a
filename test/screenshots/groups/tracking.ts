import { connectProvider, placeOrder, recordDeposit } from '../../support/journey.ts';
import { AIRPORT_RIDE } from '../../support/payment-steps.ts';
import type { CaptureSession } from '../support/capture-session.ts';
import {
  connectProviders,
  createCatalogInputs,
  createCustomerWithAddresses,
} from '../support/server-data.ts';

export async function captureTracking(session: CaptureSession, server) {
  const customer = await createCustomerWithAddresses(server, 10_000);
  const providers = await connectProviders(server, customer);
  const { food } = await createCatalogInputs(server, customer);
  await session.launch({ customer });

  const ride = await placeOrder(customer, AIRPORT_RIDE, 'wallet');
  await session.captureRoute('OrderTracking', 'finding-driver', { orderId: ride.id });
  await session.captureSheet('common.cancel', 'cancel-free');
  await providers.advanceTo(ride, 'driver_arriving');
  await providers.sendPing(ride, { lat: -17.7282, lng: 168.3116 }, 90_000);
  await session.waitForText('tracking.position.delayed');
  await session.capture('position-delayed');
  await session.captureOffline();
  await session.click('common.cancel');
  await session.capture('cancel-with-fee');
  await providers.advanceTo(ride, 'on_trip');
  await providers.sendPing(ride, { lat: -17.7199, lng: 168.3107 });
  await session.waitForText('tracking.cancel.tooLateTitle');
  await session.capture('cancel-too-late');
  await session.closeSheet();
  await session.capture('on-trip');

  const meal = await placeOrder(customer, food);
  await providers.advanceTo(meal, 'on_the_way');
  await providers.sendPing(meal, { lat: -17.7375, lng: 168.3248 });
  await session.captureRoute('OrderTracking', 'food', { orderId: meal.id });
  await session.captureSheet('orders.details', 'details');

  const unpaidMeal = await placeOrder(customer, food, 'bank');
  await session.captureRoute('OrderTracking', 'awaiting-payment', { orderId: unpaidMeal.id });
  await recordDeposit(server.operator, unpaidMeal.bankTransfer.reference, 1000);
  await session.openRoute('BankTransfer', { transferId: unpaidMeal.bankTransfer.id });
  await session.waitForText('bank.stages.partlyReceived.title');
  await session.capture('partly-received');
  await session.openRoute('Orders');
  await session.click('orders.tabs.active', 'tab');
  await session.capture('active');
  await session.captureRoute('Home', 'active-orders');

  const declinedMeal = await placeOrder(customer, food, 'wallet');
  const restaurant = await connectProvider(server, declinedMeal.providerId);
  await restaurant.post(`/provider/orders/${declinedMeal.id}/reject`, {
    reason: 'We have run out of gas.',
  });
  await session.captureRoute('OrderTracking', 'declined', { orderId: declinedMeal.id });

  // Frees the drivers for other groups.
  await providers.advanceTo(ride, 'completed');
  await providers.advanceTo(meal, 'completed');
}
