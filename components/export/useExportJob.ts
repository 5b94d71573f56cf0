import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ExportRequest} from '../../services/export';
import type {NoticeProps} from '../generic/Notice';
import {useServices} from '../generic/services';

interface ExportJob {
  /** The completed fraction, or null when no export is being written. */
  progress: number | null;
  /** What went wrong in the latest export. */
  notice: NoticeProps | null;
  runExport(request: ExportRequest): Promise<void>;
}

/** Closing the sheet aborts the export, so that a share sheet never opens over another screen. */
export function useExportJob(isVisible: boolean): ExportJob {
  const {t, i18n} = useTranslation();
  const {shareExport} = useServices().exports;
  const [progress, setProgress] = useState<number | null>(null);
  const [notice, setNotice] = useState<NoticeProps | null>(null);
  const controllerRef = useRef<AbortController>(null);

  useEffect(
    () => () => {
      controllerRef.current?.abort();
      setNotice(null);
    },
    [isVisible],
  );

  async function runExport(request: ExportRequest): Promise<void> {
    controllerRef.current = new AbortController();
    setNotice(null);
    setProgress(0);
    try {
      const {missingAudioCount} = await shareExport(
        {...request, labels: t('export.files', {returnObjects: true}), languageTag: i18n.language},
        {signal: controllerRef.current.signal, onProgress: setProgress},
      );
      if (missingAudioCount > 0) {
        setNotice({tone: 'warning', message: t('export.missingAudio', {count: missingAudioCount})});
      }
    } catch {
      setNotice({tone: 'error', message: t('export.failed')});
    } finally {
      setProgress(null);
    }
  }

  return {progress, notice, runExport};
}
