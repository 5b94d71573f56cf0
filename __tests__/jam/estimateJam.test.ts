import {getPercentile} from '../../benchmarks/support/measurement';
import {createRandom} from '../../dev/random';
import {FRAME_RATES} from '../../models';
import {estimateJam} from '../../services/jam';
import {convertFramesToMs, getRateProperties, parseTimecode} from '../../services/timecode';
import {simulateDisplay} from './support/simulatedDisplay';

function runTrials(options, trialCount = 200) {
  const random = createRandom(5);
  return Array.from({length: trialCount}, (_, trialIndex) => {
    const display = simulateDisplay(random, {hasCaptureJitter: trialIndex % 2 === 0, ...options});
    const estimate = estimateJam(display.reads, options.frameRate);
    const errorFrames = 'framePosition' in estimate ? display.getErrorFrames(estimate) : Infinity;
    return {...estimate, errorFrames};
  });
}

function getErrorPercentile(trials, fraction = 0.95) {
  return getPercentile(
    trials.map(trial => trial.errorFrames),
    fraction,
  );
}

/** Returns the estimate after each read. */
function listEstimates(reads, frameRate) {
  return reads.map((_, index) => estimateJam(reads.slice(0, index + 1), frameRate));
}

function createReads(labels, intervalMs = 40) {
  return labels.map((digits, index) => ({digits, monotonicMs: index * intervalMs}));
}

test('a 25 fps display at 30 reads a second locks within 0.15 frame in 2 s', () => {
  const trials = runTrials({frameRate: '25', readsPerSecond: 30, durationMs: 2000}, 500);
  expect(getErrorPercentile(trials)).toBeLessThanOrEqual(0.15);
  expect(trials.filter(trial => trial.status === 'locked').length).toBeGreaterThanOrEqual(495);
});

test.each(FRAME_RATES)('%s jams within 5 s at 10 reads a second', frameRate => {
  const trials = runTrials({frameRate, readsPerSecond: 10, durationMs: 5000});
  const maxErrorFrames = getRateProperties(frameRate).nominalRate <= 30 ? 0.5 : 1;
  expect(getErrorPercentile(trials)).toBeLessThan(maxErrorFrames);
  expect(trials.filter(trial => trial.status === 'locked').length).toBeGreaterThanOrEqual(194);
});

test('no jam to a 60 Hz screen is a frame off', () => {
  const trials = runTrials({frameRate: '25', readsPerSecond: 30, durationMs: 2000, refreshHz: 60});
  expect(getErrorPercentile(trials, 1)).toBeLessThan(0.6);
});

test.each([
  ['25', '23:59:59:00'],
  ['23.976', '23:59:59:00'],
  ['29.97DF', '23:59:59;00'],
  ['29.97DF', '10:00:59;00'],
  ['59.94DF', '10:09:59;00'],
])('%s jams across the rollover after %s', (frameRate, startText) => {
  const startFramePosition = parseTimecode(startText, frameRate) + 0.3;
  const trials = runTrials(
    {frameRate, readsPerSecond: 27, durationMs: 2000, startFramePosition},
    40,
  );
  expect(getErrorPercentile(trials, 1)).toBeLessThan(0.15);
  const positions = trials.map(trial => trial.framePosition);
  expect(Math.min(...positions)).toBeGreaterThanOrEqual(0);
  expect(Math.max(...positions)).toBeLessThan(getRateProperties(frameRate).framesPerDay);
});

test.each([
  {readsPerSecond: 30, durationMs: 200},
  {readsPerSecond: 30, durationMs: 2000},
  {readsPerSecond: 25, durationMs: 2000},
  {readsPerSecond: 30, durationMs: 5000, refreshHz: 14},
])('uncertaintyMs covers the error with %j', options => {
  const trials = runTrials({frameRate: '25', ...options}).filter(trial => trial.uncertaintyMs);
  const coveredTrials = trials.filter(
    trial => convertFramesToMs(trial.errorFrames, '25') <= trial.uncertaintyMs,
  );
  expect(coveredTrials.length / trials.length).toBeGreaterThan(0.85);
});

