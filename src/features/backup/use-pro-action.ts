import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useSetting } from '@/state/use-settings';

/** Wraps an action whose service opens Pro Upgrade. The action runs again when the user returns from there with Pro. */
export function useProAction(action: () => void): () => void {
  const isPro = useSetting('isPro');
  const isFocused = useIsFocused();
  const wasLockedRef = useRef(false);

  const resumeAction = useEffectEvent(() => {
    if (wasLockedRef.current && isPro) {
      action();
    }
    wasLockedRef.current = false;
  });
  useEffect(() => {
    if (isFocused) {
      resumeAction();
    }
  }, [isFocused]);

  return () => {
    wasLockedRef.current = !isPro;
    action();
  };
}
