import { onlineManager } from '@tanstack/react-query';
import type { ClientEvents, ServerEvents } from '@wantaem/domain';
import { io, type Socket } from 'socket.io-client';
import { useConnectionStore } from '../../stores/connectionStore';
import type { Credentials } from '../credentials';

const HANDSHAKE_RETRY_DELAY_MS = 5000;

export type AppSocket = Socket<ServerEvents, ClientEvents>;

/** Opens a socket that stays connected while the app is online, across token expiry. */
export function openSocket(
  apiUrl: string,
  credentials: Credentials,
): { socket: AppSocket; closeSocket: () => void } {
  let handshakeToken = credentials.tokens.accessToken;
  let refusalCount = 0;
  let isClosed = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const socket: AppSocket = io(apiUrl, {
    // Long polling would need sticky sessions, and costs more mobile data.
    transports: ['websocket'],
    forceNew: true,
    autoConnect: false,
    auth: (sendAuth) => {
      handshakeToken = credentials.tokens.accessToken;
      sendAuth({ token: handshakeToken });
    },
  });

  function connectSocket(): void {
    if (!isClosed && onlineManager.isOnline() && !socket.active) socket.connect();
  }

  async function retryHandshake(refusal: Error): Promise<void> {
    if (refusal.message === 'UNAUTHENTICATED') {
      // After a failed refresh the next handshake is refused too, which schedules another attempt.
      await credentials.refreshTokens(handshakeToken).catch(() => undefined);
    }
    connectSocket();
  }

  socket.on('connect', () => {
    refusalCount = 0;
    useConnectionStore.setState({ isSocketConnected: true });
  });
  // Socket.IO reconnects by itself, except after the server has closed or refused the connection.
  socket.on('disconnect', (reason) => {
    useConnectionStore.setState({ isSocketConnected: false });
    if (reason === 'io server disconnect') connectSocket();
  });
  socket.on('connect_error', (error) => {
    if (socket.active) return;
    const delayMs = refusalCount++ === 0 ? 0 : HANDSHAKE_RETRY_DELAY_MS;
    clearTimeout(retryTimer);
    retryTimer = setTimeout(() => void retryHandshake(error), delayMs);
  });

  const unsubscribeOnline = onlineManager.subscribe((isOnline) => {
    if (isOnline) connectSocket();
    else socket.disconnect();
  });
  connectSocket();

  return {
    socket,
    closeSocket: () => {
      isClosed = true;
      clearTimeout(retryTimer);
      unsubscribeOnline();
      socket.disconnect();
    },
  };
}
