import type { Order, OrderStatus } from '@wantaem/domain';
import type { ReactElement } from 'react';
import type { Tone } from '../../theme';
import { Badge } from '../Badge';
import { useOrderText } from './useOrderText';

const STATUS_TONES: Partial<Record<OrderStatus, Tone>> = {
  awaiting_payment: 'warning',
  completed: 'success',
  cancelled: 'danger',
  rejected: 'danger',
  expired: 'neutral',
};

export function OrderStatusBadge({ order }: { order: Order }): ReactElement {
  const { getStatusLabel } = useOrderText();
  return <Badge label={getStatusLabel(order)} tone={STATUS_TONES[order.status] ?? 'accent'} />;
}
