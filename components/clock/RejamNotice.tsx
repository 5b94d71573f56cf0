import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {getRejamReason} from '../../services/clock';
import {Notice} from '../generic/Notice';
import {useFrameRate, useServices} from '../generic/services';

export function RejamNotice({onRejam}: {onRejam?(): void}): ReactNode {
  const {t} = useTranslation();
  const frameRate = useFrameRate();
  const reason = useStore(useServices().clock.store, state => getRejamReason(state, frameRate));
  return (
    reason && (
      <Notice
        tone="warning"
        message={t(`clock.notices.rejamReasons.${reason}`)}
        action={onRejam && {label: t('clock.notices.rejam'), onPress: onRejam}}
      />
    )
  );
}
