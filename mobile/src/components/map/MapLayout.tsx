import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MapPadding } from '../../platform';
import { createStyles, spacing } from '../../theme';
import { KeyboardSpacer } from '../KeyboardSpacer';
import { Column, Row } from '../layout';
import { BottomPanel } from '../sheet/BottomPanel';

/** The panel scrolls rather than leave less of the map, unless it would become unusable itself. */
const MIN_MAP_HEIGHT = 104;
const MIN_PANEL_HEIGHT = 220;

function useMeasuredHeight(): [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(0);
  // A screen that is covered by another one can report a height of 0.
  return [height, ({ nativeEvent }) => setHeight(Math.round(nativeEvent.layout.height) || height)];
}

interface MapLayoutProps {
  renderMap: (padding: MapPadding) => ReactNode;
  /** The controls of the top row. */
  header: ReactNode;
  /** Cards and banners below the header. */
  overlay?: ReactNode;
  /** Covers the map and the panel below the header, without changing the map's padding. */
  dropdown?: ReactNode;
  /** Floats above the panel's right corner. */
  floatingButton?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** A full-screen map between floating controls and a bottom panel that holds `children`. */
export function MapLayout({
  renderMap,
  header,
  overlay,
  dropdown,
  floatingButton,
  ...panelProps
}: MapLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [height, measureScreen] = useMeasuredHeight();
  const [top, measureTop] = useMeasuredHeight();
  const [bottom, setBottom] = useState(0);
  const padding = useMemo(() => ({ top, bottom }), [top, bottom]);
  return (
    <View style={styles.screen}>
      <View onLayout={measureScreen} style={styles.screen}>
        {renderMap(padding)}
        <Column
          gap="sm"
          onLayout={measureTop}
          style={[styles.top, { paddingTop: insets.top + spacing.sm }]}
        >
          <Row style={styles.header}>{header}</Row>
          {overlay}
        </Column>
        {height - top - bottom >= MIN_MAP_HEIGHT && (
          <View style={[styles.floatingButton, { bottom: bottom + spacing.xxl }]}>
            {floatingButton}
          </View>
        )}
        <BottomPanel
          maxHeight={
            height > 0 ? Math.max(MIN_PANEL_HEIGHT, height - top - MIN_MAP_HEIGHT) : undefined
          }
          onHeightChange={setBottom}
          {...panelProps}
        />
        {dropdown ? <View style={[styles.dropdown, { top }]}>{dropdown}</View> : null}
      </View>
      <KeyboardSpacer />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.map.land },
  top: {
    position: 'absolute',
    top: 0,
    left: spacing.lg,
    right: spacing.lg,
    pointerEvents: 'box-none',
  },
  header: { justifyContent: 'space-between', marginBottom: spacing.xs, pointerEvents: 'box-none' },
  floatingButton: { position: 'absolute', right: spacing.lg },
  dropdown: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    marginTop: spacing.sm,
    backgroundColor: colors.background,
  },
}));
