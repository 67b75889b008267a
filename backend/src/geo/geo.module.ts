import { Module } from '@nestjs/common';
import { GeoController } from './geo.controller.ts';
import { OperatorPlacesController } from './operator-places.controller.ts';
import { PlacesService } from './places.service.ts';
import { RoutingService } from './routing.service.ts';

@Module({
  controllers: [GeoController, OperatorPlacesController],
  providers: [PlacesService, RoutingService],
  exports: [RoutingService],
})
export class GeoModule {}
