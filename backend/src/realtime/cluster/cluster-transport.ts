import type { ServerOptions } from 'socket.io';

/** A Socket.IO adapter together with the connections that it uses to reach other instances. */
export interface ClusterTransport {
  adapter: ServerOptions['adapter'];
  closeConnections(): void;
}
