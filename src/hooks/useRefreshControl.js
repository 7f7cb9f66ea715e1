import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { colors } from '../globalStyles';
import { useSyncNow } from './useSyncNow';

/** Returns a pull-to-refresh control that sends pending writes and refetches what is open. */
export const useRefreshControl = () => {
  const syncNow = useSyncNow();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handleRefresh = async () => {
    setIsRefreshing(true);
    await syncNow();
    setIsRefreshing(false);
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      colors={[colors.primary]}
      tintColor={colors.primary}
    />
  );
};
