import workletUrl from './tap.worklet.js?url';

interface TapChunk {
  channels: [Float32Array, Float32Array];
  startSampleIndex: number;
}

/** Delivers every sample that `source` renders. With `channelCount` 1, the first channel is a downmix. */
export async function tapNode(
  source: AudioNode,
  channelCount: 1 | 2,
  onChunk: (chunk: TapChunk) => void,
): Promise<void> {
  await source.context.audioWorklet.addModule(workletUrl);
  const tap = new AudioWorkletNode(source.context, 'tap', {
    numberOfOutputs: 0,
    channelCount,
    channelCountMode: 'explicit',
  });
  tap.port.onmessage = event => onChunk(event.data);
  source.connect(tap);
}
