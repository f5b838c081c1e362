import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 340;

/** True on small phones and at large text sizes, where a row's text needs its icon's space. */
export function useIsNarrowWindow(minRegularWidth = MIN_REGULAR_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minRegularWidth;
}
