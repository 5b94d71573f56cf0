import Cable from 'lucide-react-native/icons/cable';
import {type ReactNode, useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {createCableJamSession, formatUserBits, MIN_INPUT_LEVEL_DB} from '../../services/jam';
import {formatFrameRate, formatTimecode} from '../../services/timecode';
import {EmptyState} from '../generic/EmptyState';
import {Notice} from '../generic/Notice';
import {Page} from '../generic/Page';
import {ProgressBar} from '../generic/Progress';
import {SwitchRow, ValueRow} from '../generic/Rows';
import {useFrameRate, useServices} from '../generic/services';
import {CaptureGate} from './CaptureGate';
import {JamButton} from './JamButton';
import {MasterRows} from './MasterRows';
import {useJamCompletion} from './useJamCompletion';

const STATUS_TONES = {
  noSignal: 'info',
  noTimecode: 'info',
  rateMismatch: 'warning',
  settling: 'info',
  ready: 'success',
  failed: 'error',
} as const;

function CableReader({title}: {title: string}): ReactNode {
  const {t} = useTranslation();
  const {audio, clock} = useServices();
  const frameRate = useFrameRate();
  const onJammed = useJamCompletion();
  const session = useMemo(
    () => createCableJamSession({audio, clock, frameRate, onJammed}),
    [audio, clock, frameRate, onJammed],
  );
  const {status, levelDb, detectedFrameRate, master} = useStore(session.store);
  const [shouldCopyUserBits, setShouldCopyUserBits] = useState(false);
  useEffect(() => {
    void session.startListening();
    return session.stopListening;
  }, [session]);

  const signalStatus = status === 'applied' ? 'ready' : status;
  const footer = (
    <JamButton
      isDisabled={status !== 'ready'}
      isBusy={status === 'applied'}
      onPress={() => session.requestJam({shouldCopyUserBits})}
    />
  );
  return (
    <Page title={title} footer={footer}>
      <Notice
        icon={Cable}
        tone={STATUS_TONES[signalStatus]}
        message={t(`sync.cable.${signalStatus}`, {
          cableRate: formatFrameRate(detectedFrameRate ?? frameRate),
          frameRate: formatFrameRate(frameRate),
        })}
        action={
          status === 'failed'
            ? {label: t('common.tryAgain'), onPress: session.startListening}
            : undefined
        }
      />
      <ProgressBar label={t('sync.cable.level')} fraction={1 - levelDb / MIN_INPUT_LEVEL_DB} />
      <View>
        <ValueRow label={t('sync.cable.level')}>
          {levelDb > MIN_INPUT_LEVEL_DB
            ? t('sync.cable.levelValue', {level: Math.round(levelDb)})
            : t('sync.noValue')}
        </ValueRow>
        <MasterRows
          timecodeText={master ? formatTimecode(master.frameIndex, frameRate) : undefined}
          offsetFrames={master?.offsetFrames}
        />
        <ValueRow label={t('sync.userBits.label')}>
          {master ? formatUserBits(master.userBits) : t('sync.noValue')}
        </ValueRow>
      </View>
      <SwitchRow
        label={t('sync.cable.copyUserBits')}
        value={shouldCopyUserBits}
        onChange={setShouldCopyUserBits}
      />
    </Page>
  );
}

export function CableJamScreen(): ReactNode {
  const {t} = useTranslation();
  const {audio} = useServices();
  const [needsConsent, setNeedsConsent] = useState(audio.store.getState().willInputInterruptLtc);
  const title = t('sync.methods.jammedLtc');
  return needsConsent ? (
    <Page title={title}>
      <EmptyState
        icon={Cable}
        title={t('sync.cable.ltcTitle')}
        message={t('sync.cable.ltcMessage')}
        action={{label: t('sync.cable.listen'), onPress: () => setNeedsConsent(false)}}
      />
    </Page>
  ) : (
    <CaptureGate title={title} permissionName="microphone">
      <CableReader title={title} />
    </CaptureGate>
  );
}
