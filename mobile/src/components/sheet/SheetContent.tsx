import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import { View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { createStyles, spacing } from '../../theme';
import { Column } from '../layout';
import { SurfaceContext } from '../surface';
import { Text } from '../Text';
import { IsInSheetContext } from './sheetContext';

export interface SheetContentProps {
  /** The heading and the accessibility label. */
  title: string;
  isTitleHidden?: boolean;
  onClose: () => void;
  /** Fixed below the scrolling content. */
  footer?: ReactNode;
  scrollRef?: RefObject<BottomSheetScrollViewMethods | null>;
  children?: ReactNode;
}

export interface SheetContentState extends SheetContentProps {
  /** The content outlives its owner during the exit animation, and must not repeat an action. */
  isClosing?: boolean;
}

export function SheetContent({
  propsStore,
}: {
  propsStore: StoreApi<SheetContentState>;
}): ReactElement {
  const { title, isTitleHidden, onClose, footer, scrollRef, children, isClosing } =
    useStore(propsStore);
  const styles = useStyles();
  const bottomPadding = useBottomPadding();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <IsInSheetContext value>
      <SurfaceContext value="surface">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.dialog, isClosing && styles.closing]}
        >
          <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
            <Column
              style={[styles.content, { paddingBottom: footer ? footerHeight : bottomPadding }]}
            >
              {!isTitleHidden && (
                <Text role="heading" variant="title">
                  {title}
                </Text>
              )}
              {children}
            </Column>
          </BottomSheetScrollView>
          {footer ? (
            <Column
              gap="sm"
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
              style={[
                styles.footer,
                !isKeyboardVisible && styles.overlay,
                { paddingBottom: bottomPadding },
              ]}
            >
              {footer}
            </Column>
          ) : null}
        </View>
      </SurfaceContext>
    </IsInSheetContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  dialog: { flex: 1 },
  closing: { pointerEvents: 'none' },
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
  },
  // The sheet takes its height from the scroll content, so the footer overlays that content's
  // padding. With the keyboard open it rejoins the layout, where it cannot cover the focused input.
  overlay: { position: 'absolute', left: 0, right: 0, bottom: 0 },
}));
