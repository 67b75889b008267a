import { Injectable } from '@nestjs/common';
import type { ServerEventPayloads } from '@wantaem/domain';
import { Subject } from 'rxjs';
import type { Transaction } from '../database/database.ts';

type EventName = keyof ServerEventPayloads;

interface RoomEvent {
  room: string;
  name: EventName;
  payload: ServerEventPayloads[EventName];
}

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function getOrderRoom(orderId: string): string {
  return `order:${orderId}`;
}

/** Lets any module publish socket events without depending on the gateway that delivers them. */
@Injectable()
export class EventsService {
  private readonly subject = new Subject<RoomEvent>();
  readonly roomEvents = this.subject.asObservable();

  /** Reaches all of the customer's sockets, and only if `transaction` commits. */
  publishToUser<Name extends EventName>(
    transaction: Transaction,
    userId: string,
    name: Name,
    payload: ServerEventPayloads[Name],
  ): void {
    transaction.afterCommit(() => this.subject.next({ room: getUserRoom(userId), name, payload }));
  }

  publishPing(payload: ServerEventPayloads['ping']): void {
    this.subject.next({ room: getOrderRoom(payload.orderId), name: 'ping', payload });
  }
}
