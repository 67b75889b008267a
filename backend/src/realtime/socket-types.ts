import type { ClientEvents } from '@wantaem/domain';
import type { ObservedValueOf } from 'rxjs';
import type { Server, Socket } from 'socket.io';
import type { Credential } from '../auth/credentials/credential.ts';
import type { EventsService } from '../events/events.service.ts';

export type RoomEvent = ObservedValueOf<EventsService['roomEvents']>;

/** A client may send any arguments. */
type ReceivedEvents = Record<keyof ClientEvents, (...values: unknown[]) => void>;
type SentEvents = Record<RoomEvent['name'], (payload: RoomEvent['payload']) => void>;

interface InstanceEvents {
  roomEvents: (events: RoomEvent[]) => void;
  revocation: (credentialIds: string[]) => void;
}

interface SocketData {
  credential: Credential;
}

export type SocketServer = Server<ReceivedEvents, SentEvents, InstanceEvents, SocketData>;
export type CustomerSocket = Socket<ReceivedEvents, SentEvents, InstanceEvents, SocketData>;
