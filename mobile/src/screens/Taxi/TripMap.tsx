import type { Coordinates } from '@wantaem/domain';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DecodedRoute } from '../../api/queries/geo';
import { joinDetails } from '../../components';
import { createCenterCamera, ZOOM_LEVELS } from '../../components/map/camera';
import { createStopMarkers } from '../../components/map/stopMarkers';
import { useFormat } from '../../i18n';
import { usePlatform, type MapCamera, type MapPadding } from '../../platform';

interface TripMapProps {
  pickup: Coordinates | null;
  dropoff: Coordinates | null;
  route: DecodedRoute | undefined;
  padding: MapPadding;
}

export function TripMap({ pickup, dropoff, route, padding }: TripMapProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormat();
  const { MapView } = usePlatform();
  const camera = useMemo<MapCamera>(
    () =>
      pickup && dropoff
        ? { kind: 'fit', points: [pickup, dropoff, ...(route?.path ?? [])] }
        : createCenterCamera(pickup ?? dropoff, ZOOM_LEVELS.neighborhood),
    [pickup, dropoff, route],
  );

  const markers = createStopMarkers(pickup, dropoff);
  const midpoint = route?.path[Math.floor(route.path.length / 2)];
  if (midpoint) {
    const text = joinDetails(formatDistance(route.distanceKm), formatDuration(route.minutes));
    markers.unshift({ id: 'summary', kind: 'label', position: midpoint, text });
  }

  return (
    <MapView
      camera={camera}
      markers={markers}
      route={route?.path}
      padding={padding}
      accessibilityLabel={t('taxi.map')}
    />
  );
}
