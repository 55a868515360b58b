import { useWindowDimensions } from 'react-native';

const MIN_SCALED_WIDTH = 290;

/** Reports whether text is too large, for this screen's width, to place content side by side. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
