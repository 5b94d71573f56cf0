import MicOff from 'lucide-react-native/icons/mic-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {Notice} from '../generic/Notice';
import {useServices} from '../generic/services';
import {UnsavedNotesNotice} from './UnsavedNotesNotice';

export function RecorderNotices(): ReactNode {
  const {t} = useTranslation();
  const {recorder} = useServices().voice;
  const status = useStore(recorder.store, state => state.microphoneStatus);
  const isInputSilent = useStore(recorder.store, state => state.isInputSilent);
  const stopReason = useStore(recorder.store, state => state.stopReason);
  return (
    <>
      <UnsavedNotesNotice />
      {(status === 'awaitingLtcConsent' || status === 'interrupted' || status === 'failed') && (
        <Notice
          tone={status === 'failed' ? 'error' : 'warning'}
          message={t(`voice.microphone.${status}`)}
          action={{label: t('voice.turnOnMicrophone'), onPress: recorder.resumeMicrophone}}
        />
      )}
      {isInputSilent && <Notice tone="warning" icon={MicOff} message={t('voice.silentInput')} />}
      {stopReason !== null && stopReason !== 'released' && (
        <Notice tone="warning" message={t(`voice.stopped.${stopReason}`)} />
      )}
    </>
  );
}
