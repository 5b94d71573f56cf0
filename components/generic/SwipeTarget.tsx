import type {ReactNode} from 'react';
import {Pressable, type PressableProps, type StyleProp, type ViewStyle} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

const ACTIVATION_DISTANCE = 24;
const COMPLETION_DISTANCE = 80;

interface SwipeTargetProps extends Omit<PressableProps, 'onPress'> {
  direction: 'left' | 'down';
  onSwipe(): void;
  onPress(): void;
  containerStyle?: StyleProp<ViewStyle>;
}

/** A button that can also be swiped away. One touch calls `onPress` or `onSwipe`, never both. */
export function SwipeTarget({
  direction,
  onSwipe,
  onPress,
  containerStyle,
  ...pressableProps
}: SwipeTargetProps): ReactNode {
  const isHorizontal = direction === 'left';
  const distance = useSharedValue(0);
  const hasActivated = useSharedValue(false);
  const gesture = usePanGesture({
    activeOffsetX: isHorizontal ? -ACTIVATION_DISTANCE : undefined,
    failOffsetY: isHorizontal ? [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE] : undefined,
    activeOffsetY: isHorizontal ? undefined : ACTIVATION_DISTANCE,
    onBegin: () => {
      hasActivated.set(false);
    },
    onUpdate: event => {
      hasActivated.set(true);
      distance.set(Math.max(0, isHorizontal ? -event.translationX : event.translationY));
    },
    onDeactivate: event => {
      if (!event.canceled && distance.get() >= COMPLETION_DISTANCE) {
        scheduleOnRN(onSwipe);
      }
      // Clearing the flag here too lets a keyboard or screen reader press the button afterwards.
      distance.set(withTiming(0, undefined, isFinished => isFinished && hasActivated.set(false)));
    },
  });
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [isHorizontal ? {translateX: -distance.get()} : {translateY: distance.get()}],
  }));
  return (
    <GestureDetector gesture={gesture} touchAction={isHorizontal ? 'pan-y' : 'none'}>
      <Animated.View style={[containerStyle, animatedStyle]}>
        <Pressable
          role="button"
          {...pressableProps}
          onPress={() => hasActivated.get() || onPress()}
        />
      </Animated.View>
    </GestureDetector>
  );
}
