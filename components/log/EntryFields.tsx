import {type ComponentProps, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Entry} from '../../models';
import type {EntryInput} from '../../services/log';
import {layout} from '../../stylesheets';
import {TextField} from '../generic/Field';
import {type Action, useAction} from '../generic/useAction';

export const SCENE_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoCorrect: false,
  selectTextOnFocus: true,
} as const;
export const TAKE_INPUT_PROPS = {inputMode: 'numeric', selectTextOnFocus: true} as const;

interface EntryForm {
  input: EntryInput;
  /** The fields that the user has changed. The others follow the initial values. */
  edits: Partial<EntryInput>;
  action: Action;
  editField(field: keyof EntryInput, value: string): void;
}

export function useEntryForm({
  text = '',
  scene = '',
  take,
}: Pick<Entry, keyof EntryInput>): EntryForm {
  const [edits, setEdits] = useState<Partial<EntryInput>>({});
  const action = useAction();
  return {
    input: {text, scene, take: String(take ?? ''), ...edits},
    edits,
    action,
    editField(field, value) {
      action.clearFailure();
      setEdits(current => ({...current, [field]: value}));
    },
  };
}

interface EntryFieldsProps {
  form: EntryForm;
  textLabel: string;
  /** Shown under the text field. */
  children?: ReactNode;
}

export function EntryFields({form, textLabel, children}: EntryFieldsProps): ReactNode {
  const {t} = useTranslation();

  function bindField(field: keyof EntryInput): Partial<ComponentProps<typeof TextField>> {
    const error = form.action.getFieldError(field);
    return {
      value: form.input[field],
      error,
      shouldFocus: error !== undefined,
      onChangeText: value => form.editField(field, value),
    };
  }

  return (
    <>
      <TextField multiline label={textLabel} {...bindField('text')} />
      {children}
      <View style={layout.columns}>
        <TextField
          {...SCENE_INPUT_PROPS}
          label={t('common.scene')}
          {...bindField('scene')}
          style={layout.fill}
        />
        <TextField
          {...TAKE_INPUT_PROPS}
          label={t('common.take')}
          {...bindField('take')}
          style={layout.fill}
        />
      </View>
    </>
  );
}
