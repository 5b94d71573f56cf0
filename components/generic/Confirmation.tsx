import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {layout} from '../../stylesheets';
import {Button, type ButtonProps} from './Button';
import {FailureNotice} from './FailureNotice';
import {Notice} from './Notice';
import type {Action} from './useAction';

interface SubmitButtonsProps {
  /** `label` defaults to Save. */
  submit: Pick<ButtonProps, 'onPress'> & Partial<ButtonProps>;
  cancelLabel?: string;
  onCancel(): void;
}

function SubmitButtons({submit, cancelLabel, onCancel}: SubmitButtonsProps): ReactNode {
  const {t} = useTranslation();
  return (
    <View style={layout.columns}>
      <Button
        variant="secondary"
        label={cancelLabel ?? t('common.cancel')}
        onPress={onCancel}
        style={layout.fill}
      />
      <Button label={t('common.save')} {...submit} style={layout.fill} />
    </View>
  );
}

/** A question with its two answers, for the footer of a sheet or page. */
export function Confirmation({
  question,
  ...buttons
}: SubmitButtonsProps & {question: string}): ReactNode {
  return (
    <>
      <Notice tone="warning" message={question} />
      <SubmitButtons {...buttons} />
    </>
  );
}

/** Cancel and submit buttons under the failure of `action`, for the footer of a form. */
export function FormFooter({
  action,
  submit,
  onCancel,
}: SubmitButtonsProps & {action: Action}): ReactNode {
  return (
    <>
      <FailureNotice action={action} hasRetry={false} />
      <SubmitButtons submit={{...submit, isBusy: action.isPending}} onCancel={onCancel} />
    </>
  );
}
