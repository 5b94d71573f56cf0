import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Project} from '../../models';
import {layout} from '../../stylesheets';
import {FormFooter} from '../generic/Confirmation';
import {Field, TextField} from '../generic/Field';
import {PillButton} from '../generic/Pill';
import {useServices} from '../generic/services';
import {Sheet} from '../generic/Sheet';
import {useAction} from '../generic/useAction';
import type {SheetControls} from '../generic/useSheet';
import {SCENE_INPUT_PROPS, TAKE_INPUT_PROPS} from '../log/EntryFields';

const RECENT_SCENE_COUNT = 12;

interface SceneTakeSheetProps extends SheetControls {
  project: Project;
  field: 'scene' | 'take';
}

export function SceneTakeSheet({project, field, ...controls}: SceneTakeSheetProps): ReactNode {
  const {t} = useTranslation();
  const {projects} = useServices();
  const action = useAction();
  const isScene = field === 'scene';
  const [input, setInput] = useState(isScene ? project.currentScene : String(project.currentTake));
  const recentScenes = project.slatedTakes
    .map(([scene]) => scene)
    .filter(scene => scene !== project.currentScene)
    .slice(-RECENT_SCENE_COUNT)
    .reverse();

  function saveValue(value: string): void {
    const setValue = isScene ? projects.setScene : projects.setTake;
    void action.runTask(() => setValue(project.id, value).then(controls.onClose));
  }

  return (
    <Sheet
      {...controls}
      title={t(`common.${field}`)}
      footer={
        <FormFooter
          action={action}
          submit={{onPress: () => saveValue(input)}}
          onCancel={controls.onClose}
        />
      }>
      <TextField
        {...(isScene ? SCENE_INPUT_PROPS : TAKE_INPUT_PROPS)}
        shouldFocus
        isLabelHidden
        label={t(`common.${field}`)}
        hint={isScene ? t('clock.sceneHint') : undefined}
        error={action.getFieldError(field)}
        value={input}
        onChangeText={setInput}
        onSubmitEditing={() => saveValue(input)}
      />
      {isScene && recentScenes.length > 0 && (
        <Field label={t('clock.slatedScenes')}>
          <View style={layout.wrap}>
            {recentScenes.map(scene => (
              <PillButton key={scene} label={scene} onPress={() => saveValue(scene)} />
            ))}
          </View>
        </Field>
      )}
    </Sheet>
  );
}
