import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, radii } from '../theme';
import { Column } from './layout';
import { Text } from './Text';

/** `fraction` is from 0 to 1. */
export function ProgressBar({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactElement {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <Column
      accessible
      gap="sm"
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      <Text variant="caption" color="text">
        {label}
      </Text>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { borderRadius: radii.round, backgroundColor: colors.border },
  fill: { height: 6, borderRadius: radii.round, backgroundColor: colors.accent },
}));
