import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkMonitor } from './DeviceServices';

// isInternetReachable is not used: the server may be on a local network without internet access.
const isConnected = (state: NetworkState) => state.isConnected !== false;

export const nativeNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    let hasReceivedEvent = false;
    const subscription = addNetworkStateListener((state) => {
      hasReceivedEvent = true;
      listener(isConnected(state));
    });
    getNetworkStateAsync().then(
      (state) => {
        if (!hasReceivedEvent) listener(isConnected(state));
      },
      (error: unknown) => console.warn('read initial network state', error),
    );
    return () => subscription.remove();
  },
};
