import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {InputError} from '../../models';
import {Notice} from './Notice';
import type {Action} from './useAction';

interface FailureNoticeProps {
  action: Action;
  /** False in a form, whose submit button retries with the current input. */
  hasRetry?: boolean;
}

/** Reports a failed write. An `InputError` is shown beside its field instead. */
export function FailureNotice({action: {failure}, hasRetry = true}: FailureNoticeProps): ReactNode {
  const {t} = useTranslation();
  if (!failure || failure.error instanceof InputError) {
    return null;
  }
  return (
    <Notice
      tone="error"
      message={t('common.saveFailed')}
      action={hasRetry ? {label: t('common.tryAgain'), onPress: failure.retryTask} : undefined}
    />
  );
}
