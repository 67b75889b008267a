import { partialMatchKey, type QueryClient } from '@tanstack/react-query';
import type { AuthResult, AuthTokens } from '@wantaem/domain';
import type { Platform } from '../platform';
import { resetCustomerStores, restoreCustomerStores } from '../stores/createCustomerStore';
import {
  clearCustomerStorage,
  loadCustomerId,
  openCustomerStorage,
  saveCustomerId,
} from '../stores/customerStorage';
import { useSessionStore } from '../stores/sessionStore';
import { Credentials } from './credentials';
import { queryKeys } from './queryKeys';
import { startQueryPersistence } from './queryPersistence';
import type { SendRequest } from './transport';

export interface Session {
  getCredentials: () => Credentials | null;
  /** Resumes the previous sign-in from the device alone, so that it works offline. */
  restoreSession: () => Promise<void>;
  startSession: (result: AuthResult) => Promise<void>;
  /** Removes the customer's data from the device. It does not wait for the server. */
  signOut: () => Promise<void>;
}

export function createSession(
  { tokenStore, push, imagePicker }: Platform,
  sendRequest: SendRequest,
  queryClient: QueryClient,
): Session {
  let current: { credentials: Credentials; stopPersistence: () => void } | null = null;
  let pendingCleanup: Promise<unknown> = Promise.resolve();

  async function openSession(customerId: string, tokens: AuthTokens): Promise<void> {
    const credentials: Credentials = new Credentials(tokens, {
      sendRequest,
      onRefreshed: async (nextTokens) => {
        if (current?.credentials === credentials) await tokenStore.save(nextTokens);
      },
      onRefused: async () => {
        if (current?.credentials === credentials) await closeSession({ isRevoked: true });
      },
    });
    openCustomerStorage(customerId);
    await restoreCustomerStores();
    current = {
      credentials,
      stopPersistence: await startQueryPersistence(queryClient, customerId),
    };
  }

  async function closeSession({ isRevoked = false } = {}): Promise<void> {
    current?.stopPersistence();
    current = null;
    pendingCleanup = Promise.allSettled([
      clearCustomerStorage(),
      tokenStore.clear(),
      push.unregister(),
      Promise.resolve().then(() => imagePicker.discardPhotos()),
    ]);
    useSessionStore.setState({ status: 'signedOut', isRevoked });
    clearMemory();
    await pendingCleanup;
  }

  function clearMemory(): void {
    resetCustomerStores();
    queryClient.getMutationCache().clear();
    queryClient.removeQueries({
      predicate: ({ queryKey }) => !partialMatchKey(queryKey, queryKeys.appConfig),
    });
  }

  return {
    getCredentials: () => current?.credentials ?? null,

    restoreSession: async () => {
      // The iOS keychain outlives an uninstall and AsyncStorage does not, so both are required.
      const [customerId, tokens] = await Promise.all([loadCustomerId(), tokenStore.load()]).catch(
        () => [null, null],
      );
      if (!customerId || !tokens) return closeSession();
      await openSession(customerId, tokens);
      useSessionStore.setState({ status: 'signedIn' });
    },

    startSession: async ({ user, ...tokens }) => {
      await pendingCleanup;
      // The previous customer's screens may have written to a store while they unmounted.
      clearMemory();
      await tokenStore.save(tokens);
      await saveCustomerId(user.id);
      await openSession(user.id, tokens);
      queryClient.setQueryData(queryKeys.profile, user);
      useSessionStore.setState({ status: 'signedIn' });
    },

    signOut: async () => {
      if (!current) return;
      const { accessToken, refreshToken } = current.credentials.tokens;
      // Without a connection the tokens are only discarded, and expire on the server.
      sendRequest({
        method: 'POST',
        url: '/auth/logout',
        data: { refreshToken },
        headers: { Authorization: `Bearer ${accessToken}` },
        isIdempotent: true,
      }).catch(() => undefined);
      await closeSession();
    },
  };
}
