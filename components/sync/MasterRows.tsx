import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {formatOffset} from '../../services/timecode';
import {AppText} from '../generic/AppText';
import {ValueRow} from '../generic/Rows';
import {useFrameRate} from '../generic/services';

interface MasterRowsProps {
  timecodeText?: string;
  offsetFrames?: number;
}

/** The master's live timecode and its offset from phone time. */
export function MasterRows({timecodeText, offsetFrames}: MasterRowsProps): ReactNode {
  const {t} = useTranslation();
  const frameRate = useFrameRate();
  return (
    <>
      <ValueRow label={t('sync.external')}>
        {timecodeText ? <AppText variant="timecode">{timecodeText}</AppText> : t('sync.noValue')}
      </ValueRow>
      <ValueRow label={t('sync.offset')}>
        {offsetFrames === undefined ? t('sync.noValue') : formatOffset(offsetFrames, frameRate)}
      </ValueRow>
    </>
  );
}
