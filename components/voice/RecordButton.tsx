import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import {type ReactNode, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useStore} from 'zustand';
import type {Project} from '../../models';
import {layout, useColors} from '../../stylesheets';
import {Hint} from '../generic/AppText';
import {Icon} from '../generic/Icon';
import {useServices} from '../generic/services';

/** A shorter press is a tap, after which recording continues until the next press. */
const MIN_HOLD_MS = 400;
const MAX_DIAMETER = 168;
const DIAMETER_RATIO = 0.2;
/** `delayPressIn` belongs to react-native-web, whose default would stamp the note a frame late. */
const HOLD_PROPS = {cancelable: false, pressRetentionOffset: 1000, delayPressIn: 0};

export function RecordButton({project}: {project: Project}): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  const {clock, voice} = useServices();
  const {store, startRecording, stopRecording} = voice.recorder;
  const isRecording = useStore(store, state => state.recordingStamps !== null);
  const isAvailable = useStore(store, state => state.microphoneStatus === 'open');
  const diameter = Math.min(MAX_DIAMETER, useWindowDimensions().height * DIAMETER_RATIO);
  const [isHeld, setIsHeld] = useState(false);
  const press = useRef({startMs: 0, isHandled: false});

  function toggleRecording(): void {
    if (store.getState().recordingStamps) {
      stopRecording();
    } else {
      startRecording(project);
    }
  }

  function handlePressIn(): void {
    toggleRecording();
    press.current = {startMs: clock.getMonotonicMs(), isHandled: true};
    setIsHeld(true);
  }

  function handlePressOut(): void {
    if (clock.getMonotonicMs() - press.current.startMs >= MIN_HOLD_MS) {
      stopRecording();
    }
    setIsHeld(false);
  }

  /** A screen reader activates the button without a press-in. */
  function handlePress(): void {
    if (!press.current.isHandled) {
      toggleRecording();
    }
    press.current.isHandled = false;
  }

  const recordingHint = isHeld ? t('voice.holdHint') : t('voice.tapHint');
  return (
    <View style={[layout.centered, layout.stack]}>
      <Pressable
        role="button"
        {...HOLD_PROPS}
        aria-label={isRecording ? t('voice.stopRecording') : t('voice.record')}
        disabled={!isAvailable}
        onPressIn={handlePressIn}
        onPressOut={handlePressOut}
        onPress={handlePress}
        style={[
          layout.centered,
          {
            width: diameter,
            height: diameter,
            borderRadius: diameter / 2,
            backgroundColor: isRecording ? colors.error : colors.accent,
          },
          isHeld && styles.held,
          !isAvailable && styles.disabled,
        ]}>
        <Icon
          source={isRecording && !isHeld ? Square : Mic}
          color="onAccent"
          size={diameter * 0.38}
        />
      </Pressable>
      <Hint style={layout.centeredText}>{isRecording ? recordingHint : t('voice.idleHint')}</Hint>
    </View>
  );
}

const styles = StyleSheet.create({
  // Not dimmed like other controls, because its red shows that the note is being recorded.
  held: {transform: [{scale: 0.93}]},
  disabled: {opacity: 0.4},
});
