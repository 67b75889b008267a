import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components';
import { spacing } from '../../theme';

export function VerifiedBadge(): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge
      tone="success"
      label={t('settings.profile.verified')}
      style={{ marginRight: spacing.sm }}
    />
  );
}
