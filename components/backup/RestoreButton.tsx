import {useNavigation} from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import {type ReactNode, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, type ButtonProps} from '../generic/Button';
import {useServices} from '../generic/services';
import {useShowToast} from '../generic/Toast';
import {useBackupTask} from './useBackupTask';

export function RestoreButton({variant = 'secondary'}: Pick<ButtonProps, 'variant'>): ReactNode {
  const {t} = useTranslation();
  const {backup} = useServices();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const {runTask, isPending, status, clearFailure} = useBackupTask('restore');
  useEffect(() => navigation.addListener('blur', clearFailure), [navigation, clearFailure]);

  function restoreBackup(): void {
    void runTask(async onProgress => {
      const project = await backup.restoreBackup(onProgress);
      if (project) {
        showToast({message: t('backup.restored', {name: project.name, count: project.entryCount})});
      }
    });
  }

  return (
    <>
      {status}
      <Button
        variant={variant}
        icon={Download}
        label={t('backup.restore')}
        isBusy={isPending}
        onPress={restoreBackup}
      />
    </>
  );
}
