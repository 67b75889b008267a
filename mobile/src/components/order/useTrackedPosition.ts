import { POLICY, type Order, type Ping } from '@wantaem/domain';
import { useOrderPosition } from '../../api/realtime/hooks';
import { useNow } from '../../hooks/useNow';
import { useIsOffline, useIsSocketConnected } from '../../stores/connectionStore';

const AGE_CHECK_INTERVAL_MS = 2000;

export type PositionStatus = 'live' | 'delayed' | 'disconnected';

export function useTrackedPosition(order: Order): { ping: Ping | null; status: PositionStatus } {
  const { lastPing: ping } = useOrderPosition(order.id);
  const now = useNow(AGE_CHECK_INTERVAL_MS);
  const isOffline = useIsOffline();
  const isSocketConnected = useIsSocketConnected();
  // A driver reports positions from acceptance, so a missing first ping is a delay too.
  const updatedAt = ping?.at ?? (order.provider?.type === 'driver' ? order.acceptedAt : null);
  const ageSeconds = updatedAt ? (now.getTime() - Date.parse(updatedAt)) / 1000 : 0;
  if (ageSeconds > POLICY.positionDelaySeconds) return { ping, status: 'delayed' };
  return { ping, status: isOffline || !isSocketConnected ? 'disconnected' : 'live' };
}
