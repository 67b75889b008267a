import { isDriverService, type AddressSnapshot } from '@wantaem/domain';
import type { OrderRow } from '../orders/orders.tables.ts';

export const ERASED_TEXT = '[erased]';
const ERASED_ADDRESS: AddressSnapshot = { lat: 0, lng: 0, text: ERASED_TEXT };

/** Returns the changes that leave what was sold, by whom, when and for how much. */
export function anonymizeOrder({
  service,
  title,
  pickup,
  parcel,
  items,
}: OrderRow): Partial<OrderRow> {
  const isTitledByDestination = isDriverService(service);
  return {
    title: isTitledByDestination ? ERASED_TEXT : title,
    pickup: pickup && ERASED_ADDRESS,
    dropoff: ERASED_ADDRESS,
    parcel: parcel && {
      ...parcel,
      contents: ERASED_TEXT,
      receiverName: ERASED_TEXT,
      receiverPhone: ERASED_TEXT,
    },
    items: items.map((item) => ({ ...item, note: null })),
    lastPing: null,
    endReason: null,
  };
}
