import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Project, Timestamp} from '../../models';
import {layout} from '../../stylesheets';
import {AppText} from '../generic/AppText';
import {FormFooter} from '../generic/Confirmation';
import {PillButton} from '../generic/Pill';
import {useServices} from '../generic/services';
import {Sheet} from '../generic/Sheet';
import {useShowToast} from '../generic/Toast';
import type {SheetControls} from '../generic/useSheet';
import {EntryFields, useEntryForm} from '../log/EntryFields';
import {getLoggedMessage} from '../log/entryText';

interface NoteSheetProps extends SheetControls {
  project: Project;
  /** The moment at which the sheet was opened. */
  timestamp: Timestamp;
}

export function NoteSheet({project, timestamp, ...controls}: NoteSheetProps): ReactNode {
  const {t} = useTranslation();
  const {log} = useServices();
  const showToast = useShowToast();
  const form = useEntryForm({scene: project.currentScene, take: project.currentTake});
  const text = form.input.text.trim();

  async function saveNote(): Promise<void> {
    const entry = await log.logNote(project.id, timestamp, form.input);
    controls.onClose();
    showToast({message: getLoggedMessage(entry, t)});
  }

  return (
    <Sheet
      {...controls}
      title={t('log.types.note')}
      isDirty={text !== ''}
      footer={
        <FormFooter
          action={form.action}
          submit={{onPress: () => form.action.runTask(saveNote)}}
          onCancel={controls.onClose}
        />
      }>
      <AppText variant="timecode" maxFontSizeMultiplier={1.5} style={styles.timecode}>
        {timestamp.tcText}
      </AppText>
      <EntryFields form={form} textLabel={t('log.details.noteText')}>
        <View style={layout.wrap}>
          {Object.values(t('log.phrases', {returnObjects: true})).map(phrase => (
            <PillButton
              key={phrase}
              label={phrase}
              onPress={() => form.editField('text', text === '' ? phrase : `${text}, ${phrase}`)}
            />
          ))}
        </View>
      </EntryFields>
    </Sheet>
  );
}

const styles = StyleSheet.create({timecode: {marginTop: -12, fontSize: 28}});
