import { randomUUID } from 'node:crypto';
import { createCustomerClient } from './actors.ts';
import type { TestServer } from './test-server.ts';

export const PASSWORD = 'correct horse';

let phoneCount = 0;

/** Rate limits apply per number, so each test takes numbers of its own. */
export function createPhoneNumber() {
  return `+678${5_600_000 + ++phoneCount}`;
}

export function readLatestCode(messages: { to: string; text: string }[], recipient: string) {
  const code = messages.findLast(({ to }) => to === recipient)?.text.match(/\d{6}/)?.[0];
  if (!code) throw new Error(`No code was sent: recipient=${recipient}`);
  return code;
}

export function createWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

export async function requestSignInCode(server: TestServer, phone: string) {
  await server.anonymous.post('/auth/phone/start', { phone });
  return readLatestCode(server.smsMessages, phone);
}

export async function signInByPhone(server: TestServer, phone: string) {
  const code = await requestSignInCode(server, phone);
  return createCustomerClient(
    server,
    await server.anonymous.post('/auth/phone/verify', { phone, code }),
  );
}

export async function registerByEmail(server: TestServer, email = `${randomUUID()}@example.com`) {
  const result = await server.anonymous.post('/auth/register', { email, password: PASSWORD });
  return { ...createCustomerClient(server, result), email };
}

export async function signInByEmail(server: TestServer, email: string, password = PASSWORD) {
  return createCustomerClient(
    server,
    await server.anonymous.post('/auth/login', { email, password }),
  );
}
