import { expect, test } from 'vitest';
import { createCustomer, type Customer } from '../support/actors.ts';
import {
  createPhoneNumber,
  readLatestCode,
  requestSignInCode,
  signInByPhone,
} from '../support/sign-in.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

async function requestProfileCode(customer: Customer, phone: string) {
  await customer.post('/me/phone/start', { phone });
  return { phone, code: readLatestCode(server.smsMessages, phone) };
}

async function verifyProfilePhone(customer: Customer, phone: string) {
  return customer.post('/me/phone/verify', await requestProfileCode(customer, phone));
}

test('makes a verified number sign in to the account', async () => {
  const [customer, phone] = [await createCustomer(server), createPhoneNumber()];
  expect(await verifyProfilePhone(customer, phone)).toMatchObject({ phone, isPhoneVerified: true });
  expect((await signInByPhone(server, phone)).id).toBe(customer.id);
});

test('keeps the previous number signing in until the new one is verified', async () => {
  const [oldPhone, newPhone] = [createPhoneNumber(), createPhoneNumber()];
  const customer = await signInByPhone(server, oldPhone);
  expect(await customer.patch('/me', { phone: newPhone })).toMatchObject({
    isPhoneVerified: false,
  });
  expect((await signInByPhone(server, oldPhone)).id).toBe(customer.id);
  await verifyProfilePhone(customer, newPhone);
  expect((await signInByPhone(server, oldPhone)).id).not.toBe(customer.id);
});

test('returns 409 PHONE_TAKEN for a number that signs in to another account', async () => {
  const phone = createPhoneNumber();
  const owner = await signInByPhone(server, phone);
  await expect(verifyProfilePhone(await createCustomer(server), phone)).rejects.toMatchObject({
    statusCode: 409,
    code: 'PHONE_TAKEN',
  });
  expect((await signInByPhone(server, phone)).id).toBe(owner.id);
});

test('accepts a profile code neither for sign-in nor from another customer', async () => {
  const [customer, other] = [await createCustomer(server), await createCustomer(server)];
  const input = await requestProfileCode(customer, createPhoneNumber());
  await expect(server.anonymous.post('/auth/phone/verify', input)).rejects.toMatchObject({
    code: 'INVALID_CODE',
  });
  await expect(other.post('/me/phone/verify', input)).rejects.toMatchObject({
    code: 'INVALID_CODE',
  });
});

test('gives a number to one account when a sign-up races its verification', async () => {
  for (let round = 0; round < 5; round++) {
    const [customer, phone] = [await createCustomer(server), createPhoneNumber()];
    const profileInput = await requestProfileCode(customer, phone);
    const code = await requestSignInCode(server, phone);
    const [verification, { user }] = await Promise.all([
      customer.request('POST', '/me/phone/verify', profileInput),
      server.anonymous.post('/auth/phone/verify', { phone, code }),
    ]);
    expect(verification.status).toBe(user.id === customer.id ? 200 : 409);
  }
});
