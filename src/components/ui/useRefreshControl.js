import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useColors } from '../../theme/useColors';

/** Returns a pull-to-refresh control that spins until the promise of `onRefresh` settles. */
export function useRefreshControl(onRefresh) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const colors = useColors();
  if (!onRefresh) return undefined;

  function handleRefresh() {
    setIsRefreshing(true);
    onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors['text-muted']}
      colors={[colors['on-accent']]}
      progressBackgroundColor={colors.accent}
    />
  );
}
