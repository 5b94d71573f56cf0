import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Entry} from '../../models';
import {FailureNotice} from '../generic/FailureNotice';
import {Notice} from '../generic/Notice';
import {useServices} from '../generic/services';
import {useAction} from '../generic/useAction';

/** Renders nothing once the entry has text, because transcription would not replace it. */
export function TranscriptStatus({entry}: {entry: Entry}): ReactNode {
  const {t} = useTranslation();
  const {voice} = useServices();
  const action = useAction();
  const {id, text, transcriptStatus, isTextEdited} = entry;
  if (text !== undefined) {
    return null;
  }
  return (
    <>
      {transcriptStatus === 'pending' && <Notice message={t('log.transcribing')} />}
      {transcriptStatus === 'done' && !isTextEdited && <Notice message={t('voice.noSpeech')} />}
      {transcriptStatus === 'failed' && (
        <Notice
          tone="warning"
          message={t('voice.transcriptFailed')}
          action={{
            label: t('voice.retry'),
            onPress: () => action.runTask(() => voice.retryTranscription(id)),
          }}
        />
      )}
      <FailureNotice action={action} hasRetry={false} />
    </>
  );
}
