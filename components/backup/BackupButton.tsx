import Share from 'lucide-react-native/icons/share';
import {type ReactNode, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Project} from '../../models';
import type {BackupOmissions} from '../../services/backup';
import {Button} from '../generic/Button';
import {Notice} from '../generic/Notice';
import {useServices} from '../generic/services';
import {useBackupTask} from './useBackupTask';

/** Unmounting cancels a running backup, so that no share sheet opens after its sheet has closed. */
export function BackupButton({project}: {project: Project}): ReactNode {
  const {t} = useTranslation();
  const {backup} = useServices();
  const task = useBackupTask('backup');
  const [omissions, setOmissions] = useState<BackupOmissions>();
  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  function shareBackup(): void {
    abortController.current = new AbortController();
    const {signal} = abortController.current;
    setOmissions(undefined);
    void task.runTask(onProgress =>
      backup.shareBackup(project.id, {onProgress, signal}).then(setOmissions),
    );
  }

  function renderOmission(field: keyof BackupOmissions): ReactNode {
    const count = omissions?.[field] ?? 0;
    return count > 0 && <Notice tone="warning" message={t(`backup.${field}`, {count})} />;
  }

  return (
    <>
      <Button
        variant="secondary"
        icon={Share}
        label={t('backup.backUp')}
        isBusy={task.isPending}
        onPress={shareBackup}
      />
      {task.status}
      {renderOmission('missingAudioCount')}
      {renderOmission('unreadableEntryCount')}
    </>
  );
}
