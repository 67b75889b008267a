import { Injectable } from '@nestjs/common';
import {
  calculateDistanceKm,
  getOpenState,
  LIMITS,
  normalizeSearchText,
  type Coordinates,
  type Menu,
  type MenuQuery,
  type Page,
  type Restaurant,
  type RestaurantQuery,
} from '@wantaem/domain';
import { and, eq, min, sql } from 'drizzle-orm';
import { createNotFoundError } from '../../common/api-error.ts';
import { Clock } from '../../common/clock.ts';
import { findSmallest } from '../../common/find-smallest.ts';
import { createPage, getPageBounds } from '../../common/pagination.ts';
import { Database } from '../../database/database.ts';
import { selectAsJson } from '../../database/json-columns.ts';
import { definePreparedQuery, type Placeholders } from '../../database/prepared-query.ts';
import { RoutingService } from '../../geo/routing.service.ts';
import { getProviderPosition } from '../../providers/provider.mapper.ts';
import { ProvidersService } from '../../providers/providers.service.ts';
import { catalogItems, isListedDish } from '../catalog.tables.ts';
import { itemColumns, mapItem } from '../items/item.mapper.ts';
import {
  findBestMatches,
  formatTsQuery,
  matchesPattern,
  type SearchPattern,
} from '../search-terms.ts';
import { RestaurantDirectory, type DirectoryEntry } from './restaurant-directory.ts';
import { mapRestaurant } from './restaurant.mapper.ts';

type Match = DirectoryEntry & Pick<Restaurant, 'matchingDish'>;

const MAX_PROXIMITY = 99_999;

const selectMenuItems = definePreparedQuery(
  'select_menu_items',
  (orm, { id }: Placeholders<{ id: string }>) =>
    orm
      .select({ item: selectAsJson(itemColumns) })
      .from(catalogItems)
      .where(and(eq(catalogItems.providerId, id), catalogItems.active))
      .orderBy(catalogItems.sequence),
);

const selectMatchingDishes = definePreparedQuery(
  'select_matching_dishes',
  (orm, { tsQuery }: Placeholders<{ tsQuery: string }>) =>
    orm
      .select({ providerId: catalogItems.providerId, name: min(catalogItems.name) })
      .from(catalogItems)
      .where(and(isListedDish, sql`${catalogItems.searchVector} @@ ${tsQuery}::tsquery`))
      .groupBy(catalogItems.providerId),
);

/** Packs the sort order (open, then nearest, then newest) into the 15 digits of a cursor. */
function calculateSortKey({ restaurant, openState }: DirectoryEntry, near?: Coordinates): number {
  const position = getProviderPosition(restaurant);
  const distanceKm = near && position ? calculateDistanceKm(position, near) : Infinity;
  const proximity = Math.max(0, MAX_PROXIMITY - Math.round(distanceKm * 100));
  return Number(openState.isOpen) * 1e14 + proximity * 1e9 + restaurant.sequence;
}

@Injectable()
export class RestaurantsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly directory: RestaurantDirectory,
    private readonly providers: ProvidersService,
    private readonly routing: RoutingService,
  ) {}

  async listRestaurants(query: RestaurantQuery): Promise<Page<Restaurant>> {
    const { q, cuisine = '', near } = query;
    const { beforeSequence, rowLimit } = getPageBounds(query);
    const cuisineKey = normalizeSearchText(cuisine);
    const entries = (await this.directory.getEntries()).filter(
      (entry) => !cuisine || entry.cuisineKeys.includes(cuisineKey),
    );
    const matches: Match[] = q
      ? await findBestMatches(q, (pattern) => this.findMatches(entries, pattern))
      : entries;
    const rows = matches
      .map((match) => ({ match, sequence: calculateSortKey(match, near) }))
      .filter((row) => row.sequence < beforeSequence);
    const pageRows = findSmallest(rows, rowLimit, (row) => -row.sequence);
    const measureRoute = near && this.routing.createRouteMeter(near);
    return createPage(pageRows, query, ({ match }) => ({
      matchingDish: match.matchingDish,
      ...mapRestaurant(match.restaurant, match.openState, measureRoute),
    }));
  }

  /** The most common first, each in the spelling of the first restaurant that has it. */
  async listCuisines(): Promise<Page<string>> {
    const entries = await this.directory.getEntries();
    const cuisines = new Map<string, { name: string; count: number }>();
    for (const { restaurant, cuisineKeys } of entries) {
      cuisineKeys.forEach((key, index) => {
        const { name = restaurant.cuisines[index] ?? key, count = 0 } = cuisines.get(key) ?? {};
        cuisines.set(key, { name, count: count + 1 });
      });
    }
    const sortedCuisines = [...cuisines.values()].sort((left, right) => right.count - left.count);
    return {
      items: sortedCuisines.slice(0, LIMITS.pageSize).map(({ name }) => name),
      nextCursor: null,
    };
  }

  async getMenu(id: string, { near }: MenuQuery): Promise<Menu> {
    const restaurant = await this.providers.getProvider(this.database, id);
    if (restaurant.type !== 'restaurant') throw createNotFoundError('Provider');
    const rows = await selectMenuItems(this.database, { id });
    const openState = getOpenState(restaurant, this.clock.now());
    return {
      restaurant: mapRestaurant(restaurant, openState, near && this.routing.createRouteMeter(near)),
      items: rows.map(({ item }) => mapItem(item)),
    };
  }

  private async findMatches(
    entries: readonly DirectoryEntry[],
    pattern: SearchPattern,
  ): Promise<Match[]> {
    const dishes = await selectMatchingDishes(this.database, { tsQuery: formatTsQuery(pattern) });
    const dishNames = new Map(dishes.map((dish) => [dish.providerId, dish.name]));
    return entries.flatMap((entry) => {
      if (matchesPattern(entry.searchVector, pattern)) return entry;
      const matchingDish = dishNames.get(entry.restaurant.id);
      return matchingDish ? { matchingDish, ...entry } : [];
    });
  }
}
