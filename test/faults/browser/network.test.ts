import { advanceOrder, createProvider, expect, test } from '../../support/journey.ts';
import {
  createPassenger,
  expectHeading,
  getButton,
  getConfirmButton,
  openRideBooking,
} from '../../support/payment-steps.ts';
import { interceptNetwork } from './network-faults.ts';

const LATENCY_MS = 3000;
const INITIAL_BALANCE = 5000;

async function openSlowBooking(server, openApp) {
  const customer = await createPassenger(server, INITIAL_BALANCE);
  const driver = await createProvider(server, { type: 'driver', plate: 'T 4821' });
  const page = await openApp({ customer });
  const network = await interceptNetwork(page);
  network.latencyMs = LATENCY_MS;
  const total = await openRideBooking(page);

  async function waitForOrder() {
    await expectHeading(page, 'Finding a driver');
    return (await customer.get('/orders')).items[0];
  }

  async function expectSingleOrder(status: string, chargedAmount: number) {
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    expect((await customer.get('/orders')).items).toMatchObject([{ status, total }]);
    expect(await customer.get('/wallet')).toEqual({
      balance: INITIAL_BALANCE - chargedAmount,
      amountDue: 0,
    });
    expect(await server.operator.get('/operator/ledger/audit')).toMatchObject({
      discrepancies: [],
    });
  }
  return { page, network, driver, total, waitForOrder, expectSingleOrder };
}

test('books and tracks one ride with 3 s of latency, dropped responses and dropped events', async ({
  server,
  openApp,
}) => {
  const { page, network, driver, total, waitForOrder, expectSingleOrder } = await openSlowBooking(
    server,
    openApp,
  );

  network.droppedResponsePattern = /^POST \/orders$/;
  await getConfirmButton(page).dblclick();
  const order = await waitForOrder();
  expect(network.droppedResponseCount).toBe(2);

  network.droppedResponsePattern = /^GET \/orders\//;
  const arrivingOrder = await advanceOrder(driver, order, 'driver_arriving');
  await expectHeading(page, 'Your driver is arriving');
  await expect.poll(() => network.droppedResponseCount).toBeGreaterThan(3);
  // A failed request makes the app reconnect, and a position sent meanwhile is not replayed.
  await expect
    .poll(
      async () => {
        await driver.post(`/provider/orders/${order.id}/pings`, {
          lat: -17.735,
          lng: 168.312,
          heading: 180,
          at: new Date(),
        });
        return page.getByTestId('map-marker-taxi').count();
      },
      { interval: 2000, timeout: 60_000 },
    )
    .toBeGreaterThan(0);

  network.droppedResponsePattern = null;
  const startedOrder = await advanceOrder(driver, arrivingOrder, 'on_trip');
  await expectHeading(page, 'You are on your way');
  await expect(page.getByText('T 4821')).toBeVisible();

  // Only the periodic refetch can now show the end of the ride.
  network.areEventsDropped = true;
  await advanceOrder(driver, startedOrder, 'completed');
  await page.getByRole('heading', { name: 'Ride completed' }).waitFor({ timeout: 150_000 });
  expect(network.droppedEventCount).toBeGreaterThan(0);
  await expectSingleOrder('completed', total);
});

test('asks again when the fee rises in transit, and charges it once when the response is dropped', async ({
  server,
  openApp,
}) => {
  const { page, network, driver, waitForOrder, expectSingleOrder } = await openSlowBooking(
    server,
    openApp,
  );
  await getConfirmButton(page).click();
  const order = await waitForOrder();

  network.areEventsDropped = true;
  network.droppedResponsePattern = /^GET \/orders/;
  await getButton(page, 'Cancel').click();
  await advanceOrder(driver, order, 'accepted');
  await getButton(page, 'Cancel for free').click();
  await expect(getButton(page, 'Cancel and pay 200 VUV')).toBeVisible();

  network.areEventsDropped = false;
  network.droppedResponsePattern = /cancel$/;
  await getButton(page, 'Cancel and pay 200 VUV').click();
  await expectHeading(page, 'Ride cancelled');
  await expectSingleOrder('cancelled', 200);
});
