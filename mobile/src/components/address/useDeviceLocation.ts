import { useQuery, useQueryClient } from '@tanstack/react-query';
import { isInVanuatu, type Coordinates } from '@wantaem/domain';
import { queryKeys } from '../../api/queryKeys';
import { usePlatform, type LocationResult } from '../../platform';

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

export function useDeviceLocation(): DeviceLocation & DeviceLocationActions {
  const platform = usePlatform();
  const queryClient = useQueryClient();
  const queryKey = queryKeys.deviceLocation;
  const { data, refetch } = useQuery({
    queryKey,
    queryFn: () => platform.location.getCurrentPosition(),
    networkMode: 'always',
  });
  return {
    ...parseLocation(data),
    refresh: async () => parseLocation((await refetch()).data),
    openSettings: () => {
      // A stale query is refetched on return to the foreground, when permission may have changed.
      void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
      void platform.location.openSettings();
    },
  };
}
