import { AxiosError } from 'axios';
import { MutationObserver } from '@tanstack/react-query';
import { selectIsOffline, useConnectionStore } from '../../src/stores/connectionStore';
import { useSessionStore } from '../../src/stores/sessionStore';
import { startSignedInApi } from '../support/apiHarness';
import {
  createErrorResponse,
  createHttpError,
  NETWORK_ERROR,
  TIMEOUT_ERROR,
} from '../support/fakeServer';
import { createAuthResult } from '../support/fixtures';

const NEXT_TOKENS = { accessToken: 'access-2', refreshToken: 'refresh-2' };

const requireNextToken = ({ headers }) =>
  headers.Authorization === 'Bearer access-2'
    ? { balance: 500 }
    : createErrorResponse('UNAUTHENTICATED');
const respondInSequence =
  (...responses) =>
  () =>
    responses.shift();
const getIsOffline = () => selectIsOffline(useConnectionStore.getState());

afterEach(() => jest.useRealTimers());

describe('retries', () => {
  it('retries a read once after a 10 s timeout, and stays online', async () => {
    const { api, server } = await startSignedInApi({ routes: { 'GET /wallet': TIMEOUT_ERROR } });
    await expect(api.get('/wallet')).rejects.toMatchObject({ code: 'TIMEOUT' });
    expect(server.getRequests('GET /wallet').map(({ timeout }) => timeout)).toEqual([
      10_000, 10_000,
    ]);
    expect(getIsOffline()).toBe(false);
  });

  it('stays online when Android reports the timeout as a network error', async () => {
    jest.useFakeTimers({ advanceTimers: true });
    const failAtTimeout = (config) => {
      jest.setSystemTime(Date.now() + config.timeout);
      return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    };
    const { api } = await startSignedInApi({ routes: { 'GET /wallet': failAtTimeout } });
    await expect(api.get('/wallet')).rejects.toMatchObject({ code: 'TIMEOUT' });
    expect(getIsOffline()).toBe(false);
  });

  it('retries a write with the same Idempotency-Key', async () => {
    const { api, server } = await startSignedInApi({
      routes: { 'POST /orders': respondInSequence(NETWORK_ERROR, { id: 'order-1' }) },
    });
    expect(await api.post('/orders', {}, { idempotencyKey: 'key-1' })).toEqual({ id: 'order-1' });
    const keys = server
      .getRequests('POST /orders')
      .map(({ headers }) => headers['Idempotency-Key']);
    expect(keys).toEqual(['key-1', 'key-1']);
  });

  it('does not retry a write that is not idempotent', async () => {
    const { api, server } = await startSignedInApi({
      routes: { 'POST /addresses': TIMEOUT_ERROR },
    });
    await expect(api.post('/addresses', {})).rejects.toMatchObject({ code: 'TIMEOUT' });
    expect(server.getRequests('POST /addresses')).toHaveLength(1);
  });

  it('rejects with the code and details of a refusal, without a retry', async () => {
    const { api, server } = await startSignedInApi({
      routes: { 'POST /orders': createErrorResponse('PRICE_CHANGED', { total: 900 }) },
    });
    await expect(api.post('/orders', {}, { idempotencyKey: 'key-1' })).rejects.toMatchObject({
      code: 'PRICE_CHANGED',
      details: { total: 900 },
    });
    expect(server.getRequests('POST /orders')).toHaveLength(1);
  });
});

