import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ProjectInput} from '../../services/projects';
import {supportsDropFrame} from '../../services/timecode';
import {TextField} from '../generic/Field';
import {SwitchRow} from '../generic/Rows';
import {useServices} from '../generic/services';
import type {Action} from '../generic/useAction';
import {FrameRateField} from './FrameRateField';

/** The state of a new project's form, which starts at the default frame rate. */
export function useProjectInput(): [ProjectInput, (input: ProjectInput) => void] {
  const {defaultFps, defaultDropFrame} = useServices().settings.store.getState();
  return useState({name: '', fps: defaultFps, dropFrame: defaultDropFrame});
}

interface ProjectFieldsProps {
  input: ProjectInput;
  action: Action;
  isInverse?: boolean;
  onChange(input: ProjectInput): void;
}

export function ProjectFields({input, action, isInverse, onChange}: ProjectFieldsProps): ReactNode {
  const {t} = useTranslation();
  return (
    <>
      <TextField
        label={t('projects.name')}
        placeholder={t('projects.namePlaceholder')}
        isInverse={isInverse}
        value={input.name}
        error={action.getFieldError('name')}
        onChangeText={name => {
          action.clearFailure();
          onChange({...input, name});
        }}
      />
      <FrameRateField
        label={t('common.frameRate')}
        hint={t('projects.frameRateHint')}
        isInverse={isInverse}
        value={input.fps}
        onChange={fps => onChange({...input, fps})}
      />
      {supportsDropFrame(input.fps) && (
        <SwitchRow
          label={t('common.dropFrame')}
          isInverse={isInverse}
          value={input.dropFrame}
          onChange={dropFrame => onChange({...input, dropFrame})}
        />
      )}
    </>
  );
}
