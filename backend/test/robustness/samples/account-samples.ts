import { randomUUID } from 'node:crypto';
import { NEARBY_HOME } from '../../support/catalog.ts';
import {
  createPhoneNumber,
  PASSWORD,
  readLatestCode,
  registerByEmail,
  requestSignInCode,
} from '../../support/sign-in.ts';
import { targetEntity } from './entities.ts';
import type { SampleContext, Samples } from './sample-types.ts';

const ADDRESS = { ...NEARBY_HOME, label: 'Home' };

const createEmail = () => `${randomUUID()}@example.com`;
const createAddress = ({ customer }: SampleContext) => customer.post('/addresses', ADDRESS);

export const ACCOUNT_SAMPLES: Samples = {
  'POST /auth/register': () => ({ body: { email: createEmail(), password: PASSWORD } }),
  'POST /auth/login': async ({ server }) => ({
    body: { email: (await registerByEmail(server)).email, password: PASSWORD },
  }),
  'POST /auth/phone/start': () => ({ body: { phone: createPhoneNumber() } }),
  'POST /auth/phone/verify': async ({ server }) => {
    const phone = createPhoneNumber();
    return { body: { phone, code: await requestSignInCode(server, phone) } };
  },
  'POST /auth/social': () => ({ body: { provider: 'google', idToken: 'social-identity-token' } }),
  'POST /auth/refresh': ({ customer: { refreshToken } }) => ({ body: { refreshToken } }),
  'POST /auth/logout': ({ customer: { refreshToken } }) => ({ body: { refreshToken } }),
  'POST /auth/password-reset/start': () => ({ body: { email: createEmail() } }),
  'POST /auth/password-reset/confirm': async ({ server }) => {
    const { email } = await registerByEmail(server);
    await server.anonymous.post('/auth/password-reset/start', { email });
    return { body: { email, code: readLatestCode(server.emails, email), password: PASSWORD } };
  },
  'PATCH /me': () => ({ body: {} }),
  'DELETE /me': () => ({ body: { confirmation: 'DELETE' } }),
  'POST /me/phone/start': () => ({ body: { phone: createPhoneNumber() } }),
  'POST /me/phone/verify': async ({ server, customer }) => {
    const phone = createPhoneNumber();
    await customer.post('/me/phone/start', { phone });
    return { body: { phone, code: readLatestCode(server.smsMessages, phone) } };
  },
  'POST /addresses': () => ({ body: ADDRESS }),
  'PATCH /addresses/{id}': targetEntity(createAddress, {}),
  'DELETE /addresses/{id}': targetEntity(createAddress),
};
