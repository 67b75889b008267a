import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle } from '../../components';
import type { MapPadding } from '../../platform';
import { createStyles, radii } from '../../theme';

const HEAD_SIZE = 34;
const STEM_HEIGHT = 18;

/** The tip of the stem marks the centre of the map's padded area. */
export function CenterPin({ padding }: { padding: MapPadding }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.area, padding]}>
      <View style={styles.shadow} />
      <View style={styles.pin}>
        <Circle size={HEAD_SIZE} color="accent">
          <Circle size={10} color="onAccent" />
        </Circle>
        <View style={styles.stem} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  area: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  pin: { alignItems: 'center', transform: [{ translateY: -(HEAD_SIZE + STEM_HEIGHT) / 2 }] },
  stem: { width: 3, height: STEM_HEIGHT, backgroundColor: colors.accent },
  shadow: {
    position: 'absolute',
    width: 14,
    height: 6,
    borderRadius: radii.round,
    backgroundColor: colors.scrim,
  },
}));
