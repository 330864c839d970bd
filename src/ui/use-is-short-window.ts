import { useWindowDimensions } from 'react-native';

const MIN_HEIGHT_FOR_LARGE_TITLE = 520;

/** True in landscape and at large font scales, where a large title would leave too little height for the content. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_HEIGHT_FOR_LARGE_TITLE;
}
