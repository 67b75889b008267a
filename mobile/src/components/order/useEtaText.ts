import { calculateDistanceKm, type Order, type Ping } from '@wantaem/domain';
import { useTranslation } from 'react-i18next';
import { useOrderPosition } from '../../api/realtime/hooks';
import { useFormat } from '../../i18n';

const ARRIVAL_RADIUS_KM = 0.06;

function isDriverAtPickup({ status, pickup }: Order, ping: Ping | null): boolean {
  if (status !== 'driver_arriving' || !pickup || !ping) return false;
  return calculateDistanceKm(ping, pickup) <= ARRIVAL_RADIUS_KM;
}

/** Re-renders the caller on every ping. */
export function useEtaText(order: Order): string | null {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const { etaMinutes, lastPing } = useOrderPosition(order.id);
  if (isDriverAtPickup(order, lastPing)) return t('orders.driverAtPickup');
  // A shipment keeps its delivery date until a vehicle reports a position.
  if (etaMinutes === null || (order.service === 'shop' && !lastPing)) return null;
  return formatDuration(Math.max(1, etaMinutes));
}
