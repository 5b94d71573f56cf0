import {type ReactNode, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import type {Entry} from '../../models';
import type {AudioPlayer} from '../../services/audio';
import {convertFramesToMs, subtractFrames} from '../../services/timecode';
import {WAVEFORM_BAR_COUNT} from '../../services/voice';
import {layout, useColors} from '../../stylesheets';
import {Notice} from '../generic/Notice';
import {useFrameRate, useServices} from '../generic/services';
import {PlayerControls} from './PlayerControls';
import {TranscriptStatus} from './TranscriptStatus';
import {UnsavedNotesNotice} from './UnsavedNotesNotice';

type LoadState = 'loading' | 'failed' | {player: AudioPlayer; peaks: number[]};

function Recording({entry}: {entry: Entry}): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  const {voice} = useServices();
  const frameRate = useFrameRate();
  const [loadState, setLoadState] = useState<LoadState>('loading');
  const {audioPath, tcFrames, preRollTcFrames = tcFrames} = entry;

  useEffect(() => {
    async function loadRecording(): Promise<LoadState> {
      const player = await voice.loadPlayer({audioPath});
      return {player, peaks: (await player.computeWaveform(WAVEFORM_BAR_COUNT)).peaks};
    }
    if (loadState === 'loading') {
      loadRecording().then(setLoadState, () => setLoadState('failed'));
    }
  }, [voice, audioPath, loadState]);

  if (loadState === 'loading') {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.accent}
        style={styles.spinner}
      />
    );
  }
  if (loadState === 'failed') {
    return (
      <Notice
        tone="error"
        message={t('voice.loadFailed')}
        action={{label: t('common.tryAgain'), onPress: () => setLoadState('loading')}}
      />
    );
  }
  const pressMs = convertFramesToMs(
    subtractFrames(tcFrames, preRollTcFrames, frameRate),
    frameRate,
  );
  return <PlayerControls {...loadState} pressSec={pressMs / 1000} />;
}

/** The player and the transcript status of a voice note in the current project. It needs no Pro tier. */
export function VoicePlayback({entry}: {entry: Entry}): ReactNode {
  const isUnsaved = useStore(useServices().voice.store, state =>
    state.unsavedNotes.some(note => note.getEntryId() === entry.id),
  );
  if (entry.audioPath === undefined) {
    return null;
  }
  return (
    <View style={layout.stack}>
      {/* A completed save extends the file, which is then loaded again. */}
      <Recording key={`${entry.id}/${entry.durationSec}`} entry={entry} />
      {isUnsaved ? <UnsavedNotesNotice /> : <TranscriptStatus entry={entry} />}
    </View>
  );
}

// As tall as the player, so that the sheet does not move when it appears.
const styles = StyleSheet.create({spinner: {height: 130}});
