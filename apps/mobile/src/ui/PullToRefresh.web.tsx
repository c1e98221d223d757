import { useRef, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useOnline } from '../platform/use-online';
import type { PullToRefreshProps } from './PullToRefresh';
import { Spinner } from './Spinner';

const PULL_DISTANCE = 70;

const fingerY = (event: GestureResponderEvent) => event.nativeEvent.touches[0]?.pageY ?? 0;

/** react-native-web's RefreshControl does nothing, and an installed web app has no reload button. */
export function PullToRefresh({ onRefresh, style, children }: PullToRefreshProps) {
  const startY = useRef(Infinity);
  const [isPulled, setPulled] = useState(false);
  const [isRefreshing, setRefreshing] = useState(false);
  const isOnline = useOnline();

  function start(event: GestureResponderEvent) {
    const scroller = (event.currentTarget as unknown as HTMLElement).lastElementChild;
    startY.current = scroller?.scrollTop === 0 ? fingerY(event) : Infinity;
  }

  function release() {
    if (!isPulled) return;
    setPulled(false);
    setRefreshing(true);
    void onRefresh().finally(() => setRefreshing(false));
  }

  return (
    <View
      style={[styles.frame, style]}
      onTouchStart={start}
      onTouchMove={(event) => setPulled(fingerY(event) - startY.current > PULL_DISTANCE)}
      onTouchEnd={release}
      onTouchCancel={() => setPulled(false)}
    >
      {(isPulled || (isRefreshing && isOnline)) && (
        <View style={styles.spinner}>
          <Spinner />
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  spinner: { height: 48, justifyContent: 'center' },
});
