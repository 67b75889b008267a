import { providerOrderSchema, type AddressSnapshot, type ProviderOrder } from '@wantaem/domain';
import { calculateEtaMinutes } from '../orders/arrival.service.ts';
import type { OrderRow } from '../orders/orders.tables.ts';

function omitNotes({ lat, lng, text }: AddressSnapshot): AddressSnapshot {
  return { lat, lng, text };
}

function redactPersonalData({ pickup, dropoff, parcel, items }: OrderRow): Partial<ProviderOrder> {
  return {
    customer: null,
    pickup: pickup && omitNotes(pickup),
    dropoff: omitNotes(dropoff),
    parcel: parcel && {
      size: parcel.size,
      weightKg: parcel.weightKg,
      contents: parcel.contents,
      scope: parcel.scope,
    },
    items: items.map((item) => ({ ...item, note: null })),
  };
}

export function mapProviderOrder(
  order: OrderRow,
  customer: ProviderOrder['customer'],
  viewerId: string,
  now: Date,
): ProviderOrder {
  const isServing =
    order.acceptedAt && !order.endedAt && [order.providerId, order.courierId].includes(viewerId);
  // Parsing drops every column that the schema does not list.
  return providerOrderSchema.parse({
    ...order,
    customer,
    etaMinutes: calculateEtaMinutes(order, now),
    ...(!isServing && redactPersonalData(order)),
  });
}
