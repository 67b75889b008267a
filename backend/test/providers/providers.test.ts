import { providerSchema } from '@wantaem/domain';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { Database } from '../../src/index.ts';
import { ProvidersService } from '../../src/providers/providers.service.ts';
import { createOperator, createProvider } from '../support/actors.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

test('lets the operator create, update and list providers', async () => {
  const operator = await createOperator(server);
  const input = { type: 'driver', name: 'Tom', isOpen: true, lat: -17.74, lng: 168.31 };
  const driver = await operator.post('/operator/providers', { ...input, phone: '555 0111' });
  expect(providerSchema.strict().parse(driver)).toMatchObject({
    ...input,
    phone: '+6785550111',
    rideClass: 'standard',
    rating: null,
  });

  const path = `/operator/providers/${driver.id}`;
  const updated = await operator.patch(path, { plate: 'T 4821' });
  expect(updated).toEqual({ ...driver, plate: 'T 4821' });
  expect(await operator.get(path)).toEqual(updated);
  await createProvider(server, { type: 'merchant' });
  expect((await operator.get('/operator/providers?type=driver')).items).toEqual([updated]);
});

test('returns 404 for an unknown provider', async () => {
  const operator = await createOperator(server);
  const path = `/operator/providers/${randomUUID()}`;
  await expect(operator.patch(path, { isOpen: true })).rejects.toMatchObject({ statusCode: 404 });
  await expect(operator.post(`${path}/api-keys`)).rejects.toMatchObject({ statusCode: 404 });
});

test('returns 400 when minShippingDays exceeds shippingDays', async () => {
  const operator = await createOperator(server);
  const merchant = await createProvider(server, { type: 'merchant', shippingDays: 3 });
  await expect(
    operator.patch(`/operator/providers/${merchant.id}`, { minShippingDays: 4 }),
  ).rejects.toMatchObject({ details: { fields: [{ path: 'minShippingDays' }] } });
});

test("lets a provider update its own state but not the operator's fields", async () => {
  const driver = await createProvider(server, { type: 'driver' });
  const openingHours = [{ day: 5, opens: '18:00', closes: '02:00' }];
  const updated = await driver.patch('/provider/me', { isOpen: false, openingHours });
  expect(updated).toMatchObject({ id: driver.id, isOpen: false, openingHours });
  expect(await driver.patch('/provider/me', { rideClass: 'premium' })).toEqual(updated);
});

test('averages concurrent ratings', async () => {
  const driver = await createProvider(server, { type: 'driver' });
  const providers = server.app.get(ProvidersService);
  await Promise.all(
    [5, 4, 4].map((stars) =>
      server.app
        .get(Database)
        .runTransaction((transaction) => providers.addRating(transaction, driver.id, stars)),
    ),
  );
  expect(await driver.get('/provider/me')).toMatchObject({ rating: 4.3, ratingCount: 3 });
});
