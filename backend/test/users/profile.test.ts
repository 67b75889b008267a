import { userSchema } from '@wantaem/domain';
import { expect, test } from 'vitest';
import { createCustomer, createOperator } from '../support/actors.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

test('updates only the fields that are sent', async () => {
  const customer = await createCustomer(server);
  const user = await customer.patch('/me', { name: ' Leia Tari ', phone: '771 2345', pushId: 'a' });
  expect(userSchema.strict().parse(user)).toMatchObject({
    name: 'Leia Tari',
    phone: '+6787712345',
    pushId: 'a',
  });
  expect(await customer.patch('/me', { language: 'bi', pushId: null })).toEqual({
    ...user,
    language: 'bi',
    pushId: null,
  });
});

test('ignores fields that a customer may not set', async () => {
  const customer = await createCustomer(server);
  const user = await customer.get('/me');
  expect(await customer.patch('/me', { loyaltyPoints: 900, email: 'a@example.com' })).toEqual(user);
});

test('names each invalid field', async () => {
  const customer = await createCustomer(server);
  await expect(customer.patch('/me', { name: ' ', phone: '12' })).rejects.toMatchObject({
    details: {
      fields: [
        { path: 'name', code: 'REQUIRED' },
        { path: 'phone', code: 'INVALID_PHONE' },
      ],
    },
  });
});

test('lets the operator find a customer by phone or email as typed', async () => {
  const operator = await createOperator(server);
  const { id } = await createCustomer(server, { phone: '+6787700001', email: 'jo@example.com' });
  await createCustomer(server);
  expect((await operator.get('/operator/users?phone=770-0001')).items).toMatchObject([{ id }]);
  expect((await operator.get('/operator/users?phone=+6787700001')).items).toMatchObject([{ id }]);
  expect((await operator.get('/operator/users?email=JO@example.com')).items).toMatchObject([
    { id },
  ]);
  expect(await operator.get(`/operator/users/${id}`)).toMatchObject({ email: 'jo@example.com' });
});
