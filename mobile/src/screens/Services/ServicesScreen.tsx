import type { ServiceOffer } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOffersQuery, useServiceCategoriesQuery } from '../../api/queries/services';
import { joinLabels, PaginatedList, Screen, TouchableCard, useRatingText } from '../../components';
import { CatalogFilters, NoResults, useCatalogFilter } from '../../components/catalog';
import { useAppNavigation } from '../../navigation';
import { spacing } from '../../theme';
import { OfferSummary } from './OfferSummary';
import { useOfferText } from './useOfferText';

function OfferCard({ offer }: { offer: ServiceOffer }) {
  const navigation = useAppNavigation();
  const { price } = useOfferText(offer);
  const { name, rating } = offer.professional;
  const ratingText = `★ ${useRatingText(rating)}`;
  return (
    <TouchableCard
      label={joinLabels(offer.name, name, ratingText, price)}
      onPress={() => navigation.navigate('ServiceDetail', { offerId: offer.id })}
      style={{ padding: spacing.md }}
    >
      <OfferSummary offer={offer} isLarge />
    </TouchableCard>
  );
}

export function ServicesScreen(): ReactElement {
  const { t } = useTranslation();
  const filter = useCatalogFilter();
  const query = useOffersQuery({ q: filter.q, category: filter.category });
  const { data: categories } = useServiceCategoriesQuery();
  return (
    <Screen
      title={t('services.title')}
      toolbar={
        <CatalogFilters
          filter={filter}
          searchLabel={t('services.search')}
          categories={categories}
        />
      }
      savedAt={query.dataUpdatedAt}
      isScrollable={false}
    >
      <PaginatedList
        key={filter.listKey}
        query={query}
        renderItem={(offer) => <OfferCard offer={offer} />}
        empty={<NoResults filter={filter} onRetry={query.refetch} />}
      />
    </Screen>
  );
}
