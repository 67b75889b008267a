import { serviceOfferSchema } from '@wantaem/domain';
import { beforeEach, expect, test } from 'vitest';
import { createCustomer, createProvider } from '../support/actors.ts';
import { countOutcomes } from '../support/concurrency.ts';
import { advanceOrder, placeOrder } from '../support/orders.ts';
import { useAuditingOperator } from '../support/payments.ts';
import { AIRPORT } from '../support/test-map.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();
useAuditingOperator(server);

const SATURDAY = '2030-01-05';
const getSaturdayTime = (time: string) => new Date(`${SATURDAY}T${time}:00+11:00`).toISOString();

beforeEach(() => server.clock.setTime(getSaturdayTime('05:00')));

async function createScenario(providerInput = {}) {
  const professional = await createProvider(server, { type: 'professional', ...providerInput });
  const customer = await createCustomer(server);
  const createOffer = (input = {}) =>
    professional.post('/provider/offers', {
      name: 'House cleaning',
      category: 'Cleaning',
      priceType: 'hourly',
      price: 900,
      slotMinutes: 60,
      ...input,
    });
  const offer = await createOffer();
  return {
    professional,
    customer,
    offer,
    createOffer,
    bookSlot: (time: string, input = {}, paymentMethod = 'cash', buyer = customer) =>
      placeOrder(
        buyer,
        {
          service: 'service',
          offerId: offer.id,
          dropoff: AIRPORT,
          slotStart: getSaturdayTime(time),
          hours: 2,
          ...input,
        },
        paymentMethod,
      ),
    async listFreeStarts(hours: number) {
      const { items } = await customer.get(
        `/services/${offer.id}/slots?date=${SATURDAY}&hours=${hours}`,
      );
      return items.filter(({ isAvailable }) => isAvailable).map(({ start }) => start);
    },
  };
}

test('lists active offers by category, in any case', async () => {
  const { professional, customer, createOffer } = await createScenario();
  const offer = await createOffer({ category: 'Plumbing' });
  await professional.patch(`/provider/offers/${(await createOffer({ category: 'Plumbing' })).id}`, {
    active: false,
  });
  expect((await customer.get('/services?category=plumbing')).items).toEqual([
    serviceOfferSchema.parse(offer),
  ]);
  expect((await customer.get('/services/categories')).items).toEqual(['Cleaning', 'Plumbing']);
});

test('searches offers by name, category, professional and description', async () => {
  const { professional, customer, createOffer } = await createScenario({ name: 'Sanma Roofers' });
  const input = { name: 'Gutter repair', category: 'Carpentry', description: 'After a cyclone' };
  await createOffer(input);
  await professional.patch(`/provider/offers/${(await createOffer(input)).id}`, { active: false });
  const searchNames = async (query: string) =>
    (await customer.get(`/services?${query}`)).items.map(({ name }) => name);

  for (const q of ['GUTT', 'guttre', 'carpenter', 'cyclone', 'sanma+repair']) {
    expect(await searchNames(`q=${q}`)).toEqual(['Gutter repair']);
  }
  expect(await searchNames('q=sanma&category=cleaning')).toEqual(['House cleaning']);
  expect(await searchNames('q=piano')).toEqual([]);
});

test('prices by the hour and offers only starts at which the whole booking fits', async () => {
  const { bookSlot, listFreeStarts } = await createScenario();
  expect(await bookSlot('11:00')).toMatchObject({ total: 1800, slotEnd: getSaturdayTime('13:00') });
  expect(await listFreeStarts(3)).toEqual(['08:00', '13:00', '14:00'].map(getSaturdayTime));
});

test('follows the working hours, also past midnight, for 14 days', async () => {
  const { customer, offer, listFreeStarts } = await createScenario({
    openingHours: [{ day: 5, opens: '22:30', closes: '07:00' }],
  });
  expect(await listFreeStarts(1)).toEqual([getSaturdayTime('05:30')]);
  const { items } = await customer.get(`/services/${offer.id}/days`);
  expect(items).toHaveLength(14);
  expect(items.filter(({ isAvailable }) => isAvailable).map(({ date }) => date)).toEqual([
    SATURDAY,
    '2030-01-11',
    '2030-01-12',
    '2030-01-18',
  ]);
});

test('books one of several concurrent overlapping times, across offers', async () => {
  const { bookSlot, createOffer } = await createScenario();
  const fixedOffer = await createOffer({ priceType: 'fixed', slotMinutes: 30 });
  const customers = await Promise.all([1, 2, 3, 4].map(() => createCustomer(server)));
  const outcomes = await countOutcomes(4, (index) =>
    index % 2
      ? bookSlot('09:00', {}, 'cash', customers[index])
      : bookSlot('10:30', { offerId: fixedOffer.id }, 'cash', customers[index]),
  );
  expect(outcomes).toEqual({ ok: 1, SLOT_UNAVAILABLE: 3 });
});

test('PostgreSQL itself refuses an overlapping booking', async () => {
  const order = await (await createScenario()).bookSlot('09:00');
  await expect(
    server.queryRows(
      'INSERT INTO bookings SELECT gen_random_uuid(), provider_id, starts_at, ends_at FROM bookings WHERE order_id = $1',
      [order.id],
    ),
  ).rejects.toThrow(/bookings_no_overlap/);
});

test.each([
  ['between slots', '2030-01-05T09:20:00+11:00'],
  ['that runs past closing', '2030-01-05T16:00:00+11:00'],
  ['in the past', '2030-01-04T09:00:00+11:00'],
  ['beyond 14 days', '2030-01-19T09:00:00+11:00'],
])('refuses a start %s', async (_, slotStart) => {
  await expect((await createScenario()).bookSlot('09:00', { slotStart })).rejects.toMatchObject({
    code: 'SLOT_UNAVAILABLE',
  });
});

test('reads a start in another time zone as the same instant', async () => {
  expect(
    await (await createScenario()).bookSlot('09:00', { slotStart: '2030-01-04T23:00:00+01:00' }),
  ).toMatchObject({ slotStart: getSaturdayTime('09:00') });
});

test.each([
  ['06:59', 0],
  ['07:01', 180],
])('cancelling a 09:00 booking at %s costs %i and frees the slot', async (time, fee) => {
  const { professional, customer, bookSlot, listFreeStarts } = await createScenario();
  const order = await bookSlot('09:00');
  await advanceOrder(professional, order, 'scheduled');
  server.clock.setTime(getSaturdayTime(time));
  expect(await customer.post(`/orders/${order.id}/cancel`, { expectedFee: 180 })).toMatchObject({
    cancelFee: fee,
  });
  expect(await listFreeStarts(2)).toContain(order.slotStart);
});

test.each([
  ['cash', 'expired'],
  ['bank', 'cancelled'],
])("ends an unconfirmed %s booking at its slot's start", async (paymentMethod, status) => {
  const { customer, bookSlot } = await createScenario();
  const order = await bookSlot('09:00', {}, paymentMethod);
  expect(order.expiresAt).toBe(order.slotStart);
  server.clock.setTime(order.slotStart);
  await expect.poll(() => customer.get(`/orders/${order.id}`)).toMatchObject({ status });
});
