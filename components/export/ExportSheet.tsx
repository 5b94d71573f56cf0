import FileX from 'lucide-react-native/icons/file-x';
import Share from 'lucide-react-native/icons/share';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import type {Project} from '../../models';
import {type ExportFormat, isProFormat} from '../../services/export';
import {Button} from '../generic/Button';
import {EmptyState} from '../generic/EmptyState';
import {TextField} from '../generic/Field';
import {Notice} from '../generic/Notice';
import {ProgressBar, Spinner} from '../generic/Progress';
import {ValueRow} from '../generic/Rows';
import {Sheet} from '../generic/Sheet';
import type {SheetControls} from '../generic/useSheet';
import {useProGate} from '../paywall/useProGate';
import {AlignmentFields} from './AlignmentFields';
import {DateRangeRows} from './DateRangeRows';
import {FormatList} from './FormatList';
import {SelectRow} from './SelectRow';
import {SummaryPanel} from './SummaryPanel';
import {useExportForm} from './useExportForm';
import {useExportJob} from './useExportJob';
import {useLogSnapshot} from './useLogSnapshot';

const MAX_REEL_NAME_LENGTH = 80;

export function ExportSheet({project, ...controls}: SheetControls & {project: Project}): ReactNode {
  const {t} = useTranslation();
  const {isPro, requirePro} = useProGate();
  const {entries, status, readSnapshot} = useLogSnapshot(project.id, controls.isVisible);
  const form = useExportForm(project, entries);
  const {progress, notice, runExport} = useExportJob(controls.isVisible);
  const [rejectedFlashText, setRejectedFlashText] = useState<string | null>(null);
  const {request, format, reelName, delimiter, updateFields, updatePreferences} = form;

  function selectFormat(value: ExportFormat): void {
    const applyFormat = (): void => updatePreferences({format: value});
    if (isProFormat(value)) {
      requirePro(applyFormat);
    } else {
      applyFormat();
    }
  }

  function submitForm(): void {
    if (request) {
      Keyboard.dismiss();
      void runExport({...request, reelName, delimiter});
    } else {
      setRejectedFlashText(form.flashText);
    }
  }

  if (entries.length === 0) {
    return (
      <Sheet title={t('export.title')} {...controls}>
        {status === 'loading' && <Spinner />}
        {status === 'loaded' && (
          <EmptyState icon={FileX} {...t('export.empty', {returnObjects: true})} />
        )}
        {status === 'failed' && (
          <Notice
            tone="error"
            message={t('export.loadFailed')}
            action={{label: t('common.tryAgain'), onPress: readSnapshot}}
          />
        )}
      </Sheet>
    );
  }

  const isReelNameTooLong = [...reelName.trim()].length > MAX_REEL_NAME_LENGTH;
  const footer = (
    <>
      {notice && <Notice {...notice} />}
      {progress !== null && <ProgressBar label={t('export.progress')} fraction={progress} />}
      <Button
        icon={Share}
        label={t('export.submit', {name: t(`export.formats.${format}.name`)})}
        isBusy={progress !== null}
        isDisabled={isReelNameTooLong || (form.alignmentMode === 'clap' && form.claps.length === 0)}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Sheet title={t('export.title')} footer={footer} {...controls}>
      <View>
        <FormatList value={format} isPro={isPro} onChange={selectFormat} />
        <DateRangeRows form={form} />
        <ValueRow label={t('export.reelName.label')}>
          <TextField
            {...t('export.reelName', {returnObjects: true})}
            isLabelHidden
            autoCapitalize="characters"
            autoCorrect={false}
            error={
              isReelNameTooLong
                ? t('common.inputErrors.tooLong', {limit: MAX_REEL_NAME_LENGTH})
                : undefined
            }
            value={reelName}
            onChangeText={value => updateFields({reelName: value})}
          />
        </ValueRow>
        {(format === 'csv' || format === 'editorPackage') && (
          <SelectRow
            label={t('export.delimiter.label')}
            options={[
              {value: ',', label: t('export.delimiter.comma')},
              {value: ';', label: t('export.delimiter.semicolon')},
            ]}
            value={delimiter}
            onChange={value => updatePreferences({delimiter: value})}
          />
        )}
      </View>
      <AlignmentFields
        form={form}
        hasFlashError={!request && form.flashText === rejectedFlashText}
      />
      {request && <SummaryPanel request={request} />}
    </Sheet>
  );
}
