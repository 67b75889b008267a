import type { Order } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { useOrderPosition } from '../../api/realtime/hooks';
import { useFormat } from '../../i18n';
import { useIsOffline } from '../../stores/connectionStore';
import type { TextVariant } from '../../theme';
import { Text } from '../Text';

interface OrderEtaProps {
  order: Order;
  variant: TextVariant;
}

/** Subscribes to the order's pings itself, so that they do not re-render its parent. */
export function OrderEta({ order, variant }: OrderEtaProps): ReactElement | null {
  const { formatDuration } = useFormat();
  const { etaMinutes, lastPing } = useOrderPosition(order.id);
  const isOffline = useIsOffline();
  // A shipment keeps its delivery date until a vehicle reports a position.
  if (etaMinutes === null || (order.service === 'shop' && !lastPing)) return null;
  return (
    <Text variant={variant} color={isOffline ? 'textSecondary' : 'accent'}>
      {formatDuration(Math.max(1, etaMinutes))}
    </Text>
  );
}
