import { DrawerActions } from '@react-navigation/native';
import Menu from 'lucide-react-native/icons/menu';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Screen } from '../../components';
import { useAppNavigation } from '../../navigation';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen title={t('common.appName')} hasBackButton={false}>
      <IconButton
        icon={Menu}
        label={t('common.menu.open')}
        onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
      />
    </Screen>
  );
}
