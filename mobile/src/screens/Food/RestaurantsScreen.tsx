import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCuisinesQuery, useRestaurantsQuery } from '../../api/queries/catalog';
import { PaginatedList, Screen, Skeleton, SkeletonGroup } from '../../components';
import { DeliveryAddressChip, useDeliveryAddress } from '../../components/address';
import { CartButton, CatalogFilters, NoResults, useCatalogFilter } from '../../components/catalog';
import { useCartProviders } from '../../stores/cartStore';
import { radii } from '../../theme';
import { RestaurantCard } from './RestaurantCard';

export function RestaurantsScreen(): ReactElement {
  const { t } = useTranslation();
  const filter = useCatalogFilter();
  const query = useRestaurantsQuery(
    { q: filter.q, cuisine: filter.category },
    useDeliveryAddress(),
  );
  const { data: cuisines } = useCuisinesQuery();
  const hasCart = useCartProviders('food').length > 0;
  return (
    <Screen
      title={t('common.services.food')}
      headerRight={<DeliveryAddressChip />}
      toolbar={
        <CatalogFilters filter={filter} searchLabel={t('food.search')} categories={cuisines} />
      }
      footer={hasCart && <CartButton service="food" />}
      savedAt={query.dataUpdatedAt}
      isScrollable={false}
    >
      <PaginatedList
        key={filter.listKey}
        query={query}
        renderItem={(restaurant) => <RestaurantCard restaurant={restaurant} />}
        empty={<NoResults filter={filter} onRetry={query.refetch} />}
        skeleton={
          <SkeletonGroup>
            {[0, 1, 2].map((index) => (
              <Skeleton key={index} height={238} radius={radii.card} />
            ))}
          </SkeletonGroup>
        }
      />
    </Screen>
  );
}
