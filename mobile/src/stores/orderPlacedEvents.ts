import type { Order, PlaceOrderInput } from '@wantaem/domain';

type OrderPlacedListener = (order: Order, input: PlaceOrderInput) => void;

const listeners = new Set<OrderPlacedListener>();

/** Also reports an order that is recovered after a restart, when no checkout screen is mounted. */
export function onOrderPlaced(listener: OrderPlacedListener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function emitOrderPlaced(order: Order, input: PlaceOrderInput): void {
  for (const listener of listeners) listener(order, input);
}
