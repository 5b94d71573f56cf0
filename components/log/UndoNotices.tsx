import Trash from 'lucide-react-native/icons/trash';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {FailureNotice} from '../generic/FailureNotice';
import {Notice} from '../generic/Notice';
import {useCurrentProject, useServices} from '../generic/services';
import {useAction} from '../generic/useAction';
import {getEntryName} from './entryText';

/** Offers Undo for each entry of the current project that is in its undo period. */
export function UndoNotices(): ReactNode {
  const {t} = useTranslation();
  const {log} = useServices();
  const projectId = useCurrentProject()?.id;
  const entries = useStore(log.undoStore).entries.filter(entry => entry.projectId === projectId);
  const action = useAction();
  return (
    <>
      <FailureNotice action={action} hasRetry={false} />
      {entries.map(entry => (
        <Notice
          key={entry.id}
          tone="warning"
          icon={Trash}
          message={t('log.deleted', {name: getEntryName(entry, t), timecode: entry.tcText})}
          action={{
            label: t('common.undo'),
            onPress: () => action.runTask(() => log.restoreEntry(entry)),
          }}
        />
      ))}
    </>
  );
}
