import type {Entry, Project} from '../../models';
import type {ExportLabels} from './labels';

export const EXPORT_FORMATS = [
  'pdf',
  'csv',
  'premiereXml',
  'davinciEdl',
  'locatorEdl',
  'editorPackage',
  'fcpxml',
  'avidMarkers',
  'youtubeChapters',
] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];
export type TextExportFormat = Exclude<ExportFormat, 'pdf' | 'editorPackage'>;

export const CSV_DELIMITERS = [',', ';'] as const;
export type CsvDelimiter = (typeof CSV_DELIMITERS)[number];

export type ExportEntry = Omit<Entry, 'sequenceNumber'>;

/** Inclusive shoot days, as `YYYY-MM-DD`. */
export interface DateRange {
  firstDate: string;
  lastDate: string;
}

/** Positions entries relative to a filmed clap, for footage without timecode. */
export interface ClapAlignment {
  clapEntryId: string;
  /** The timeline position of the clap's flash, in frames since 00:00:00:00. */
  flashFrameIndex: number;
  /** True shifts the whole date range; false exports the clap's take alone. */
  hasCameraKeptRolling: boolean;
}

export interface ExportRequest {
  format: ExportFormat;
  project: Pick<Project, 'name' | 'fps' | 'dropFrame'>;
  /** In the order in which they happened. */
  entries: readonly ExportEntry[];
  reelName?: string;
  /** Defaults to the whole log. */
  dateRange?: DateRange;
  /** Defaults to each entry's own timecode. */
  alignment?: ClapAlignment;
  delimiter?: CsvDelimiter;
  labels?: ExportLabels;
  /** BCP 47 tag for the report's dates. */
  languageTag?: string;
}

export function isProFormat(format: ExportFormat): boolean {
  return format !== 'pdf';
}
