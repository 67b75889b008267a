import { openAuthSessionAsync } from 'expo-web-browser';
import { createHash } from 'node:crypto';
import { createOidcSignIn } from '../../src/platform/native/createOidcSignIn';

// expo-auth-session runs for real, on mocks of the browser, the native crypto and the network.
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const { createHash, getRandomValues, randomUUID } = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto/build/Crypto.types'),
    getRandomValues,
    randomUUID,
    digestStringAsync: async (_algorithm, text, { encoding }) =>
      createHash('sha256').update(text).digest(encoding),
  };
});

const applicationId = 'vu.wantaem.app';
const socialSignIn = createOidcSignIn({
  applicationId,
  clientIds: { google: 'google-id', facebook: '123' },
});
const fetchMock = jest.fn(async () => ({
  ok: true,
  headers: new Map([['content-type', 'application/json']]),
  json: async () => ({ access_token: 'access', id_token: 'id-token' }),
  text: async () => JSON.stringify({ access_token: 'access', id_token: 'id-token' }),
}));
globalThis.fetch = fetchMock;

function redirectWith(params) {
  openAuthSessionAsync.mockImplementation(async (url, redirectUri) => {
    const state = new URL(url).searchParams.get('state');
    return {
      type: 'success',
      url: `${redirectUri}?${new URLSearchParams({ state, ...params })}#_=_`,
    };
  });
}

it.each([
  ['google', 'google-id', 'vu.wantaem.app:/oauthredirect'],
  ['facebook', '123', 'fb123://authorize/'],
])(
  'exchanges the %s code for an ID token with PKCE and a nonce',
  async (provider, clientId, redirectUri) => {
    redirectWith({ code: 'code-1' });
    const result = await socialSignIn.signIn(provider);

    const authorization = Object.fromEntries(
      new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams,
    );
    const exchange = Object.fromEntries(new URLSearchParams(fetchMock.mock.lastCall[1].body));
    const codeChallenge = createHash('sha256').update(exchange.code_verifier).digest('base64url');
    expect(authorization).toMatchObject({
      response_type: 'code',
      scope: expect.stringContaining('openid'),
      code_challenge: codeChallenge,
    });
    expect(exchange).toMatchObject({
      code: 'code-1',
      client_id: clientId,
      redirect_uri: redirectUri,
    });
    expect(result).toEqual({ provider, idToken: 'id-token', nonce: authorization.nonce });
  },
);

it('returns null when the customer closes the page or declines', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
  expect(await socialSignIn.signIn('google')).toBeNull();
  redirectWith({ error: 'access_denied' });
  expect(await socialSignIn.signIn('facebook')).toBeNull();
});

it('rejects a redirect with another state, without exchanging its code', async () => {
  redirectWith({ code: 'code-1', state: 'other' });
  await expect(socialSignIn.signIn('google')).rejects.toThrow('state_mismatch');
  expect(fetchMock).not.toHaveBeenCalled();
});

it('offers only the providers that have a client id', () => {
  expect(createOidcSignIn({ applicationId, clientIds: { facebook: '123' } }).providers).toEqual([
    'facebook',
  ]);
});
