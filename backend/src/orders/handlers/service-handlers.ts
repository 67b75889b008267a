import { Injectable } from '@nestjs/common';
import type { Service } from '@wantaem/domain';
import { FoodHandler } from './food.handler.ts';
import { HomeServiceHandler } from './home-service.handler.ts';
import { ParcelHandler } from './parcel.handler.ts';
import type { ServiceHandler } from './service-handler.ts';
import { ShopHandler } from './shop.handler.ts';
import { TaxiHandler } from './taxi.handler.ts';

@Injectable()
export class ServiceHandlers {
  private readonly handlers: { [Name in Service]: ServiceHandler<Name> };

  constructor(
    taxi: TaxiHandler,
    parcel: ParcelHandler,
    food: FoodHandler,
    shop: ShopHandler,
    service: HomeServiceHandler,
  ) {
    this.handlers = { taxi, parcel, food, shop, service };
  }

  getHandler<Name extends Service>(service: Name): ServiceHandler<Name> {
    return this.handlers[service];
  }
}