test.each([
  ['23.976', 30, 10],
  ['23.976', 30, 12],
  ['25', 30, 10],
  ['25', 30, 15],
  ['29.97DF', 25, 15],
])(
  'a %s display, read %d times a second and refreshed at %d Hz, jams within a frame and its uncertainty',
  (frameRate, readsPerSecond, refreshHz) => {
    const trials = runTrials({frameRate, readsPerSecond, refreshHz, durationMs: 5000}).filter(
      trial => trial.uncertaintyMs,
    );
    expect(trials.length).toBeGreaterThan(50);
    expect(getErrorPercentile(trials, 1)).toBeLessThan(1);
    expect(
      trials.filter(trial => convertFramesToMs(trial.errorFrames, frameRate) > trial.uncertaintyMs),
    ).toEqual([]);
  },
);

test.each([10, 30])('a frozen display gives no position at %d reads a second', readsPerSecond => {
  const random = createRandom(6);
  for (let trialIndex = 0; trialIndex < 200; trialIndex++) {
    const options = {frameRate: '25', readsPerSecond, durationMs: 2000, isFrozen: true};
    const estimates = listEstimates(simulateDisplay(random, options).reads, '25');
    expect(estimates.filter(estimate => 'framePosition' in estimate)).toEqual([]);
    expect(estimates.at(-1)).toEqual({status: 'notRunning'});
  }
});

const NOMINAL_RATES = ['23.976', '25', '29.97', '50', '60'];

test.each(NOMINAL_RATES)('a %s display never locks at another nominal rate', displayRate => {
  const random = createRandom(7);
  const {nominalRate} = getRateProperties(displayRate);
  for (const projectRate of NOMINAL_RATES.filter(rate => rate !== displayRate)) {
    for (const readsPerSecond of [10, 10, 10, 25, 30]) {
      const options = {frameRate: displayRate, readsPerSecond, durationMs: 5000};
      const estimates = listEstimates(simulateDisplay(random, options).reads, projectRate);
      expect(estimates.map(estimate => estimate.status)).not.toContain('locked');
      expect(estimates.at(-1)).toEqual({status: 'rateMismatch', nominalRate});
    }
  }
});

test('three consistent, advancing reads give a provisional position at the last read', () => {
  expect(estimateJam(createReads(['10000005', '10000006', '10000007']), '25')).toEqual({
    status: 'provisional',
    framePosition: expect.closeTo(900_007.5, 2),
    monotonicMs: 80,
    uncertaintyMs: expect.closeTo(25, -1),
  });
});

test.each([
  ['no reads', []],
  ['two reads', ['10000005', '10000006']],
  ['reads that run backwards', ['10000007', '10000006', '10000005']],
  ['inconsistent reads', ['10000005', '10000012', '10000020']],
  ['no three consecutive reads', ['10000005', '10000006', '18000007', '10000008']],
  ['an invalid hour', ['24000005', '24000006', '24000007']],
  ['frames beyond the rate', ['10000026', '10000027', '10000028']],
  ['text that is not a label', ['', 'abc', '1']],
])('estimateJam reports insufficientReads for %s', (_, labels) => {
  expect(estimateJam(createReads(labels), '25')).toEqual({status: 'insufficientReads'});
});

test('a lock ends when the display jumps', () => {
  const random = createRandom(8);
  const options = {frameRate: '25', readsPerSecond: 30};
  const before = simulateDisplay(random, {...options, durationMs: 3000});
  const after = simulateDisplay(random, {...options, durationMs: 150, startMs: 3000});
  expect(estimateJam(before.reads, '25').status).toBe('locked');
  expect(estimateJam([...before.reads, ...after.reads], '25').status).toBe('insufficientReads');
});
