import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {InputError, type InputField} from '../../models';

export interface Action {
  /** Runs `task` and records its failure. It never rejects. */
  runTask(task: () => Promise<unknown>): Promise<void>;
  isPending: boolean;
  failure: {error: unknown; retryTask(): void} | null;
  clearFailure(): void;
  /** Returns the message of an `InputError` for `field`. */
  getFieldError(field: InputField): string | undefined;
}

/** Tracks a user action that writes to storage. Show its failure with `FailureNotice`. */
export function useAction(): Action {
  const {t} = useTranslation();
  const [pendingCount, setPendingCount] = useState(0);
  const [failure, setFailure] = useState<Action['failure']>(null);

  async function runTask(task: () => Promise<unknown>): Promise<void> {
    setFailure(null);
    setPendingCount(count => count + 1);
    try {
      await task();
    } catch (error) {
      setFailure({error, retryTask: () => runTask(task)});
    } finally {
      setPendingCount(count => count - 1);
    }
  }

  function getFieldError(field: InputField): string | undefined {
    const error = failure?.error;
    if (!(error instanceof InputError) || error.field !== field) {
      return undefined;
    }
    return error.code === 'required'
      ? t(`common.inputErrors.required.${field}`)
      : t(`common.inputErrors.${error.code}`, {limit: error.limit});
  }

  return {
    runTask,
    isPending: pendingCount > 0,
    failure,
    clearFailure: () => setFailure(null),
    getFieldError,
  };
}
