import {useRef} from 'react';
import type {GestureResponderEvent, ViewProps} from 'react-native';
import {useServices} from '../generic/services';

const MAX_TAP_DISTANCE = 24;
/** A longer touch is a grip on the phone. */
const MAX_TAP_DURATION_MS = 1000;
/** A press that follows a touch within this interval was caused by that touch. */
const PRESS_DELAY_MS = 400;

type TapHandlers = Pick<ViewProps, 'onTouchStart' | 'onTouchEnd' | 'onTouchCancel'> & {
  onPress(): void;
};

/**
 * Detects a tap per finger. A `Pressable` reports a press only when its last finger lifts, so a thumb
 * that holds the phone would swallow every tap. `onPress` serves screen readers, keyboards and mice.
 */
export function useTouchTaps(onTap: () => void): TapHandlers {
  const {clock} = useServices();
  const touchStarts = useRef(new Map<string, {pageX: number; pageY: number; timeMs: number}>());
  const lastTouchEndMs = useRef(-Infinity);

  /** Returns true when one of the ended touches was a tap. */
  function endTouches({nativeEvent}: GestureResponderEvent): boolean {
    const timeMs = clock.getMonotonicMs();
    lastTouchEndMs.current = timeMs;
    const taps = Array.from(nativeEvent.changedTouches).filter(({identifier, pageX, pageY}) => {
      const start = touchStarts.current.get(identifier);
      touchStarts.current.delete(identifier);
      return (
        start &&
        timeMs - start.timeMs <= MAX_TAP_DURATION_MS &&
        Math.hypot(pageX - start.pageX, pageY - start.pageY) < MAX_TAP_DISTANCE
      );
    });
    return taps.length > 0;
  }

  return {
    onTouchStart({nativeEvent}) {
      for (const {identifier, pageX, pageY} of nativeEvent.changedTouches) {
        touchStarts.current.set(identifier, {pageX, pageY, timeMs: clock.getMonotonicMs()});
      }
    },
    onTouchEnd: event => endTouches(event) && onTap(),
    onTouchCancel: endTouches,
    onPress() {
      if (
        touchStarts.current.size === 0 &&
        clock.getMonotonicMs() - lastTouchEndMs.current > PRESS_DELAY_MS
      ) {
        onTap();
      }
    },
  };
}
