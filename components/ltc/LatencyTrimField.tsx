import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {LATENCY_TRIM_RANGE_MS, parseDecimal, settingsSchema} from '../../models';
import {Button} from '../generic/Button';
import {FailureNotice} from '../generic/FailureNotice';
import {SIGNED_KEYBOARD_TYPE, TextField} from '../generic/Field';
import {useServices} from '../generic/services';
import {useAction} from '../generic/useAction';

/** Saves when editing ends, not on each key, because every new value moves a running signal. */
export function LatencyTrimField(): ReactNode {
  const {t, i18n} = useTranslation();
  const {settings} = useServices();
  const trimMs = useStore(settings.store, state => state.ltcLatencyTrimMs);
  const action = useAction();
  const [draft, setDraft] = useState<{text: string; isInvalid?: boolean} | null>(null);

  function saveDraft(): void {
    if (!draft) {
      return;
    }
    const result = settingsSchema.shape.ltcLatencyTrimMs.safeParse(
      parseDecimal(draft.text.trim() || '0'),
    );
    if (!result.success) {
      setDraft({...draft, isInvalid: true});
      return;
    }
    void action.runTask(async () => {
      await settings.updateSettings({ltcLatencyTrimMs: result.data});
      setDraft(latestDraft => (latestDraft === draft ? null : latestDraft));
    });
  }

  return (
    <>
      <TextField
        isMonospace
        selectTextOnFocus
        label={t('ltc.trim.label')}
        hint={t('ltc.trim.hint')}
        error={draft?.isInvalid ? t('ltc.trim.invalid', LATENCY_TRIM_RANGE_MS) : undefined}
        keyboardType={SIGNED_KEYBOARD_TYPE}
        enterKeyHint="done"
        autoCorrect={false}
        value={draft?.text ?? trimMs.toLocaleString(i18n.language)}
        onChangeText={text => setDraft({text})}
        onBlur={saveDraft}
      />
      {draft && <Button variant="secondary" label={t('common.save')} onPress={saveDraft} />}
      <FailureNotice action={action} hasRetry={false} />
    </>
  );
}
