/** The words that appear inside exported files. CSV headers and type values are never localized. */
export const DEFAULT_EXPORT_LABELS = {
  types: {
    clap: 'Clap',
    note: 'Note',
    voice: 'Voice',
    goodTake: 'Good Take',
    nextPart: 'Next Part',
    nextChapter: 'Next Chapter',
  },
  scene: 'Scene',
  take: 'Take',
  /** As in "Scene 12A take 3". */
  takeAfterScene: 'take',
  chapter: 'Chapter',
  part: 'Part',
  tailSlate: 'Tail slate',
  mos: 'MOS',
  report: {
    title: 'Shoot log',
    dates: 'Dates',
    frameRate: 'Frame rate',
    reelName: 'Reel / clip',
    alignedClap: 'Lined up with',
    entryCount: 'Entries',
    clapCount: 'Claps',
    goodTakeCount: 'Good takes',
    noteCount: 'Notes',
    timecode: 'Timecode',
    type: 'Entry',
    text: 'Details',
    /** Beside the clap of a good take. */
    good: 'Good',
  },
};

export type ExportLabels = typeof DEFAULT_EXPORT_LABELS;
