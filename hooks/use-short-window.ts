import { useWindowDimensions } from 'react-native';

const MAX_SHORT_WINDOW_HEIGHT = 680;

/** Returns true where full-size art would push a screen's main action out of view. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / Math.max(fontScale, 1) <= MAX_SHORT_WINDOW_HEIGHT;
}
