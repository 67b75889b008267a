import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme';

/** The padding that keeps the lowest content clear of the home indicator or navigation bar. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom + spacing.sm, spacing.lg);
}
