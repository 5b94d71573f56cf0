import {type ReactNode, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {
  convertFramesToOffsetMs,
  convertOffsetMsToFrames,
  getManualOffsetMs,
} from '../../services/clock';
import {commitTypedJam, type JamResult, parseTypedTimecode} from '../../services/jam';
import {formatFrameRate, getRateProperties} from '../../services/timecode';
import {Hint} from '../generic/AppText';
import {Button} from '../generic/Button';
import {FailureNotice} from '../generic/FailureNotice';
import {TextField} from '../generic/Field';
import {Notice} from '../generic/Notice';
import {Page} from '../generic/Page';
import {Stepper} from '../generic/Rows';
import {RunningTimecode} from '../generic/RunningTimecode';
import {useFrameRate, useServices} from '../generic/services';
import {useAction} from '../generic/useAction';
import {useWakeLock} from '../generic/useWakeLock';
import {JamButton} from './JamButton';
import {formatSign, getJamWarning} from './syncText';
import {useJamCompletion} from './useJamCompletion';

const NUDGE_RANGE = {min: -120, max: 120};
/** An older touch was cancelled. A screen reader activates the button without one. */
const MAX_PRESS_DURATION_MS = 2000;

function TimecodeEntry({onJammed}: {onJammed(result: JamResult): void}): ReactNode {
  const {t} = useTranslation();
  const {clock} = useServices();
  const frameRate = useFrameRate();
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const touchMs = useRef(-Infinity);
  const {value: frameIndex, error} = parseTypedTimecode(text, frameRate);
  // A complete label is checked while typing, because at the tap the moment would be lost.
  const isErrorShown = error && (isSubmitted || text.replace(/\D/g, '').length >= 8);

  function jamAtTouch(): void {
    setIsSubmitted(true);
    const nowMs = clock.getMonotonicMs();
    const tapMs = nowMs - touchMs.current <= MAX_PRESS_DURATION_MS ? touchMs.current : nowMs;
    if (frameIndex !== undefined) {
      void commitTypedJam(clock, frameRate, frameIndex, tapMs).then(onJammed);
    }
  }

  function changeText(nextText: string): void {
    setText(nextText);
    setIsSubmitted(false);
  }

  const footer = (
    <JamButton
      isBusy={isSubmitted && !error}
      onPressIn={() => (touchMs.current = clock.getMonotonicMs())}
      onPress={jamAtTouch}
    />
  );
  return (
    <Page title={t('sync.methods.jammedTyped')} footer={footer}>
      <TextField
        isMonospace
        autoFocus
        label={t('common.timecode')}
        hint={t('sync.typed.hint')}
        error={
          isErrorShown
            ? t(`sync.typed.errors.${error}`, {
                frameRate: formatFrameRate(frameRate),
                lastFrame: getRateProperties(frameRate).nominalRate - 1,
              })
            : undefined
        }
        placeholder="HH:MM:SS:FF"
        inputMode="decimal"
        value={text}
        onChangeText={changeText}
      />
    </Page>
  );
}

function Nudge({result}: {result: JamResult}): ReactNode {
  const {t} = useTranslation();
  const {clock} = useServices();
  const frameRate = useFrameRate();
  const action = useAction();
  const completeJam = useJamCompletion();
  const warning = getJamWarning(result, frameRate, t);
  const frameCount = useStore(clock.store, ({sync}) =>
    Math.round(convertOffsetMsToFrames(getManualOffsetMs(sync), frameRate)),
  );
  return (
    <Page
      title={t('sync.methods.jammedTyped')}
      footer={<Button size="large" label={t('common.done')} onPress={() => completeJam(result)} />}>
      <RunningTimecode />
      {warning && <Notice tone="warning" message={warning} />}
      <Stepper
        label={t('sync.typed.nudge')}
        value={frameCount}
        valueText={t('sync.typed.nudgeValue', {
          sign: formatSign(frameCount),
          count: Math.abs(frameCount),
        })}
        range={NUDGE_RANGE}
        onChange={nextCount =>
          action.runTask(() =>
            clock.setManualOffsetMs(convertFramesToOffsetMs(nextCount, frameRate)),
          )
        }
      />
      <Hint>{t('sync.typed.nudgeHint')}</Hint>
      <FailureNotice action={action} />
    </Page>
  );
}

export function TypedJamScreen(): ReactNode {
  const [result, setResult] = useState<JamResult | null>(null);
  useWakeLock();
  return result ? <Nudge result={result} /> : <TimecodeEntry onJammed={setResult} />;
}
