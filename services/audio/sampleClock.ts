// Relates a sample counter to the monotonic clock. Callback jitter and burst rendering only ever make an
// observation late, so the true relation is the lower envelope of the observations, not their mean.
import {clampValue} from '../../models';
import {convertMsToSamples, convertSamplesToMs} from './samples';

/** Only the earliest observation of each interval is kept. */
const BUCKET_MS = 200;
const MAX_OBSERVATION_COUNT = 400;
const MAX_SLOPE = 500e-6;
/** A slope measured over this span gets half weight, because a short span mostly measures jitter. */
const SLOPE_HALF_WEIGHT_SPAN_MS = 4000;
const MIN_JITTER_MS = 5;
const MIN_STEP_OBSERVATION_COUNT = 3;
/** Uniform jitter is mistaken for a step with a probability below exp(-STEP_THRESHOLD). */
const STEP_THRESHOLD = 20;

interface Observation {
  /** The sample index at the nominal rate. */
  audioMs: number;
  /** Monotonic time minus `audioMs`. */
  offsetMs: number;
}

interface SampleClock {
  /** Records that `sampleIndex` occurred at or before `monotonicMs`. The index must increase. */
  addObservation(sampleIndex: number, monotonicMs: number): void;
  getMonotonicMs(sampleIndex: number): number;
  getSampleIndex(monotonicMs: number): number;
}

function getSlope(from: Observation, to: Observation): number {
  return (to.offsetMs - from.offsetMs) / (to.audioMs - from.audioMs);
}

/** Returns the slope of the lower convex hull at the middle of the observed span. */
function estimateSlope(observations: Observation[]): number {
  if (observations.length < 2) {
    return 0;
  }
  const hull: Observation[] = [];
  for (const observation of observations) {
    while (
      hull.length >= 2 &&
      getSlope(hull[hull.length - 2], hull[hull.length - 1]) >=
        getSlope(hull[hull.length - 1], observation)
    ) {
      hull.pop();
    }
    hull.push(observation);
  }
  const spanMs = hull[hull.length - 1].audioMs - hull[0].audioMs;
  const index = hull.findIndex(({audioMs}) => audioMs > hull[0].audioMs + spanMs / 2);
  const slope = clampValue(getSlope(hull[index - 1], hull[index]), -MAX_SLOPE, MAX_SLOPE);
  return slope / (1 + (SLOPE_HALF_WEIGHT_SPAN_MS / spanMs) ** 2);
}

/** Returns the index from which all delays are too large for jitter, as after a stall, or 0. */
function findStepIndex(delaysMs: number[]): number {
  let variationMs = 0;
  for (let index = 1; index < delaysMs.length; index++) {
    variationMs += Math.abs(delaysMs[index] - delaysMs[index - 1]);
  }
  // Successive uniform values differ by a third of their range on average.
  const jitterMs = Math.max(MIN_JITTER_MS, (3 * variationMs) / delaysMs.length);
  let minDelayMs = Infinity;
  for (let count = 1; count < delaysMs.length; count++) {
    minDelayMs = Math.min(minDelayMs, delaysMs[delaysMs.length - count]);
    if (count >= MIN_STEP_OBSERVATION_COUNT && count * minDelayMs > STEP_THRESHOLD * jitterMs) {
      return delaysMs.length - count;
    }
  }
  return 0;
}

export function createSampleClock(): SampleClock {
  const observations: Observation[] = [];
  let bucketEndMs = -Infinity;
  let slope = 0;
  let interceptMs = 0;

  function getDelayMs({audioMs, offsetMs}: Observation): number {
    return offsetMs - slope * audioMs - interceptMs;
  }

  return {
    addObservation(sampleIndex, monotonicMs) {
      const audioMs = convertSamplesToMs(sampleIndex);
      const observation = {audioMs, offsetMs: monotonicMs - audioMs};
      if (monotonicMs >= bucketEndMs) {
        bucketEndMs = monotonicMs + BUCKET_MS;
        observations.push(observation);
      } else if (observation.offsetMs < observations[observations.length - 1].offsetMs) {
        observations[observations.length - 1] = observation;
      } else {
        return;
      }
      const stepIndex = findStepIndex(observations.map(getDelayMs));
      observations.splice(0, Math.max(stepIndex, observations.length - MAX_OBSERVATION_COUNT));
      slope = estimateSlope(observations);
      interceptMs += Math.min(...observations.map(getDelayMs));
    },
    getMonotonicMs: sampleIndex => interceptMs + convertSamplesToMs(sampleIndex) * (1 + slope),
    getSampleIndex: monotonicMs => convertMsToSamples((monotonicMs - interceptMs) / (1 + slope)),
  };
}
