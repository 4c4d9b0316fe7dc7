import { useState, type ComponentType, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useIsConnected } from '../../device/hooks';
import { useAppTheme } from '../theme';

interface RefreshOptions {
  /** A list of react-native-gesture-handler needs that library's control on Android. */
  Control?: ComponentType<RefreshControlProps>;
  isEnabled?: boolean;
}

/** The spinner shows only for the user's own pull, not for background refetches. */
export function useRefreshControl(
  onRefresh?: () => Promise<unknown>,
  { Control = RefreshControl, isEnabled = true }: RefreshOptions = {},
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useAppTheme();
  const isConnected = useIsConnected();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  return (
    <Control
      enabled={isEnabled}
      // Offline, a refetch is paused and does not settle.
      refreshing={isRefreshing && isConnected}
      colors={[colors.primary]}
      tintColor={colors.primary}
      onRefresh={async () => {
        setIsRefreshing(true);
        await onRefresh();
        setIsRefreshing(false);
      }}
    />
  );
}
