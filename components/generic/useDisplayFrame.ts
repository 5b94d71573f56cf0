import {useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect} from 'react';
import {type FrameInfo, useFrameCallback, useSharedValue} from 'react-native-reanimated';
import type {ClockSnapshot} from '../../services/clock';
import {useServices} from './services';

/** A memoized worklet. `monotonicMs` is the time at which the frame being drawn is presented. */
type DisplayFrameListener = (monotonicMs: number, snapshot: ClockSnapshot) => void;

/** Calls `onFrame` on the UI thread for each display frame while the screen is focused. */
export function useDisplayFrame(onFrame: DisplayFrameListener): void {
  const {clock} = useServices();
  const isFocused = useIsFocused();
  const timing = useSharedValue(clock.getDisplayTiming);
  useEffect(() => {
    timing.set(clock.getDisplayTiming());
    return clock.store.subscribe(() => timing.set(clock.getDisplayTiming()));
  }, [clock, timing]);

  const handleFrame = useCallback(
    ({timestamp}: FrameInfo) => {
      'worklet';
      const {snapshot, frameTimestampOffsetMs} = timing.get();
      onFrame(timestamp + frameTimestampOffsetMs, snapshot);
    },
    [onFrame, timing],
  );
  const frameCallback = useFrameCallback(handleFrame, false);
  useEffect(() => frameCallback.setActive(isFocused), [frameCallback, isFocused]);
}
