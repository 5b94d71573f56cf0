import type {FrameRate} from '../../models';
import {forEachInTimeSlices} from '../concurrency';
import {createGoodClapMatcher, type ShootDay, splitShootDays} from '../log';
import {getFrameRate} from '../timecode';
import {toSingleLine} from './singleLine';
import {DEFAULT_EXPORT_LABELS, type ExportLabels} from './labels';
import type {ClapAlignment, CsvDelimiter, DateRange, ExportRequest} from './request';
import {
  alignByClap,
  alignByTimecode,
  positionByElapsedTime,
  type Timeline,
  type TimelineEvent,
} from './timeline';

/** A request with its defaults applied and its entries positioned: the input of every writer. */
export interface ExportPlan {
  project: ExportRequest['project'];
  reelName: string;
  frameRate: FrameRate;
  delimiter: CsvDelimiter;
  labels: ExportLabels;
  languageTag: string;
  /** Empty for a CSV or PDF by timecode, which lists `events` in one table. */
  timelines: Timeline[];
  /** Every exported event, in the order in which the entries happened. */
  events: TimelineEvent[];
  alignedClap?: TimelineEvent;
  /** Entries that the clap alignment moved outside the timeline. */
  omittedCount: number;
}

/** A video's chapters count from the clap and run through later takes. */
const YOUTUBE_ALIGNMENT: Partial<ClapAlignment> = {flashFrameIndex: 0, hasCameraKeptRolling: true};

export function filterShootDays<Item>(
  days: ShootDay<Item>[],
  dateRange: DateRange | undefined,
): ShootDay<Item>[] {
  return dateRange
    ? days.filter(({date}) => date >= dateRange.firstDate && date <= dateRange.lastDate)
    : days;
}

async function createEvents({entries, dateRange}: ExportRequest): Promise<TimelineEvent[]> {
  const isGoodClap = createGoodClapMatcher(entries);
  const days = filterShootDays(splitShootDays(entries), dateRange);
  const events: TimelineEvent[] = [];
  for (const {date, entries: dayEntries} of days) {
    await forEachInTimeSlices(dayEntries, entry =>
      events.push({
        entry,
        utcMs: Date.parse(entry.wallClock),
        date,
        isGood: entry.type === 'goodTake' || isGoodClap(entry),
        position: entry.tcFrames,
      }),
    );
  }
  return events;
}

export async function createExportPlan(request: ExportRequest): Promise<ExportPlan> {
  const {format, project, alignment} = request;
  const frameRate = getFrameRate(project);
  const events = await createEvents(request);
  if (events.length === 0) {
    throw new RangeError('Nothing to export: entries must hold at least one entry in dateRange');
  }
  const settings = {
    project: {...project, name: toSingleLine(project.name)},
    reelName: toSingleLine(request.reelName ?? ''),
    frameRate,
    delimiter: request.delimiter ?? ',',
    labels: request.labels ?? DEFAULT_EXPORT_LABELS,
    languageTag: request.languageTag ?? 'en',
  };
  if (!alignment) {
    const isTable = format === 'csv' || format === 'pdf';
    const timelines = isTable ? [] : await alignByTimecode(events, frameRate);
    if (format === 'youtubeChapters') {
      for (const timeline of timelines) {
        await positionByElapsedTime(timeline.events, frameRate);
      }
    }
    return {...settings, timelines, events, omittedCount: 0};
  }

  const alignedClap = events.find(({entry}) => entry.id === alignment.clapEntryId);
  if (alignedClap?.entry.type !== 'clap') {
    throw new RangeError(
      `clapEntryId must identify a clap in dateRange, received ${alignment.clapEntryId}`,
    );
  }
  const {timelines, omittedCount} = await alignByClap(
    events,
    alignedClap,
    format === 'youtubeChapters' ? {...alignment, ...YOUTUBE_ALIGNMENT} : alignment,
    frameRate,
  );
  return {...settings, timelines, events: timelines[0].events, alignedClap, omittedCount};
}
