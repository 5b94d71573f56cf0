import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {areNamesEqual, type Project} from '../../models';
import {selectCurrentProject} from '../../services/projects';
import {BackupButton} from '../backup/BackupButton';
import {AppText} from '../generic/AppText';
import {Button} from '../generic/Button';
import {FormFooter} from '../generic/Confirmation';
import {FailureNotice} from '../generic/FailureNotice';
import {TextField} from '../generic/Field';
import {Notice} from '../generic/Notice';
import {useServices} from '../generic/services';
import {Sheet} from '../generic/Sheet';
import {useShowToast} from '../generic/Toast';
import {useAction} from '../generic/useAction';
import type {SheetControls} from '../generic/useSheet';
import {useRateChangeGuard} from './useRateChangeGuard';

/** A project's actions. Its steps share one sheet, because iOS cannot present one while another closes. */
export function ProjectSheet({
  project,
  ...controls
}: SheetControls & {project: Project}): ReactNode {
  const {t} = useTranslation();
  const {projects} = useServices();
  const showToast = useShowToast();
  const action = useAction();
  const [step, setStep] = useState<'menu' | 'rename' | 'delete'>('menu');
  const [name, setName] = useState(project.name);
  const [typedConfirmation, setTypedConfirmation] = useState('');

  function runAndClose(task: () => Promise<void>): void {
    void action.runTask(() => task().then(controls.onClose));
  }

  function renameProject(): void {
    runAndClose(() => projects.renameProject(project.id, name));
  }

  const successor = useStore(projects.store, state =>
    selectCurrentProject({
      ...state,
      allProjects: state.allProjects.filter(({id}) => id !== project.id),
    }),
  );
  const archiveGuard = useRateChangeGuard(successor, () =>
    runAndClose(() => projects.setArchived(project.id, !project.archived)),
  );
  const deleteGuard = useRateChangeGuard(successor, () =>
    runAndClose(() =>
      projects
        .deleteProject(project.id)
        .catch(() => showToast({tone: 'error', message: t('projects.deleteFailed')})),
    ),
  );

  if (step === 'rename') {
    return (
      <Sheet
        {...controls}
        title={t('projects.rename')}
        isDirty={name !== project.name}
        footer={
          <FormFooter
            action={action}
            submit={{onPress: renameProject}}
            onCancel={controls.onClose}
          />
        }>
        <TextField
          shouldFocus
          selectTextOnFocus
          label={t('projects.name')}
          value={name}
          error={action.getFieldError('name')}
          onChangeText={setName}
          onSubmitEditing={renameProject}
        />
      </Sheet>
    );
  }
  if (step === 'delete') {
    const submit = {
      label: t('common.delete'),
      variant: 'destructive',
      isDisabled: !areNamesEqual(typedConfirmation, project.name),
      onPress: deleteGuard.requestChange,
    } as const;
    return (
      <Sheet
        {...controls}
        title={t('projects.deleteTitle')}
        footer={
          deleteGuard.confirmation ?? (
            <FormFooter action={action} submit={submit} onCancel={controls.onClose} />
          )
        }>
        <AppText>{t('projects.deleteWarning', {name: project.name})}</AppText>
        <TextField
          shouldFocus
          autoCorrect={false}
          label={t('projects.deleteConfirmation')}
          value={typedConfirmation}
          onChangeText={setTypedConfirmation}
        />
      </Sheet>
    );
  }
  return (
    <Sheet {...controls} title={project.name} footer={archiveGuard.confirmation}>
      <FailureNotice action={action} />
      {action.getFieldError('name') !== undefined && (
        <Notice tone="error" message={t('projects.unarchiveConflict')} />
      )}
      <Button
        variant="secondary"
        icon={Pencil}
        label={t('projects.rename')}
        onPress={() => setStep('rename')}
      />
      <BackupButton project={project} />
      <Button
        variant="secondary"
        icon={project.archived ? ArchiveRestore : Archive}
        label={t(project.archived ? 'projects.unarchive' : 'projects.archive')}
        onPress={archiveGuard.requestChange}
      />
      <Button
        variant="secondaryDestructive"
        icon={Trash}
        label={t('common.delete')}
        onPress={() => setStep('delete')}
      />
    </Sheet>
  );
}
