import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { colors } from '../constants/theme';

/** Returns the `refreshControl` element of a list or scroll view. */
export function useRefreshControl(refresh) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handleRefresh = async () => {
    setIsRefreshing(true);
    await refresh();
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
}
