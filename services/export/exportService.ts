import type {Locale} from '../../platform/locale';
import {scaleProgress, type ShareOptions, type SharingService} from '../sharing';
import type {RecordStore} from '../storage';
import {writeEditorPackage} from './editorPackage';
import {createBaseName} from './fileNames';
import {createExportPlan, type ExportPlan} from './plan';
import {createPreferenceStore, type ExportPreferenceStore} from './preferences';
import {type ReportDependencies, writeReportPdf} from './report/reportPdf';
import type {ExportRequest, TextExportFormat} from './request';
import {renderTextFiles, writeTextFiles} from './textFiles';
import {TEXT_WRITERS} from './writers';

/** The part of a text export's progress that rendering accounts for. */
const RENDER_PROGRESS_FRACTION = 0.8;

interface ExportResult {
  /** Voice notes whose audio file does not exist, and so is not in the editor package. */
  missingAudioCount: number;
}

export interface ExportService extends ExportPreferenceStore {
  /** Writes the export and opens the share sheet. Several files are shared as one ZIP. */
  shareExport(request: ExportRequest, options?: ShareOptions): Promise<ExportResult>;
}

interface ExportDependencies extends ReportDependencies {
  records: RecordStore;
  locale: Locale;
  sharing: SharingService;
}

export async function createExportService(
  dependencies: ExportDependencies,
): Promise<ExportService> {
  const {fileSystem, records, locale, sharing} = dependencies;

  async function shareTextFiles(
    plan: ExportPlan,
    format: TextExportFormat,
    {onProgress, signal}: ShareOptions,
  ): Promise<void> {
    const onRenderProgress = scaleProgress(onProgress, 0, RENDER_PROGRESS_FRACTION);
    const files = await renderTextFiles(plan, format, onRenderProgress);
    const options = {signal, onProgress: scaleProgress(onProgress, RENDER_PROGRESS_FRACTION, 1)};
    if (files.length === 1) {
      const [{content, ...file}] = files;
      return sharing.shareFile({
        ...options,
        ...file,
        writeFile: path => fileSystem.writeText(path, content),
      });
    }
    return sharing.shareArchive({
      ...options,
      fileName: `${createBaseName(plan)}${TEXT_WRITERS[format].fileSuffix.replace('.', '_')}.zip`,
      writeMembers: directory => writeTextFiles(fileSystem, files, directory),
    });
  }

  return {
    ...(await createPreferenceStore(records, locale)),
    async shareExport(request, options = {}) {
      const plan = await createExportPlan(request);
      let result: ExportResult = {missingAudioCount: 0};
      if (request.format === 'pdf') {
        await sharing.shareFile({
          ...options,
          fileName: `${createBaseName(plan)}.pdf`,
          mimeType: 'application/pdf',
          writeFile: (path, onProgress) => writeReportPdf(dependencies, plan, path, onProgress),
        });
      } else if (request.format === 'editorPackage') {
        await sharing.shareArchive({
          ...options,
          fileName: `${createBaseName(plan)}.zip`,
          async writeMembers(directory, onProgress) {
            result = await writeEditorPackage(dependencies, plan, directory, onProgress);
          },
        });
      } else {
        await shareTextFiles(plan, request.format, options);
      }
      return result;
    },
  };
}
