import { useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useOnline } from '../platform/use-online';
import { useColors } from './theme';

export interface PullToRefreshProps extends Pick<RefreshControlProps, 'style' | 'children'> {
  onRefresh: () => Promise<unknown>;
}

/** A scroll view's `refreshControl`. */
export function PullToRefresh({ onRefresh, ...props }: PullToRefreshProps) {
  const [isRefreshing, setRefreshing] = useState(false);
  const isOnline = useOnline();
  return (
    <RefreshControl
      {...props}
      tintColor={useColors().accent}
      // Offline, a query waits for the connection, and the spinner would never stop.
      refreshing={isRefreshing && isOnline}
      onRefresh={() => {
        setRefreshing(true);
        void onRefresh().finally(() => setRefreshing(false));
      }}
    />
  );
}
