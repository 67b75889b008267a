import { addressSchema } from '@wantaem/domain';
import { expect, test } from 'vitest';
import { createCustomer } from '../support/actors.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();
const HOME = { label: 'Home', lat: -17.75, lng: 168.31, text: 'Nambatu', notes: 'Blue gate' };

test('creates, lists, updates and deletes an address', async () => {
  const customer = await createCustomer(server);
  expect(await customer.get('/addresses')).toEqual({ items: [], nextCursor: null });

  const address = await customer.post('/addresses', { ...HOME, label: '  Home ' });
  expect(addressSchema.strict().parse(address)).toMatchObject({ ...HOME, userId: customer.id });

  const updated = await customer.patch(`/addresses/${address.id}`, { label: 'Work', notes: null });
  expect(updated).toEqual({ ...address, label: 'Work', notes: null });
  expect(await customer.patch(`/addresses/${address.id}`, {})).toEqual(updated);
  expect((await customer.get('/addresses')).items).toEqual([updated]);

  await customer.delete(`/addresses/${address.id}`);
  expect((await customer.get('/addresses')).items).toEqual([]);
});

test('stores one address when the request is repeated after a lost response', async () => {
  const customer = await createCustomer(server);
  const address = await customer.post('/addresses', HOME);
  await customer.post('/addresses', HOME);
  expect((await customer.get('/addresses')).items).toEqual([address]);
});

test('paginates addresses, newest first', async () => {
  const customer = await createCustomer(server);
  for (const label of ['A', 'B', 'C']) await customer.post('/addresses', { ...HOME, label });
  const firstPage = await customer.get('/addresses?limit=2');
  expect(firstPage.items).toMatchObject([{ label: 'C' }, { label: 'B' }]);
  expect(await customer.get(`/addresses?limit=2&cursor=${firstPage.nextCursor}`)).toMatchObject({
    items: [{ label: 'A' }],
    nextCursor: null,
  });
});

test("returns 404 for another customer's address", async () => {
  const [owner, other] = [await createCustomer(server), await createCustomer(server)];
  const address = await owner.post('/addresses', HOME);
  const path = `/addresses/${address.id}`;
  await expect(other.patch(path, { label: 'Mine' })).rejects.toMatchObject({ statusCode: 404 });
  await expect(other.delete(path)).rejects.toMatchObject({ statusCode: 404 });
  expect((await other.get('/addresses')).items).toEqual([]);
  expect((await owner.get('/addresses')).items).toEqual([address]);
});

test('names each invalid field', async () => {
  const customer = await createCustomer(server);
  await expect(customer.post('/addresses', { ...HOME, lat: 91, label: ' ' })).rejects.toMatchObject(
    {
      code: 'VALIDATION_FAILED',
      details: { fields: [{ path: 'lat' }, { path: 'label', code: 'REQUIRED' }] },
    },
  );
});
