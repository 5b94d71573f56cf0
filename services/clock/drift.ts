import type {Jam, SyncState} from '../../models';
import {convertFramesToMs, convertMsToFrames, MINUTE_MS, subtractFrames} from '../timecode';

const ASSUMED_DRIFT_PPM = 20;
const MAX_CORRECTION_PPM = 100;
/** A crystal's rate moves with temperature, so no measurement bounds drift below this. */
const MIN_DRIFT_BOUND_PPM = 2;
/** A display or a finger lags the master by up to this much. A cable does not. */
const MAX_METHOD_LATENCY_MS = 80;
const MIN_BASELINE_MS = 20 * MINUTE_MS;
const SIGNIFICANCE_FACTOR = 3;
/** 24 against 23.976, 30 against 29.97 and 60 against 59.94. */
const PULLDOWN_PPM = 1000;
const PULLDOWN_TOLERANCE_PPM = 300;

type MeasuredRate = NonNullable<SyncState['measuredRate']>;
export type JamObservation = Omit<Jam, 'offsetMs' | 'driftMs'>;

export function getCorrectionPpm(rate: MeasuredRate | undefined): number {
  return rate && Math.abs(rate.ppm) >= SIGNIFICANCE_FACTOR * rate.uncertaintyPpm ? rate.ppm : 0;
}

/** Returns null unless `later` follows `earlier` in one boot at one frame rate. */
function measureRate(earlier: JamObservation, later: JamObservation): MeasuredRate | null {
  const {frameRate} = later;
  const intervalMs = later.monotonicMs - earlier.monotonicMs;
  if (earlier.bootId !== later.bootId || earlier.frameRate !== frameRate || intervalMs <= 0) {
    return null;
  }
  const expectedPosition = earlier.framePosition + convertMsToFrames(intervalMs, frameRate);
  const masterLeadMs = convertFramesToMs(
    subtractFrames(later.framePosition, expectedPosition, frameRate),
    frameRate,
  );
  return {
    ppm: (masterLeadMs / intervalMs) * 1e6,
    uncertaintyPpm: (Math.hypot(earlier.uncertaintyMs, later.uncertaintyMs) / intervalMs) * 1e6,
  };
}

/** Keeps `stored` unless `candidate` is plausible, and either more precise or in conflict with it. */
function selectRate(
  stored: MeasuredRate | undefined,
  candidate: MeasuredRate | null | undefined,
): MeasuredRate | undefined {
  if (!candidate || Math.abs(candidate.ppm) > MAX_CORRECTION_PPM) {
    return stored;
  }
  const isStoredBetter =
    stored &&
    stored.uncertaintyPpm < candidate.uncertaintyPpm &&
    Math.abs(stored.ppm - candidate.ppm) <=
      SIGNIFICANCE_FACTOR * Math.hypot(stored.uncertaintyPpm, candidate.uncertaintyPpm);
  return isStoredBetter ? stored : candidate;
}

export interface JamComparison {
  /** False when the difference from the previous jam is more than two crystals can drift. */
  isSameMaster: boolean;
  /** True when the master runs about 1,000 ppm from the project's rate. */
  isRateMismatch: boolean;
  /** How far the phone had run ahead of the master since the previous jam. */
  driftMs: number;
  measuredRate?: MeasuredRate;
}

export function compareJam({jams, measuredRate}: SyncState, jam: JamObservation): JamComparison {
  const previousJam = jams.at(-1);
  const latestRate = previousJam && measureRate(previousJam, jam);
  if (!latestRate) {
    return {isSameMaster: false, isRateMismatch: false, driftMs: 0};
  }
  const magnitudePpm = Math.abs(latestRate.ppm);
  const intervalMs = jam.monotonicMs - previousJam.monotonicMs;
  const latencyMs = [previousJam, jam].every(({source}) => source === 'jammedLtc')
    ? 0
    : MAX_METHOD_LATENCY_MS;
  const tolerancePpm =
    SIGNIFICANCE_FACTOR * latestRate.uncertaintyPpm + (latencyMs / intervalMs) * 1e6;
  if (magnitudePpm > MAX_CORRECTION_PPM + tolerancePpm) {
    const isRateMismatch = Math.abs(magnitudePpm - PULLDOWN_PPM) <= PULLDOWN_TOLERANCE_PPM;
    return {isSameMaster: false, isRateMismatch, driftMs: 0};
  }
  // Each method has its own constant latency, which cancels only between jams by that method.
  const baseline = jams.find(
    ({source, monotonicMs}) =>
      source === jam.source && jam.monotonicMs - monotonicMs >= MIN_BASELINE_MS,
  );
  return {
    isSameMaster: true,
    isRateMismatch: false,
    driftMs: ((getCorrectionPpm(measuredRate) - latestRate.ppm) * intervalMs) / 1e6,
    measuredRate: selectRate(measuredRate, baseline && measureRate(baseline, jam)),
  };
}

export interface DriftEstimate {
  /** `measured` is a rate too small against its uncertainty to be applied; `corrected` is applied. */
  basis: 'assumed' | 'measured' | 'corrected';
  /** Magnitude of the remaining rate error. Its sign is unknown. */
  boundPpm: number;
  /** `boundPpm` accumulated since the last jam. */
  boundMs: number;
}

/** `elapsedMs` is the time since the last jam. */
export function estimateDrift({measuredRate}: SyncState, elapsedMs: number): DriftEstimate {
  function createEstimate(basis: DriftEstimate['basis'], errorPpm: number): DriftEstimate {
    const boundPpm = Math.max(MIN_DRIFT_BOUND_PPM, errorPpm);
    return {basis, boundPpm, boundMs: (boundPpm * elapsedMs) / 1e6};
  }
  if (measuredRate && getCorrectionPpm(measuredRate) !== 0) {
    return createEstimate('corrected', measuredRate.uncertaintyPpm);
  }
  const measuredBoundPpm = measuredRate
    ? Math.abs(measuredRate.ppm) + measuredRate.uncertaintyPpm
    : Infinity;
  return measuredBoundPpm < ASSUMED_DRIFT_PPM
    ? createEstimate('measured', measuredBoundPpm)
    : createEstimate('assumed', ASSUMED_DRIFT_PPM);
}
