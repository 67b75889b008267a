import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton, Row, Text } from '../../components';
import { createStyles, sizes, spacing } from '../../theme';

export const SECTION_BAR_HEIGHT = 58;

export function useMenuTopBarHeight(): number {
  return useSafeAreaInsets().top + spacing.sm + sizes.roundButton + SECTION_BAR_HEIGHT;
}

interface MenuTopBarProps {
  title: string;
  isCollapsed: boolean;
  children: ReactNode;
}

/** A back button over the cover, joined by the title and `children` once the header scrolls away. */
export function MenuTopBar({ title, isCollapsed, children }: MenuTopBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[styles.bar, { paddingTop: insets.top + spacing.sm }, isCollapsed && styles.collapsed]}
    >
      <View style={[styles.statusBarScrim, { height: insets.top }]} />
      <Row style={styles.titleRow}>
        <BackButton />
        {isCollapsed && (
          <Text variant="title" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
        )}
      </Row>
      {isCollapsed && <View style={styles.sections}>{children}</View>}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  collapsed: { backgroundColor: colors.background, pointerEvents: 'auto' },
  // Keeps the clock legible over any photograph.
  statusBarScrim: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.background,
    opacity: 0.45,
  },
  titleRow: { pointerEvents: 'box-none' },
  title: { flex: 1 },
  sections: { height: SECTION_BAR_HEIGHT, justifyContent: 'center' },
}));
