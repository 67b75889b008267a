import { useIsFocused } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHasUnreadNotificationsQuery } from '../../api/queries/notifications';
import { useAppNavigation } from '../../navigation';
import { createStyles, radii } from '../../theme';
import { IconButton } from '../IconButton';
import { joinLabels } from '../joinText';

export function NotificationBell(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { data: hasUnread } = useHasUnreadNotificationsQuery({ isEnabled: useIsFocused() });
  return (
    <View>
      <IconButton
        icon={Bell}
        label={joinLabels(t('notifications.title'), hasUnread && t('notifications.unread'))}
        onPress={() => navigation.navigate('Notifications')}
      />
      {hasUnread && <View style={styles.dot} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  dot: {
    position: 'absolute',
    top: 9,
    right: 11,
    width: 12,
    height: 12,
    borderWidth: 2,
    borderRadius: radii.round,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
