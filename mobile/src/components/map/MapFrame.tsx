import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { MapViewProps } from '../../platform/map';
import { createStyles } from '../../theme';
import { calculateCameraTarget, type Viewport } from './viewport';

interface MapFrameProps extends Pick<MapViewProps, 'camera' | 'padding' | 'isInteractive'> {
  children: (viewport: Viewport) => ReactNode;
}

/** Fills its parent, and renders the map once the size that the camera depends on is known. */
export function MapFrame({
  camera,
  padding,
  isInteractive = true,
  children,
}: MapFrameProps): ReactElement {
  const styles = useStyles();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const { top = 0, bottom = 0 } = padding ?? {};
  const viewport = useMemo(() => {
    const target = calculateCameraTarget(camera, { width, height: height - top - bottom });
    return { camera, target, padding: { top, bottom }, width, height };
  }, [camera, top, bottom, width, height]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another one covers can measure zero.
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }

  return (
    <View
      testID="map"
      style={[styles.frame, !isInteractive && styles.inert]}
      onLayout={handleLayout}
    >
      {width > 0 && children(viewport)}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { ...StyleSheet.absoluteFill, backgroundColor: colors.map.land, overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
}));
