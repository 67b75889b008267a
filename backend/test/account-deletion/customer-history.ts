import { createProvider, type Customer, type Operator, type Provider } from '../support/actors.ts';
import {
  createFoodInput,
  createItem,
  createLine,
  createMerchant,
  createRestaurant,
  createShopInput,
} from '../support/catalog.ts';
import { createServiceInput } from '../support/home-services.ts';
import { advanceOrder, LOCAL_PARCEL, placeOrder, RIDE, startRide } from '../support/orders.ts';
import { recordDeposit } from '../support/payments.ts';
import { createPhotoForm } from '../support/photos.ts';
import { readLatestCode, registerByEmail } from '../support/sign-in.ts';
import type { TestServer } from '../support/test-server.ts';

/** `text` is in every free-text field that the customer, a provider or the operator fills in. */
export const PERSONAL_VALUES = {
  text: 'Zorvanika',
  email: 'qetuwi@example.com',
  phone: '+6785987654',
  receiverPhone: '+6787456123',
  pushId: 'installation-xyzzy',
  pickupLat: -17.740123,
  pickupLng: 168.314987,
  dropoffLat: -17.722456,
  dropoffLng: 168.321654,
};

const { text, email, phone, receiverPhone, pushId, pickupLat, pickupLng, dropoffLat, dropoffLng } =
  PERSONAL_VALUES;
const pickup = { lat: pickupLat, lng: pickupLng, text, notes: text };
const dropoff = { lat: dropoffLat, lng: dropoffLng, text, notes: text };

async function createBankHistory(customer: Customer, operator: Operator) {
  const topUp = await customer.post('/wallet/topups', { amount: 50_000 });
  await customer.post(`/wallet/topups/${topUp.id}/slip`, await createPhotoForm());
  await recordDeposit(operator, `${topUp.reference} from ${text}`, 50_000);
  const mistake = await recordDeposit(operator, `${topUp.reference} from ${text}`, 100);
  await operator.post(`/operator/bank-deposits/${mistake.id}/reverse`, { reason: text });
  const rejected = await customer.post('/wallet/topups', { amount: 100 });
  await operator.post(`/operator/bank-transfers/${rejected.id}/reject`, { reason: text });
  await operator.post(`/operator/users/${customer.id}/payouts`, { amount: 100, reason: text });
}

async function createOrderHistory(server: TestServer, customer: Customer, operator: Operator) {
  async function completeOrder(provider: Provider, input: object) {
    const order = await placeOrder(customer, { ...input, dropoff }, 'wallet');
    await advanceOrder(provider, order, 'completed');
    return order;
  }

  const rideInput = { ...RIDE, pickup, dropoff };
  const { driver, order: ride } = await startRide(server, customer, 'on_trip', 'wallet', rideInput);
  await driver.post(`/provider/orders/${ride.id}/pings`, {
    ...dropoff,
    heading: 0,
    at: server.clock.now(),
  });
  await advanceOrder(driver, ride, 'completed');
  const cancelled = await placeOrder(customer, rideInput);
  await operator.post(`/operator/orders/${cancelled.id}/cancel`, { reason: text });

  const parcel = { ...LOCAL_PARCEL.parcel, contents: text, receiverName: text, receiverPhone };
  await completeOrder(driver, { ...LOCAL_PARCEL, pickup, parcel });
  const restaurant = await createRestaurant(server);
  await completeOrder(
    restaurant,
    createFoodInput(restaurant, createLine(await createItem(restaurant), 1, { note: text })),
  );
  const professional = await createProvider(server, { type: 'professional' });
  await completeOrder(professional, await createServiceInput(customer, professional));

  const merchant = await createMerchant(server);
  const line = createLine(await createItem(merchant, { stock: 5 }), 2, { note: text });
  const purchase = await completeOrder(merchant, createShopInput(merchant, line));
  const orderReturn = await customer.post(`/orders/${purchase.id}/returns`, {
    items: [{ orderItemId: purchase.items[0].id, qty: 1 }],
    reason: text,
    isUnopened: true,
  });
  await operator.post(`/operator/returns/${orderReturn.id}/reject`, { reason: text });
  return ride;
}

/** Creates a customer who has used every feature that stores personal data. */
export async function createCustomerHistory(server: TestServer, operator: Operator) {
  const customer = await registerByEmail(server, email);
  await customer.patch('/me', { name: text, pushId });
  await customer.post('/me/phone/start', { phone });
  await customer.post('/me/phone/verify', {
    phone,
    code: readLatestCode(server.smsMessages, phone),
  });
  await server.anonymous.post('/auth/password-reset/start', { email });
  await customer.post('/addresses', { ...dropoff, label: text });
  await createBankHistory(customer, operator);
  const ride = await createOrderHistory(server, customer, operator);

  const ticket = await customer.post('/tickets', { orderId: ride.id, issue: 'delay', text });
  await customer.post(`/tickets/${ticket.id}/photo`, await createPhotoForm());
  await customer.post(`/tickets/${ticket.id}/messages`, { text });
  await operator.post(`/operator/tickets/${ticket.id}/messages`, { text });
  const sendRefundRequest = () =>
    operator.post(
      `/operator/orders/${ride.id}/refunds`,
      { amount: 100, reason: text, ticketId: ticket.id },
      'refund-key',
    );
  await sendRefundRequest();
  return { customer, sendRefundRequest };
}
