import Cable from 'lucide-react-native/icons/cable';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {isCableRoute} from '../../services/audio';
import {formatUserBits} from '../../services/jam';
import {getLtcWireRate} from '../../services/ltc';
import {formatFrameRate} from '../../services/timecode';
import {formatElapsedTime} from '../../translation/formatting';
import {Hint} from '../generic/AppText';
import {Button} from '../generic/Button';
import {FailureNotice} from '../generic/FailureNotice';
import {Notice} from '../generic/Notice';
import {Page} from '../generic/Page';
import {ValueRow} from '../generic/Rows';
import {RunningTimecode} from '../generic/RunningTimecode';
import {useFrameRate, useServices} from '../generic/services';
import {useAction} from '../generic/useAction';
import {useProGate} from '../paywall/useProGate';
import {OutputControls} from './OutputControls';
import {OutputMeters} from './OutputMeters';
import {useProblemNotice} from './useProblemNotice';

function StatusNotice(): ReactNode {
  const {t} = useTranslation();
  const {audio, ltcOutput} = useServices();
  const route = useStore(audio.store, state => state.route);
  const status = useStore(ltcOutput.store, state => state.status);
  const problem = useProblemNotice();
  if (!isCableRoute(route)) {
    return (
      <>
        <Notice tone="warning" message={t('ltc.connectCable')} {...problem} />
        {route.kind !== 'speaker' && <Hint>{t('ltc.wirelessHint')}</Hint>}
      </>
    );
  }
  if (problem) {
    return <Notice {...problem} />;
  }
  if (status === 'running') {
    return <Notice tone="success" icon={Cable} message={t(`ltc.sending.${route.kind}`)} />;
  }
  return (
    <Notice
      icon={Cable}
      message={t(status === 'starting' ? 'ltc.starting' : `ltc.ready.${route.kind}`)}
    />
  );
}

function SignalDetails(): ReactNode {
  const {t} = useTranslation();
  const {clock, ltcOutput} = useServices();
  const {status, startedAtMs} = useStore(ltcOutput.store);
  const {sync, snapshot} = useStore(clock.store);
  const projectRate = useFrameRate();
  const wireRate = getLtcWireRate(projectRate);
  return (
    <>
      <View>
        <ValueRow label={t('common.frameRate')}>{formatFrameRate(wireRate)}</ValueRow>
        <ValueRow label={t('ltc.userBits')}>{formatUserBits(sync.userBits)}</ValueRow>
        {status !== 'stopped' && (
          <ValueRow label={t('ltc.runningFor')}>
            {formatElapsedTime(snapshot.monotonicMs - startedAtMs, t)}
          </ValueRow>
        )}
      </View>
      {wireRate !== projectRate && (
        <Hint>
          {t('ltc.halfRateHint', {
            projectRate: formatFrameRate(projectRate),
            wireRate: formatFrameRate(wireRate),
          })}
        </Hint>
      )}
    </>
  );
}

function StartStopButton(): ReactNode {
  const {t} = useTranslation();
  const {ltcOutput} = useServices();
  const {isPro, requirePro} = useProGate();
  const isStopped = useStore(ltcOutput.store, state => state.status === 'stopped');

  function startOutput(): void {
    ltcOutput.startOutput({title: t('ltc.notification.title'), text: t('ltc.notification.text')});
  }

  return isStopped ? (
    <Button
      size="large"
      icon={Play}
      label={t('ltc.start')}
      hasProPill={!isPro}
      onPress={() => requirePro(startOutput)}
    />
  ) : (
    <Button size="large" icon={Square} label={t('ltc.stop')} onPress={ltcOutput.stopOutput} />
  );
}

export function LtcScreen(): ReactNode {
  const {t} = useTranslation();
  const action = useAction();
  const footer = (
    <>
      <FailureNotice action={action} />
      <StartStopButton />
    </>
  );
  return (
    <Page title={t('clock.actions.ltc')} footer={footer}>
      <RunningTimecode />
      <StatusNotice />
      <OutputMeters />
      <OutputControls action={action} />
      <SignalDetails />
      <Hint>{t('ltc.volumeHint')}</Hint>
    </Page>
  );
}
