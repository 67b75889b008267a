import { DrawerActions, useIsFocused } from '@react-navigation/native';
import Menu from 'lucide-react-native/icons/menu';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrdersQuery } from '../../api/queries/orders';
import { ErrorBanner, IconButton, OfflineBanner, Row } from '../../components';
import {
  LocationBanner,
  TripCard,
  useCurrentAddress,
  useDeviceLocation,
  type SelectedAddress,
} from '../../components/address';
import { AttemptBanner } from '../../components/checkout';
import { createCenterCamera, ZOOM_LEVELS } from '../../components/map/camera';
import { LocateButton } from '../../components/map/LocateButton';
import { MapLayout } from '../../components/map/MapLayout';
import { createStopMarkers } from '../../components/map/stopMarkers';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { useAppNavigation } from '../../navigation';
import { usePlatform } from '../../platform';
import { onOrderPlaced } from '../../stores/orderPlacedEvents';
import { PendingTransferCards } from '../BankTransfer/PendingTransferCards';
import { PromoBanner } from '../Promotions/PromoBanner';
import { ActiveOrderStrip } from './ActiveOrderStrip';
import { ServiceButtons } from './ServiceButtons';
import { WalletPill } from './WalletPill';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { MapView } = usePlatform();
  const navigation = useAppNavigation();

  const isFocused = useIsFocused();
  // Home stays mounted below every screen, so its lists stop refetching while it is covered.
  const queryOptions = { isEnabled: isFocused };
  const activeOrdersQuery = useOrdersQuery({ state: 'active' }, queryOptions);
  // Keeps the history and the recent addresses available offline.
  useOrdersQuery({ state: 'past' }, queryOptions);

  // A null pickup follows the device. Each new selection object recentres the map.
  const [selection, setSelection] = useState<{ pickup: SelectedAddress | null }>({ pickup: null });
  useEffect(() => onOrderPlaced(() => setSelection({ pickup: null })), []);
  const { position } = useDeviceLocation();
  const currentAddress = useCurrentAddress();
  const mapProps = useMemo(() => {
    const pickup = selection.pickup ?? position;
    return {
      camera: createCenterCamera(pickup, ZOOM_LEVELS.neighborhood),
      markers: createStopMarkers(pickup, null),
    };
  }, [selection, position]);

  return (
    <MapLayout
      renderMap={(padding) => (
        <MapView {...mapProps} padding={padding} accessibilityLabel={t('home.map')} />
      )}
      header={
        <>
          <IconButton
            icon={Menu}
            label={t('common.menu.open')}
            onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
          />
          <Row>
            <WalletPill />
            <NotificationBell />
          </Row>
        </>
      }
      overlay={
        <>
          <TripCard
            pickup={selection.pickup ?? currentAddress}
            dropoff={null}
            onPickupChange={(pickup) => setSelection({ pickup })}
            onDropoffChange={(dropoff) =>
              navigation.navigate('TaxiBooking', { ...selection, dropoff })
            }
          />
          <OfflineBanner />
          {!selection.pickup && <LocationBanner />}
        </>
      }
      floatingButton={<LocateButton onLocate={() => setSelection({ pickup: null })} />}
    >
      <AttemptBanner isShownWhileSending={isFocused} />
      <ServiceButtons onTaxiPress={() => navigation.navigate('TaxiBooking', selection)} />
      {activeOrdersQuery.data ? (
        <ActiveOrderStrip orders={activeOrdersQuery.data} />
      ) : (
        <ErrorBanner
          error={activeOrdersQuery.error}
          onRetry={() => void activeOrdersQuery.refetch()}
        />
      )}
      <PendingTransferCards />
      <PromoBanner />
    </MapLayout>
  );
}
