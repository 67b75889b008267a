import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProductCategoriesQuery, useProductsQuery } from '../../api/queries/catalog';
import { PaginatedList, Row, Screen, Skeleton, SkeletonGroup } from '../../components';
import { CartButton, CatalogFilters, NoResults, useCatalogFilter } from '../../components/catalog';
import { useCartProviders } from '../../stores/cartStore';
import { radii } from '../../theme';
import { ProductCard } from './ProductCard';

export function ShopScreen(): ReactElement {
  const { t } = useTranslation();
  const filter = useCatalogFilter();
  const query = useProductsQuery({ q: filter.q, category: filter.category });
  const { data: categories } = useProductCategoriesQuery();
  const hasCart = useCartProviders('shop').length > 0;
  return (
    <Screen
      title={t('common.services.shop')}
      toolbar={
        <CatalogFilters filter={filter} searchLabel={t('shop.search')} categories={categories} />
      }
      footer={hasCart && <CartButton service="shop" />}
      savedAt={query.dataUpdatedAt}
      isScrollable={false}
    >
      <PaginatedList
        key={filter.listKey}
        query={query}
        columnCount={2}
        renderItem={(product) => <ProductCard product={product} />}
        empty={<NoResults filter={filter} onRetry={query.refetch} />}
        skeleton={<GridSkeleton />}
      />
    </Screen>
  );
}

function GridSkeleton() {
  const cell = <Skeleton height={216} radius={radii.card} style={{ flex: 1 }} />;
  return (
    <SkeletonGroup>
      {[0, 1, 2].map((index) => (
        <Row key={index}>
          {cell}
          {cell}
        </Row>
      ))}
    </SkeletonGroup>
  );
}
