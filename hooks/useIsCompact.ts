import { useWindowDimensions } from 'react-native';

const REGULAR_MIN_HEIGHT = 770;

/** Whether the window is short relative to the font scale, which selects denser layouts. */
export function useIsCompact(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / Math.max(1, fontScale) < REGULAR_MIN_HEIGHT;
}
