import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import type {NoticeProps} from '../generic/Notice';
import {useServices} from '../generic/services';

/** Returns the notice for a paused or failed signal, or null. */
export function useProblemNotice(): NoticeProps | null {
  const {t} = useTranslation();
  const {ltcOutput} = useServices();
  const status = useStore(ltcOutput.store, state => state.status);
  const onPress = ltcOutput.resumeOutput;
  switch (status) {
    case 'noCable':
      return {tone: 'warning', message: t('ltc.problems.noCable')};
    case 'interrupted':
      return {
        tone: 'warning',
        message: t('ltc.problems.interrupted'),
        action: {label: t('ltc.resume'), onPress},
      };
    case 'failed':
      return {
        tone: 'error',
        message: t('ltc.problems.failed'),
        action: {label: t('common.tryAgain'), onPress},
      };
    default:
      return null;
  }
}
