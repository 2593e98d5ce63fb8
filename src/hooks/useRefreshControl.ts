import { useState } from 'react';

interface RefreshProps {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Pull-to-refresh props. The spinner shows only for a pull, never for a background refetch. */
export function useRefreshControl(reload: () => Promise<void>): RefreshProps {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      void reload().finally(() => setRefreshing(false));
    },
  };
}
