import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {Notice} from '../generic/Notice';
import {useServices} from '../generic/services';

/** Renders nothing unless a voice note waits for free space. */
export function UnsavedNotesNotice(): ReactNode {
  const {t} = useTranslation();
  const {voice} = useServices();
  const count = useStore(voice.store, state => state.unsavedNotes.length);
  if (count === 0) {
    return null;
  }
  return (
    <Notice
      tone="error"
      message={t('voice.unsaved', {count})}
      action={{label: t('common.tryAgain'), onPress: voice.retrySaving}}
    />
  );
}
