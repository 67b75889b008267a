import type { Order } from '@wantaem/domain';
import RouteIcon from 'lucide-react-native/icons/route';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrderRoom } from '../../api/realtime/hooks';
import { BackButton, IconButton, OfflineBanner } from '../../components';
import { MapLayout } from '../../components/map/MapLayout';
import { ProviderCard } from '../../components/order';
import { OrderActions } from './OrderActions';
import { OrderSummary } from './OrderSummary';
import { PositionIndicator } from './PositionIndicator';
import { StatusSteps } from './StatusSteps';
import { TrackingHeadline } from './TrackingHeadline';
import { TrackingMap, type CameraRequest } from './TrackingMap';

/** Only the map, the ETA and the position indicator subscribe to pings. */
export function LiveTracking({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const [cameraRequest, setCameraRequest] = useState<CameraRequest>({ kind: 'fit' });
  // The button would cover the end of a fitted route, so it appears only after a gesture.
  const [isPanned, setIsPanned] = useState(false);
  useOrderRoom(order.id);
  return (
    <MapLayout
      renderMap={(padding) => (
        <TrackingMap
          order={order}
          cameraRequest={cameraRequest}
          padding={padding}
          onPan={() => setIsPanned(true)}
        />
      )}
      header={
        <>
          <BackButton />
          <PositionIndicator order={order} />
        </>
      }
      overlay={<OfflineBanner />}
      floatingButton={
        isPanned && (
          <IconButton
            icon={RouteIcon}
            label={t('tracking.showRoute')}
            onPress={() => {
              setCameraRequest({ kind: 'fit' });
              setIsPanned(false);
            }}
          />
        )
      }
      footer={<OrderActions order={order} />}
    >
      <TrackingHeadline order={order} />
      <StatusSteps order={order} />
      <ProviderCard provider={order.courier ?? order.provider} />
      <OrderSummary order={order} />
    </MapLayout>
  );
}
