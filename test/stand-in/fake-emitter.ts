import type { ClientEvents, Coordinates, Order, OrderStatus, ServerEvents } from '@wantaem/domain';
import { randomUUID } from 'node:crypto';
import type { Server as HttpServer } from 'node:http';
import { Server } from 'socket.io';
import type { Account, Accounts } from './account.ts';
import { transitionOrder } from './orders.ts';

/** A status that the provider sets, or a position that the provider reports. */
type ScriptStep = OrderStatus | Coordinates;

/** Replays scripted provider events to the app over Socket.IO. */
export class FakeEmitter {
  private readonly io: Server<ClientEvents, ServerEvents>;

  constructor(httpServer: HttpServer, accounts: Accounts) {
    this.io = new Server(httpServer);
    this.io.on('connection', (socket) => {
      const account = accounts.findAccount(String(socket.handshake.auth.token));
      if (!account) return;
      void socket.join(`user:${account.id}`);
      socket.on('join', ({ orderId }) => void socket.join(`order:${orderId}`));
      socket.on('leave', ({ orderId }) => void socket.leave(`order:${orderId}`));
    });
  }

  isOrderTracked(order: Order): boolean {
    return this.io.sockets.adapter.rooms.has(`order:${order.id}`);
  }

  replayScript(account: Account, order: Order, script: ScriptStep[]): void {
    for (const step of script) {
      if (typeof step === 'string') this.emitStatus(account, order, step);
      else this.emitPing(order, step);
    }
  }

  disconnectSockets(): void {
    this.io.disconnectSockets(true);
  }

  private emitStatus({ user }: Account, order: Order, status: OrderStatus): void {
    transitionOrder(order, status, 'provider');
    const { id: orderId, version, etaMinutes } = order;
    const owner = this.io.to(`user:${user.id}`);
    owner.emit('status', { orderId, status, version, etaMinutes });
    owner.emit('notification', {
      id: randomUUID(),
      type: 'order_status',
      title: `Order ${order.number}`,
      body: status,
      orderId,
      ticketId: null,
      bankTransferId: null,
      isRead: false,
      createdAt: new Date().toISOString(),
      pushId: user.pushId,
    });
  }

  private emitPing(order: Order, { lat, lng }: Coordinates): void {
    const { id: orderId, etaMinutes } = order;
    order.lastPing = { lat, lng, heading: 0, at: new Date().toISOString() };
    this.io.to(`order:${orderId}`).emit('ping', { ...order.lastPing, orderId, etaMinutes });
  }
}
