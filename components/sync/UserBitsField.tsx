import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {formatUserBits, parseUserBitsInput} from '../../services/jam';
import {FailureNotice} from '../generic/FailureNotice';
import {TextField} from '../generic/Field';
import {useServices} from '../generic/services';
import {useShowToast} from '../generic/Toast';
import {useAction} from '../generic/useAction';

/** Saves as soon as the text is valid, and reports invalid text when editing ends. */
export function UserBitsField(): ReactNode {
  const {t} = useTranslation();
  const {clock} = useServices();
  const showToast = useShowToast();
  const action = useAction();
  const storedUserBits = useStore(clock.store, state => state.sync.userBits);
  const [draft, setDraft] = useState<{text: string; isSubmitted?: boolean} | null>(null);
  const text = draft?.text ?? formatUserBits(storedUserBits);
  const {error} = parseUserBitsInput(text);

  function changeText(nextText: string): void {
    setDraft({text: nextText});
    const {value: userBits} = parseUserBitsInput(nextText);
    if (userBits && userBits !== storedUserBits) {
      void action.runTask(async () => {
        await clock.setUserBits(userBits);
        showToast({message: t('sync.userBits.saved', {userBits: formatUserBits(userBits)})});
      });
    }
  }

  return (
    <>
      <TextField
        isMonospace
        selectTextOnFocus
        label={t('sync.userBits.label')}
        error={draft?.isSubmitted && error ? t(`sync.userBits.errors.${error}`) : undefined}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        value={text}
        onChangeText={changeText}
        onBlur={() => setDraft(error ? {text, isSubmitted: true} : null)}
      />
      <FailureNotice action={action} />
    </>
  );
}
