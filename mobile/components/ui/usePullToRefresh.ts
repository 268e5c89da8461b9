import { useState } from 'react';

type PullToRefreshProps = { refreshing: boolean; onRefresh: () => Promise<void> };

/** Returns props for a VirtualList or RefreshControl. The indicator follows the gesture only, not background refetches. */
export function usePullToRefresh(refetch?: () => Promise<unknown>): PullToRefreshProps {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    try {
      await refetch?.();
    } finally {
      setIsRefreshing(false);
    }
  }

  return { refreshing: isRefreshing, onRefresh: handleRefresh };
}
