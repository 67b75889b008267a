import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { formatPhone } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppConfigQuery } from '../../api/queries/appConfig';
import { useOpenLink } from '../../hooks/useOpenLink';
import { Card } from '../Card';
import { ErrorBanner } from '../ErrorBanner';
import { IconCircle } from '../IconCircle';
import { ListRow } from '../ListRow';
import { ListSkeleton } from '../Skeleton';

export function SupportContacts(): ReactElement {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { data: config, error, isLoading, refetch } = useAppConfigQuery();
  if (isLoading) return <ListSkeleton rowCount={1} />;
  if (!config) return <ErrorBanner error={error} onRetry={() => void refetch()} />;
  const { phone, email } = config.support;
  return (
    <Card padding="rows">
      <ListRow
        leading={<IconCircle icon={Phone} tone="accent" />}
        title={t('help.call')}
        subtitle={formatPhone(phone)}
        onPress={() => openLink('tel', phone)}
      />
      <ListRow
        leading={<IconCircle icon={Mail} tone="accent" />}
        title={t('help.email')}
        subtitle={email}
        onPress={() => openLink('mailto', email)}
      />
    </Card>
  );
}
