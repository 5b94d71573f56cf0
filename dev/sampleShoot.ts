import type {Entry, EntryType, Fps, FrameRate, Project} from '../models';
import {getEntryId} from '../services/storage';
import {
  countElapsedFrames,
  DAY_MS,
  formatTimecode,
  getRateProperties,
  HOUR_MS,
} from '../services/timecode';
import {createRandom} from './random';

const ENTRIES_PER_DAY = 500;
const NOTE_TEXTS = [
  'Boom in frame',
  'Soft focus on the turn',
  'Plane',
  'Use the second half of that answer',
  'Café door slams after the line',
  'Zoë prefers this reading; check continuity of the red scarf against the wide shot',
];

interface SampleShootOptions {
  entryCount: number;
  frameRate?: FrameRate;
  seed?: number;
}

/** Generates ten-hour shoot days of up to 500 entries, from 09:00 local time on 4 January 2027. It has no audio. */
export function createSampleShoot({entryCount, frameRate = '25', seed = 1}: SampleShootOptions): {
  project: Project;
  entries: Entry[];
} {
  const random = createRandom(seed);
  const startMs = new Date(2027, 0, 4, 9).getTime();
  const project: Project = {
    id: 'sample',
    name: 'Harbour, Day 1',
    fps: parseFloat(frameRate) as Fps,
    dropFrame: getRateProperties(frameRate).isDropFrame,
    createdAt: new Date(startMs).toISOString(),
    archived: false,
    clapCounter: 0,
    currentScene: '10',
    currentTake: 0,
    chapter: 1,
    part: 1,
    sequenceCounter: entryCount,
    entryCount,
    latestEntryId: null,
    slatedTakes: [],
    deletedEntryIds: [],
    isDeleted: false,
  };
  const entries: Entry[] = [];

  function appendEntry(type: EntryType, fields?: Partial<Entry>): void {
    const index = entries.length;
    const elapsedMs = Math.floor(
      (((index % ENTRIES_PER_DAY) + random.getUniform()) * 10 * HOUR_MS) / ENTRIES_PER_DAY,
    );
    const tcFrames =
      9 * getRateProperties(frameRate).framesPerHour + countElapsedFrames(elapsedMs, frameRate);
    const wallClock = new Date(
      startMs + Math.floor(index / ENTRIES_PER_DAY) * DAY_MS + elapsedMs,
    ).toISOString();
    entries.push({
      id: getEntryId(project.id, index + 1),
      projectId: project.id,
      sequenceNumber: index + 1,
      type,
      tcFrames,
      tcText: formatTimecode(tcFrames, frameRate),
      wallClock,
      scene: project.currentScene,
      take: project.currentTake,
      chapter: project.chapter,
      part: project.part,
      transcriptStatus: 'none',
      updatedAt: wallClock,
      ...fields,
    });
  }

  let setupCount = 0;
  do {
    if (project.currentTake >= random.getInteger(3, 9)) {
      setupCount++;
      project.currentScene = `${10 + Math.floor(setupCount / 3)}${['', 'A', 'B'][setupCount % 3]}`;
      project.currentTake = 1;
      const isNewChapter = setupCount % 3 === 0;
      project.chapter += Number(isNewChapter);
      project.part = isNewChapter ? 1 : project.part + 1;
      appendEntry(isNewChapter ? 'nextChapter' : 'nextPart');
    } else {
      project.currentTake++;
    }
    appendEntry('clap', {clapNumber: ++project.clapCounter});
    while (random.getUniform() < 0.45) {
      appendEntry('note', {text: random.pickItem(NOTE_TEXTS)});
    }
    if (random.getUniform() < 0.35) {
      appendEntry('goodTake');
    }
  } while (entries.length < entryCount);
  return {project, entries: entries.slice(0, entryCount)};
}
