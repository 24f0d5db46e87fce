import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useAppTheme } from './theming';

/** Spins for a pull only, not for background refetches. */
export function useRefreshControl(onRefresh?: () => Promise<unknown>) {
  const { section } = useAppTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const handleRefresh = () => {
    // A refetch is paused while offline, so its promise would not settle.
    if (!onlineManager.isOnline()) return;
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={section.accent}
      colors={[section.band]}
    />
  );
}
