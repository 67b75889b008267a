import type { ReactElement } from 'react';
import { useOrderPosition } from '../../api/realtime/hooks';
import { useFormat } from '../../i18n';
import { useIsOffline } from '../../stores/connectionStore';
import type { TextVariant } from '../../theme';
import { Text } from '../Text';

interface OrderEtaProps {
  orderId: string;
  variant: TextVariant;
}

/** Subscribes to the order's pings itself, so that they do not re-render its parent. */
export function OrderEta({ orderId, variant }: OrderEtaProps): ReactElement | null {
  const { formatDuration } = useFormat();
  const { etaMinutes } = useOrderPosition(orderId);
  const isOffline = useIsOffline();
  if (etaMinutes === null) return null;
  return (
    <Text variant={variant} color={isOffline ? 'textSecondary' : 'accent'}>
      {formatDuration(Math.max(1, etaMinutes))}
    </Text>
  );
}
