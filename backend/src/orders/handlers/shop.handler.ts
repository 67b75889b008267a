import { Injectable } from '@nestjs/common';
import { addMilliseconds, DAY_MS, isInVanuatu, type Coordinates } from '@wantaem/domain';
import { ApiError } from '../../common/api-error.ts';
import { ProvidersService } from '../../providers/providers.service.ts';
import type { ProviderRow } from '../../providers/providers.tables.ts';
import { CartHandler, type DeliveryTerms } from './cart.handler.ts';

@Injectable()
export class ShopHandler extends CartHandler {
  constructor(providers: ProvidersService) {
    super(providers, 'merchant');
  }

  protected calculateDelivery(
    merchant: ProviderRow,
    dropoff: Coordinates,
    now: Date,
  ): DeliveryTerms {
    if (!isInVanuatu(dropoff)) {
      throw new ApiError('NO_ROUTE', { message: 'A shop order requires a dropoff in Vanuatu' });
    }
    return {
      deliveryFee: merchant.shippingFee,
      expectedDeliveryAt: addMilliseconds(now, merchant.shippingDays * DAY_MS).toISOString(),
    };
  }

  /** A merchant has a day to accept an order, so its opening hours do not restrict ordering. */
  protected isTakingOrders(merchant: ProviderRow): boolean {
    return merchant.isOpen;
  }
}
