import {convertFramesToMs} from '../../timecode';
import {formatLabelled, formatSeconds} from '../entryText';
import {toSingleLine} from '../singleLine';
import type {ExportPlan} from '../plan';
import type {Timeline, TimelineEvent} from '../timeline';
import {renderItems, type TextWriter} from './writer';

const MIN_CHAPTER_COUNT = 3;
const MIN_CHAPTER_SEC = 10;

/** The reason why YouTube would ignore a chapter list. */
export type ChapterWarning = 'tooFewChapters' | 'shortChapter';

interface Chapter {
  startSec: number;
  title: string;
}

function isChapterStart({entry}: TimelineEvent): boolean {
  return entry.type === 'nextChapter';
}

/** A timeline without a Next Chapter entry gets a file only when no timeline has one. */
function selectTimelines({timelines}: ExportPlan): Timeline[] {
  const chapteredTimelines = timelines.filter(({events}) => events.some(isChapterStart));
  return chapteredTimelines.length > 0 ? chapteredTimelines : timelines.slice(0, 1);
}

/** Times are playback seconds, which differ from timecode seconds at the 1001 rates. */
function listChapters({alignedClap, frameRate, labels}: ExportPlan, {events}: Timeline): Chapter[] {
  const origin = alignedClap ?? events[0];
  const chapterEvents = events.filter(isChapterStart);
  const chapters = chapterEvents.map(({entry, position}, index) => ({
    startSec: Math.max(
      0,
      Math.floor(convertFramesToMs(position - origin.position, frameRate) / 1000),
    ),
    title:
      // YouTube rejects a description that contains an angle bracket.
      toSingleLine(entry.text ?? '')
        .replaceAll('<', '‹')
        .replaceAll('>', '›') || formatLabelled(labels.chapter, entry.chapter ?? index + 2),
  }));
  return chapters[0]?.startSec === 0
    ? chapters
    : [
        {startSec: 0, title: formatLabelled(labels.chapter, origin.entry.chapter ?? 1)},
        ...chapters,
      ];
}

export function findChapterWarning(plan: ExportPlan): ChapterWarning | null {
  for (const timeline of selectTimelines(plan)) {
    const startsSec = listChapters(plan, timeline).map(({startSec}) => startSec);
    if (startsSec.length < MIN_CHAPTER_COUNT) {
      return 'tooFewChapters';
    }
    if (
      startsSec.slice(1).some((startSec, index) => startSec - startsSec[index] < MIN_CHAPTER_SEC)
    ) {
      return 'shortChapter';
    }
  }
  return null;
}

export const youtubeChaptersWriter: TextWriter = {
  fileSuffix: '_YouTube.txt',
  mimeType: 'text/plain',
  listDocuments: plan =>
    selectTimelines(plan).map(timeline => ({
      date: timeline.events[0].date,
      renderContent: onProgress =>
        renderItems(
          listChapters(plan, timeline),
          ({startSec, title}) => `${formatSeconds(startSec)} ${title}\n`,
          onProgress,
        ),
    })),
};
