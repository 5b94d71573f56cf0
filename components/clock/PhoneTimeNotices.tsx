import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {getRenewalShiftFrames} from '../../services/clock';
import {formatOffset} from '../../services/timecode';
import {Notice} from '../generic/Notice';
import {useFrameRate, useServices} from '../generic/services';
import {PhoneClockButton} from './PhoneClockButton';

/** Reports a step of phone time that timecode did not follow, and a renewal that moved timecode. */
export function PhoneTimeNotices(): ReactNode {
  const {t} = useTranslation();
  const {clock} = useServices();
  const frameRate = useFrameRate();
  const hasPhoneTimeChanged = useStore(clock.store, state => state.hasPhoneTimeChanged);
  const shiftFrames = useStore(clock.store, state => getRenewalShiftFrames(state, frameRate));
  return (
    <>
      {shiftFrames !== 0 && (
        <Notice
          tone="warning"
          message={t('clock.notices.renewed', {offset: formatOffset(shiftFrames, frameRate)})}
          action={{label: t('clock.notices.dismiss'), onPress: clock.dismissRenewal}}
        />
      )}
      {hasPhoneTimeChanged && (
        <>
          <Notice tone="warning" message={t('clock.notices.phoneTimeChanged')} />
          <PhoneClockButton />
        </>
      )}
    </>
  );
}
