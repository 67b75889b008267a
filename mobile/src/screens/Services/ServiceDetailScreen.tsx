import { calculateServicePrice } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOfferQuery } from '../../api/queries/services';
import { Button, Screen } from '../../components';
import { useCategoryName } from '../../components/catalog';
import { useFormat } from '../../i18n';
import type { ScreenProps } from '../../navigation';
import { useIsOffline } from '../../stores/connectionStore';
import { OfferDetails } from './OfferDetails';
import { OfferFallbackScreen } from './OfferFallbackScreen';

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
  if (!offer) return <OfferFallbackScreen query={query} />;

  return (
    <Screen
      title={getCategoryName(offer.category)}
      savedAt={query.dataUpdatedAt}
      onRefresh={query.refetch}
      footer={
        <Button
          label={t('services.chooseTime')}
          trailingText={formatVatu(calculateServicePrice(offer, offer.estimatedHours).subtotal)}
          isDisabled={isOffline}
          onPress={() => navigation.navigate('SlotPicker', { offerId: offer.id })}
        />
      }
    >
      <OfferDetails offer={offer} />
    </Screen>
  );
}
