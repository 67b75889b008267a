import { POLICY, type Ping } from '@wantaem/domain';
import { useOrderPosition } from '../../api/realtime/hooks';
import { useNow } from '../../hooks/useNow';
import { useIsOffline, useIsSocketConnected } from '../../stores/connectionStore';

const AGE_CHECK_INTERVAL_MS = 2000;

export type PositionStatus = 'live' | 'delayed' | 'disconnected';

export function useTrackedPosition(orderId: string): { ping: Ping | null; status: PositionStatus } {
  const { lastPing: ping } = useOrderPosition(orderId);
  const now = useNow(AGE_CHECK_INTERVAL_MS);
  const isOffline = useIsOffline();
  const isSocketConnected = useIsSocketConnected();
  const ageSeconds = ping ? (now.getTime() - Date.parse(ping.at)) / 1000 : 0;
  if (ageSeconds > POLICY.positionDelaySeconds) return { ping, status: 'delayed' };
  return { ping, status: isOffline || !isSocketConnected ? 'disconnected' : 'live' };
}
