import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, radii } from '../../theme';
import { Column } from '../layout';
import { Text } from '../Text';

/** `fraction` is from 0 to 1. */
export function UploadProgress({ fraction }: { fraction: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  const label = t('checkout.photo.uploading', { percent });
  return (
    <Column
      accessible
      gap="xs"
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Text variant="caption">{label}</Text>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { borderRadius: radii.round, backgroundColor: colors.border },
  fill: { height: 6, borderRadius: radii.round, backgroundColor: colors.accent },
}));
