import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_BOTTOM_PADDING = 12;

/** Returns the style that keeps content above the home indicator or navigation bar. */
export function useBottomPadding(): { paddingBottom: number } {
  return { paddingBottom: Math.max(useSafeAreaInsets().bottom + 4, MIN_BOTTOM_PADDING) };
}
