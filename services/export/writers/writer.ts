import {forEachInTimeSlices} from '../../concurrency';
import {formatEntryType, joinParts} from '../entryText';
import {formatPartLabel} from '../fileNames';
import {createMergedMarker, groupByFrame, type Marker} from '../markers';
import type {ExportPlan} from '../plan';
import type {Timeline, TimelineEvent} from '../timeline';
import type {ProgressListener} from '../../../platform/archives';

/** One output file. Listing documents is cheap, so the sheet can describe them without rendering. */
export interface TextDocument {
  /** The shoot day for the file name. Omitted for a file that covers the whole export. */
  date?: string;
  /** The position at which the editor's timeline has to start. */
  startPosition?: number;
  renderContent(onProgress: ProgressListener): Promise<string>;
}

export interface TextWriter {
  /** Ends the file name, extension included. */
  fileSuffix: string;
  mimeType: string;
  listDocuments(plan: ExportPlan): TextDocument[] | Promise<TextDocument[]>;
}

/** Concatenates the result of `renderItem` for each item, in time slices. */
export async function renderItems<Item>(
  items: readonly Item[],
  renderItem: (item: Item, index: number) => string,
  onProgress?: ProgressListener,
): Promise<string> {
  const parts: string[] = [];
  await forEachInTimeSlices(
    items,
    (item, index) => parts.push(renderItem(item, index)),
    onProgress,
  );
  return parts.join('');
}

export function createSequenceName(plan: ExportPlan, date: string): string {
  const {project, reelName, alignedClap, labels, timelines} = plan;
  return joinParts(
    [
      project.name,
      reelName,
      timelines.length > 1 && date,
      alignedClap && formatEntryType(alignedClap.entry, labels),
    ],
    ' - ',
  );
}

/** Ends with the ordinal of the file name, because two timelines can share a date. */
export function createTimelineName(plan: ExportPlan, timeline: Timeline): string {
  const {timelines} = plan;
  return joinParts(
    [
      createSequenceName(plan, timeline.events[0].date),
      formatPartLabel(timelines.indexOf(timeline), timelines.length),
    ],
    ' - ',
  );
}

/** Lists one document per timeline, with one marker per frame. */
export function listMarkerDocuments(
  plan: ExportPlan,
  renderMarker: (marker: Marker, timeline: Timeline, group: TimelineEvent[]) => string,
  wrapMarkers: (markerText: string, timeline: Timeline) => string = markerText => markerText,
): TextDocument[] {
  return plan.timelines.map(timeline => ({
    date: timeline.events[0].date,
    startPosition: timeline.startPosition,
    async renderContent(onProgress) {
      const markerText = await renderItems(
        await groupByFrame(timeline.events),
        group => renderMarker(createMergedMarker(group, plan.labels), timeline, group),
        onProgress,
      );
      return wrapMarkers(markerText, timeline);
    },
  }));
}
