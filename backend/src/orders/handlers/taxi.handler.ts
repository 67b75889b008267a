import { Injectable } from '@nestjs/common';
import { calculateTaxiFare, TARIFFS, type OrderInputOf } from '@wantaem/domain';
import type { Executor } from '../../database/database.ts';
import { RoutingService } from '../../geo/routing.service.ts';
import { requireRoute } from './require-route.ts';
import type { OrderDraft, ServiceHandler } from './service-handler.ts';

@Injectable()
export class TaxiHandler implements ServiceHandler<'taxi'> {
  constructor(private readonly routing: RoutingService) {}

  calculatePrice(
    _executor: Executor,
    { pickup, dropoff, rideClass }: OrderInputOf<'taxi'>,
  ): OrderDraft {
    const route = requireRoute(this.routing, pickup, dropoff);
    return {
      title: dropoff.text,
      pickup,
      rideClass,
      ...route,
      ...calculateTaxiFare(route, rideClass, TARIFFS),
    };
  }
}
