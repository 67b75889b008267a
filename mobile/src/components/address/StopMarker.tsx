import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, radii } from '../../theme';

export const STOP_MARKER_SIZE = 10;

/** The symbol that the map uses for the same stop. */
export function StopMarker({ kind }: { kind: 'pickup' | 'dropoff' }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.marker, styles[kind]]} />;
}

const useStyles = createStyles(({ colors }) => ({
  marker: { width: STOP_MARKER_SIZE, height: STOP_MARKER_SIZE },
  pickup: { borderRadius: radii.round, backgroundColor: colors.accent },
  dropoff: { borderRadius: 2, backgroundColor: colors.text },
}));
