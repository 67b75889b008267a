import { Controller, Get, Query } from '@nestjs/common';
import {
  placeSchema,
  placeSearchQuerySchema,
  reverseGeocodeQuerySchema,
  routeQuerySchema,
  routeSchema,
  type Page,
  type Place,
  type PlaceSearchQuery,
  type ReverseGeocodeQuery,
  type Route,
  type RouteQuery,
} from '@wantaem/domain';
import { AllowRoles } from '../common/access.ts';
import { ApiError } from '../common/api-error.ts';
import { Returns, ReturnsPage } from '../common/route-decorators.ts';
import { PlacesService } from './places.service.ts';
import { RoutingService } from './routing.service.ts';

@Controller()
@AllowRoles('customer', 'provider', 'operator')
export class GeoController {
  constructor(
    private readonly places: PlacesService,
    private readonly routing: RoutingService,
  ) {}

  @Get('places')
  @ReturnsPage(placeSchema)
  searchPlaces(
    @Query({ schema: placeSearchQuerySchema }) query: PlaceSearchQuery,
  ): Promise<Page<Place>> {
    return this.places.searchPlaces(query);
  }

  @Get('places/reverse')
  @Returns(placeSchema)
  findLandmark(
    @Query({ schema: reverseGeocodeQuerySchema }) { location }: ReverseGeocodeQuery,
  ): Promise<Place> {
    return this.places.findLandmark(location);
  }

  @Get('route')
  @Returns(routeSchema)
  findRoute(@Query({ schema: routeQuerySchema }) { from, to }: RouteQuery): Route {
    const route = this.routing.findRoute(from, to);
    if (!route) throw new ApiError('NO_ROUTE');
    return route;
  }
}
