import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { NetworkMonitor } from './DeviceServices';

/** Makes TanStack Query refetch on reconnect and when the app returns to the foreground. */
export function connectQueryManagers(network: NetworkMonitor): void {
  onlineManager.setEventListener((setOnline) => network.subscribe(setOnline));
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (status) =>
      setFocused(status === 'active'),
    );
    return () => subscription.remove();
  });
}
