import { hasFulfilmentStarted, type Order } from '@wantaem/domain';
import RouteIcon from 'lucide-react-native/icons/route';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useOrderRoom } from '../../api/realtime/hooks';
import { BackButton, Column, IconButton, OfflineBanner, Row, Text } from '../../components';
import { getAddressName } from '../../components/address';
import { MapLayout } from '../../components/map/MapLayout';
import { OrderEta, ProviderCard, useOrderText } from '../../components/order';
import { useTheme } from '../../theme';
import { OrderActions } from './OrderActions';
import { OrderSummary } from './OrderSummary';
import { PositionIndicator } from './PositionIndicator';
import { StatusSteps } from './StatusSteps';
import { TrackingMap, type CameraRequest } from './TrackingMap';

function useSubtitle(order: Order): string {
  const { t } = useTranslation();
  if (order.service === 'food') return order.title;
  if (order.pickup && !hasFulfilmentStarted(order)) {
    return t('tracking.meetAt', { name: getAddressName(order.pickup) });
  }
  const name = getAddressName(order.dropoff);
  return order.parcel
    ? t('tracking.forReceiver', { name, receiver: order.parcel.receiverName })
    : t('tracking.headingTo', { name });
}

/** Only the map, the ETA and the position indicator subscribe to pings. */
export function LiveTracking({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { getHeadline } = useOrderText();
  const subtitle = useSubtitle(order);
  const [cameraRequest, setCameraRequest] = useState<CameraRequest>({ kind: 'fit' });
  useOrderRoom(order.id);
  return (
    <MapLayout
      renderMap={(padding) => (
        <TrackingMap order={order} cameraRequest={cameraRequest} padding={padding} />
      )}
      header={
        <>
          <BackButton />
          <PositionIndicator orderId={order.id} />
        </>
      }
      overlay={<OfflineBanner />}
      floatingButton={
        <IconButton
          icon={RouteIcon}
          label={t('tracking.showRoute')}
          onPress={() => setCameraRequest({ kind: 'fit' })}
        />
      }
      footer={<OrderActions order={order} />}
    >
      <Row>
        <Column gap="none" flex={1}>
          <Text role="heading" aria-live="polite" variant="title">
            {getHeadline(order)}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {subtitle}
          </Text>
        </Column>
        {order.status === 'placed' && <ActivityIndicator aria-hidden color={colors.accent} />}
        <OrderEta order={order} variant="headline" />
      </Row>
      <StatusSteps order={order} />
      <ProviderCard provider={order.courier ?? order.provider} />
      <OrderSummary order={order} />
    </MapLayout>
  );
}
