import { Injectable } from '@nestjs/common';
import type { Service } from '@wantaem/domain';
import { createNotFoundError } from '../../common/api-error.ts';
import { FoodHandler } from './food.handler.ts';
import { ParcelHandler } from './parcel.handler.ts';
import type { ServiceHandler } from './service-handler.ts';
import { ShopHandler } from './shop.handler.ts';
import { TaxiHandler } from './taxi.handler.ts';

@Injectable()
export class ServiceHandlers {
  private readonly handlers: { [Name in Service]?: ServiceHandler<Name> };

  constructor(taxi: TaxiHandler, parcel: ParcelHandler, food: FoodHandler, shop: ShopHandler) {
    this.handlers = { taxi, parcel, food, shop };
  }

  getHandler<Name extends Service>(service: Name): ServiceHandler<Name> {
    const handler = this.handlers[service];
    if (!handler) throw createNotFoundError('Service');
    return handler;
  }
}
