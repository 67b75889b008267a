import { useBottomSheet, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useTheme } from '../../theme';

/** Replaces the library's backdrop, whose accessibility hint is fixed English text. */
export function SheetBackdrop({ animatedIndex }: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const sheet = useBottomSheet();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, animatedIndex.get() + 1) }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={() => sheet.close()}
        style={{ flex: 1, backgroundColor: colors.scrim }}
      />
    </Animated.View>
  );
}
