import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePrivateImageQuery } from '../../api/queries/privateImage';
import { radii } from '../../theme';
import { Banner } from '../Banner';
import { ErrorBanner } from '../ErrorBanner';
import { Skeleton, SkeletonGroup } from '../Skeleton';
import { PHOTO_PREVIEW_HEIGHT, PhotoPreview } from './PhotoPreview';

/** `path` is a `slipUrl` or a `photoUrl`. */
export function PrivatePhoto({ path, label }: { path: string; label: string }): ReactElement {
  const { t } = useTranslation();
  const query = usePrivateImageQuery(path);
  if (query.data) return <PhotoPreview uri={query.data} label={label} />;
  if (query.isPaused) {
    return (
      <Banner tone="neutral" icon={ImageOff} title={label} message={t('common.offline.message')} />
    );
  }
  if (query.error) return <ErrorBanner error={query.error} onRetry={() => void query.refetch()} />;
  return (
    <SkeletonGroup>
      <Skeleton height={PHOTO_PREVIEW_HEIGHT} radius={radii.card} />
    </SkeletonGroup>
  );
}
