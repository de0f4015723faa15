import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useIsOnline } from '../shared/hooks/useIsOnline';
import { useTheme } from '../shared/theme';

/** Returns the pull-to-refresh control, which spins until `onRefresh` settles. */
export function useRefreshControl(
  onRefresh: (() => unknown) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const refreshContent = () => {
    setIsRefreshing(true);
    void Promise.resolve(onRefresh()).finally(() => setIsRefreshing(false));
  };

  // An offline refetch is paused, so its promise stays pending until the app reconnects.
  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={refreshContent}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
