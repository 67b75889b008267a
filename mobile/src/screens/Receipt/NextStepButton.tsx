import type { Order } from '@wantaem/domain';
import type { ParseKeys } from 'i18next';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { OrderAgainButton } from '../../components/catalog/OrderAgainButton';
import { useAppNavigation, type AppNavigation } from '../../navigation';

type NextStep = [labelKey: ParseKeys, onPress: () => void];

/** Null when the step is to fill the cart with the same items. */
function getNextStep(order: Order, navigation: AppNavigation): NextStep | null {
  const { status, pickup, dropoff, offerId } = order;
  const wasUnavailable =
    status === 'expired' || status === 'rejected' || order.cancelCause === 'provider_closed';
  switch (order.service) {
    case 'taxi':
      return [
        wasUnavailable ? 'common.retry' : 'receipt.next.bookAgain',
        () => navigation.replace('TaxiBooking', { pickup, dropoff }),
      ];
    case 'parcel':
      return status === 'completed'
        ? ['receipt.next.sendParcel', () => navigation.replace('ParcelForm')]
        : ['common.retry', () => navigation.replace('ParcelForm', { template: order })];
    case 'food':
      return wasUnavailable
        ? ['receipt.next.otherRestaurants', () => navigation.replace('Restaurants')]
        : null;
    case 'shop':
      return wasUnavailable
        ? ['receipt.next.otherProducts', () => navigation.replace('Shop')]
        : null;
    case 'service':
      return offerId && !wasUnavailable
        ? ['receipt.next.bookAgain', () => navigation.replace('ServiceDetail', { offerId })]
        : ['receipt.next.otherServices', () => navigation.replace('Services')];
  }
}

export function NextStepButton({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const nextStep = getNextStep(order, useAppNavigation());
  if (!nextStep) return <OrderAgainButton order={order} />;
  const [labelKey, onPress] = nextStep;
  return <Button icon={RotateCcw} label={t(labelKey)} onPress={onPress} />;
}
