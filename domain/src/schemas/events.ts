import * as z from 'zod';
import { idSchema } from './fields.ts';
import type { Notification } from './notifications.ts';
import type { Order, Ping } from './orders.ts';
import type { Wallet, WalletTransaction } from './wallet.ts';

export type StatusEvent = Pick<Order, 'status' | 'etaMinutes' | 'version'> & { orderId: string };
export type PingEvent = Ping & Pick<Order, 'etaMinutes'> & { orderId: string };

/** `transaction` is null when only a bank transfer or `amountDue` changed. */
export type WalletEvent = Wallet & { transaction: WalletTransaction | null };

/** Only the installation whose id is `pushId` displays the notification. */
export type NotificationEvent = Notification & { pushId: string | null };

export interface ServerEventPayloads {
  status: StatusEvent;
  ping: PingEvent;
  wallet: WalletEvent;
  notification: NotificationEvent;
  /** The order changed without a status transition: its courier, transfer, refunds or returns. */
  order: { orderId: string };
  ticket: { ticketId: string };
}

export type ServerEvents = {
  [Name in keyof ServerEventPayloads]: (payload: ServerEventPayloads[Name]) => void;
};

export const roomRequestSchema = z.object({ orderId: idSchema });
export type RoomRequest = z.infer<typeof roomRequestSchema>;

export type ClientEvents = Record<
  'join' | 'leave',
  (request: RoomRequest, acknowledge?: (result: { ok: boolean }) => void) => void
>;
