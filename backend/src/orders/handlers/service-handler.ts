import type { OrderInputOf, QuoteItem, Service } from '@wantaem/domain';
import type { Executor, Transaction } from '../../database/database.ts';
import type { ProviderRow } from '../../providers/providers.tables.ts';
import type { OrderRow } from '../orders.tables.ts';

/** What a service contributes to a quote and to its order. */
export interface OrderDraft
  extends
    Pick<OrderRow, 'title' | 'subtotal'>,
    Partial<
      Pick<
        OrderRow,
        | 'imageId'
        | 'pickup'
        | 'distanceKm'
        | 'minutes'
        | 'rideClass'
        | 'parcel'
        | 'offerId'
        | 'slotStart'
        | 'slotEnd'
        | 'priceLines'
        | 'deliveryFee'
        | 'expectedDeliveryAt'
      >
    > {
  items?: QuoteItem[];
  /** The provider that the order is addressed to. Without one, it is offered to drivers. */
  provider?: ProviderRow | null;
}

export interface ServiceHandler<Name extends Service> {
  calculatePrice(
    executor: Executor,
    input: OrderInputOf<Name>,
    now: Date,
  ): OrderDraft | Promise<OrderDraft>;
  /** Runs in the transaction that creates the order, and throws if the order cannot be taken. */
  reserveResources?(
    transaction: Transaction,
    order: OrderRow,
    draft: OrderDraft,
  ): void | Promise<void>;
  /** Runs when the order ends unfulfilled. `order` still has its last active status. */
  releaseResources?(transaction: Transaction, order: OrderRow): Promise<void>;
}
