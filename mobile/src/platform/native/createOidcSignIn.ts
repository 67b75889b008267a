import { socialProviderSchema, type SocialProvider } from '@wantaem/domain';
import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import type { SocialSignIn } from '../types';

interface OidcSettings {
  applicationId: string;
  clientIds: Record<SocialProvider, string | undefined>;
}

const ENDPOINTS = {
  google: {
    authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
    tokenEndpoint: 'https://oauth2.googleapis.com/token',
  },
  // Without a version, Facebook uses the one that is set in the app's dashboard.
  facebook: {
    authorizationEndpoint: 'https://www.facebook.com/dialog/oauth',
    tokenEndpoint: 'https://graph.facebook.com/oauth/access_token',
  },
};

/** Both providers issue an ID token through the OpenID Connect code flow with PKCE and no secret. */
export function createOidcSignIn({ applicationId, clientIds }: OidcSettings): SocialSignIn {
  const requestConfigs = {
    google: {
      redirectUri: `${applicationId}:/oauthredirect`,
      scopes: ['openid', 'profile', 'email'],
      // Phones are often shared, so the browser's current account is not assumed.
      prompt: Prompt.SelectAccount,
    },
    facebook: {
      redirectUri: `fb${clientIds.facebook}://authorize/`,
      scopes: ['openid', 'public_profile', 'email'],
    },
  };

  return {
    providers: socialProviderSchema.options.filter((provider) => clientIds[provider]),

    signIn: async (provider) => {
      const clientId = clientIds[provider];
      if (!clientId) throw new Error(`This build has no client id: provider=${provider}`);
      const nonce = randomUUID();
      const request = new AuthRequest({
        ...requestConfigs[provider],
        clientId,
        extraParams: { nonce },
      });

      const result = await request.promptAsync(ENDPOINTS[provider]);
      if (result.type === 'error' && result.error?.code !== 'access_denied') {
        throw new Error(`Authorization failed: provider=${provider}, code=${result.error?.code}`);
      }
      if (result.type !== 'success' || !result.params.code) return null;

      const { idToken } = await exchangeCodeAsync(
        {
          clientId,
          code: result.params.code,
          redirectUri: request.redirectUri,
          extraParams: { code_verifier: request.codeVerifier ?? '' },
        },
        ENDPOINTS[provider],
      );
      if (!idToken) throw new Error(`The token response has no id_token: provider=${provider}`);
      return { provider, idToken, nonce };
    },
  };
}
