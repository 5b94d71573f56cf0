import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FormFooter} from '../generic/Confirmation';
import {useRootNavigation} from '../generic/navigation';
import {useServices} from '../generic/services';
import {Sheet} from '../generic/Sheet';
import {useAction} from '../generic/useAction';
import type {SheetControls} from '../generic/useSheet';
import {ProjectFields, useProjectInput} from './ProjectFields';
import {useRateChangeGuard} from './useRateChangeGuard';

export function CreateProjectSheet(controls: SheetControls): ReactNode {
  const {t} = useTranslation();
  const {projects} = useServices();
  const navigation = useRootNavigation();
  const [input, setInput] = useProjectInput();
  const action = useAction();
  const guard = useRateChangeGuard(input, () =>
    action.runTask(async () => {
      await projects.createProject(input);
      controls.onClose();
      navigation.navigate('Home', {screen: 'Clock'});
    }),
  );
  const footer = (
    <FormFooter
      action={action}
      submit={{label: t('projects.create'), onPress: guard.requestChange}}
      onCancel={controls.onClose}
    />
  );
  return (
    <Sheet
      {...controls}
      title={t('projects.new')}
      isDirty={input.name.trim() !== ''}
      footer={guard.confirmation ?? footer}>
      <ProjectFields input={input} action={action} onChange={setInput} />
    </Sheet>
  );
}
