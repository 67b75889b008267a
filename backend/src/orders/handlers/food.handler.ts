import { Injectable } from '@nestjs/common';
import { getOpenState, type Coordinates } from '@wantaem/domain';
import { estimateDelivery } from '../../catalog/restaurants/delivery.ts';
import { ApiError } from '../../common/api-error.ts';
import { RoutingService } from '../../geo/routing.service.ts';
import { ProvidersService } from '../../providers/providers.service.ts';
import type { ProviderRow } from '../../providers/providers.tables.ts';
import { CartHandler, type DeliveryTerms } from './cart.handler.ts';

@Injectable()
export class FoodHandler extends CartHandler {
  constructor(
    providers: ProvidersService,
    private readonly routing: RoutingService,
  ) {
    super(providers, 'restaurant');
  }

  protected calculateDelivery(restaurant: ProviderRow, dropoff: Coordinates): DeliveryTerms {
    const delivery = estimateDelivery(restaurant, this.routing.createRouteMeter(dropoff));
    if (!delivery) throw new ApiError('NO_ROUTE');
    const { fee: deliveryFee, ...route } = delivery;
    return { deliveryFee, ...route };
  }

  protected isTakingOrders(restaurant: ProviderRow, now: Date): boolean {
    return getOpenState(restaurant, now).isOpen;
  }
}
