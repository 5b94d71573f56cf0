import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {getManualOffsetMs, isJammed} from '../../services/clock';
import {describeOffset, OFFSET_UNITS, type OffsetUnit, parseOffsetMs} from '../../services/jam';
import {layout} from '../../stylesheets';
import {Button} from '../generic/Button';
import {ChoiceGroup} from '../generic/ChoiceGroup';
import {FailureNotice} from '../generic/FailureNotice';
import {Field, SIGNED_KEYBOARD_TYPE, TextField} from '../generic/Field';
import {useFrameRate, useServices} from '../generic/services';
import {useShowToast} from '../generic/Toast';
import {useAction} from '../generic/useAction';
import {formatSign} from './syncText';

interface Draft {
  text: string;
  unit: OffsetUnit;
  isSubmitted?: boolean;
}

/** Nothing applies before the user confirms, since a change of unit alone would move timecode by hours. */
export function ManualOffsetForm(): ReactNode {
  const {t, i18n} = useTranslation();
  const {clock} = useServices();
  const frameRate = useFrameRate();
  const showToast = useShowToast();
  const action = useAction();
  const sync = useStore(clock.store, state => state.sync);
  const [draft, setDraft] = useState<Draft | null>(null);

  const decimalSeparator = (0.5).toLocaleString(i18n.language)[1];
  const {amount, unit: storedUnit} = describeOffset(getManualOffsetMs(sync), frameRate);
  const {text, unit, isSubmitted} = draft ?? {
    text: `${formatSign(amount)}${Math.abs(amount)}`.replace('.', decimalSeparator),
    unit: storedUnit,
  };
  const {value: offsetMs, error} = parseOffsetMs(text, unit, frameRate, decimalSeparator);

  function applyOffset(): void {
    if (offsetMs === undefined) {
      setDraft({text, unit, isSubmitted: true});
      return;
    }
    Keyboard.dismiss();
    void action.runTask(async () => {
      await clock.setManualOffsetMs(offsetMs);
      setDraft(currentDraft => (currentDraft === draft ? null : currentDraft));
      showToast({
        message: t('sync.manualOffset.applied', {
          timecode: clock.createTimestamp(frameRate).tcText,
        }),
      });
    });
  }

  const label = t('sync.manualOffset.label');
  return (
    <>
      <Field
        label={label}
        hint={t(`sync.manualOffset.${isJammed(sync) ? 'fromJam' : 'fromPhone'}`)}
        error={isSubmitted && error ? t(`sync.manualOffset.errors.${error}`) : undefined}>
        <View style={layout.wrap}>
          <TextField
            isLabelHidden
            isMonospace
            selectTextOnFocus
            label={label}
            keyboardType={SIGNED_KEYBOARD_TYPE}
            autoCorrect={false}
            enterKeyHint="done"
            value={text}
            onChangeText={nextText => setDraft({text: nextText, unit})}
            onSubmitEditing={applyOffset}
            style={styles.amount}
          />
          <View style={layout.shrink}>
            <ChoiceGroup
              appearance="pills"
              label={t('sync.manualOffset.unit')}
              options={OFFSET_UNITS.map(value => ({
                value,
                label: t(`sync.manualOffset.units.${value}`),
              }))}
              value={unit}
              onChange={nextUnit => setDraft({text, unit: nextUnit})}
            />
          </View>
        </View>
      </Field>
      <FailureNotice action={action} hasRetry={false} />
      {draft && <Button label={t('sync.manualOffset.apply')} onPress={applyOffset} />}
    </>
  );
}

const styles = StyleSheet.create({
  amount: {flexGrow: 1, flexBasis: 96, minWidth: 96},
});
