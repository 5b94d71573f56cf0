import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {MAX_RECORDING_SEC, WAVEFORM_BAR_COUNT, type WaveformBar} from '../../services/voice';
import {type ColorName, CORNER_RADIUS, createThemedStyles, layout} from '../../stylesheets';
import {formatAudioDuration} from '../../translation/formatting';
import {AppText, Hint} from '../generic/AppText';
import {useServices} from '../generic/services';
import {Waveform} from './Waveform';

const REGION_COLORS: Record<WaveformBar['region'], ColorName> = {
  outside: 'separator',
  preRoll: 'accent',
  recording: 'error',
};
const EMPTY_BARS = Array<WaveformBar>(WAVEFORM_BAR_COUNT).fill({peak: 0, region: 'outside'});

export function LiveWaveform(): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const {voice, settings} = useServices();
  const {bars, heldSec, recordedSec, recordingStamps, microphoneStatus} = useStore(
    voice.recorder.store,
  );
  const maxSeconds = useStore(settings.store, state => state.preRollSec);

  function getPreRollText(): string {
    if (microphoneStatus === 'opening') {
      return t('voice.opening');
    }
    if (maxSeconds === 0) {
      return t('voice.preRollOff');
    }
    return recordingStamps
      ? t('voice.preRollKept', {seconds: recordingStamps.preRollSec})
      : t('voice.preRollHeld', {seconds: Math.round(heldSec), maxSeconds});
  }

  return (
    <>
      <View style={styles.panel}>
        <Waveform
          bars={(bars.length > 0 ? bars : EMPTY_BARS).map(({peak, region}) => ({
            peak,
            color: REGION_COLORS[region],
          }))}
        />
      </View>
      <View style={layout.wrap}>
        <Hint style={[layout.grow, layout.shrink]}>{getPreRollText()}</Hint>
        <AppText variant="detail" color={recordingStamps ? 'error' : 'secondaryText'}>
          {t('voice.progress', {
            position: formatAudioDuration(Math.floor(recordedSec)),
            duration: formatAudioDuration(MAX_RECORDING_SEC),
          })}
        </AppText>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    flexGrow: 1,
    minHeight: 64,
    maxHeight: 150,
    padding: 12,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
  },
}));
