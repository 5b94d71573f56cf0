// Fits a running clock of one frame rate to display reads. A read of frame n at time t confines the
// position at t to [n, n + 1); the fit combines those intervals into a posterior distribution.
import type {FrameRate} from '../../models';
import {convertMsToFrames, getRateProperties, wrapSigned} from '../timecode';

const BINS_PER_FRAME = 24;
/** Candidate positions cover one frame on each side of the coarse position. */
const CANDIDATE_COUNT = 2 * BINS_PER_FRAME + 1;
/** Interval centres cover a frame and a half on each side; any other read is an outlier. */
const CENTER_RADIUS = 1.5 * BINS_PER_FRAME;
const CENTER_COUNT = 2 * CENTER_RADIUS + 1;
/** Logistic scales of an interval's edges: timestamp jitter alone, a 60 Hz and a 30 Hz screen. */
const EDGE_SCALES_MS = [1, 3, 6];
/** The likelihood of a misread, relative to a read whose interval contains the position. */
const OUTLIER_LIKELIHOOD = 0.01;
const INLIER_MARGIN_MS = 8;

export interface RateFit {
  /** The posterior mean, not wrapped to one day. */
  framePosition: number;
  /** The posterior standard deviation. */
  deviationFrames: number;
  /** Log marginal likelihood relative to all reads being outliers. Comparable between rates. */
  logEvidence: number;
  /** Ascending indices of the reads that agree with `framePosition`. */
  inlierIndices: number[];
}

const EMPTY_FIT: RateFit = {
  framePosition: 0,
  deviationFrames: Infinity,
  logEvidence: 0,
  inlierIndices: [],
};

const kernelCache = new Map<FrameRate, Float64Array[]>();

function computeLogistic(value: number): number {
  return 1 / (1 + Math.exp(-value));
}

/** Returns, for each edge scale, a read's log likelihood by its centre's distance in bins. */
function getKernels(frameRate: FrameRate): Float64Array[] {
  const kernels =
    kernelCache.get(frameRate) ??
    EDGE_SCALES_MS.map(scaleMs => {
      const scaleBins = convertMsToFrames(scaleMs, frameRate) * BINS_PER_FRAME;
      return Float64Array.from({length: CENTER_COUNT}, (_, distance) => {
        const probability =
          computeLogistic((distance + BINS_PER_FRAME / 2) / scaleBins) -
          computeLogistic((distance - BINS_PER_FRAME / 2) / scaleBins);
        return Math.log1p(probability / OUTLIER_LIKELIHOOD);
      });
    });
  kernelCache.set(frameRate, kernels);
  return kernels;
}

/** Returns the middle of the densest one-frame window, or null if it has under a quarter of `centers`. */
function findCoarsePosition(centers: Float64Array): number | null {
  // NaN sorts last, and ends the loop.
  const sortedCenters = centers.slice().sort();
  let position = 0;
  let maxCount = 0;
  for (let start = 0, end = 0; sortedCenters[end] < Infinity; end++) {
    while (sortedCenters[end] - sortedCenters[start] > 1) {
      start++;
    }
    if (end - start >= maxCount) {
      maxCount = end - start + 1;
      position = (sortedCenters[start] + sortedCenters[end]) / 2;
    }
  }
  return maxCount < centers.length / 4 ? null : position;
}

/** Returns the log likelihood of each candidate position under each kernel, kernel by kernel. */
function scoreCandidates(histogram: Uint32Array, kernels: Float64Array[]): Float64Array {
  const scores = new Float64Array(kernels.length * CANDIDATE_COUNT);
  kernels.forEach((kernel, kernelIndex) => {
    const startIndex = kernelIndex * CANDIDATE_COUNT;
    const endIndex = startIndex + CANDIDATE_COUNT;
    for (let binIndex = 0; binIndex < CENTER_COUNT; binIndex++) {
      const readCount = histogram[binIndex];
      const centerIndex = startIndex + binIndex - CENTER_RADIUS + BINS_PER_FRAME;
      for (let index = startIndex; readCount > 0 && index < endIndex; index++) {
        scores[index] +=
          readCount * kernel[index < centerIndex ? centerIndex - index : index - centerIndex];
      }
    }
  });
  return scores;
}

/**
 * `centers` holds the middle of each read's interval, projected to one common instant, or NaN for a
 * label that does not exist at `frameRate`.
 */
export function fitRate(centers: Float64Array, frameRate: FrameRate): RateFit {
  const {framesPerDay} = getRateProperties(frameRate);
  const coarsePosition = findCoarsePosition(centers);
  if (coarsePosition === null) {
    return EMPTY_FIT;
  }
  const residuals = centers.map(center => wrapSigned(center - coarsePosition, framesPerDay));
  const histogram = new Uint32Array(CENTER_COUNT);
  residuals.forEach(residual => {
    const binIndex = Math.round(residual * BINS_PER_FRAME) + CENTER_RADIUS;
    if (binIndex >= 0 && binIndex < CENTER_COUNT) {
      histogram[binIndex]++;
    }
  });

  const scores = scoreCandidates(histogram, getKernels(frameRate));
  const maxScore = Math.max(...scores);
  let totalWeight = 0;
  let firstMoment = 0;
  let secondMoment = 0;
  scores.forEach((score, index) => {
    const weight = Math.exp(score - maxScore);
    const offset = (index % CANDIDATE_COUNT) / BINS_PER_FRAME - 1;
    totalWeight += weight;
    firstMoment += weight * offset;
    secondMoment += weight * offset * offset;
  });
  const meanOffset = firstMoment / totalWeight;
  const binVariance = 1 / (12 * BINS_PER_FRAME ** 2);

  const inlierRadius = 0.5 + convertMsToFrames(INLIER_MARGIN_MS, frameRate);
  const inlierIndices: number[] = [];
  residuals.forEach((residual, index) => {
    if (Math.abs(residual - meanOffset) <= inlierRadius) {
      inlierIndices.push(index);
    }
  });
  return {
    framePosition: coarsePosition + meanOffset,
    deviationFrames: Math.sqrt(secondMoment / totalWeight - meanOffset ** 2 + binVariance),
    logEvidence: maxScore + Math.log(totalWeight),
    inlierIndices,
  };
}
