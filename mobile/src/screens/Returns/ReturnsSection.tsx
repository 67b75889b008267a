import {
  calculateRefundableAmount,
  countReturnableUnits,
  getReturnDeadline,
  isReturnWindowOpen,
  MINUTE_MS,
  type Order,
  type OrderReturn,
} from '@wantaem/domain';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReturnsQuery } from '../../api/queries/returns';
import { Card, ErrorBanner, ListRow, ListSkeleton } from '../../components';
import { useNow } from '../../hooks/useNow';
import { useFormat } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { ReturnCard } from './ReturnCard';

/** A delivered shop order's returns, and the way to start one. */
export function ReturnsSection({ order }: { order: Order }): ReactElement | null {
  if (order.service !== 'shop' || !order.completedAt) return null;
  return <OrderReturns order={order} deadline={getReturnDeadline(order.completedAt)} />;
}

function OrderReturns({ order, deadline }: { order: Order; deadline: Date }) {
  const { data: returns, error, isFetching, refetch } = useReturnsQuery(order.id);
  if (!returns) {
    return isFetching ? (
      <ListSkeleton rowCount={1} />
    ) : (
      <ErrorBanner error={error} onRetry={() => void refetch()} />
    );
  }
  return (
    <>
      {returns.map((orderReturn) => (
        <ReturnCard key={orderReturn.id} order={order} orderReturn={orderReturn} />
      ))}
      {hasReturnableValue(order, returns) && <StartReturnRow order={order} deadline={deadline} />}
    </>
  );
}

function hasReturnableValue(order: Order, returns: OrderReturn[]): boolean {
  return (
    calculateRefundableAmount(order) > 0 &&
    order.items.some(({ id }) => countReturnableUnits(order, returns, id) > 0)
  );
}

function StartReturnRow({ order, deadline }: { order: Order; deadline: Date }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const date = useFormat().formatDateTime(deadline);
  const isWindowOpen = isReturnWindowOpen(order, useNow(MINUTE_MS));
  return (
    <Card padding="rows">
      {isWindowOpen ? (
        <ListRow
          icon={Undo2}
          iconColor="accent"
          title={t('returns.start')}
          subtitle={t('returns.deadline', { date })}
          onPress={() => navigation.navigate('ReturnRequest', { orderId: order.id })}
        />
      ) : (
        <ListRow
          icon={Undo2}
          titleColor="textSecondary"
          title={t('returns.windowClosed')}
          subtitle={date}
        />
      )}
    </Card>
  );
}
