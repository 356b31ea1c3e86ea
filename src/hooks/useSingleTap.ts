import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 500;
const DOUBLE_TAP_POINTS = 32;

let last = { control: {}, at: -Infinity, x: 0, y: 0 };

/** Drops the second half of a double tap, even when the first has put another control there. */
export function useSingleTap(
  onPress: () => void,
): (event: GestureResponderEvent) => void {
  const control = useRef(null);
  return ({ nativeEvent }) => {
    const tap = {
      control,
      at: performance.now(),
      x: nativeEvent.pageX,
      y: nativeEvent.pageY,
    };
    // A browser counts clicks in one place itself.
    const samePlace =
      'detail' in nativeEvent
        ? Number(nativeEvent.detail) > 1
        : Math.hypot(tap.x - last.x, tap.y - last.y) < DOUBLE_TAP_POINTS;
    if (
      tap.at - last.at < DOUBLE_TAP_MS &&
      (samePlace || control === last.control)
    ) {
      return;
    }
    last = tap;
    onPress();
  };
}
