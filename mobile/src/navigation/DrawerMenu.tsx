import { useDrawerStatus } from '@react-navigation/drawer';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MapPin from 'lucide-react-native/icons/map-pin';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Settings from 'lucide-react-native/icons/settings';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Divider, IconCircle, ListRow, Logo, Row, Text } from '../components';
import { ProfileRow } from '../components/account/ProfileRow';
import { SurfaceContext } from '../components/surface';
import { useBottomPadding } from '../hooks/useBottomPadding';
import { spacing } from '../theme';
import { useAppNavigation } from './useAppNavigation';

const MENU_ITEMS = [
  { route: 'Orders', icon: ReceiptText, labelKey: 'common.menu.orders' },
  { route: 'Wallet', icon: Wallet, labelKey: 'common.menu.wallet' },
  { route: 'Addresses', icon: MapPin, labelKey: 'common.menu.addresses' },
  { route: 'Promotions', icon: TicketPercent, labelKey: 'common.menu.promotions' },
  { route: 'Help', icon: LifeBuoy, labelKey: 'common.menu.help' },
  { route: 'Settings', icon: Settings, labelKey: 'common.menu.settings' },
] as const;

export function DrawerMenu({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isClosed = useDrawerStatus() === 'closed';
  const paddingTop = useSafeAreaInsets().top + spacing.lg;
  const paddingBottom = useBottomPadding();

  function openScreen(route: (typeof MENU_ITEMS)[number]['route'] | 'EditProfile') {
    onClose();
    navigation.navigate(route);
  }

  return (
    <SurfaceContext value="surface">
      <ScrollView
        aria-hidden={isClosed}
        contentContainerStyle={[styles.content, { paddingTop, paddingBottom }]}
      >
        <ProfileRow isDisabled={isClosed} onPress={() => openScreen('EditProfile')} />
        <Divider />
        <Column gap="none" style={styles.items}>
          {MENU_ITEMS.map(({ route, icon, labelKey }) => (
            <ListRow
              key={route}
              title={t(labelKey)}
              leading={<IconCircle icon={icon} />}
              trailing={null}
              isDisabled={isClosed}
              onPress={() => openScreen(route)}
            />
          ))}
        </Column>
        <Row gap="sm">
          <Logo size={36} />
          <Text variant="label" weight="semibold">
            {t('common.appName')}
          </Text>
        </Row>
      </ScrollView>
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  items: { flexGrow: 1 },
});
