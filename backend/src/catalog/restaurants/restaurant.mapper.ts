import type { OpenState, Restaurant } from '@wantaem/domain';
import type { RouteMeter } from '../../geo/routing/router.ts';
import { mapProviderSummary } from '../../providers/provider.mapper.ts';
import type { ProviderRow } from '../../providers/providers.tables.ts';
import { estimateDelivery } from './delivery.ts';

export function mapRestaurant(
  row: ProviderRow,
  { isOpen, nextOpenAt }: OpenState,
  measureRoute?: RouteMeter,
): Restaurant {
  const { description, cuisines, lat, lng } = row;
  return {
    description,
    cuisines,
    lat,
    lng,
    isOpen,
    nextOpenAt: nextOpenAt?.toISOString() ?? null,
    delivery: measureRoute ? estimateDelivery(row, measureRoute) : null,
    ...mapProviderSummary(row),
  };
}
