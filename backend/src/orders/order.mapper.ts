import {
  getCancellationTerms,
  type BankTransfer,
  type Order,
  type OrderProvider,
} from '@wantaem/domain';
import type { BankTransferRow } from '../payments/payments.tables.ts';
import { mapProviderSummary, type ProviderSummaryRow } from '../providers/provider.mapper.ts';
import type { ProviderRow } from '../providers/providers.tables.ts';
import { getImageUrl } from '../uploads/upload-urls.ts';
import { calculateEtaMinutes } from './arrival.service.ts';
import type { OrderRow } from './orders.tables.ts';

export type OrderProviderRow = ProviderSummaryRow &
  Pick<ProviderRow, 'phone' | 'vehicle' | 'plate'>;

export interface OrderRecord {
  order: OrderRow;
  provider: OrderProviderRow | null;
  courier: OrderProviderRow | null;
  transfer: BankTransferRow | null;
  statusHistory: Order['statusHistory'];
}

function mapOrderProvider(
  provider: OrderProviderRow | null,
  order: OrderRow,
): OrderProvider | null {
  if (!provider) return null;
  const phone = order.acceptedAt && !order.endedAt ? provider.phone : null;
  return {
    phone,
    vehicle: provider.vehicle,
    plate: provider.plate,
    ...mapProviderSummary(provider),
  };
}

export function mapOrder(
  { order, provider, courier, statusHistory }: OrderRecord,
  bankTransfer: BankTransfer | null,
  now: Date,
): Order {
  const {
    sequence,
    imageId,
    courierId,
    busyDriverId,
    declinedDriverIds,
    minutes,
    arrivalAt,
    isArrivalStated,
    isNearbyNotified,
    endedAt,
    ...publicFields
  } = order;
  // The spread comes last, because V8 is several times slower at adding fields after a leading one.
  return {
    imageUrl: getImageUrl(imageId),
    statusHistory,
    provider: mapOrderProvider(provider, order),
    courier: mapOrderProvider(courier, order),
    bankTransfer,
    cancellation: getCancellationTerms(order, now),
    etaMinutes: calculateEtaMinutes(order, now),
    cancelledAt: order.status === 'cancelled' ? endedAt : null,
    ...publicFields,
  };
}
