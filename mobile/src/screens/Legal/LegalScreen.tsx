import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconCircle, Row, Screen, SectionHeading, Text } from '../../components';
import { SupportContacts } from '../../components/account/SupportContacts';
import { useFormat } from '../../i18n';
import type { ScreenProps } from '../../navigation';
import { LEGAL_DOCUMENTS } from './legalDocuments';
import { getPolicyFigures } from './policyFigures';

export function LegalScreen({ route }: ScreenProps<'Legal'>): ReactElement {
  const { documentName } = route.params;
  const { t } = useTranslation();
  const figures = getPolicyFigures(useFormat());
  return (
    <Screen title={t(`legal.${documentName}`)}>
      {LEGAL_DOCUMENTS[documentName].map(({ name, icon }) => (
        <Card key={name}>
          <Row>
            <IconCircle icon={icon} size={36} tone="accent" />
            <Text role="heading" variant="label" style={{ flex: 1 }}>
              {t(`legal.sections.${name}.title`)}
            </Text>
          </Row>
          {t(`legal.sections.${name}.body`, { replace: figures })
            .split('\n')
            .map((paragraph) => (
              <Text key={paragraph} color="textSecondary">
                {paragraph}
              </Text>
            ))}
        </Card>
      ))}
      <SectionHeading title={t('legal.questions')} />
      <SupportContacts />
    </Screen>
  );
}
