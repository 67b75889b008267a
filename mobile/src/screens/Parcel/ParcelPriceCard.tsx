import { TARIFFS, type OrderPrice } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ErrorBanner, Skeleton, SkeletonGroup, Text } from '../../components';
import { PriceBreakdown } from '../../components/checkout';
import { useFormat } from '../../i18n';
import { radii } from '../../theme';
import type { ParcelTrip } from './useParcelTrip';

const RATES = {
  local: { base: TARIFFS.localParcel.base, rate: TARIFFS.localParcel.perKm },
  regional: { base: TARIFFS.regionalParcel.base, rate: TARIFFS.regionalParcel.perKg },
};

interface ParcelPriceCardProps {
  trip: ParcelTrip;
  price: OrderPrice | null;
}

/** The breakdown or, until it can be computed, the tariff. */
export function ParcelPriceCard({
  trip: { scope, routeQuery },
  price,
}: ParcelPriceCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatVatu } = useFormat();
  if (price) return <PriceBreakdown price={price} />;
  if (routeQuery.isFetching) {
    return (
      <SkeletonGroup>
        <Skeleton height={132} radius={radii.card} />
      </SkeletonGroup>
    );
  }
  if (scope === 'local' && routeQuery.error) {
    return <ErrorBanner error={routeQuery.error} onRetry={() => void routeQuery.refetch()} />;
  }
  const { base, rate } = RATES[scope];
  return (
    <Card>
      <Text variant="label">
        {t(`parcel.${scope}.tariff`, { base: formatVatu(base), rate: formatVatu(rate) })}
      </Text>
      <Text variant="caption">{t(`parcel.${scope}.priceHint`)}</Text>
    </Card>
  );
}
