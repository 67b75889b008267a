import { hasFulfilmentStarted, isTerminalStatus, type Order } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrderQuery } from '../../api/queries/orders';
import { QueryState, Screen } from '../../components';
import type { ScreenProps } from '../../navigation';
import { Receipt } from '../Receipt/Receipt';
import { LiveTracking } from './LiveTracking';
import { StageTracking } from './StageTracking';

function hasLiveMap(order: Order): boolean {
  if (order.status === 'awaiting_payment') return false;
  // A regional parcel leaves the road once its courier has collected it.
  if (order.parcel?.scope === 'regional') return !hasFulfilmentStarted(order);
  return order.service !== 'shop' && order.service !== 'service';
}

export function OrderTrackingScreen({ route }: ScreenProps<'OrderTracking'>): ReactElement {
  const { t } = useTranslation();
  const query = useOrderQuery(route.params.orderId);
  const order = query.data;
  if (!order) {
    return (
      <Screen title={t('tracking.title')}>
        <QueryState query={query}>{() => null}</QueryState>
      </Screen>
    );
  }
  if (isTerminalStatus(order.status)) return <Receipt order={order} onRefresh={query.refetch} />;
  if (hasLiveMap(order)) return <LiveTracking key={order.id} order={order} />;
  return (
    <StageTracking
      key={order.id}
      order={order}
      savedAt={query.dataUpdatedAt}
      onRefresh={query.refetch}
    />
  );
}
