import type {EntryType, FrameRate} from '../../../models';
import {forEachInTimeSlices} from '../../concurrency';
import {formatTimecode, getRateProperties} from '../../timecode';
import {joinParts} from '../entryText';
import {createMergedMarker, groupByFrame, type MarkerColor} from '../markers';
import type {ExportPlan} from '../plan';
import {floorToHour, type TimelineEvent} from '../timeline';
import {createSequenceName, renderItems, type TextDocument, type TextWriter} from './writer';

const MAX_EVENT_COUNT = 999;
const MAX_REEL_LENGTH = 8;
const MAX_TITLE_LENGTH = 70;
const DEFAULT_REEL = '001';
const LOCATOR_TYPES: readonly EntryType[] = ['goodTake', 'note', 'voice'];
const RESOLVE_COLORS: Record<MarkerColor, string> = {
  blue: 'Blue',
  yellow: 'Yellow',
  magenta: 'Purple',
  green: 'Green',
  cyan: 'Cyan',
  red: 'Red',
};

interface Dialect {
  fileSuffix: string;
  /** Each group becomes one EDL event. */
  groupEvents(events: TimelineEvent[]): Promise<TimelineEvent[][]>;
  /** Returns the lines that follow an event line, each ending in CRLF. */
  renderComments(group: TimelineEvent[], timecode: string, plan: ExportPlan): string;
}

interface Segment {
  lowestPosition: number;
  groups: TimelineEvent[][];
}

/** The `FCM` line declares drop-frame; some readers reject a semicolon. */
function formatEdlTimecode(position: number, frameRate: FrameRate): string {
  return formatTimecode(position, frameRate).replace(';', ':');
}

function formatReel(reelName: string): string {
  const words = reelName
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toUpperCase()
    .match(/\w+/g);
  return (words?.join('_') ?? DEFAULT_REEL).slice(0, MAX_REEL_LENGTH).padEnd(MAX_REEL_LENGTH);
}

/** Resolve reads `|` as the start of a field. */
function replacePipes(text: string): string {
  return text.replaceAll('|', '/');
}

/** Splits at timecode midnight and at `MAX_EVENT_COUNT`, neither of which an EDL can pass. */
async function splitSegments(groups: TimelineEvent[][], frameRate: FrameRate): Promise<Segment[]> {
  const {framesPerDay} = getRateProperties(frameRate);
  // A timeline spans less than 24 h, so it touches at most two timecode days.
  const segmentsByDay: Segment[][] = [[], []];
  await forEachInTimeSlices(groups, group => {
    const {position} = group[0];
    const segments = segmentsByDay[Math.floor(position / framesPerDay)];
    const segment = segments.at(-1);
    if (segment && segment.groups.length < MAX_EVENT_COUNT) {
      segment.lowestPosition = Math.min(segment.lowestPosition, position);
      segment.groups.push(group);
    } else {
      segments.push({lowestPosition: position, groups: [group]});
    }
  });
  return segmentsByDay.flat();
}

function createDocument(plan: ExportPlan, dialect: Dialect, segment: Segment): TextDocument {
  const {frameRate} = plan;
  const {date} = segment.groups[0][0];
  const reel = formatReel(plan.reelName);

  function renderEvent(group: TimelineEvent[], index: number): string {
    const eventNumber = String(index + 1).padStart(3, '0');
    const timecode = formatEdlTimecode(group[0].position, frameRate);
    const range = `${timecode} ${formatEdlTimecode(group[0].position + 1, frameRate)}`;
    const comments = dialect.renderComments(group, timecode, plan);
    return `${eventNumber}  ${reel} V     C        ${range} ${range}\r\n${comments}\r\n`;
  }

  return {
    date,
    startPosition: floorToHour(segment.lowestPosition, frameRate),
    async renderContent(onProgress) {
      const title = [...createSequenceName(plan, date)].slice(0, MAX_TITLE_LENGTH).join('');
      const mode = getRateProperties(frameRate).isDropFrame ? 'DROP FRAME' : 'NON-DROP FRAME';
      const eventText = await renderItems(segment.groups, renderEvent, onProgress);
      return `TITLE: ${replacePipes(title)}\r\nFCM: ${mode}\r\n\r\n${eventText}`;
    },
  };
}

function createEdlWriter(dialect: Dialect): TextWriter {
  return {
    fileSuffix: dialect.fileSuffix,
    // EDL has no media type, and a receiving app may append `.txt` to `text/plain`.
    mimeType: 'application/octet-stream',
    async listDocuments(plan) {
      const segments: Segment[] = [];
      for (const {events} of plan.timelines) {
        segments.push(...(await splitSegments(await dialect.groupEvents(events), plan.frameRate)));
      }
      return segments.map(segment => createDocument(plan, dialect, segment));
    },
  };
}

/** Resolve misreads text that starts with a digit. */
function escapeResolveText(text: string): string {
  return replacePipes(text).replace(/^\d/, '_$&');
}

/** Resolve reads every extra line of an event as marker text, so this dialect has exactly one. */
export const resolveEdlWriter = createEdlWriter({
  fileSuffix: '_Resolve.edl',
  groupEvents: groupByFrame,
  renderComments(group, _timecode, {labels}) {
    const {name, comment, color} = createMergedMarker(group, labels);
    return `${escapeResolveText(comment)} |C:ResolveColor${RESOLVE_COLORS[color]} |M:${escapeResolveText(name)} |D:1\r\n`;
  },
});

export const locatorEdlWriter = createEdlWriter({
  fileSuffix: '_CMX3600.edl',
  groupEvents: async events => events.map(event => [event]),
  renderComments(group, timecode, {labels, reelName, project}) {
    const {name, comment, color} = createMergedMarker(group, labels);
    const hasLocator = LOCATOR_TYPES.includes(group[0].entry.type);
    const commentText = joinParts([!hasLocator && name, comment], ', ');
    return (
      `* FROM CLIP NAME: ${reelName || project.name}\r\n` +
      (hasLocator ? `* LOC: ${timecode} ${color.toUpperCase().padEnd(8)}${name}\r\n` : '') +
      (commentText && `* COMMENT: ${commentText}\r\n`)
    );
  },
});
