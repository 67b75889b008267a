import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton, Row, Text } from '../../components';
import { createStyles, sizes, spacing } from '../../theme';

const SECTION_BAR_HEIGHT = 52;

export function useMenuTopBarHeight(hasSectionBar: boolean): number {
  const titleBarHeight = useSafeAreaInsets().top + spacing.sm + sizes.roundButton + spacing.sm;
  return titleBarHeight + (hasSectionBar ? SECTION_BAR_HEIGHT : 0);
}

/** Keeps its height when empty, so that the list does not shift as the chips move to the top bar. */
export function SectionBar({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().sections}>{children}</View>;
}

interface MenuTopBarProps {
  title?: string;
  isCollapsed: boolean;
  children?: ReactNode;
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
      {isCollapsed && children}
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
  titleRow: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm, pointerEvents: 'box-none' },
  title: { flex: 1 },
  sections: { paddingHorizontal: spacing.lg, height: SECTION_BAR_HEIGHT, justifyContent: 'center' },
}));
