import { calculateServicePrice } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOfferQuery } from '../../api/queries/services';
import { Button, EmptyState, QueryState, Screen } from '../../components';
import { useCategoryName } from '../../components/catalog';
import { useFormat } from '../../i18n';
import type { ScreenProps } from '../../navigation';
import { useIsOffline } from '../../stores/connectionStore';
import { OfferDetails } from './OfferDetails';

export function ServiceDetailScreen({
  route,
  navigation,
}: ScreenProps<'ServiceDetail'>): ReactElement {
  const { t } = useTranslation();
  const { formatVatu } = useFormat();
  const getCategoryName = useCategoryName();
  const isOffline = useIsOffline();
  const query = useOfferQuery(route.params.offerId);
  const offer = query.data;

  return (
    <Screen
      title={offer ? getCategoryName(offer.category) : t('services.title')}
      savedAt={query.dataUpdatedAt}
      onRefresh={query.refetch}
      footer={
        offer && (
          <Button
            label={t('services.chooseTime')}
            trailingText={formatVatu(calculateServicePrice(offer, offer.estimatedHours).subtotal)}
            isDisabled={isOffline}
            onPress={() => navigation.navigate('SlotPicker', { offer })}
          />
        )
      }
    >
      <QueryState query={query}>
        {() =>
          offer ? (
            <OfferDetails offer={offer} />
          ) : (
            <EmptyState
              illustration="tools"
              title={t('services.withdrawn')}
              action={{ label: t('services.browse'), onPress: () => navigation.popTo('Services') }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
