import {useIsFocused} from '@react-navigation/native';
import {type ReactNode, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import type {Entry} from '../../models';
import type {LogState} from '../../services/log';
import {Page} from '../generic/Page';
import {PermissionNotice} from '../generic/PermissionNotice';
import {RunningTimecode} from '../generic/RunningTimecode';
import {useCurrentProject, useServices} from '../generic/services';
import {useShowToast} from '../generic/Toast';
import {Touchable} from '../generic/Touchable';
import {useSheet} from '../generic/useSheet';
import {useWakeLock} from '../generic/useWakeLock';
import {EntryRow} from '../log/EntryRow';
import {EntrySheet} from '../log/EntrySheet';
import {getLoggedMessage} from '../log/entryText';
import {UndoNotices} from '../log/UndoNotices';
import {LiveWaveform} from './LiveWaveform';
import {RecordButton} from './RecordButton';
import {RecorderNotices} from './RecorderNotices';

function findLatestEntry({items}: LogState, isMatch: (entry: Entry) => boolean): Entry | null {
  for (let index = items.length - 1; index >= 0; index--) {
    if (isMatch(items[index].entry)) {
      return items[index].entry;
    }
  }
  return null;
}

function useSaveConfirmation(): void {
  const {t} = useTranslation();
  const {voice} = useServices();
  const showToast = useShowToast();
  useEffect(
    () =>
      voice.store.subscribe(({savedEntry}, previous) => {
        if (savedEntry && savedEntry !== previous.savedEntry) {
          showToast({message: getLoggedMessage(savedEntry, t)});
        }
      }),
    [voice, showToast, t],
  );
}

export function VoiceScreen(): ReactNode {
  const {t} = useTranslation();
  const {audio, log, permissions, voice} = useServices();
  const project = useCurrentProject();
  const permissionStatus = useStore(permissions.store, state => state.microphone);
  const latestNote = useStore(log.store, state =>
    findLatestEntry(state, entry => entry.durationSec !== undefined),
  );
  const entrySheet = useSheet<Entry>();
  const {subject} = entrySheet;
  const openEntry = useStore(
    log.store,
    state => subject && (findLatestEntry(state, entry => entry.id === subject.id) ?? subject),
  );
  // With the microphone open, playback would enter the pre-roll, and iOS would route it to the earpiece.
  const isPlaybackAvailable = useStore(audio.store, state => state.isPlaybackAvailable);
  const isListening = useIsFocused() && !(entrySheet.controls.isVisible && isPlaybackAvailable);

  useWakeLock();
  useSaveConfirmation();
  useEffect(
    () => (isListening ? voice.recorder.startListening() : undefined),
    [isListening, voice],
  );
  useEffect(() => {
    void Promise.allSettled([permissions.requestPermission('microphone'), log.loadLog()]);
  }, [permissions, log]);

  if (permissionStatus === 'denied') {
    return (
      <Page title={t('log.types.voice')}>
        <PermissionNotice name="microphone" />
      </Page>
    );
  }
  return (
    <>
      <Page title={t('log.types.voice')} footer={project && <RecordButton project={project} />}>
        <RunningTimecode />
        <RecorderNotices />
        <UndoNotices />
        <LiveWaveform />
        {latestNote && (
          <Touchable onPress={() => entrySheet.openSheet(latestNote)}>
            <EntryRow entry={latestNote} />
          </Touchable>
        )}
      </Page>
      {openEntry && <EntrySheet key={entrySheet.key} entry={openEntry} {...entrySheet.controls} />}
    </>
  );
}
