import { Injectable } from '@nestjs/common';
import { getOpenState, MINUTE_MS, normalizeSearchText, type OpenState } from '@wantaem/domain';
import { getTableColumns, sql } from 'drizzle-orm';
import { batchCalls } from '../../common/batch-calls.ts';
import { Clock } from '../../common/clock.ts';
import { Database } from '../../database/database.ts';
import { selectAsJson } from '../../database/json-columns.ts';
import { definePreparedQuery } from '../../database/prepared-query.ts';
import { providers, type ProviderRow } from '../../providers/providers.tables.ts';
import { createSearchVector } from '../search-terms.ts';

export interface DirectoryEntry {
  restaurant: ProviderRow;
  openState: OpenState;
  cuisineKeys: string[];
  searchVector: string;
}

const isRestaurant = sql`${providers.type} = 'restaurant'`;

/** Every write gives its row a new `xmin`, whichever instance performs it. */
const selectChecksum = definePreparedQuery('select_restaurants_checksum', (orm) =>
  orm
    .select({ checksum: sql<string | null>`md5(string_agg(xmin::text, ','))` })
    .from(providers)
    .where(isRestaurant),
);

function createEntry(restaurant: ProviderRow, now: Date): DirectoryEntry {
  const { name, cuisines, description } = restaurant;
  return {
    restaurant,
    openState: getOpenState(restaurant, now),
    cuisineKeys: cuisines.map(normalizeSearchText),
    searchVector: createSearchVector([name, ...cuisines].join(' '), description),
  };
}

/** Keeps all restaurants in memory, since no index can sort them by opening hours and distance. */
@Injectable()
export class RestaurantDirectory {
  /** Never stale. Concurrent requests share one check for changes. */
  readonly getEntries = batchCalls(() => this.refreshEntries());
  private cache: { key: string; entries: DirectoryEntry[] } | null = null;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Reloads after any write, and each minute, which is the opening hours' unit. */
  private async refreshEntries(): Promise<readonly DirectoryEntry[]> {
    const now = this.clock.now();
    const [row] = await selectChecksum(this.database, {});
    const key = `${row?.checksum}:${Math.floor(now.getTime() / MINUTE_MS)}`;
    if (this.cache?.key !== key) {
      const rows = await this.database.orm
        .select({ restaurant: selectAsJson(getTableColumns(providers)) })
        .from(providers)
        .where(isRestaurant)
        .orderBy(providers.sequence);
      this.cache = { key, entries: rows.map(({ restaurant }) => createEntry(restaurant, now)) };
    }
    return this.cache.entries;
  }
}
