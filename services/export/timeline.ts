import type {FrameRate} from '../../models';
import {forEachInTimeSlices} from '../concurrency';
import {SHOOT_BREAK_MS} from '../log';
import {convertMsToFrames, getRateProperties, MINUTE_MS, subtractFrames} from '../timecode';
import type {ClapAlignment, ExportEntry} from './request';

/** A larger difference between elapsed timecode and elapsed UTC starts a new timeline. */
const MAX_JUMP_MS = 5 * MINUTE_MS;

export interface TimelineEvent {
  entry: ExportEntry;
  utcMs: number;
  /** The entry's shoot day, as `YYYY-MM-DD`. */
  date: string;
  /** True for a Good Take marker and for the claps of its scene and take. */
  isGood: boolean;
  /** Frames since 00:00:00:00 of the timeline's first day, unwrapped across midnight. */
  position: number;
}

export interface Timeline {
  /** The whole timecode hour at or before the lowest position. */
  startPosition: number;
  /** One frame past the highest position. */
  endPosition: number;
  /** Not empty, and in the order in which the entries happened. */
  events: TimelineEvent[];
}

interface Interval {
  /** Elapsed timecode, unwrapped to the day that is nearest to `utcFrameCount`. */
  timecodeFrameCount: number;
  utcFrameCount: number;
  hasJump: boolean;
}

function measureInterval(from: TimelineEvent, to: TimelineEvent, frameRate: FrameRate): Interval {
  const utcFrameCount = Math.round(convertMsToFrames(to.utcMs - from.utcMs, frameRate));
  const jump = subtractFrames(to.entry.tcFrames, from.entry.tcFrames + utcFrameCount, frameRate);
  return {
    timecodeFrameCount: utcFrameCount + jump,
    utcFrameCount,
    hasJump: Math.abs(jump) > convertMsToFrames(MAX_JUMP_MS, frameRate),
  };
}

export function floorToHour(position: number, frameRate: FrameRate): number {
  const {framesPerHour} = getRateProperties(frameRate);
  return Math.floor(position / framesPerHour) * framesPerHour;
}

function createEmptyTimeline(): Timeline {
  return {startPosition: Infinity, endPosition: -Infinity, events: []};
}

/** Returns false, and leaves `timeline` unchanged, when it would then span 24 h. */
function tryAppendEvent(timeline: Timeline, event: TimelineEvent, frameRate: FrameRate): boolean {
  const startPosition = Math.min(timeline.startPosition, floorToHour(event.position, frameRate));
  const endPosition = Math.max(timeline.endPosition, event.position + 1);
  if (endPosition - startPosition > getRateProperties(frameRate).framesPerDay) {
    return false;
  }
  timeline.startPosition = startPosition;
  timeline.endPosition = endPosition;
  timeline.events.push(event);
  return true;
}

/** Sets each event's `position` from its timecode, and splits `events` into timelines. */
export async function alignByTimecode(
  events: TimelineEvent[],
  frameRate: FrameRate,
): Promise<Timeline[]> {
  const timelines: Timeline[] = [];
  await forEachInTimeSlices(events, (event, index) => {
    if (index > 0) {
      const previous = events[index - 1];
      const {timecodeFrameCount, hasJump} = measureInterval(previous, event, frameRate);
      const isContinuous = !hasJump && Math.abs(event.utcMs - previous.utcMs) < SHOOT_BREAK_MS;
      event.position = previous.position + timecodeFrameCount;
      if (isContinuous && tryAppendEvent(timelines[timelines.length - 1], event, frameRate)) {
        return;
      }
    }
    const timeline = createEmptyTimeline();
    event.position = event.entry.tcFrames;
    tryAppendEvent(timeline, event, frameRate);
    timelines.push(timeline);
  });

  // Timecode that stepped back across midnight leaves negative positions: start a day earlier.
  const {framesPerDay} = getRateProperties(frameRate);
  for (const timeline of timelines.filter(({startPosition}) => startPosition < 0)) {
    timeline.startPosition += framesPerDay;
    timeline.endPosition += framesPerDay;
    timeline.events.forEach(event => (event.position += framesPerDay));
  }
  return timelines;
}

/** Sets the `position` of each event after the first as on a continuous recording. */
export async function positionByElapsedTime(
  events: TimelineEvent[],
  frameRate: FrameRate,
): Promise<void> {
  await forEachInTimeSlices(events, (event, index) => {
    if (index > 0) {
      const previous = events[index - 1];
      const interval = measureInterval(previous, event, frameRate);
      // A new anchor or offset moves timecode but not the footage, so UTC bridges it.
      const wasMoved =
        interval.hasJump ||
        event.entry.offsetMs !== previous.entry.offsetMs ||
        event.entry.anchorLocalMs !== previous.entry.anchorLocalMs;
      event.position =
        previous.position + (wasMoved ? interval.utcFrameCount : interval.timecodeFrameCount);
    }
  });
}

/** A take runs from its clap to the next one, or back to the previous one for a tail slate. */
function selectTake(events: TimelineEvent[], clapIndex: number): TimelineEvent[] {
  const step = events[clapIndex].entry.isTailSlate ? -1 : 1;
  let edgeIndex = clapIndex;
  while (events[edgeIndex + step] && events[edgeIndex + step].entry.type !== 'clap') {
    edgeIndex += step;
  }
  return events.slice(Math.min(clapIndex, edgeIndex), Math.max(clapIndex, edgeIndex) + 1);
}

/**
 * Sets each event's `position` from the time that elapsed since `clap`. Events outside
 * [00:00:00:00, 24:00:00:00) are omitted and counted.
 */
export async function alignByClap(
  events: TimelineEvent[],
  clap: TimelineEvent,
  {flashFrameIndex, hasCameraKeptRolling}: ClapAlignment,
  frameRate: FrameRate,
): Promise<{timelines: Timeline[]; omittedCount: number}> {
  const {framesPerDay} = getRateProperties(frameRate);
  if (
    !Number.isInteger(flashFrameIndex) ||
    flashFrameIndex < 0 ||
    flashFrameIndex >= framesPerDay
  ) {
    throw new RangeError(
      `flashFrameIndex must be an integer in [0, ${framesPerDay}), received ${flashFrameIndex}`,
    );
  }
  const selectedEvents = hasCameraKeptRolling ? events : selectTake(events, events.indexOf(clap));
  await positionByElapsedTime(selectedEvents, frameRate);

  const shift = flashFrameIndex - clap.position;
  const timeline = createEmptyTimeline();
  await forEachInTimeSlices(selectedEvents, event => {
    event.position += shift;
    if (event.position >= 0 && event.position < framesPerDay) {
      tryAppendEvent(timeline, event, frameRate);
    }
  });
  return {timelines: [timeline], omittedCount: selectedEvents.length - timeline.events.length};
}
