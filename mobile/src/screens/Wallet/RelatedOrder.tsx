import type { ReactElement } from 'react';
import { useOrderQuery } from '../../api/queries/orders';
import { ErrorBanner, ListSkeleton } from '../../components';
import { OrderRow } from '../../components/order';

/** The order behind a wallet transaction or a bank transfer, with its current status. */
export function RelatedOrder({
  orderId,
  onPress,
}: {
  orderId: string;
  onPress?: () => void;
}): ReactElement {
  const query = useOrderQuery(orderId);
  if (query.data) return <OrderRow order={query.data} onPress={onPress} />;
  if (query.isFetching) return <ListSkeleton rowCount={1} />;
  return <ErrorBanner error={query.error} onRetry={() => void query.refetch()} />;
}
