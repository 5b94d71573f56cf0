import type {ProgressListener} from '../../platform/archives';
import type {FileSystem} from '../../platform/fileSystem';
import {scaleProgress} from '../sharing';
import {formatTimecode} from '../timecode';
import {joinParts} from './entryText';
import {createBaseName, formatPartLabel} from './fileNames';
import {createExportPlan, type ExportPlan} from './plan';
import type {ExportRequest, TextExportFormat} from './request';
import {TEXT_WRITERS} from './writers';

export interface ExportFile {
  fileName: string;
  mimeType: string;
  content: string;
}

export async function renderTextFiles(
  plan: ExportPlan,
  format: TextExportFormat,
  onProgress?: ProgressListener,
): Promise<ExportFile[]> {
  if (!Object.hasOwn(TEXT_WRITERS, format)) {
    throw new RangeError(`format must be one of ${Object.keys(TEXT_WRITERS)}, received ${format}`);
  }
  const {fileSuffix, mimeType, listDocuments} = TEXT_WRITERS[format];
  const documents = await listDocuments(plan);
  const fileCount = documents.length;
  const files: ExportFile[] = [];
  for (const [index, {date, startPosition, renderContent}] of documents.entries()) {
    // The editor receives only the file, so its name also gives the timeline's start hour.
    const nameParts = [
      createBaseName(plan, date ? [date] : undefined),
      formatPartLabel(index, fileCount),
      startPosition !== undefined &&
        !plan.alignedClap &&
        `start${formatTimecode(startPosition, plan.frameRate).slice(0, 2)}h`,
    ];
    const onFileProgress = scaleProgress(onProgress, index / fileCount, (index + 1) / fileCount);
    const content = await renderContent(onFileProgress);
    files.push({fileName: joinParts(nameParts, '_') + fileSuffix, mimeType, content});
    onFileProgress(1);
  }
  return files;
}

export async function writeTextFiles(
  fileSystem: FileSystem,
  files: ExportFile[],
  outputDirectory: string,
): Promise<void> {
  for (const {fileName, content} of files) {
    await fileSystem.writeText(`${outputDirectory}/${fileName}`, content);
  }
}

/** Resolves to one file per timeline, or to one CSV. Rejects when there is no entry to export. */
export async function buildExportFiles(
  request: ExportRequest & {format: TextExportFormat; onProgress?: ProgressListener},
): Promise<ExportFile[]> {
  return renderTextFiles(await createExportPlan(request), request.format, request.onProgress);
}
