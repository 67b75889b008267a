import { rideClassSchema } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/apiError';
import { Banner, Column, ErrorBanner } from '../../components';
import { CompactPaymentSection } from '../../components/checkout';
import { RideClassCard } from './RideClassCard';
import type { RideBooking } from './useRideBooking';

export function RideOptions({ booking }: { booking: RideBooking }): ReactElement {
  const { t } = useTranslation();
  const { routeQuery, quoteQueries, checkout } = booking;
  const isRetryable = !hasErrorCode(routeQuery.error, 'NO_ROUTE');
  return (
    <Column gap="sm">
      {booking.hasIdenticalStops && <Banner tone="warning" message={t('taxi.identicalStops')} />}
      <ErrorBanner
        error={routeQuery.error}
        onRetry={isRetryable ? () => void routeQuery.refetch() : undefined}
      />
      <Column gap="sm" role="radiogroup" aria-label={t('taxi.rideClass')}>
        {rideClassSchema.options.map((rideClass) => (
          <RideClassCard
            key={rideClass}
            rideClass={rideClass}
            quote={routeQuery.data && quoteQueries[rideClass].data}
            isLoading={routeQuery.isFetching || quoteQueries[rideClass].isFetching}
            isSelected={rideClass === booking.rideClass}
            isDisabled={checkout.isPlacing}
            onPress={() => booking.setRideClass(rideClass)}
          />
        ))}
      </Column>
      <CompactPaymentSection checkout={checkout} />
    </Column>
  );
}
