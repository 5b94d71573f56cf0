import Trash from 'lucide-react-native/icons/trash';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Entry} from '../../models';
import {formatTimecode} from '../../services/timecode';
import {AppText} from '../generic/AppText';
import {Button} from '../generic/Button';
import {FormFooter} from '../generic/Confirmation';
import {ValueRow} from '../generic/Rows';
import {useFrameRate, useServices} from '../generic/services';
import {Sheet} from '../generic/Sheet';
import type {SheetControls} from '../generic/useSheet';
import {VoicePlayback} from '../voice/VoicePlayback';
import {EntryFields, useEntryForm} from './EntryFields';
import {getEntryName, listSlateFlags} from './entryText';

function EntryDetails({entry}: {entry: Entry}): ReactNode {
  const {t, i18n} = useTranslation();
  const frameRate = useFrameRate();
  const {chapter = 1, part = 1, preRollTcFrames} = entry;
  const slateFlags = listSlateFlags(entry, t);
  return (
    <View>
      <ValueRow label={t('common.timecode')}>
        <AppText variant="timecode">{entry.tcText}</AppText>
      </ValueRow>
      {preRollTcFrames !== undefined && (
        <ValueRow label={t('log.details.preRollStart')}>
          <AppText variant="timecode">{formatTimecode(preRollTcFrames, frameRate)}</AppText>
        </ValueRow>
      )}
      <ValueRow label={t('log.details.time')}>
        {new Date(entry.wallClock).toLocaleString(i18n.language, {
          day: 'numeric',
          month: 'short',
          hour: 'numeric',
          minute: '2-digit',
        })}
      </ValueRow>
      {slateFlags.length > 0 && (
        <ValueRow label={t('log.details.slate')}>{slateFlags.join(', ')}</ValueRow>
      )}
      {(chapter > 1 || part > 1) && (
        <>
          <ValueRow label={t('common.chapter')}>{String(chapter)}</ValueRow>
          <ValueRow label={t('common.part')}>{String(part)}</ValueRow>
        </>
      )}
    </View>
  );
}

export function EntrySheet({entry, ...controls}: SheetControls & {entry: Entry}): ReactNode {
  const {t} = useTranslation();
  const {log} = useServices();
  const form = useEntryForm(entry);
  const textLabels: Partial<Record<Entry['type'], string>> = {
    note: t('log.details.noteText'),
    voice: t('log.details.transcript'),
  };

  function saveEdits(): void {
    void form.action.runTask(() => log.editEntry(entry.id, form.edits).then(controls.onClose));
  }

  function deleteEntry(): void {
    void form.action.runTask(() => log.deleteEntry(entry).then(controls.onClose));
  }

  return (
    <Sheet
      {...controls}
      title={getEntryName(entry, t)}
      isDirty={Object.keys(form.edits).length > 0}
      footer={
        <FormFooter
          action={form.action}
          submit={{onPress: saveEdits}}
          onCancel={controls.onClose}
        />
      }>
      <EntryDetails entry={entry} />
      <VoicePlayback entry={entry} />
      <EntryFields form={form} textLabel={textLabels[entry.type] ?? t('log.details.comment')} />
      <Button
        variant="secondaryDestructive"
        icon={Trash}
        label={t('common.delete')}
        onPress={deleteEntry}
      />
    </Sheet>
  );
}
