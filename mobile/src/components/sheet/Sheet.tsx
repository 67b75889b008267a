import { BottomSheetModal, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { NavigationContext, NavigationRouteContext, useIsFocused } from '@react-navigation/native';
import { use, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore } from 'zustand';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { createStyles, radii, spacing } from '../../theme';
import { SheetBackdrop } from './SheetBackdrop';
import { SheetContent, type SheetContentProps, type SheetContentState } from './SheetContent';
import { useOpenSheetCount } from './sheetContext';
import { SheetHandle } from './SheetHandle';

interface SheetProps extends SheetContentProps {
  isOpen: boolean;
  /** Fills the screen instead of fitting the content; for content whose height keeps changing. */
  isFullHeight?: boolean;
}

const FULL_HEIGHT_SNAP_POINTS = ['100%'];
const ANIMATION_CONFIG = { duration: 250 };

/**
 * A modal bottom sheet, mounted only while it is open and its screen is focused. The content
 * renders in a portal, with the app's and the navigator's contexts but none from the screen.
 */
export function Sheet({ isOpen, ...sheetProps }: SheetProps): ReactElement | null {
  const isFocused = useIsFocused();
  return isOpen && isFocused ? <PresentedSheet {...sheetProps} /> : null;
}

function PresentedSheet({ isFullHeight, ...contentProps }: Omit<SheetProps, 'isOpen'>) {
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);

  // The portal forwards children one render late, which moves the caret of a controlled input and
  // interrupts Chinese composition. A store delivers the props synchronously.
  const [propsStore] = useState(() => createStore<SheetContentState>(() => contentProps));
  useLayoutEffect(() => propsStore.setState(contentProps, true));

  useLayoutEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    useOpenSheetCount.setState((count) => count + 1);
    return () => {
      propsStore.setState({ isClosing: true });
      modal?.dismiss();
      useOpenSheetCount.setState((count) => count - 1);
    };
  }, [propsStore]);

  useAndroidBack(contentProps.onClose);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + spacing.lg}
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      animationConfigs={ANIMATION_CONFIG}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      // The ref is null after unmounting, when the owner has already closed the sheet.
      onDismiss={() => modalRef.current && propsStore.getState().onClose()}
    >
      <NavigationContext value={use(NavigationContext)}>
        <NavigationRouteContext value={use(NavigationRouteContext)}>
          <SheetContent propsStore={propsStore} />
        </NavigationRouteContext>
      </NavigationContext>
    </BottomSheetModal>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

const useStyles = createStyles(({ colors }) => ({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));
