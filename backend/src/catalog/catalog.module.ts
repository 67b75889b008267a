import { Module } from '@nestjs/common';
import { GeoModule } from '../geo/geo.module.ts';
import { ProvidersModule } from '../providers/providers.module.ts';
import { UploadsModule } from '../uploads/uploads.module.ts';
import { ProviderCatalogController } from './items/provider-catalog.controller.ts';
import { ProviderCatalogService } from './items/provider-catalog.service.ts';
import { ProductsController } from './products/products.controller.ts';
import { ProductsService } from './products/products.service.ts';
import { RestaurantDirectory } from './restaurants/restaurant-directory.ts';
import { RestaurantsController } from './restaurants/restaurants.controller.ts';
import { RestaurantsService } from './restaurants/restaurants.service.ts';

@Module({
  imports: [GeoModule, ProvidersModule, UploadsModule],
  controllers: [ProductsController, ProviderCatalogController, RestaurantsController],
  providers: [ProductsService, ProviderCatalogService, RestaurantDirectory, RestaurantsService],
})
export class CatalogModule {}
