import type { UseQueryResult } from '@tanstack/react-query';
import type { ServiceOffer } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryState, Screen } from '../../components';
import { useAppNavigation } from '../../navigation';

/** For an offer that is loading, failed to load or was withdrawn. */
export function OfferFallbackScreen({
  query,
}: {
  query: UseQueryResult<ServiceOffer | null>;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen title={t('services.title')}>
      <QueryState query={query}>
        {() => (
          <EmptyState
            illustration="tools"
            title={t('services.withdrawn')}
            action={{ label: t('services.browse'), onPress: () => navigation.popTo('Services') }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
