import { LANGUAGES } from '@wantaem/domain';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Banner,
  Button,
  Chip,
  Column,
  Logo,
  OfflineBanner,
  Row,
  Text,
  Touchable,
} from '../../components';
import { LANGUAGE_NAMES } from '../../i18n/languageNames';
import type { ScreenProps } from '../../navigation';
import { updatePreferences, usePreferencesStore } from '../../stores/preferencesStore';
import { useSessionStore } from '../../stores/sessionStore';
import { sizes, spacing } from '../../theme';
import { SocialSignInButtons } from './SocialSignInButtons';
import { WelcomeBackground } from './WelcomeBackground';

const LINKED_DOCUMENTS = ['terms', 'privacy'] as const;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const selectedLanguage = usePreferencesStore((state) => state.language);
  const isSessionRevoked = useSessionStore((state) => state.isRevoked);
  return (
    <>
      <WelcomeBackground />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[
          styles.content,
          { paddingTop: insets.top + spacing.sm, paddingBottom: insets.bottom + spacing.xs },
        ]}
      >
        <Row
          role="radiogroup"
          aria-label={t('settings.language')}
          gap="xs"
          style={styles.languages}
        >
          {LANGUAGES.map((language) => (
            <Chip
              key={language}
              label={LANGUAGE_NAMES[language]}
              isSelected={language === selectedLanguage}
              onPress={() => updatePreferences({ language })}
            />
          ))}
        </Row>
        <Text variant="caption" align="right" style={styles.attribution}>
          {t('auth.welcome.mapAttribution')}
        </Text>
        <OfflineBanner />
        {isSessionRevoked && <Banner message={t('auth.welcome.sessionRevoked')} />}
        <Column gap="sm" style={styles.introduction}>
          <Logo size={84} />
          <Text role="heading" variant="display">
            {t('common.appName')}
          </Text>
          <Text variant="label" weight="regular" color="textSecondary">
            {t('auth.welcome.tagline')}
          </Text>
        </Column>
        <Button
          icon={Smartphone}
          label={t('auth.welcome.phone')}
          onPress={() => navigation.navigate('PhoneSignIn')}
        />
        <Button
          variant="secondary"
          icon={Mail}
          label={t('auth.welcome.email')}
          onPress={() => navigation.navigate('EmailSignIn')}
        />
        <SocialSignInButtons />
        <Row gap="lg" style={styles.links}>
          {LINKED_DOCUMENTS.map((documentName) => (
            <Touchable
              key={documentName}
              label={t(`legal.${documentName}`)}
              onPress={() => navigation.navigate('Legal', { documentName })}
              style={styles.link}
            >
              <Text variant="caption" align="center">
                {t(`legal.${documentName}`)}
              </Text>
            </Touchable>
          ))}
        </Row>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: 20 },
  languages: {
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginHorizontal: -20,
  },
  // The gradient covers the map's own attribution.
  attribution: { fontSize: 10 },
  introduction: { flexGrow: 1, justifyContent: 'flex-end', paddingBottom: spacing.xl },
  links: { justifyContent: 'center' },
  link: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
