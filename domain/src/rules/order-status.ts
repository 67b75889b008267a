export const SERVICES = ['taxi', 'food', 'parcel', 'shop', 'service'] as const;
export type Service = (typeof SERVICES)[number];

export const ACTIVE_STATUSES = [
  'awaiting_payment',
  'placed',
  'accepted',
  'driver_arriving',
  'on_trip',
  'preparing',
  'picked_up',
  'on_the_way',
  'scheduled',
  'in_progress',
] as const;
export const TERMINAL_STATUSES = ['completed', 'cancelled', 'rejected', 'expired'] as const;
export const ORDER_STATUSES = [...ACTIVE_STATUSES, ...TERMINAL_STATUSES] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];
export type TerminalStatus = (typeof TERMINAL_STATUSES)[number];

interface StatusFlow {
  statuses: readonly OrderStatus[];
  /** From this status on, neither the customer nor the provider can end the order early. */
  fulfilmentStart: OrderStatus;
}

const DELIVERY_FLOW: StatusFlow = {
  statuses: ['placed', 'accepted', 'preparing', 'picked_up', 'on_the_way', 'completed'],
  fulfilmentStart: 'picked_up',
};

export const STATUS_FLOWS: Record<Service, StatusFlow> = {
  taxi: {
    statuses: ['placed', 'accepted', 'driver_arriving', 'on_trip', 'completed'],
    fulfilmentStart: 'on_trip',
  },
  food: DELIVERY_FLOW,
  parcel: DELIVERY_FLOW,
  shop: DELIVERY_FLOW,
  service: {
    statuses: ['placed', 'accepted', 'scheduled', 'in_progress', 'completed'],
    fulfilmentStart: 'in_progress',
  },
};

export interface OrderState {
  service: Service;
  status: OrderStatus;
}

export type Actor = 'customer' | 'provider' | 'operator' | 'system';

/** Whether the service's orders are offered to drivers instead of addressed to one provider. */
export function isDriverService(service: Service): boolean {
  return service === 'taxi' || service === 'parcel';
}

export function isTerminalStatus(status: OrderStatus): status is TerminalStatus {
  return TERMINAL_STATUSES.some((terminalStatus) => terminalStatus === status);
}

export function isAwaitingAcceptance(status: OrderStatus): boolean {
  return status === 'awaiting_payment' || status === 'placed';
}

export function hasFulfilmentStarted({ service, status }: OrderState): boolean {
  const { statuses, fulfilmentStart } = STATUS_FLOWS[service];
  return statuses.indexOf(status) >= statuses.indexOf(fulfilmentStart);
}

export function getNextStatus({ service, status }: OrderState): OrderStatus | null {
  if (status === 'awaiting_payment') return 'placed';
  const { statuses } = STATUS_FLOWS[service];
  const index = statuses.indexOf(status);
  return index === -1 ? null : (statuses[index + 1] ?? null);
}

export function canTransition(order: OrderState, to: OrderStatus, actor: Actor): boolean {
  if (isTerminalStatus(order.status)) return false;
  switch (to) {
    case 'placed':
      return actor === 'system' && order.status === 'awaiting_payment';
    case 'expired':
      return actor === 'system' && order.status === 'placed';
    case 'cancelled':
      return actor === 'operator' || (actor !== 'provider' && !hasFulfilmentStarted(order));
    case 'rejected':
      return (
        actor === 'provider' && order.status !== 'awaiting_payment' && !hasFulfilmentStarted(order)
      );
    default:
      return (actor === 'provider' || actor === 'operator') && to === getNextStatus(order);
  }
}
