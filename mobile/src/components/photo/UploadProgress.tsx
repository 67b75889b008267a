import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '../ProgressBar';

export function UploadProgress({ fraction }: { fraction: number }): ReactElement {
  const { t } = useTranslation();
  const label = t('checkout.photo.uploading', { percent: Math.round(fraction * 100) });
  return <ProgressBar label={label} fraction={fraction} />;
}
