import {type ReactNode, useCallback, useEffect} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue} from 'react-native-reanimated';
import {SLATE_COLORS} from '../../stylesheets';
import {useServices} from '../generic/services';
import {useDisplayFrame} from '../generic/useDisplayFrame';

/** Covers the screen during each clap's flash interval. The UI thread decides per display frame. */
export function Flash(): ReactNode {
  const {slate} = useServices();
  const intervals = useSharedValue<number[][]>([]);
  const opacity = useSharedValue(0);
  useEffect(
    () =>
      slate.store.subscribe(({claps}) =>
        intervals.set(claps.map(clap => [clap.flashStartMs, clap.flashEndMs])),
      ),
    [intervals, slate],
  );
  useDisplayFrame(
    useCallback(
      (monotonicMs: number) => {
        'worklet';
        opacity.set(
          Number(
            intervals
              .get()
              .some(([startMs, endMs]) => startMs <= monotonicMs && monotonicMs < endMs),
          ),
        );
      },
      [intervals, opacity],
    ),
  );
  const animatedStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  return (
    <Animated.View testID="flash" style={[StyleSheet.absoluteFill, styles.flash, animatedStyle]} />
  );
}

const styles = StyleSheet.create({
  flash: {backgroundColor: SLATE_COLORS.flash, pointerEvents: 'none'},
});
