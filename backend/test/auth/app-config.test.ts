import { expect, test } from 'vitest';
import { startInstance } from '../support/instances.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer({ adapters: { mailer: null } });

test('reports only phone and email sign-in without optional settings', async () => {
  expect(await server.anonymous.get('/config')).toEqual({
    signInMethods: ['phone', 'email'],
    isPasswordResetAvailable: false,
    support: { phone: '+67822000', email: 'support@wantaem.example' },
  });
  await expect(
    server.anonymous.post('/auth/password-reset/start', { email: 'mere@example.com' }),
  ).rejects.toMatchObject({ message: 'Password reset is not configured' });
});

test('reports the configured social providers and password reset', async () => {
  const instance = await startInstance(server.databaseUrl, {
    environment: { GOOGLE_CLIENT_IDS: 'a, b', FACEBOOK_APP_ID: '4711' },
  });
  expect(await instance.anonymous.get('/config')).toMatchObject({
    signInMethods: ['phone', 'email', 'google', 'facebook'],
    isPasswordResetAvailable: true,
  });
});
