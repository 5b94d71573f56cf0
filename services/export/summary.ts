import {formatTimecode} from '../timecode';
import {createExportPlan} from './plan';
import type {ExportRequest} from './request';
import {TEXT_WRITERS} from './writers';
import {type ChapterWarning, findChapterWarning} from './writers/youtubeChapters';

export interface ExportSummary {
  entryCount: number;
  omittedCount: number;
  /** The start timecode of each marker file. Empty for a format that has no timeline. */
  timelineStarts: string[];
  chapterWarning: ChapterWarning | null;
}

/** Describes what `request` would export, without rendering a file. */
export async function summarizeExport(request: ExportRequest): Promise<ExportSummary> {
  const {format} = request;
  const plan = await createExportPlan(request);
  const isTextFormat = format !== 'pdf' && format !== 'editorPackage';
  const documents = isTextFormat ? await TEXT_WRITERS[format].listDocuments(plan) : [];
  return {
    entryCount: plan.events.length,
    omittedCount: plan.omittedCount,
    timelineStarts: documents.flatMap(({startPosition}) =>
      startPosition === undefined ? [] : formatTimecode(startPosition, plan.frameRate),
    ),
    chapterWarning: format === 'youtubeChapters' ? findChapterWarning(plan) : null,
  };
}
