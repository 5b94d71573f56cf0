import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import {type ReactNode, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type GestureResponderEvent, View} from 'react-native';
import {useStore} from 'zustand';
import type {AudioPlayer} from '../../services/audio';
import {CORNER_RADIUS, createThemedStyles, layout} from '../../stylesheets';
import {formatAudioDuration} from '../../translation/formatting';
import {Hint} from '../generic/AppText';
import {Button, IconButton} from '../generic/Button';
import {Notice} from '../generic/Notice';
import {useServices} from '../generic/services';
import {useLayoutSize} from '../generic/useLayoutSize';
import {Waveform} from './Waveform';

const POSITION_INTERVAL_MS = 100;
const SEEK_STEP_SEC = 5;
const SLIDER_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

interface PlayerControlsProps {
  player: AudioPlayer;
  peaks: number[];
  pressSec: number;
}

export function PlayerControls({player, peaks, pressSec}: PlayerControlsProps): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const {width, onLayout} = useLayoutSize();
  const isAvailable = useStore(useServices().audio.store, state => state.isPlaybackAvailable);
  const {status} = useStore(player.store);
  const [positionSec, setPositionSec] = useState(0);
  const {durationSec} = player;
  const isPlaying = status === 'playing';

  useEffect(() => player.pause, [player]);
  useEffect(() => {
    const updatePosition = (): void => setPositionSec(player.getPositionSec());
    updatePosition();
    const timer = isPlaying ? setInterval(updatePosition, POSITION_INTERVAL_MS) : undefined;
    return () => clearInterval(timer);
  }, [player, isPlaying]);

  function seekTo(nextPositionSec: number): void {
    player.seekTo(nextPositionSec);
    setPositionSec(player.getPositionSec());
  }

  function seekToTouch({nativeEvent}: GestureResponderEvent): void {
    seekTo((nativeEvent.locationX / Math.max(1, width)) * durationSec);
  }

  function skipPreRoll(): void {
    seekTo(pressSec);
    player.play();
  }

  const progressText = t('voice.progress', {
    position: formatAudioDuration(positionSec),
    duration: formatAudioDuration(durationSec),
  });
  const playedBarCount = Math.round((positionSec / durationSec) * peaks.length);
  return (
    <>
      <View style={styles.panel}>
        <View
          accessible
          role="slider"
          aria-label={t('voice.playbackPosition')}
          aria-valuemin={0}
          aria-valuemax={Math.round(durationSec)}
          aria-valuenow={Math.round(positionSec)}
          aria-valuetext={progressText}
          accessibilityActions={SLIDER_ACTIONS}
          onAccessibilityAction={({nativeEvent}) =>
            seekTo(positionSec + (nativeEvent.actionName === 'increment' ? 1 : -1) * SEEK_STEP_SEC)
          }
          onStartShouldSetResponder={() => true}
          onResponderGrant={seekToTouch}
          onResponderMove={seekToTouch}
          onLayout={onLayout}
          style={styles.slider}>
          <Waveform
            bars={peaks.map((peak, index) => ({
              peak,
              color: index < playedBarCount ? 'accent' : 'secondaryText',
            }))}
            markFraction={durationSec > 0 ? pressSec / durationSec : undefined}
          />
        </View>
      </View>
      <View style={layout.wrap}>
        <IconButton
          icon={isPlaying ? Pause : Play}
          label={isPlaying ? t('voice.pause') : t('voice.play')}
          color="onAccent"
          isDisabled={!isAvailable}
          onPress={isPlaying ? player.pause : player.play}
          style={styles.playButton}
        />
        <Hint style={layout.grow}>{progressText}</Hint>
        {pressSec > 0 && (
          <Button
            variant="plain"
            label={t('voice.skipPreRoll')}
            isDisabled={!isAvailable}
            onPress={skipPreRoll}
            style={layout.shrink}
          />
        )}
      </View>
      {!isAvailable && <Notice message={t('voice.playbackUnavailable')} />}
      {status === 'failed' && <Notice tone="error" message={t('voice.playbackFailed')} />}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {padding: 8, borderRadius: CORNER_RADIUS, backgroundColor: colors.surface},
  slider: {height: 56},
  playButton: {width: 64, borderRadius: CORNER_RADIUS, backgroundColor: colors.accent},
}));
