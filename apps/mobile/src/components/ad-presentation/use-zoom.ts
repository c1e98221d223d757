import { useRef, useState } from 'react';
import type { GestureResponderEvent, LayoutChangeEvent } from 'react-native';

const MAX_SCALE = 5;
const TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;
const TAP_DISTANCE = 8;
const DOUBLE_TAP_MS = 300;

const WHOLE = { scale: 1, x: 0, y: 0 };

const clamp = (value: number, min: number, max: number) => Math.min(max, Math.max(min, value));

/** The point between the fingers, and how far apart they are. */
function gripOf({ nativeEvent }: GestureResponderEvent) {
  const [first = nativeEvent, second = first] = nativeEvent.touches;
  return {
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    spread: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
  };
}

/** Pinch, drag and double tap. It uses plain touch events, so the web needs no gesture library. */
export function useZoom(onSwipe: (direction: 1 | -1) => void) {
  const [view, setView] = useState(WHOLE);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const grip = useRef({ x: 0, y: 0, spread: 0 });
  const gesture = useRef({ dx: 0, dy: 0, isPinch: false });
  const lastTapAt = useRef(0);
  const isZoomed = view.scale > 1;
  const toggle = () => setView(isZoomed ? WHOLE : { ...WHOLE, scale: TAP_SCALE });

  function regrip(event: GestureResponderEvent) {
    grip.current = gripOf(event);
    gesture.current.isPinch ||= grip.current.spread > 0;
  }

  function move(event: GestureResponderEvent) {
    const before = grip.current;
    regrip(event);
    const [dx, dy] = [grip.current.x - before.x, grip.current.y - before.y];
    const growth = before.spread && grip.current.spread ? grip.current.spread / before.spread : 1;
    gesture.current.dx += dx;
    gesture.current.dy += dy;
    setView((current) => {
      const scale = clamp(current.scale * growth, 1, MAX_SCALE);
      const within = (offset: number, length: number) =>
        clamp(offset, (-length * (scale - 1)) / 2, (length * (scale - 1)) / 2);
      return {
        scale,
        x: within(current.x * growth + dx, size.width),
        y: within(current.y * growth + dy, size.height),
      };
    });
  }

  function release() {
    const { dx, dy, isPinch } = gesture.current;
    gesture.current = { dx: 0, dy: 0, isPinch: false };
    if (isPinch) return;
    if (Math.hypot(dx, dy) < TAP_DISTANCE) {
      if (Date.now() - lastTapAt.current < DOUBLE_TAP_MS) toggle();
      lastTapAt.current = Date.now();
    } else if (!isZoomed && Math.abs(dx) > SWIPE_DISTANCE) {
      onSwipe(dx < 0 ? 1 : -1);
    }
  }

  return {
    isZoomed,
    toggle,
    reset: () => setView(WHOLE),
    style: { transform: [{ translateX: view.x }, { translateY: view.y }, { scale: view.scale }] },
    handlers: {
      onLayout: (event: LayoutChangeEvent) => setSize(event.nativeEvent.layout),
      onStartShouldSetResponder: () => true,
      onResponderStart: regrip,
      onResponderEnd: regrip,
      onResponderMove: move,
      onResponderRelease: release,
    },
  };
}
