import { createDrawerNavigator } from '@react-navigation/drawer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttemptRecovery } from '../components/checkout';
import { useProfileSync } from '../hooks/useProfileSync';
import { usePushNotifications } from '../hooks/usePushNotifications';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { radii, useTheme } from '../theme';
import { DrawerMenu } from './DrawerMenu';

const Drawer = createDrawerNavigator<{ HomeMap: undefined }>();

/** The first route of an active account, so it stays mounted until sign-out. */
export function HomeDrawer(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useProfileSync(usePushNotifications());
  useAttemptRecovery();
  return (
    <Drawer.Navigator
      drawerContent={({ navigation }) => <DrawerMenu onClose={() => navigation.closeDrawer()} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        overlayColor: colors.scrim,
        overlayAccessibilityLabel: t('common.close'),
        drawerStyle: {
          width: 288,
          backgroundColor: colors.surface,
          borderTopRightRadius: radii.sheet,
          borderBottomRightRadius: radii.sheet,
        },
      }}
    >
      <Drawer.Screen name="HomeMap" component={HomeScreen} />
    </Drawer.Navigator>
  );
}
