import { useWindowDimensions } from 'react-native';

import { useIsShortWindow } from './use-is-short-window';

/** True in a window that is wide and short, where content goes side by side instead of one below the other. */
export function useIsPhoneLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return useIsShortWindow() && width > height;
}
