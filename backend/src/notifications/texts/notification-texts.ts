import type {
  Order,
  OrderReturn,
  OrderStatus,
  Service,
  WalletTransactionReason,
} from '@wantaem/domain';

/** `notification.mapper.ts` supplies the value of each `{name}` in the body. */
export type Template = [title: string, body: string];

/** One text for every service, or a default with the services that differ from it. */
export type ServiceTemplates =
  Template | ({ default: Template } & Partial<Record<Service, Template>>);

export interface NotificationTexts {
  /** Replaces `{provider}` when an order has no provider. */
  unnamedProvider: string;
  status: Record<Exclude<OrderStatus, 'cancelled'>, ServiceTemplates>;
  cancelled: Record<NonNullable<Order['cancelCause']>, Template>;
  nearby: Record<'pickup' | 'dropoff', ServiceTemplates>;
  returns: Record<Exclude<OrderReturn['status'], 'requested'>, Template>;
  walletTitles: Record<WalletTransactionReason, string>;
  walletCredit: string;
  walletDebit: string;
  amountDue: Template;
  transferPartial: Template;
  transferRejected: Template;
  supportReply: Template;
}
