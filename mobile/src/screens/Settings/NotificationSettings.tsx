import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Card, SwitchRow } from '../../components';
import { usePlatform } from '../../platform';
import { updatePreferences, usePreferencesStore } from '../../stores/preferencesStore';
import { usePushPermissionStore } from '../../stores/pushPermissionStore';

export function NotificationSettings(): ReactElement {
  const { t } = useTranslation();
  const platform = usePlatform();
  const isEnabled = usePreferencesStore((state) => state.areNotificationsEnabled);
  const { isDenied } = usePushPermissionStore();
  return (
    <>
      <Card padding="rows">
        <SwitchRow
          icon={Bell}
          title={t('notifications.title')}
          subtitle={t('settings.notifications.description')}
          isSelected={isEnabled}
          onPress={() => updatePreferences({ areNotificationsEnabled: !isEnabled })}
        />
      </Card>
      {isDenied && (
        <Banner
          tone="warning"
          message={t('settings.notifications.denied')}
          action={{
            label: t('settings.notifications.openSettings'),
            onPress: () => void platform.openSettings(),
          }}
        />
      )}
    </>
  );
}
