import { Injectable } from '@nestjs/common';
import {
  addMilliseconds,
  calculateLocalParcelPrice,
  calculateRegionalParcelPrice,
  DAY_MS,
  isInVanuatu,
  POLICY,
  TARIFFS,
  type OrderInputOf,
} from '@wantaem/domain';
import { ApiError } from '../../common/api-error.ts';
import type { Executor } from '../../database/database.ts';
import { RoutingService } from '../../geo/routing.service.ts';
import { requireRoute } from './require-route.ts';
import type { OrderDraft, ServiceHandler } from './service-handler.ts';

@Injectable()
export class ParcelHandler implements ServiceHandler<'parcel'> {
  constructor(private readonly routing: RoutingService) {}

  calculatePrice(
    _executor: Executor,
    { pickup, dropoff, parcel }: OrderInputOf<'parcel'>,
    now: Date,
  ): OrderDraft {
    const details = { title: dropoff.text, pickup, parcel };
    if (parcel.scope === 'local') {
      const route = requireRoute(this.routing, pickup, dropoff);
      return { ...details, ...route, ...calculateLocalParcelPrice(route.distanceKm, TARIFFS) };
    }
    if (!isInVanuatu(pickup) || !isInVanuatu(dropoff)) {
      throw new ApiError('NO_ROUTE', {
        message: 'A regional parcel requires pickup and dropoff in Vanuatu',
      });
    }
    const expectedDeliveryAt = addMilliseconds(
      now,
      POLICY.regionalParcelDays * DAY_MS,
    ).toISOString();
    return {
      ...details,
      expectedDeliveryAt,
      ...calculateRegionalParcelPrice(parcel.weightKg, TARIFFS),
    };
  }
}
