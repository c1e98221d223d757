import { useLayoutEffect, useRef, type ComponentRef } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

const NEAR_THE_END = 120;

/**
 * Props for a timeline's scroll view. It follows new entries and the keyboard unless the reader
 * has scrolled up, and keeps their place when an earlier page is added above.
 */
export function useThreadScroll(outgoingCount: number, pageCount: number) {
  const ref = useRef<ComponentRef<typeof ScrollView>>(null);
  const place = useRef({ isAtEnd: true, offset: 0, height: 0, grewUpwards: false });

  useLayoutEffect(() => {
    if (outgoingCount > 0) place.current.isAtEnd = true;
  }, [outgoingCount]);
  useLayoutEffect(() => {
    place.current.grewUpwards = pageCount > 1;
  }, [pageCount]);

  function follow() {
    if (place.current.isAtEnd) ref.current?.scrollToEnd({ animated: false });
  }

  function onContentSizeChange(_width: number, height: number) {
    const { offset, height: before, grewUpwards } = place.current;
    if (grewUpwards) ref.current?.scrollTo({ y: offset + height - before, animated: false });
    Object.assign(place.current, { height, grewUpwards: false });
    follow();
  }

  const onScroll: ScrollViewProps['onScroll'] = ({ nativeEvent }) => {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const below = contentSize.height - layoutMeasurement.height - contentOffset.y;
    // Content that grows also leaves room below, so only a move upwards counts as leaving.
    if (below < NEAR_THE_END) place.current.isAtEnd = true;
    else if (contentOffset.y < place.current.offset) place.current.isAtEnd = false;
    place.current.offset = contentOffset.y;
  };

  return { ref, onScroll, scrollEventThrottle: 50, onContentSizeChange, onLayout: follow };
}
