// Runs libltc through driver.c. Needs the Debian packages gcc and libltc-dev.
import {execFileSync} from 'node:child_process';
import {mkdirSync, renameSync} from 'node:fs';
import {dirname} from 'node:path';
import {convertMsToFrames, formatTimecode} from '../../../services/timecode';
import {applyGain} from '../../ltc/support/impairments';
import type {TestSignal} from '../../ltc/support/scoring';

const SOURCE_PATH = '__tests__/interop/libltc/driver.c';
const EXECUTABLE_PATH = '.cache/libltc/driver';

/** `frameRate` is a wire rate, so at most 30. */
type SignalParameters = Omit<TestSignal, 'samples'>;
type Recording = Pick<TestSignal, 'samples' | 'frameRate' | 'sampleRate'>;

interface LibltcFrame {
  /** With `;` before the frames when the drop-frame flag is set. */
  timecode: string;
  userBits: string;
  startSampleIndex: number;
  colorFrameFlag: number;
  binaryGroupFlags: number;
  hasValidParity: boolean;
  isReversed: boolean;
}

let isCompiled = false;

function compileDriver() {
  // The rename is atomic, so a parallel process never runs a partial file.
  const temporaryPath = `${EXECUTABLE_PATH}.${process.pid}`;
  mkdirSync(dirname(EXECUTABLE_PATH), {recursive: true});
  execFileSync('gcc', ['-O3', '-Wall', '-Wextra', SOURCE_PATH, '-lltc', '-o', temporaryPath]);
  renameSync(temporaryPath, EXECUTABLE_PATH);
  isCompiled = true;
}

function runDriver(
  command: string,
  {frameRate, sampleRate, samples}: Omit<Recording, 'samples'> & Partial<Recording>,
  extraArguments: string[] = [],
) {
  if (!isCompiled) {
    compileDriver();
  }
  const fps = convertMsToFrames(1000, frameRate);
  return execFileSync(EXECUTABLE_PATH, [command, `${sampleRate}`, `${fps}`, ...extraArguments], {
    input: samples,
    maxBuffer: Infinity,
  });
}

function runEncoder(command: string, parameters: SignalParameters, frameCount: number) {
  const timecode = formatTimecode(parameters.startFramePosition, parameters.frameRate);
  return runDriver(command, parameters, [`${frameCount}`, timecode, parameters.userBits]);
}

/** Returns `frameCount` frames with libltc's default 40 µs edges, at -18 dBFS. */
export function encodeWithLibltc(parameters: SignalParameters, frameCount: number): TestSignal {
  const bytes = new Uint8Array(runEncoder('encode', parameters, frameCount));
  return {...parameters, samples: applyGain(new Float32Array(bytes.buffer), -18)};
}

export function decodeWithLibltc(recording: Recording): LibltcFrame[] {
  const lines = runDriver('decode', recording).toString().split('\n').slice(0, -1);
  return lines.map(line => JSON.parse(line));
}

export function measureLibltcEncodeMs(parameters: SignalParameters, frameCount: number) {
  return Number(runEncoder('time-encode', parameters, frameCount));
}

export function measureLibltcDecodeMs(recording: Recording) {
  return Number(runDriver('time-decode', recording));
}
