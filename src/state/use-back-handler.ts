import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useDependencies } from './dependencies-context';

/** Takes over system Back while the screen is focused and `onBack` is not `null`. */
export function useBackHandler(onBack: (() => void) | null): void {
  const { appLifecycle } = useDependencies();
  const isActive = useIsFocused() && onBack !== null;
  const handleBack = useEffectEvent(() => onBack?.());
  useEffect(() => {
    if (isActive) {
      return appLifecycle.subscribeToBackPress(() => {
        handleBack();
        return true;
      });
    }
  }, [appLifecycle, isActive]);
}
