import type {TextExportFormat} from '../request';
import {avidMarkersWriter} from './avidMarkers';
import {csvWriter} from './csv';
import {locatorEdlWriter, resolveEdlWriter} from './edl';
import {fcpxmlWriter} from './fcpxml';
import {premiereXmlWriter} from './premiereXml';
import type {TextWriter} from './writer';
import {youtubeChaptersWriter} from './youtubeChapters';

export const TEXT_WRITERS: Record<TextExportFormat, TextWriter> = {
  csv: csvWriter,
  premiereXml: premiereXmlWriter,
  davinciEdl: resolveEdlWriter,
  locatorEdl: locatorEdlWriter,
  fcpxml: fcpxmlWriter,
  avidMarkers: avidMarkersWriter,
  youtubeChapters: youtubeChaptersWriter,
};
