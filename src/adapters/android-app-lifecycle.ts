import { AppState, BackHandler, Linking } from 'react-native';

import type { AppLifecycle } from '@/ports/app-lifecycle';

export function createAndroidAppLifecycle(): AppLifecycle {
  return {
    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') {
          listener();
        }
      });
      return () => subscription.remove();
    },
    subscribeToBackPress(listener) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', listener);
      return () => subscription.remove();
    },
    getInitialUrl: () => Linking.getInitialURL(),
  };
}
