import { useMemo, useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MapPadding } from '../../platform';
import { createStyles, spacing } from '../../theme';
import { Column, Row } from '../layout';
import { BottomPanel } from '../sheet/BottomPanel';

interface MapLayoutProps extends Omit<ComponentProps<typeof BottomPanel>, 'onHeightChange'> {
  renderMap: (padding: MapPadding) => ReactNode;
  /** The controls of the top row. */
  header: ReactNode;
  /** Cards and banners below the header. */
  overlay?: ReactNode;
  /** Covers the map and the panel below the header, without changing the map's padding. */
  dropdown?: ReactNode;
  /** Floats above the panel's right corner. */
  floatingButton?: ReactNode;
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
  const [top, setTop] = useState(0);
  const [bottom, setBottom] = useState(0);
  const padding = useMemo(() => ({ top, bottom }), [top, bottom]);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <View style={styles.screen}>
        {renderMap(padding)}
        <Column
          gap="sm"
          // A screen that is covered by another one can report a height of 0.
          onLayout={({ nativeEvent: { layout } }) => setTop(Math.round(layout.height) || top)}
          style={[styles.top, { paddingTop: insets.top + spacing.sm }]}
        >
          <Row style={styles.header}>{header}</Row>
          {overlay}
        </Column>
        <View style={[styles.floatingButton, { bottom: bottom + spacing.xxl }]}>
          {floatingButton}
        </View>
        <BottomPanel onHeightChange={setBottom} {...panelProps} />
        {dropdown ? <View style={[styles.dropdown, { top }]}>{dropdown}</View> : null}
      </View>
    </KeyboardAvoidingView>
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
