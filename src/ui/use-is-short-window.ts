import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 520;
const SMALL_WINDOW_HEIGHT = 700;

function useScaledHeight(): number {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale;
}

/** True in landscape and at large font scales, where decoration would leave too little height for the content. */
export function useIsShortWindow(): boolean {
  return useScaledHeight() < SHORT_WINDOW_HEIGHT;
}

/** True in a short window, and also on a small phone in portrait, where decoration only shrinks. */
export function useIsSmallWindow(): boolean {
  return useScaledHeight() < SMALL_WINDOW_HEIGHT;
}
