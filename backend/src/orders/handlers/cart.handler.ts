import {
  calculateItemsSubtotal,
  hasFulfilmentStarted,
  type CartOrderInput,
  type CartService,
  type Coordinates,
  type ProviderType,
} from '@wantaem/domain';
import { priceOrderLines } from '../../catalog/items/order-lines.ts';
import { releaseStock, reserveStock } from '../../catalog/items/stock.ts';
import { ApiError, createNotFoundError } from '../../common/api-error.ts';
import type { Executor, Transaction } from '../../database/database.ts';
import { getProviderPosition } from '../../providers/provider.mapper.ts';
import type { ProvidersService } from '../../providers/providers.service.ts';
import type { ProviderRow } from '../../providers/providers.tables.ts';
import type { OrderRow } from '../orders.tables.ts';
import type { OrderDraft, ServiceHandler } from './service-handler.ts';

export type DeliveryTerms = Pick<
  OrderDraft,
  'deliveryFee' | 'distanceKm' | 'minutes' | 'expectedDeliveryAt'
>;

/** What food and shop have in common: lines from one provider's catalogue, and their stock. */
export abstract class CartHandler implements ServiceHandler<CartService> {
  constructor(
    private readonly providers: ProvidersService,
    private readonly providerType: ProviderType,
  ) {}

  protected abstract calculateDelivery(
    provider: ProviderRow,
    dropoff: Coordinates,
    now: Date,
  ): DeliveryTerms;

  protected abstract isTakingOrders(provider: ProviderRow, now: Date): boolean;

  async calculatePrice(executor: Executor, input: CartOrderInput, now: Date): Promise<OrderDraft> {
    const provider = await this.providers.getProvider(executor, input.providerId);
    if (provider.type !== this.providerType) throw createNotFoundError('Provider');
    const items = await priceOrderLines(executor, provider.id, input.items);
    const position = getProviderPosition(provider);
    return {
      provider,
      title: provider.name,
      imageId: provider.imageId,
      pickup: position && { ...position, text: provider.name },
      items,
      subtotal: calculateItemsSubtotal(items),
      ...this.calculateDelivery(provider, input.dropoff, now),
    };
  }

  async reserveResources(
    transaction: Transaction,
    order: OrderRow,
    { provider }: OrderDraft,
  ): Promise<void> {
    if (!provider || !this.isTakingOrders(provider, transaction.now)) {
      throw new ApiError('PROVIDER_CLOSED');
    }
    await reserveStock(transaction, order.items);
  }

  /** Goods that have left the provider are not back on its shelf when the order ends. */
  async releaseResources(transaction: Transaction, order: OrderRow): Promise<void> {
    if (!hasFulfilmentStarted(order)) await releaseStock(transaction, order.items);
  }
}
