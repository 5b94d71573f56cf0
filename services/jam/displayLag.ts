// A display that refreshes less often than once a frame shows stale labels, so a fit to them is late.
import type {FrameRate} from '../../models';
import {convertFramesToMs, convertMsToFrames, subtractFrames} from '../timecode';

/** A read further from the position is a misread, not a late display. */
const MAX_DISPLAY_LAG_MS = 150;
/** Capture jitter on a frame boundary alone can hide a quarter of the expected label changes. */
const MAX_SLOW_CHANGE_FRACTION = 0.7;
/** Keeps a few reads from passing for a slow display. */
const CHANGE_COUNT_MARGIN = 2;

interface Read {
  digits: string;
  monotonicMs: number;
}

/** Returns null unless labels change clearly less often than the frame rate and the read rate allow. */
function measureRefreshPeriodMs(reads: Read[], frameMs: number): number | null {
  let changeCount = 0;
  let expectedChangeCount = 0;
  let observedMs = 0;
  for (let index = 1; index < reads.length; index++) {
    const intervalMs = reads[index].monotonicMs - reads[index - 1].monotonicMs;
    if (intervalMs < MAX_DISPLAY_LAG_MS) {
      changeCount += Number(reads[index].digits !== reads[index - 1].digits);
      expectedChangeCount += Math.min(1, intervalMs / frameMs);
      observedMs += intervalMs;
    }
  }
  const maxChangeCount = MAX_SLOW_CHANGE_FRACTION * expectedChangeCount - CHANGE_COUNT_MARGIN;
  return changeCount > 0 && changeCount < maxChangeCount ? observedMs / changeCount : null;
}

/** `centers` holds the middle of each read's interval, projected to the instant of `framePosition`. */
export function compensateDisplayLag(
  reads: Read[],
  {centers, framePosition}: {centers: Float64Array; framePosition: number},
  frameRate: FrameRate,
): {framePosition: number; lagUncertaintyMs: number} {
  const frameMs = convertFramesToMs(1, frameRate);
  const isPlausible = (residualMs: number): boolean =>
    Math.abs(residualMs) - frameMs / 2 < MAX_DISPLAY_LAG_MS;
  const allResidualsMs = centers.map(
    center => subtractFrames(center, framePosition, frameRate) * frameMs,
  );
  const residualsMs = allResidualsMs.filter(isPlausible);
  const periodMs = measureRefreshPeriodMs(
    reads.filter((_, index) => isPlausible(allResidualsMs[index])),
    frameMs,
  );
  if (periodMs !== null) {
    // On average a label is half a period old. The camera may sample only a few phases of that period.
    const meanResidualMs = residualsMs.reduce((sum, value) => sum + value) / residualsMs.length;
    return {
      framePosition: framePosition + convertMsToFrames(meanResidualMs + periodMs / 2, frameRate),
      lagUncertaintyMs: periodMs / 3,
    };
  }
  // Without a measured period, the lag is about three times the centres' excess over one frame at the 80th percentile.
  const spreadMs = residualsMs.map(Math.abs).sort()[Math.floor(0.8 * (residualsMs.length - 1))];
  return {framePosition, lagUncertaintyMs: 3 * Math.max(0, spreadMs - frameMs / 2)};
}
