import type { Order } from '@wantaem/domain';
import type { ReactElement } from 'react';
import type { TextVariant } from '../../theme';
import { Text } from '../Text';
import { useEtaText } from './useEtaText';
import { useTrackedPosition } from './useTrackedPosition';

interface OrderEtaProps {
  order: Order;
  variant: TextVariant;
}

/** Subscribes to the order's pings itself, so that they do not re-render its parent. */
export function OrderEta({ order, variant }: OrderEtaProps): ReactElement | null {
  const etaText = useEtaText(order);
  const { status } = useTrackedPosition(order);
  if (etaText === null) return null;
  return (
    <Text variant={variant} color={status === 'live' ? 'accent' : 'textSecondary'}>
      {etaText}
    </Text>
  );
}