describe('token refresh', () => {
  it('shares one refresh between five requests that get 401 at once', async () => {
    const { api, server, platform } = await startSignedInApi({
      routes: { 'GET /wallet': requireNextToken, 'POST /auth/refresh': NEXT_TOKENS },
    });
    const results = await Promise.all(Array.from({ length: 5 }, () => api.get('/wallet')));
    expect(results).toEqual(Array(5).fill({ balance: 500 }));
    expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
    expect(await platform.tokenStore.load()).toEqual(NEXT_TOKENS);
  });

  it.each([
    ['TIMEOUT', TIMEOUT_ERROR],
    ['NETWORK', NETWORK_ERROR],
    ['SERVICE_UNAVAILABLE', createErrorResponse('SERVICE_UNAVAILABLE')],
    ['RATE_LIMITED', createErrorResponse('RATE_LIMITED')],
  ])('stays signed in when the refresh fails with %s', async (code, error) => {
    const { api, server } = await startSignedInApi({
      routes: { 'GET /wallet': requireNextToken, 'POST /auth/refresh': error },
    });
    await expect(api.get('/wallet')).rejects.toMatchObject({ code });
    expect(useSessionStore.getState().status).toBe('signedIn');

    server.routes['POST /auth/refresh'] = NEXT_TOKENS;
    expect(await api.get('/wallet')).toEqual({ balance: 500 });
  });

  it('signs out when the server refuses the refresh token', async () => {
    const { api, platform } = await startSignedInApi({
      routes: {
        'GET /wallet': requireNextToken,
        'POST /auth/refresh': createErrorResponse('INVALID_REFRESH_TOKEN'),
      },
    });
    await expect(api.get('/wallet')).rejects.toMatchObject({ code: 'INVALID_REFRESH_TOKEN' });
    expect(useSessionStore.getState()).toEqual({ status: 'signedOut', isRevoked: true });
    expect(await platform.tokenStore.load()).toBeNull();
  });

  it('does not refresh after 401 INVALID_CODE, which would use up a second attempt', async () => {
    const { api, server } = await startSignedInApi({
      routes: { 'POST /me/phone/verify': createErrorResponse('INVALID_CODE') },
    });
    await expect(api.post('/me/phone/verify')).rejects.toMatchObject({ code: 'INVALID_CODE' });
    expect(server.getRequests('POST /auth/refresh')).toHaveLength(0);
  });

  it("discards a refresh and a response that arrive after the next customer's sign-in", async () => {
    const { api, server, session, platform } = await startSignedInApi({
      routes: { 'GET /wallet': requireNextToken },
    });
    server.routes['POST /auth/refresh'] = async () => {
      await session.signOut();
      await session.startSession({
        ...createAuthResult({ id: 'customer-b' }),
        accessToken: 'access-b',
      });
      return NEXT_TOKENS;
    };
    await expect(api.get('/wallet')).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
    expect(await platform.tokenStore.load()).toMatchObject({ accessToken: 'access-b' });
  });
});

describe('offline', () => {
  it.each([
    ['a network error', NETWORK_ERROR],
    ["a reverse proxy's 502", createHttpError(502, '')],
  ])('is offline after %s, until /health responds', async (_description, error) => {
    jest.useFakeTimers();
    const { api, server } = await startSignedInApi({
      routes: { 'POST /addresses': error, 'GET /health': error },
    });
    await expect(api.post('/addresses')).rejects.toMatchObject({ code: 'NETWORK' });
    await jest.advanceTimersByTimeAsync(10_000);
    expect(getIsOffline()).toBe(true);

    server.routes['GET /health'] = {};
    await jest.advanceTimersByTimeAsync(10_000);
    expect(getIsOffline()).toBe(false);
  });

  it('fails an offline mutation instead of queueing it', async () => {
    const { api, queryClient } = await startSignedInApi({
      routes: { 'POST /orders': NETWORK_ERROR },
    });
    useConnectionStore.setState({ isDeviceOnline: false });
    const mutation = new MutationObserver(queryClient, { mutationFn: () => api.post('/orders') });
    await expect(mutation.mutate()).rejects.toMatchObject({ code: 'NETWORK' });
  });
});

it('uploads a photo as the multipart field "file" and reports progress', async () => {
  const { api } = await startSignedInApi({
    routes: {
      'POST /slip': ({ body, onUploadProgress }) => {
        onUploadProgress({ progress: 0.4 });
        return { content: body.getAll('file')[0] };
      },
    },
  });
  const photo = { uri: 'file:///slip.jpg', appendTo: (form, name) => form.append(name, 'jpeg') };
  const onProgress = jest.fn();
  expect(await api.uploadPhoto('/slip', photo, onProgress)).toEqual({ content: 'jpeg' });
  expect(onProgress).toHaveBeenCalledWith(0.4);
});
