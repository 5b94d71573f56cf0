import type {ProgressListener} from '../../../platform/archives';
import type {FileSystem} from '../../../platform/fileSystem';
import type {PdfRenderer} from '../../../platform/pdfRenderer';
import {scaleProgress} from '../../sharing';
import type {ExportPlan} from '../plan';
import {renderReportHtml} from './reportHtml';

/** The renderer reports no progress, so it accounts for the rest in one step. */
const HTML_PROGRESS_FRACTION = 0.3;

export interface ReportDependencies {
  fileSystem: FileSystem;
  pdfRenderer: PdfRenderer;
}

export async function writeReportPdf(
  {fileSystem, pdfRenderer}: ReportDependencies,
  plan: ExportPlan,
  outputPath: string,
  onProgress: ProgressListener,
): Promise<void> {
  const html = await renderReportHtml(plan, scaleProgress(onProgress, 0, HTML_PROGRESS_FRACTION));
  onProgress(HTML_PROGRESS_FRACTION);
  const temporaryPath = await pdfRenderer.renderPdf(html);
  try {
    // The iOS renderer ignores a failed write.
    if (!(await fileSystem.getFileSize(temporaryPath))) {
      throw new Error(`renderPdf left a missing or empty file at ${temporaryPath}`);
    }
    await fileSystem.moveFile(temporaryPath, outputPath);
  } finally {
    await fileSystem.removePath(temporaryPath);
  }
}
