import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import type { NetworkStatus } from '@/ports/network-status';

export function createExpoNetworkStatus(): NetworkStatus {
  return {
    isOnline: async () => (await getNetworkStateAsync()).isConnected === true,
    subscribeToChanges(listener) {
      const subscription = addNetworkStateListener((state) => listener(state.isConnected === true));
      return () => subscription.remove();
    },
  };
}
