import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomPadding } from '../hooks/useBottomPadding';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { createStyles, sizes, spacing } from '../theme';
import { BackButton } from './BackButton';
import { KeyboardSpacer } from './KeyboardSpacer';
import { Column, Row } from './layout';
import { OfflineBanner } from './OfflineBanner';
import { Text } from './Text';

interface ScreenProps {
  title: string;
  hasBackButton?: boolean;
  onBack?: () => void;
  headerRight?: ReactNode;
  /** Fixed below the title: a search field, tabs or filters. */
  toolbar?: ReactNode;
  /** Fixed above the keyboard and the home indicator: the primary action. */
  footer?: ReactNode;
  /** The `dataUpdatedAt` of the query on screen, for the offline banner. */
  savedAt?: number;
  /** False when the child is a list, which scrolls and pads itself. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

export function Screen({
  title,
  hasBackButton = true,
  onBack,
  headerRight,
  toolbar,
  footer,
  savedAt,
  isScrollable = true,
  scrollRef,
  onRefresh,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <View style={styles.screen}>
      <Column style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
        <Row style={styles.titleRow}>
          {hasBackButton && <BackButton onPress={onBack} />}
          <Text role="heading" variant="title" numberOfLines={2} style={styles.fill}>
            {title}
          </Text>
          {headerRight}
        </Row>
        <OfflineBanner savedAt={savedAt} />
        {toolbar}
      </Column>
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? (
        <Column gap="sm" style={[styles.footer, { paddingBottom: bottomPadding }]}>
          {footer}
        </Column>
      ) : (
        <View style={{ height: insets.bottom }} />
      )}
      <KeyboardSpacer />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  titleRow: { minHeight: sizes.roundButton },
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));
