import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import { AccessibilityInfo, AppState } from 'react-native';

import { DEVICE_QUERY_KEY } from './query-client';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** `undefined` until the first answer. Reanimated's own hook reports only the value at launch. */
function useIsMotionReduced(): boolean | undefined {
  const { data, refetch } = useQuery({
    queryKey: [DEVICE_QUERY_KEY, 'isMotionReduced'],
    queryFn: () => AccessibilityInfo.isReduceMotionEnabled(),
  });
  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', () => void refetch());
    return () => subscription.remove();
  }, [refetch]);
  return data;
}

/** False while another screen covers this one, while the app is in the background, and under reduced motion. */
export function useIsMotionEnabled(): boolean {
  const isFocused = useIsFocused();
  const isInBackground = useSyncExternalStore(subscribeToAppState, () => AppState.currentState === 'background');
  const isMotionReduced = useIsMotionReduced();
  return isFocused && !isInBackground && isMotionReduced === false;
}
