import type {Entry, FrameRate, Timestamp} from '../../models';
import {convertMsToSamples, convertSamplesToMs, type InputStream} from '../audio';
import type {ClockService} from '../clock';
import {convertFramesToMs, convertMsToFrames, subtractFrames, wrapFrames} from '../timecode';

export type NoteStamps = Timestamp & Required<Pick<Entry, 'preRollSec' | 'preRollTcFrames'>>;

export interface NoteStart {
  stamps: NoteStamps;
  /** The stream's sample at the start of frame `preRollTcFrames`. It is the file's first sample. */
  startSampleIndex: number;
  pressSampleIndex: number;
}

interface Press {
  clock: ClockService;
  getSampleIndex: InputStream['getSampleIndex'];
  frameRate: FrameRate;
  oldestSampleIndex: number;
  maxPreRollSec: number;
}

/**
 * Stamps a press that happens now. The file starts on the earliest frame boundary within the pre-roll.
 * With less than a frame of pre-roll it starts on the frame of the press, so that nothing after it is cut.
 */
export function locateNoteStart({
  clock,
  getSampleIndex,
  frameRate,
  oldestSampleIndex,
  maxPreRollSec,
}: Press): NoteStart {
  const pressMs = clock.getMonotonicMs();
  const timestamp = clock.createTimestamp(frameRate, pressMs);
  const pressSampleIndex = getSampleIndex(pressMs);
  const pressPosition = clock.getFramePosition(frameRate, pressMs);
  const framePhase = subtractFrames(pressPosition, timestamp.tcFrames, frameRate);
  const availableMs = Math.min(
    maxPreRollSec * 1000,
    convertSamplesToMs(pressSampleIndex - oldestSampleIndex),
  );
  const frameCount = Math.max(
    0,
    Math.floor(convertMsToFrames(availableMs, frameRate) - framePhase),
  );
  const preRollMs = convertFramesToMs(frameCount + framePhase, frameRate);
  return {
    stamps: {
      ...timestamp,
      preRollSec: Math.round(convertFramesToMs(frameCount, frameRate) / 1000),
      preRollTcFrames: wrapFrames(timestamp.tcFrames - frameCount, frameRate),
    },
    startSampleIndex: pressSampleIndex - convertMsToSamples(preRollMs),
    pressSampleIndex,
  };
}
