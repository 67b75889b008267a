import { useQuery, useQueryClient } from '@tanstack/react-query';
import { calculateDistanceKm, isInVanuatu, MINUTE_MS, type Coordinates } from '@wantaem/domain';
import { queryKeys } from '../../api/queryKeys';
import { usePlatform, type LocationResult } from '../../platform';

/** Fixes of a stationary phone differ by this much, and each new position reprices a booking. */
const GPS_TOLERANCE_KM = 0.03;
const POSITION_STALE_TIME_MS = MINUTE_MS / 2;
/** After a failure each request can open a system dialog, so screens do not repeat it at once. */
const FAILURE_STALE_TIME_MS = 15 * MINUTE_MS;

interface DeviceLocation {
  status: LocationResult['status'] | 'locating' | 'abroad';
  /** Null unless the device is in Vanuatu. */
  position: Coordinates | null;
}

interface DeviceLocationActions {
  refresh: () => Promise<DeviceLocation>;
  openSettings: () => void;
}

function parseLocation(result: LocationResult | undefined): DeviceLocation {
  if (result?.status !== 'located') return { status: result?.status ?? 'locating', position: null };
  return isInVanuatu(result.position) ? result : { status: 'abroad', position: null };
}

function isSamePosition(first: LocationResult, second: LocationResult): boolean {
  if (first.status !== 'located' || second.status !== 'located') return false;
  return calculateDistanceKm(first.position, second.position) < GPS_TOLERANCE_KM;
}

export function useDeviceLocation(): DeviceLocation & DeviceLocationActions {
  const platform = usePlatform();
  const queryClient = useQueryClient();
  const queryKey = queryKeys.deviceLocation;
  const { data, refetch } = useQuery({
    queryKey,
    queryFn: async () => {
      const result = await platform.location.getCurrentPosition();
      const previous = queryClient.getQueryData<LocationResult>(queryKey);
      return previous && isSamePosition(previous, result) ? previous : result;
    },
    staleTime: ({ state }) =>
      state.data?.status === 'located' ? POSITION_STALE_TIME_MS : FAILURE_STALE_TIME_MS,
    networkMode: 'always',
  });
  return {
    ...parseLocation(data),
    refresh: async () => parseLocation((await refetch()).data),
    openSettings: () => {
      // A stale query is refetched on return to the foreground, when permission may have changed.
      void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
      void platform.openSettings();
    },
  };
}
