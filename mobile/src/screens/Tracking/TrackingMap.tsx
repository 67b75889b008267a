import type { Order } from '@wantaem/domain';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createStopMarkers } from '../../components/map/stopMarkers';
import { useTrackedPosition } from '../../components/order';
import { usePlatform, type MapPadding } from '../../platform';
import { useTrackedRoute } from './useTrackedRoute';

/** Each new object fits the map to the route again. */
export type CameraRequest = { kind: 'fit' };

interface TrackingMapProps {
  order: Order;
  cameraRequest: CameraRequest;
  padding: MapPadding;
  onPan: () => void;
}

export function TrackingMap({
  order,
  cameraRequest,
  padding,
  onPan,
}: TrackingMapProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = usePlatform();
  const { ping, status } = useTrackedPosition(order);
  const { nextStop, cameraPoints, remainingPath } = useTrackedRoute(order, ping);
  const camera = useMemo(
    () => ({ ...cameraRequest, points: cameraPoints }),
    [cameraRequest, cameraPoints],
  );

  const markers = createStopMarkers(order.pickup, nextStop === 'dropoff' ? order.dropoff : null);
  if (ping) {
    markers.push({
      id: 'vehicle',
      kind: order.service === 'taxi' ? 'taxi' : 'courier',
      position: ping,
      heading: ping.heading,
      isStale: status !== 'live',
    });
  }

  return (
    <MapView
      camera={camera}
      markers={markers}
      route={remainingPath}
      padding={padding}
      onCenterChange={onPan}
      accessibilityLabel={t('tracking.map')}
    />
  );
}
