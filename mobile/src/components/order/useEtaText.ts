import type { Order } from '@wantaem/domain';
import { useOrderPosition } from '../../api/realtime/hooks';
import { useFormat } from '../../i18n';

/** Re-renders the caller on every ping. */
export function useEtaText(order: Order): string | null {
  const { formatDuration } = useFormat();
  const { etaMinutes, lastPing } = useOrderPosition(order.id);
  // A shipment keeps its delivery date until a vehicle reports a position.
  if (etaMinutes === null || (order.service === 'shop' && !lastPing)) return null;
  return formatDuration(Math.max(1, etaMinutes));
}
