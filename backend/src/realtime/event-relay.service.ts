import { Inject, Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { auditTime, buffer } from 'rxjs';
import { RevocationsService } from '../auth/credentials/revocations.service.ts';
import { LOGGER, type Logger } from '../common/logger.ts';
import { CONFIG, type Config } from '../config/config.ts';
import { EventsService } from '../events/events.service.ts';
import type { ClusterTransport } from './cluster/cluster-transport.ts';
import { createPostgresTransport } from './cluster/postgres-transport.ts';
import { createRedisTransport } from './cluster/redis-transport.ts';
import type { RoomEvent, SocketServer } from './socket-types.ts';

/** Bounds the rate of NOTIFY statements, whose commits PostgreSQL serializes. */
const BATCH_WINDOW_MS = 20;

/** Delivers events to this instance's sockets at once, and to the other instances in batches. */
@Injectable()
export class EventRelayService implements OnApplicationShutdown {
  private transport: ClusterTransport | undefined;

  constructor(
    @Inject(CONFIG) private readonly config: Config,
    @Inject(LOGGER) private readonly logger: Logger,
    private readonly events: EventsService,
    private readonly revocations: RevocationsService,
  ) {}

  attachServer(server: SocketServer): void {
    this.transport = this.createTransport();
    server.adapter(this.transport.adapter);

    const { roomEvents } = this.events;
    const deliverEvent = ({ room, name, payload }: RoomEvent): void => {
      if (server.sockets.adapter.rooms.has(room)) server.local.to(room).emit(name, payload);
    };
    roomEvents.subscribe(deliverEvent);
    roomEvents
      .pipe(buffer(roomEvents.pipe(auditTime(BATCH_WINDOW_MS))))
      .subscribe((batch) => server.serverSideEmit('roomEvents', batch));
    server.on('roomEvents', (batch) => batch.forEach(deliverEvent));

    this.revocations.revocationEvents.subscribe(({ ids, isLocal }) => {
      if (isLocal) server.serverSideEmit('revocation', ids);
    });
    server.on('revocation', (ids) => this.revocations.addRevokedIds(ids));
  }

  onApplicationShutdown(): void {
    this.transport?.closeConnections();
  }

  private createTransport(): ClusterTransport {
    const { REDIS_URL, DATABASE_URL } = this.config;
    const reportError = (error: Error): void =>
      this.logger.warn({ err: error }, 'Connection to the other instances failed');
    return REDIS_URL
      ? createRedisTransport(REDIS_URL, reportError)
      : createPostgresTransport(DATABASE_URL, reportError);
  }
}
