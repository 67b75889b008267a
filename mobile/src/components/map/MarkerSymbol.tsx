import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { MapMarker } from '../../platform/map';
import { createStyles, radii, spacing } from '../../theme';
import { Text } from '../Text';
import { VehicleSymbol } from './VehicleSymbol';

interface MarkerSymbolProps {
  marker: MapMarker;
  heading: number;
}

export function MarkerSymbol({ marker, heading }: MarkerSymbolProps): ReactElement {
  const styles = useStyles();
  const testID = `map-marker-${marker.kind}`;
  switch (marker.kind) {
    case 'pickup':
      return (
        <View testID={testID} style={styles.halo}>
          <View style={styles.pickup} />
        </View>
      );
    case 'dropoff':
      return <View testID={testID} style={styles.dropoff} />;
    case 'label':
      return (
        <View testID={testID} style={styles.label}>
          <Text variant="caption" weight="medium" color="text" numberOfLines={1}>
            {marker.text}
          </Text>
        </View>
      );
    default:
      return (
        <VehicleSymbol
          testID={testID}
          kind={marker.kind}
          heading={heading}
          isStale={marker.isStale}
        />
      );
  }
}

const useStyles = createStyles(({ colors }) => ({
  halo: { padding: 10, borderRadius: radii.round, backgroundColor: `${colors.accent}40` },
  pickup: {
    width: 18,
    height: 18,
    borderRadius: radii.round,
    borderWidth: 3.5,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
  dropoff: {
    width: 17,
    height: 17,
    borderRadius: 5,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.text,
  },
  label: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
}));
