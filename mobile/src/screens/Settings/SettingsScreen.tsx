import { LANGUAGES } from '@wantaem/domain';
import Info from 'lucide-react-native/icons/info';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../api/ApiContext';
import {
  Card,
  ConfirmSheet,
  ListRow,
  RadioRow,
  Screen,
  SectionHeading,
  SegmentedControl,
} from '../../components';
import { ProfileRow } from '../../components/account/ProfileRow';
import { LANGUAGE_NAMES } from '../../i18n/languageNames';
import type { ScreenProps } from '../../navigation';
import {
  THEME_PREFERENCES,
  updatePreferences,
  usePreferencesStore,
} from '../../stores/preferencesStore';
import { NotificationSettings } from './NotificationSettings';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const preferences = usePreferencesStore();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  return (
    <Screen title={t('common.menu.settings')}>
      <Card padding="rows">
        <ProfileRow onPress={() => navigation.navigate('EditProfile')} />
      </Card>
      <NotificationSettings />
      <SectionHeading title={t('settings.language')} />
      <Card padding="rows" role="radiogroup" aria-label={t('settings.language')}>
        {LANGUAGES.map((language) => (
          <RadioRow
            key={language}
            title={LANGUAGE_NAMES[language]}
            isSelected={language === preferences.language}
            onPress={() => updatePreferences({ language })}
          />
        ))}
      </Card>
      <SectionHeading title={t('settings.theme.title')} />
      <SegmentedControl
        label={t('settings.theme.title')}
        options={THEME_PREFERENCES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
        value={preferences.theme}
        onChange={(theme) => updatePreferences({ theme })}
      />
      <Card padding="rows">
        <ListRow
          icon={Info}
          title={t('settings.about.title')}
          onPress={() => navigation.navigate('About')}
        />
        <ListRow
          icon={LogOut}
          title={t('settings.signOut.label')}
          onPress={() => setIsSignOutOpen(true)}
        />
        <ListRow
          icon={Trash}
          titleColor="danger"
          title={t('settings.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
      <ConfirmSheet
        isOpen={isSignOutOpen}
        title={t('settings.signOut.title')}
        message={t('settings.signOut.message')}
        confirmLabel={t('settings.signOut.label')}
        onConfirm={() => void signOut()}
        onClose={() => setIsSignOutOpen(false)}
      />
    </Screen>
  );
}
