import {type ReactNode, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ALIGNMENT_MODES,
  formatEntryType,
  formatSceneAndTake,
  joinParts,
} from '../../services/export';
import {formatFrameRate} from '../../services/timecode';
import {ChoiceGroup} from '../generic/ChoiceGroup';
import {Field, TextField} from '../generic/Field';
import {Notice} from '../generic/Notice';
import {SwitchRow} from '../generic/Rows';
import {Select} from '../generic/Select';
import type {ExportForm} from './useExportForm';

/** A platform picker renders all of its options at once. */
const MAX_CLAP_OPTION_COUNT = 500;

interface AlignmentFieldsProps {
  form: ExportForm;
  /** True after a submit that the flash position prevented. */
  hasFlashError: boolean;
}

function ClapFields({form, hasFlashError}: AlignmentFieldsProps): ReactNode {
  const {claps, clapEntryId, flashText, hasCameraKeptRolling, updateFields} = form;
  const {t} = useTranslation();
  const clapOptions = useMemo(() => {
    const labels = t('export.files', {returnObjects: true});
    return claps
      .filter(({id}, index) => id === clapEntryId || index >= claps.length - MAX_CLAP_OPTION_COUNT)
      .reverse()
      .map(clap => ({
        value: clap.id,
        label: joinParts([formatEntryType(clap, labels), formatSceneAndTake(clap, labels)], ' · '),
      }));
  }, [claps, clapEntryId, t]);

  if (clapEntryId === undefined) {
    return <Notice tone="warning" message={t('export.alignment.noClap')} />;
  }
  const flashError = flashText.trim()
    ? t('export.alignment.flashInvalid', {frameRate: formatFrameRate(form.frameRate)})
    : t('export.alignment.flashRequired');
  return (
    <>
      <Field
        label={t('export.alignment.clapLabel')}
        isLabelHidden
        hint={claps.length > MAX_CLAP_OPTION_COUNT ? t('export.alignment.clapLimit') : undefined}>
        <Select
          label={t('export.alignment.clapLabel')}
          options={clapOptions}
          value={clapEntryId}
          onChange={value => updateFields({clapEntryId: value, flashText: ''})}
        />
      </Field>
      {form.needsFlashPosition && (
        <>
          <TextField
            shouldFocus={hasFlashError}
            label={t('export.alignment.flash')}
            hint={t('export.alignment.flashHint')}
            error={hasFlashError ? flashError : undefined}
            placeholder="HH:MM:SS:FF"
            inputMode="decimal"
            enterKeyHint="done"
            selectTextOnFocus
            isMonospace
            value={flashText}
            onChangeText={value => updateFields({clapEntryId, flashText: value})}
          />
          <SwitchRow
            label={t('export.alignment.keptRolling')}
            hint={t(`export.alignment.keptRolling${hasCameraKeptRolling ? 'On' : 'Off'}`)}
            value={hasCameraKeptRolling}
            onChange={value => form.updatePreferences({hasCameraKeptRolling: value})}
          />
        </>
      )}
    </>
  );
}

export function AlignmentFields(props: AlignmentFieldsProps): ReactNode {
  const {alignmentMode, updatePreferences} = props.form;
  const {t} = useTranslation();
  const isClapAligned = alignmentMode === 'clap';
  return (
    <>
      <Field
        label={t('export.alignment.label')}
        hint={isClapAligned ? undefined : t('export.alignment.hint')}>
        <ChoiceGroup
          label={t('export.alignment.label')}
          options={ALIGNMENT_MODES.map(value => ({value, label: t(`export.alignment.${value}`)}))}
          value={alignmentMode}
          onChange={value => updatePreferences({alignmentMode: value})}
        />
      </Field>
      {isClapAligned && <ClapFields {...props} />}
    </>
  );
}
