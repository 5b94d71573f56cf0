import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {Notice} from '../generic/Notice';
import {useCurrentProject, useServices} from '../generic/services';

export function FailedClapNotice(): ReactNode {
  const {t} = useTranslation();
  const {slate} = useServices();
  const projectId = useCurrentProject()?.id;
  const clap = useStore(slate.store, state =>
    state.failedClaps.find(({project}) => project.id === projectId),
  );
  return (
    clap && (
      <Notice
        tone="error"
        message={t('slate.clapFailed', {timecode: clap.timestamp.tcText})}
        action={{label: t('common.tryAgain'), onPress: slate.retryFailedClaps}}
      />
    )
  );
}
