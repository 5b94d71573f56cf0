import {type AudioBuffer, AudioContext} from 'react-native-audio-api';
import {
  AUDIO_SAMPLE_RATE,
  type AudioBufferQueue,
  type AudioOutput,
  CHANNEL_INDICES,
} from '../audio';
import NativeDevice from './specs/NativeDevice';

/** Measuring takes up to a second on Android, so each port is measured once. */
const latencyMsByPort = new Map<string, number>();

function createQueue(
  context: AudioContext,
  startSampleIndex: number,
  onBufferEnded: () => void,
): AudioBufferQueue {
  const source = context.createBufferQueueSource();
  let buffer: AudioBuffer | null = null;
  let channels: Float32Array[] = [];
  let isStopped = false;
  source.onBufferEnded = () => isStopped || onBufferEnded();
  source.connect(context.destination);
  // The library truncates the time to a sample, and throws on its own default offset.
  source.start((startSampleIndex + 0.5) / AUDIO_SAMPLE_RATE, 0);

  const enqueueBuffer: AudioBufferQueue['enqueueBuffer'] = (samples, channel) => {
    // The library copies on enqueue, so one buffer serves the whole stream.
    if (buffer?.length !== samples.length) {
      buffer = context.createBuffer(2, samples.length, AUDIO_SAMPLE_RATE);
      // `copyToChannel` ignores a view's offset and length.
      channels = [buffer.getChannelData(0), buffer.getChannelData(1)];
    }
    channels.forEach((data, index) =>
      CHANNEL_INDICES[channel].includes(index) ? data.set(samples) : data.fill(0),
    );
    const bufferId = source.enqueueBuffer(buffer);
    return () => source.dequeueBuffer(bufferId);
  };

  return {
    enqueueBuffer,
    stop() {
      isStopped = true;
      source.onBufferEnded = null;
      source.clearBuffers();
      source.stop();
      // The library frees only a finished source, and an empty or disconnected queue never finishes.
      enqueueBuffer(new Float32Array(1), 'both');
    },
  };
}

async function getPortLatencyMs(): Promise<number> {
  const {output, input} = NativeDevice.getAudioRoute();
  // On iOS, the latency also depends on whether the session records.
  const portKey = `${output.kind}/${output.name}/${input.kind}`;
  const latencyMs = latencyMsByPort.get(portKey) ?? (await NativeDevice.measureOutputLatencyMs());
  latencyMsByPort.set(portKey, latencyMs);
  return latencyMs;
}

export async function openOutput(): Promise<AudioOutput> {
  const context = new AudioContext({sampleRate: AUDIO_SAMPLE_RATE});
  try {
    await context.resume();
  } catch (error) {
    await context.close();
    throw error;
  }
  const latencyMs = await getPortLatencyMs();
  return {
    getRenderedSampleCount: () => Math.round(context.currentTime * AUDIO_SAMPLE_RATE),
    getLatencyMs: () => latencyMs,
    createQueue: (startSampleIndex, onBufferEnded) =>
      createQueue(context, startSampleIndex, onBufferEnded),
    close: () => context.close(),
  };
}
