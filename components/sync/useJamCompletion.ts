import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import type {JamResult} from '../../services/jam';
import {useRootNavigation} from '../generic/navigation';
import {useFrameRate, useServices} from '../generic/services';
import {useShowToast} from '../generic/Toast';
import {getJamWarning} from './syncText';

/** Returns a stable function that confirms a jam and returns to Clock. */
export function useJamCompletion(): (result: JamResult) => void {
  const {t} = useTranslation();
  const {clock} = useServices();
  const frameRate = useFrameRate();
  const navigation = useRootNavigation();
  const showToast = useShowToast();
  return useCallback(
    result => {
      const warning = getJamWarning(result, frameRate, t);
      const timecode = clock.createTimestamp(frameRate).tcText;
      showToast(
        warning
          ? {tone: 'warning', message: warning}
          : {message: t('sync.result.jammed', {timecode})},
      );
      navigation.popTo('Home', {screen: 'Clock'});
    },
    [clock, frameRate, navigation, showToast, t],
  );
}
