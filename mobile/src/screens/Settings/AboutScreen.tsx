import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { version } from '../../../package.json';
import { Card, Column, ListRow, Logo, Screen, SectionHeading, Text } from '../../components';
import type { ScreenProps } from '../../navigation';
import { spacing } from '../../theme';

const DOCUMENT_NAMES = ['policies', 'terms', 'privacy'] as const;

/** Copyright notices and licence names are never translated. */
const ATTRIBUTIONS = [
  { subject: 'mapData', notice: '© OpenStreetMap contributors · ODbL' },
  { subject: 'map', notice: '© Mapbox' },
  { subject: 'illustrations', notice: 'Fluent Emoji © Microsoft · MIT' },
  { subject: 'icons', notice: '© Lucide Contributors · ISC' },
  { subject: 'typeface', notice: '© The Geologica Project Authors · OFL' },
] as const;

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.about.title')}>
      <Column gap="xs" style={{ alignItems: 'center', padding: spacing.sm }}>
        <Logo size={84} />
        <Text variant="headline">{t('common.appName')}</Text>
        <Text variant="caption">{t('settings.about.version', { version })}</Text>
        <Text color="textSecondary" align="center">
          {t('settings.about.description')}
        </Text>
      </Column>
      <Card padding="rows">
        {DOCUMENT_NAMES.map((documentName) => (
          <ListRow
            key={documentName}
            title={t(`legal.${documentName}`)}
            onPress={() => navigation.navigate('Legal', { documentName })}
          />
        ))}
      </Card>
      <SectionHeading title={t('settings.about.credits')} />
      <Card padding="rows">
        {ATTRIBUTIONS.map(({ subject, notice }) => (
          <ListRow key={subject} title={t(`settings.about.${subject}`)} subtitle={notice} />
        ))}
      </Card>
    </Screen>
  );
}
