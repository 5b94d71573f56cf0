import {memo, type ReactNode, useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, type TextStyle, View} from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedProps,
  useSharedValue,
} from 'react-native-reanimated';
import {useStore} from 'zustand';
import type {FrameRate} from '../../models';
import {type ClockSnapshot, computeFramePosition} from '../../services/clock';
import {formatTimecode} from '../../services/timecode';
import {TIMECODE_CHARACTER_WIDTH, TIMECODE_FONT_FAMILY, useColors} from '../../stylesheets';
import {useFrameRate, useServices} from './services';
import {useDisplayFrame} from './useDisplayFrame';
import {useIsShort, useLayoutSize} from './useLayoutSize';

const CHARACTER_COUNT = 'HH:MM:SS:FF'.length;
const FRAME_FIELD_INDEX = 'HH:MM:SS:'.length;
const LINE_HEIGHT_RATIO = 1.32;

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

function formatSnapshot(
  snapshot: ClockSnapshot,
  monotonicMs: number,
  frameRate: FrameRate,
): string {
  'worklet';
  return formatTimecode(
    Math.floor(computeFramePosition(snapshot, monotonicMs, frameRate)),
    frameRate,
  );
}

interface DigitsProps {
  text: SharedValue<string>;
  /** Only the characters in [startIndex, endIndex) are visible. */
  startIndex: number;
  endIndex: number;
  fontSize: number;
  color: TextStyle['color'];
  testID?: string;
}

/** A read-only text input, because its text can be set from the UI thread without a React render. */
function Digits({text, startIndex, endIndex, fontSize, color, testID}: DigitsProps): ReactNode {
  const characterWidth = fontSize * TIMECODE_CHARACTER_WIDTH;
  const animatedProps = useAnimatedProps(() => {
    const value = text.get().slice(startIndex);
    return {text: value, defaultValue: value};
  });
  return (
    <View aria-hidden style={[styles.clip, {width: (endIndex - startIndex) * characterWidth}]}>
      <AnimatedTextInput
        testID={testID}
        readOnly
        aria-disabled
        allowFontScaling={false}
        animatedProps={animatedProps}
        style={[
          styles.digits,
          {
            color,
            fontSize,
            height: fontSize * LINE_HEIGHT_RATIO,
            width: (CHARACTER_COUNT + 0.5 - startIndex) * characterWidth,
          },
        ]}
      />
    </View>
  );
}

interface RunningTimecodeProps {
  maxFontSize?: number;
  /** One colour for all digits, in place of the theme's text and accent colours. */
  color?: string;
  /** Shown in place of the running value. */
  heldText?: string;
}

/** The time reference at the current frame rate, as large as the available width allows. */
export const RunningTimecode = memo(function RunningTimecodeView({
  maxFontSize,
  color,
  heldText,
}: RunningTimecodeProps): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  const {clock} = useServices();
  const frameRate = useFrameRate();
  const defaultMaxFontSize = useIsShort() ? 48 : 80;
  const {width, onLayout} = useLayoutSize();
  const text = useSharedValue(() => clock.createTimestamp(frameRate).tcText);
  useDisplayFrame(
    useCallback(
      (monotonicMs: number, snapshot: ClockSnapshot) => {
        'worklet';
        text.set(heldText ?? formatSnapshot(snapshot, monotonicMs, frameRate));
      },
      [frameRate, heldText, text],
    ),
  );
  // Screen readers get hours and minutes only, so that the label does not change with every frame.
  const time = useStore(clock.store, ({snapshot}) =>
    formatSnapshot(snapshot, snapshot.monotonicMs, frameRate).slice(0, 'HH:MM'.length),
  );
  const fontSize = Math.max(
    1,
    Math.floor(
      Math.min(
        maxFontSize ?? defaultMaxFontSize,
        width / (CHARACTER_COUNT * TIMECODE_CHARACTER_WIDTH),
      ),
    ),
  );
  return (
    <View
      accessible
      role="timer"
      aria-label={t('common.runningTimecode', {time})}
      onLayout={onLayout}
      style={styles.container}>
      <Digits
        testID="timecode"
        text={text}
        startIndex={0}
        endIndex={FRAME_FIELD_INDEX}
        fontSize={fontSize}
        color={color ?? colors.text}
      />
      <Digits
        text={text}
        startIndex={FRAME_FIELD_INDEX}
        endIndex={CHARACTER_COUNT}
        fontSize={fontSize}
        color={color ?? colors.accent}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  container: {flexDirection: 'row', justifyContent: 'center', alignSelf: 'stretch'},
  clip: {overflow: 'hidden', pointerEvents: 'none'},
  digits: {padding: 0, fontFamily: TIMECODE_FONT_FAMILY, includeFontPadding: false},
});
