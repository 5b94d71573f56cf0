import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import type {Project} from '../../models';
import {formatFrameRate, getFrameRate} from '../../services/timecode';
import {Confirmation} from '../generic/Confirmation';
import {useServices} from '../generic/services';

interface RateChangeGuard {
  /** Calls `applyChange`, after a confirmation when running LTC would change its rate or stop. */
  requestChange(): void;
  cancelChange(): void;
  /** The open question, for a sheet's footer. */
  confirmation: ReactElement | null;
}

/** Guards a change that makes `nextProject` the current project. */
export function useRateChangeGuard(
  nextProject: Pick<Project, 'fps' | 'dropFrame'> | null,
  applyChange: () => void,
): RateChangeGuard {
  const {t} = useTranslation();
  const {ltcOutput} = useServices();
  const runningRate = useStore(ltcOutput.store, state => state.frameRate);
  const [isRequested, setIsRequested] = useState(false);
  const nextRate = nextProject && getFrameRate(nextProject);

  function cancelChange(): void {
    setIsRequested(false);
  }

  function confirmChange(): void {
    setIsRequested(false);
    applyChange();
  }

  if (runningRate === null || ltcOutput.getSwitchEffect(nextProject) === null) {
    return {requestChange: confirmChange, cancelChange, confirmation: null};
  }
  const question = nextRate
    ? t('projects.rateChange.question', {
        current: formatFrameRate(runningRate),
        next: formatFrameRate(nextRate),
      })
    : t('projects.rateChange.stopQuestion');
  return {
    requestChange: () => setIsRequested(true),
    cancelChange,
    confirmation: isRequested ? (
      <Confirmation
        question={question}
        submit={{label: t('projects.rateChange.confirm'), onPress: confirmChange}}
        onCancel={cancelChange}
      />
    ) : null,
  };
}
