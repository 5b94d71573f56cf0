import {FRAME_RATES} from '../../models';
import type {Clocks} from '../../platform/clocks';
import {convertOffsetMsToFrames} from '../../services/clock';
import {
  convertMsToFrames,
  DAY_MS,
  HOUR_MS,
  wrapFrames,
  wrapUnsigned,
} from '../../services/timecode';
import {defineDevAction, defineDevSwitch} from '../devControls';
import {createLtcMasterSource, type MasterClock} from '../fakes/ltcMaster';
import {registerInputSource} from './audio';

const OFFSETS_MS = {'1h': HOUR_MS, '10s': 10_000, '0': 0, '-5h': -5 * HOUR_MS};
const USER_BITS = '270107A1';

/**
 * A timecode generator that was set from the phone's time of day at the simulated phone's boot, so it runs
 * on through reloads. It feeds the simulated slate and the cable input.
 */
export function createMasterClock(clocks: Clocks): MasterClock {
  const rateSwitch = defineDevSwitch('masterRate', 'Master clock rate', [
    ...new Set(['25', ...FRAME_RATES] as const),
  ]);
  const offsetSwitch = defineDevSwitch('masterOffset', 'Master clock offset', [
    '1h',
    '10s',
    '0',
    '-5h',
  ]);
  const driftSwitch = defineDevSwitch('masterDrift', 'Master clock drift (ppm)', [
    '0',
    '20',
    '-20',
  ]);
  const runSwitch = defineDevSwitch('master', 'Master clock', ['running', 'frozen']);
  const cableSwitch = defineDevSwitch('cableSource', 'Cable input', [
    'master',
    'silence',
    'microphone',
  ]);
  const bootLocalMs = clocks.getUtcMs() + clocks.getUtcOffsetMs() - clocks.getMonotonicMs();

  function getFramePosition(monotonicMs: number): number {
    const frameRate = rateSwitch.getState();
    const startMs = wrapUnsigned(bootLocalMs, DAY_MS) + OFFSETS_MS[offsetSwitch.getState()];
    const speed = runSwitch.getState() === 'frozen' ? 0 : 1 + Number(driftSwitch.getState()) / 1e6;
    return wrapFrames(
      convertOffsetMsToFrames(startMs, frameRate) +
        convertMsToFrames(monotonicMs * speed, frameRate),
      frameRate,
    );
  }

  const master = {getFrameRate: rateSwitch.getState, getFramePosition};
  registerInputSource('cable', () => {
    const renderLtc = createLtcMasterSource(master, USER_BITS);
    return cableSwitch.getState() === 'microphone'
      ? null
      : (...chunk) => cableSwitch.getState() === 'master' && renderLtc(...chunk);
  });
  defineDevAction('getMasterFramePosition', null, (frameTimestamp: number) =>
    getFramePosition(frameTimestamp + clocks.getFrameTimestampOffsetMs()),
  );
  return master;
}
