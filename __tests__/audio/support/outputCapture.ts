import type {SimulatedAudioDevice} from '../../../dev/fakes/audioDevice';
import {convertSamplesToMs, measurePeak} from '../../../services/audio';

type Side = 'left' | 'right';

export function captureOutput(device: SimulatedAudioDevice) {
  const bursts: {left: Float32Array; right: Float32Array; monotonicMs: number}[] = [];
  device.onOutput((left, right, monotonicMs) =>
    bursts.push({left: left.slice(), right: right.slice(), monotonicMs}),
  );
  return {
    getPeak: (side: Side, startMs = -Infinity) =>
      Math.max(
        0,
        ...bursts
          .filter(burst => burst.monotonicMs >= startMs)
          .map(burst => measurePeak(burst[side])),
      ),
    getNonZeroSamples: (side: Side) =>
      bursts.flatMap(burst => [...burst[side].filter(sample => sample !== 0)]),
    getOnsetMs(side: Side) {
      const burst = bursts.find(candidate => measurePeak(candidate[side]) > 0);
      return burst
        ? burst.monotonicMs + convertSamplesToMs(burst[side].findIndex(sample => sample !== 0))
        : NaN;
    },
  };
}
