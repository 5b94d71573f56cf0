import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ProgressListener} from '../../platform/archives';
import {BackupError, MAX_BACKUP_ENTRY_COUNT, MAX_BACKUP_SIZE_GB} from '../../services/backup';
import {Notice} from '../generic/Notice';
import {ProgressBar} from '../generic/Progress';
import {useAction} from '../generic/useAction';

const TRANSLATION_KEYS = {
  backup: {progress: 'backup.backingUp', failure: 'backup.backupFailed'},
  restore: {progress: 'backup.restoring', failure: 'backup.restoreFailed'},
} as const;

interface BackupTask {
  isPending: boolean;
  /** The progress of the running task, or the reason why the last one failed. */
  status: ReactNode;
  runTask(task: (onProgress: ProgressListener) => Promise<void>): Promise<void>;
  clearFailure(): void;
}

export function useBackupTask(operation: keyof typeof TRANSLATION_KEYS): BackupTask {
  const {t} = useTranslation();
  const {runTask, isPending, failure, clearFailure} = useAction();
  const [percentage, setPercentage] = useState<number | null>(null);
  const keys = TRANSLATION_KEYS[operation];

  function renderFailure(error: unknown): ReactNode {
    const refusal = error instanceof BackupError ? error : null;
    const reason = t(`backup.reasons.${refusal?.code ?? 'storage'}`, {
      memberPath: refusal?.memberPath,
      maxEntryCount: MAX_BACKUP_ENTRY_COUNT,
      maxSizeGb: MAX_BACKUP_SIZE_GB,
    });
    return <Notice tone="error" message={t(keys.failure, {reason})} />;
  }

  return {
    isPending,
    clearFailure,
    status: failure
      ? renderFailure(failure.error)
      : percentage !== null && <ProgressBar label={t(keys.progress)} fraction={percentage / 100} />,
    runTask: task =>
      runTask(() =>
        task(fraction => setPercentage(Math.round(fraction * 100))).finally(() =>
          setPercentage(null),
        ),
      ),
  };
}
