import type {TFunction} from 'i18next';
import CameraOff from 'lucide-react-native/icons/camera-off';
import {type ReactNode, useCallback, useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import type {FrameRate} from '../../models';
import type {LumaCrop} from '../../platform/camera';
import {
  type CameraJamSession,
  type CameraJamState,
  computeMasterOffsetFrames,
  createCameraJamSession,
  getCameraFps,
} from '../../services/jam';
import {recognizeTimecodeDigits} from '../../services/recognition';
import {formatFrameRate, getRateProperties} from '../../services/timecode';
import {EmptyState} from '../generic/EmptyState';
import {Notice, type NoticeProps} from '../generic/Notice';
import {Page} from '../generic/Page';
import {ValueRow} from '../generic/Rows';
import {useFrameRate, useServices} from '../generic/services';
import {CaptureGate} from './CaptureGate';
import {JamButton} from './JamButton';
import {MasterRows} from './MasterRows';
import {convertBoundToFrames} from './syncText';
import {useJamCompletion} from './useJamCompletion';
import {Viewfinder} from './Viewfinder';

function getGuidance(
  {estimate, digits, request}: CameraJamState,
  frameRate: FrameRate,
  t: TFunction,
): NoticeProps {
  if (estimate.status === 'notRunning') {
    return {tone: 'warning', message: t('sync.camera.notRunning')};
  }
  if (estimate.status === 'rateMismatch') {
    const rates = {displayFps: estimate.nominalRate, projectFps: parseFloat(frameRate)};
    return {tone: 'warning', message: t('sync.camera.rateMismatch', rates)};
  }
  if (request === 'pending' || request === 'refused') {
    return {tone: request === 'pending' ? 'info' : 'warning', message: t(`sync.camera.${request}`)};
  }
  if (estimate.status === 'insufficientReads') {
    return {message: t(`sync.camera.${digits ? 'reading' : 'searching'}`)};
  }
  return {
    tone: 'success',
    message: t(`sync.camera.${estimate.status}`, {frameRate: formatFrameRate(frameRate)}),
  };
}

/** Kept apart from the viewfinder, because it renders about ten times a second. */
function Readout({store}: Pick<CameraJamSession, 'store'>): ReactNode {
  const {t} = useTranslation();
  const {clock} = useServices();
  const frameRate = useFrameRate();
  const state = useStore(store);
  const position = 'framePosition' in state.estimate ? state.estimate : undefined;
  const frameSeparator = getRateProperties(frameRate).isDropFrame ? ';' : ':';
  return (
    <View style={styles.readout}>
      <Notice {...getGuidance(state, frameRate, t)} />
      <View>
        <MasterRows
          timecodeText={state.digits?.replace(/(..)(..)(..)/, `$1:$2:$3${frameSeparator}`)}
          offsetFrames={position && computeMasterOffsetFrames(clock, frameRate, position)}
        />
        <ValueRow label={t('sync.camera.agreement')}>
          {position
            ? t('sync.tolerance', {count: convertBoundToFrames(position.uncertaintyMs, frameRate)})
            : t('sync.noValue')}
        </ValueRow>
      </View>
    </View>
  );
}

function DisplayReader({title, onCameraError}: {title: string; onCameraError(): void}): ReactNode {
  const {clock} = useServices();
  const frameRate = useFrameRate();
  const onJammed = useJamCompletion();
  const session = useMemo(
    () => createCameraJamSession({clock, frameRate, onJammed}),
    [clock, frameRate, onJammed],
  );
  const isReady = useStore(session.store, ({estimate}) => 'framePosition' in estimate);
  const isBusy = useStore(
    session.store,
    ({request}) => request === 'pending' || request === 'applied',
  );
  const readFrame = useCallback(
    (crop: LumaCrop, monotonicMs: number) =>
      session.addRead(recognizeTimecodeDigits(crop), monotonicMs),
    [session],
  );
  useEffect(() => session.resetSession, [session]);

  const footer = (
    <View style={styles.footer}>
      {(isReady || isBusy) && <JamButton isBusy={isBusy} onPress={session.requestJam} />}
    </View>
  );
  return (
    <Page title={title} footer={footer}>
      <Viewfinder
        isReady={isReady}
        fps={getCameraFps(frameRate)}
        onFrame={readFrame}
        onError={onCameraError}
      />
      <Readout store={session.store} />
    </Page>
  );
}

export function CameraJamScreen(): ReactNode {
  const {t} = useTranslation();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const reportCameraError = useCallback(() => setHasCameraFailed(true), []);
  const title = t('sync.methods.jammedCamera');
  return (
    <CaptureGate title={title} permissionName="camera">
      {hasCameraFailed ? (
        <Page title={title}>
          <EmptyState
            icon={CameraOff}
            title={t('sync.camera.failedTitle')}
            message={t('sync.camera.failedMessage')}
            action={{label: t('common.tryAgain'), onPress: () => setHasCameraFailed(false)}}
          />
        </Page>
      ) : (
        <DisplayReader title={title} onCameraError={reportCameraError} />
      )}
    </CaptureGate>
  );
}

// Both minimum heights keep the framing box still while the guidance and the button change.
const styles = StyleSheet.create({
  readout: {minHeight: 150, gap: 8, justifyContent: 'space-between'},
  footer: {minHeight: 64},
});
