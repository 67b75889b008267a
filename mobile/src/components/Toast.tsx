import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { sizes, spacing, type Tone } from '../theme';
import { Banner } from './Banner';

const TOAST_DURATION_MS = 4000;

const useToastStore = create<{ toast: { message: string; tone: Tone } | null }>(() => ({
  toast: null,
}));

export function showToast(message: string, tone: Tone = 'success'): void {
  useToastStore.setState({ toast: { message, tone } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost(): ReactElement | null {
  const { toast } = useToastStore();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => useToastStore.setState({ toast: null }), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <Animated.View entering={FadeIn} style={[styles.host, { top: insets.top + spacing.sm }]}>
      <Banner
        {...toast}
        icon={toast.tone === 'success' ? CircleCheck : CircleAlert}
        style={styles.toast}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    // Leaves the back or menu button visible.
    left: spacing.lg + sizes.roundButton + spacing.sm,
    right: spacing.lg,
    pointerEvents: 'none',
  },
  toast: { minHeight: sizes.roundButton, boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)' },
});
