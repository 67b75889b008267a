import { expect, test } from 'vitest';
import { createTokenClient } from '../support/actors.ts';
import { startInstance } from '../support/instances.ts';
import {
  createWrongCode,
  PASSWORD,
  readLatestCode,
  registerByEmail,
  signInByEmail,
} from '../support/sign-in.ts';
import { connectSocket, waitForEvent } from '../support/sockets.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();
const NEW_PASSWORD = 'battery staple';

async function requestPasswordReset(email: string) {
  await server.anonymous.post('/auth/password-reset/start', { email });
  return { email, code: readLatestCode(server.emails, email), password: NEW_PASSWORD };
}

function confirmPasswordReset(input: object) {
  return server.anonymous.post('/auth/password-reset/confirm', input);
}

test('signs in regardless of the case of the email and spaces around it', async () => {
  const customer = await registerByEmail(server, ' Mere@Example.com ');
  expect(await customer.get('/me')).toMatchObject({ email: 'mere@example.com', walletBalance: 0 });
  expect((await signInByEmail(server, 'MERE@example.COM')).id).toBe(customer.id);
});

test('accepts a password whose accents are encoded differently', async () => {
  const [email, password] = ['accent@example.com', 'café crème'];
  const { user } = await server.anonymous.post('/auth/register', { email, password });
  expect((await signInByEmail(server, email, password.normalize('NFD'))).id).toBe(user.id);
});

test.each([
  [7, 400],
  [8, 201],
  [128, 201],
  [129, 400],
])('a password of %i characters returns %i', async (length, status) => {
  const input = { email: `length${length}@example.com`, password: 'a'.repeat(length) };
  expect(await server.anonymous.request('POST', '/auth/register', input)).toMatchObject({ status });
});

test('creates one account from concurrent registrations of an email', async () => {
  const input = { email: 'race@example.com', password: PASSWORD };
  const responses = await Promise.all(
    [1, 2, 3].map(() => server.anonymous.request('POST', '/auth/register', input)),
  );
  expect(responses.map(({ body }) => body.code).sort()).toEqual([
    'EMAIL_TAKEN',
    'EMAIL_TAKEN',
    undefined,
  ]);
  expect(
    await server.queryRows('SELECT id FROM users WHERE email = $1', [input.email]),
  ).toHaveLength(1);
});

test.each([
  ['/auth/login', { password: 'wrong password' }, 401],
  ['/auth/password-reset/confirm', { code: '123456', password: NEW_PASSWORD }, 401],
  ['/auth/password-reset/start', {}, 204],
])('%s answers alike for a known and an unknown email', async (path, input, status) => {
  const { email } = await registerByEmail(server);
  const known = await server.anonymous.request('POST', path, { ...input, email });
  const unknown = await server.anonymous.request('POST', path, { ...input, email: `x${email}` });
  expect([known.status, unknown.status]).toEqual([status, status]);
  expect(unknown.body).toEqual(known.body);
  expect(server.emails.map(({ to }) => to)).not.toContain(`x${email}`);
});

test('a password reset signs in and ends every earlier session and socket', async () => {
  const customer = await registerByEmail(server);
  const socket = await connectSocket(server, customer);
  const input = await requestPasswordReset(customer.email);
  const { accessToken } = await confirmPasswordReset(input);

  expect(await createTokenClient(server, accessToken).get('/me')).toMatchObject({
    id: customer.id,
  });
  await expect(customer.get('/me')).rejects.toMatchObject({ statusCode: 401 });
  await expect(
    server.anonymous.post('/auth/refresh', { refreshToken: customer.refreshToken }),
  ).rejects.toMatchObject({ statusCode: 401 });
  await waitForEvent(socket, 'disconnect');
  await expect(signInByEmail(server, customer.email)).rejects.toMatchObject({
    code: 'INVALID_CREDENTIALS',
  });
  expect((await signInByEmail(server, customer.email, NEW_PASSWORD)).id).toBe(customer.id);
  await expect(confirmPasswordReset(input)).rejects.toMatchObject({ code: 'INVALID_CODE' });
});

test('a wrong reset code changes nothing', async () => {
  const customer = await registerByEmail(server);
  const input = await requestPasswordReset(customer.email);
  await expect(
    confirmPasswordReset({ ...input, code: createWrongCode(input.code) }),
  ).rejects.toMatchObject({ code: 'INVALID_CODE' });
  expect((await signInByEmail(server, customer.email)).id).toBe(customer.id);
});

test('no sign-in with the old password outlives a concurrent reset', async () => {
  const { id, email } = await registerByEmail(server);
  const input = await requestPasswordReset(email);
  const signIn = () => signInByEmail(server, email).catch(() => null);
  await Promise.all([
    signIn(),
    signIn(),
    confirmPasswordReset(input),
    ...Array.from({ length: 6 }, signIn),
  ]);
  expect(await server.queryRows('SELECT id FROM sessions WHERE user_id = $1', [id])).toHaveLength(
    1,
  );
});

test('a password reset lifts the limit on password attempts', async () => {
  const { id, email } = await registerByEmail(server);
  await Promise.allSettled(Array.from({ length: 10 }, () => signInByEmail(server, email, 'wrong')));
  await expect(signInByEmail(server, email)).rejects.toMatchObject({ statusCode: 429 });
  await confirmPasswordReset(await requestPasswordReset(email));
  expect((await signInByEmail(server, email, NEW_PASSWORD)).id).toBe(id);
});

test('logs a mail server failure without revealing that the account exists', async () => {
  const mailer = { sendEmail: () => Promise.reject(new Error('Connection refused')) };
  const instance = await startInstance(server.databaseUrl, { adapters: { mailer } });
  const { email } = await registerByEmail(instance);
  expect(
    await instance.anonymous.request('POST', '/auth/password-reset/start', { email }),
  ).toMatchObject({ status: 204 });
  expect(instance.logLines.join()).toContain('Sending an email failed');
});

test('logs no password, code or token', async () => {
  const { email, accessToken, refreshToken } = await registerByEmail(server);
  const input = await requestPasswordReset(email);
  await server.anonymous.post('/auth/refresh', { refreshToken });
  await createTokenClient(server, accessToken).get('/me');
  await confirmPasswordReset(input);
  const log = server.logLines.join();
  expect(log).toContain('/auth/refresh');
  for (const secret of [
    PASSWORD,
    NEW_PASSWORD,
    accessToken,
    refreshToken,
    email,
    `"${input.code}"`,
  ]) {
    expect(log).not.toContain(secret);
  }
});
