import { roundHalfUp } from '@wantaem/domain';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../i18n';
import type { ColorName } from '../theme';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

interface RatingProps {
  /** Null or 0 for a provider that has no ratings. */
  value: number | null;
  color?: ColorName;
}

export function useRatingText(value: RatingProps['value']): string {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  return value ? formatNumber(roundHalfUp(value, 1)) : t('common.unrated');
}

export function Rating({ value, color = 'textSecondary' }: RatingProps): ReactElement {
  const { t } = useTranslation();
  const text = useRatingText(value);
  return (
    <Row
      gap="xs"
      accessible
      role="img"
      aria-label={value ? t('common.rating', { value: text }) : text}
    >
      <Icon icon={Star} size={12} color={color} isFilled />
      <Text variant="caption" color={color}>
        {text}
      </Text>
    </Row>
  );
}
