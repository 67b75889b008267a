import { Controller, Get, Query } from '@nestjs/common';
import {
  menuQuerySchema,
  menuSchema,
  nameSchema,
  restaurantQuerySchema,
  restaurantSchema,
  type Menu,
  type MenuQuery,
  type Page,
  type Restaurant,
  type RestaurantQuery,
} from '@wantaem/domain';
import { IdParam, Returns, ReturnsPage } from '../../common/route-decorators.ts';
import { RestaurantsService } from './restaurants.service.ts';

@Controller('restaurants')
export class RestaurantsController {
  constructor(private readonly restaurants: RestaurantsService) {}

  @Get()
  @ReturnsPage(restaurantSchema)
  listRestaurants(
    @Query({ schema: restaurantQuerySchema }) query: RestaurantQuery,
  ): Promise<Page<Restaurant>> {
    return this.restaurants.listRestaurants(query);
  }

  @Get('cuisines')
  @ReturnsPage(nameSchema)
  listCuisines(): Promise<Page<string>> {
    return this.restaurants.listCuisines();
  }

  @Get(':id/menu')
  @Returns(menuSchema)
  getMenu(
    @IdParam() id: string,
    @Query({ schema: menuQuerySchema }) query: MenuQuery,
  ): Promise<Menu> {
    return this.restaurants.getMenu(id, query);
  }
}
