import type { QueryClient } from '@tanstack/react-query';
import type { Platform } from '../platform';
import { useSessionStore } from '../stores/sessionStore';
import { createApiClient, type ApiClient } from './apiClient';
import { startConnectionMonitor } from './connectionMonitor';
import { createQueryClient } from './queryClient';
import { createRealtime, type Realtime } from './realtime/realtime';
import { createSession, type Session } from './session';
import { createTransport } from './transport';

export interface ApiServices {
  api: ApiClient;
  queryClient: QueryClient;
  session: Session;
  realtime: Realtime;
  /** Restores the session and keeps its socket open. Returns the function that stops it. */
  startServices: () => () => void;
}

export function createApiServices(platform: Platform): ApiServices {
  const sendRequest = createTransport(platform.apiUrl);
  const queryClient = createQueryClient();
  const session = createSession(platform, sendRequest, queryClient);
  const api = createApiClient(sendRequest, session.getCredentials);
  const realtime = createRealtime(platform.apiUrl, queryClient);

  function startServices(): () => void {
    let disconnect: (() => void) | null = null;
    const stopMonitor = startConnectionMonitor(platform.connectivity, sendRequest);
    const unsubscribeSession = useSessionStore.subscribe(() => {
      disconnect?.();
      const credentials = session.getCredentials();
      disconnect = credentials && realtime.connect(credentials);
    });
    void session.restoreSession();

    return () => {
      unsubscribeSession();
      stopMonitor();
      disconnect?.();
      // Android remounts the app in the same process when it recreates the activity.
      useSessionStore.setState(useSessionStore.getInitialState());
    };
  }

  return { api, queryClient, session, realtime, startServices };
}
