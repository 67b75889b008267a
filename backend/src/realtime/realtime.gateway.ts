import { Interval } from '@nestjs/schedule';
import { WebSocketGateway, WebSocketServer, type OnGatewayInit } from '@nestjs/websockets';
import { CredentialsService } from '../auth/credentials/credentials.service.ts';
import { RevocationsService } from '../auth/credentials/revocations.service.ts';
import { ApiError } from '../common/api-error.ts';
import { getUserRoom } from '../events/events.service.ts';
import { EventRelayService } from './event-relay.service.ts';
import { OrderRoomsService } from './order-rooms.service.ts';
import type { CustomerSocket, SocketServer } from './socket-types.ts';

const MAX_MESSAGE_BYTES = 16 * 1024;
const EXPIRY_CHECK_INTERVAL_MS = 1000;

@WebSocketGateway({ serveClient: false, maxHttpBufferSize: MAX_MESSAGE_BYTES })
export class RealtimeGateway implements OnGatewayInit<SocketServer> {
  @WebSocketServer()
  private readonly server!: SocketServer;

  constructor(
    private readonly credentials: CredentialsService,
    private readonly revocations: RevocationsService,
    private readonly relay: EventRelayService,
    private readonly orderRooms: OrderRoomsService,
  ) {}

  afterInit(server: SocketServer): void {
    this.relay.attachServer(server);
    server.use((socket, next) => void this.authenticateSocket(socket).then(next));
    server.on('connection', (socket) => {
      void socket.join(getUserRoom(socket.data.credential.principal.id));
      this.orderRooms.registerHandlers(socket);
    });
    this.revocations.revocationEvents.subscribe(() => this.disconnectInactiveSockets());
  }

  @Interval(EXPIRY_CHECK_INTERVAL_MS)
  disconnectInactiveSockets(): void {
    for (const socket of this.server.sockets.sockets.values()) {
      if (!this.credentials.isActive(socket.data.credential)) socket.disconnect(true);
    }
  }

  /** Returns the refusal, if any. Its message is an API error code. */
  private async authenticateSocket(socket: CustomerSocket): Promise<Error | undefined> {
    try {
      const token: unknown = socket.handshake.auth.token;
      if (typeof token !== 'string') throw new ApiError('UNAUTHENTICATED');
      socket.data.credential = await this.credentials.verifyCredential('accessToken', token);
      return undefined;
    } catch (error) {
      return new Error(error instanceof ApiError ? error.body.code : 'SERVICE_UNAVAILABLE');
    }
  }
}
