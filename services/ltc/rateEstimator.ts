import {getContinuousDistance, type CandidateFrame} from './frameVerifier';

const MIN_INTERVAL_COUNT = 8;
const MAX_INTERVAL_COUNT = 60;
/** Intervals further than this fraction from the median contain lost samples or a phase jump. */
const MAX_PERIOD_DEVIATION = 0.0015;
const SIGNAL_TIMEOUT_SECONDS = 0.5;

interface RateEstimator {
  addFrame(frame: CandidateFrame): void;
  /** Returns null until enough frames have arrived, and after 0.5 s without one. */
  estimateRate(sampleCount: number): {fps: number; isDropFrame: boolean} | null;
}

/** The fitted timing is most precise in the middle of a frame. */
function getCenter(frame: CandidateFrame): number {
  return frame.start + frame.samplesPerFrame / 2;
}

/** Measures frames per second of the audio clock from the intervals between verified frames. */
export function createRateEstimator(sampleRate: number): RateEstimator {
  const timeoutSampleCount = SIGNAL_TIMEOUT_SECONDS * sampleRate;
  let intervals: {period: number; frameCount: number}[] = [];
  let lastFrame: CandidateFrame | null = null;

  return {
    addFrame(frame) {
      const frameCount = lastFrame ? getContinuousDistance(lastFrame, frame) : 0;
      if (lastFrame && frameCount > 0 && frame.start - lastFrame.start < timeoutSampleCount) {
        intervals.push({
          period: (getCenter(frame) - getCenter(lastFrame)) / frameCount,
          frameCount,
        });
        if (intervals.length > MAX_INTERVAL_COUNT) {
          intervals.shift();
        }
      } else {
        intervals = [];
      }
      lastFrame = frame;
    },
    estimateRate(sampleCount) {
      if (
        !lastFrame ||
        intervals.length < MIN_INTERVAL_COUNT ||
        sampleCount - lastFrame.start > timeoutSampleCount
      ) {
        return null;
      }
      const periods = intervals.map(({period}) => period).sort((a, b) => a - b);
      const medianPeriod = periods[periods.length >> 1];
      let totalFrameCount = 0;
      let totalSampleCount = 0;
      for (const {period, frameCount} of intervals) {
        if (Math.abs(period / medianPeriod - 1) < MAX_PERIOD_DEVIATION) {
          totalFrameCount += frameCount;
          totalSampleCount += frameCount * period;
        }
      }
      return {
        fps: (totalFrameCount * sampleRate) / totalSampleCount,
        isDropFrame: lastFrame.labelRate === '29.97DF',
      };
    },
  };
}
