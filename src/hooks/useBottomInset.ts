import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../theme/layout';

/** The distance that bottom controls keep from the screen's edge, also without a home bar. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACING.lg);
}
