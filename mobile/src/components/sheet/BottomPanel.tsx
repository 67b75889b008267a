import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View, type DimensionValue } from 'react-native';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { createStyles, radii, spacing } from '../../theme';
import { Column } from '../layout';
import { SurfaceContext } from '../surface';
import { SheetHandle } from './SheetHandle';

interface BottomPanelProps {
  /** Receives the height to use as the map's bottom padding. */
  onHeightChange?: (height: number) => void;
  /** Taller content scrolls. */
  maxHeight?: DimensionValue;
  footer?: ReactNode;
  children: ReactNode;
}

/** The panel that is anchored to the bottom of a map screen. */
export function BottomPanel({
  onHeightChange,
  maxHeight = '68%',
  footer,
  children,
}: BottomPanelProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  return (
    <SurfaceContext value="surface">
      <View
        onLayout={({ nativeEvent: { layout } }) => {
          // A screen that is covered by another one can report a height of 0.
          if (layout.height > 0) onHeightChange?.(Math.round(layout.height));
        }}
        style={[styles.panel, { maxHeight, paddingBottom }]}
      >
        <SheetHandle />
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer ? (
          <Column gap="sm" style={styles.footer}>
            {footer}
          </Column>
        ) : null}
      </View>
    </SurfaceContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));
