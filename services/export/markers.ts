import type {EntryType} from '../../models';
import {forEachInTimeSlices} from '../concurrency';
import {formatEntryAttributes, formatEntryType, formatSceneAndTake, joinParts} from './entryText';
import {toSingleLine} from './singleLine';
import type {ExportLabels} from './labels';
import type {TimelineEvent} from './timeline';

export type MarkerColor = 'blue' | 'yellow' | 'magenta' | 'green' | 'cyan' | 'red';

const COLOR_BY_TYPE: Record<EntryType, MarkerColor> = {
  clap: 'blue',
  note: 'yellow',
  voice: 'magenta',
  goodTake: 'green',
  nextPart: 'cyan',
  nextChapter: 'red',
};
const MERGE_SEPARATOR = ' / ';

/** `name` and `comment` are single lines without control characters. */
export interface Marker {
  position: number;
  name: string;
  comment: string;
  color: MarkerColor;
}

export function getEventColor({entry, isGood}: TimelineEvent): MarkerColor {
  return COLOR_BY_TYPE[isGood ? 'goodTake' : entry.type];
}

function createMarker(event: TimelineEvent, labels: ExportLabels): Marker {
  const {entry, position} = event;
  return {
    position,
    name: joinParts([formatEntryType(entry, labels), entry.text && toSingleLine(entry.text)], ': '),
    comment: joinParts(
      [formatSceneAndTake(entry, labels), formatEntryAttributes(entry, labels)],
      ', ',
    ),
    color: getEventColor(event),
  };
}

/** Editing applications keep one marker per frame. Groups are in the order of their first event. */
export async function groupByFrame(events: TimelineEvent[]): Promise<TimelineEvent[][]> {
  const groupByPosition = new Map<number, TimelineEvent[]>();
  await forEachInTimeSlices(events, event => {
    const group = groupByPosition.get(event.position);
    if (group) {
      group.push(event);
    } else {
      groupByPosition.set(event.position, [event]);
    }
  });
  return [...groupByPosition.values()];
}

/** Keeps the text of every event. The colour is a good take's, or else the first event's. */
export function createMergedMarker(group: TimelineEvent[], labels: ExportLabels): Marker {
  if (group.length === 1) {
    return createMarker(group[0], labels);
  }
  const markers = group.map(event => createMarker(event, labels));
  return {
    position: group[0].position,
    name: markers.map(({name}) => name).join(MERGE_SEPARATOR),
    comment: joinParts([...new Set(markers.map(({comment}) => comment))], MERGE_SEPARATOR),
    color: getEventColor(group.find(({isGood}) => isGood) ?? group[0]),
  };
}
