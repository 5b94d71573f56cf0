import {
  AUDIO_SAMPLE_RATE,
  type AudioInput,
  type AudioInputOptions,
  type PreferredInput,
} from '../../../platform/audio';
import type {Clocks} from '../../../platform/clocks';
import {convertSamplesToMs} from '../../../services/audio';
import type {InputSource} from '../../fakes/inputSource';
import {tapNode} from './tap';

const CHUNK_SAMPLE_COUNT = 1024;
/** Short, so that some chunks are delivered with almost no delay, as the time mapping assumes. */
const POLL_INTERVAL_MS = 5;

const sourceFactories = new Map<PreferredInput, () => InputSource | null>();

/** `createSource` is called each time that input opens. Null selects the real microphone. */
export function registerInputSource(
  preferredInput: PreferredInput,
  createSource: () => InputSource | null,
): void {
  sourceFactories.set(preferredInput, createSource);
}

function openSyntheticInput(
  renderInput: InputSource,
  clocks: Clocks,
  {onSamples}: AudioInputOptions,
): AudioInput {
  const startMs = clocks.getMonotonicMs();
  let sampleCount = 0;
  const timer = setInterval(() => {
    const elapsedMs = clocks.getMonotonicMs() - startMs;
    while (convertSamplesToMs(sampleCount + CHUNK_SAMPLE_COUNT) <= elapsedMs) {
      const samples = new Float32Array(CHUNK_SAMPLE_COUNT);
      renderInput(samples, sampleCount, startMs + convertSamplesToMs(sampleCount));
      sampleCount += CHUNK_SAMPLE_COUNT;
      onSamples(samples);
    }
  }, POLL_INTERVAL_MS);
  return {getLatencyMs: () => 0, close: async () => clearInterval(timer)};
}

async function openMicrophone({onSamples, onError}: AudioInputOptions): Promise<AudioInput> {
  const mediaStream = await navigator.mediaDevices.getUserMedia({
    audio: {autoGainControl: false, echoCancellation: false, noiseSuppression: false},
  });
  const [track] = mediaStream.getAudioTracks();
  track.onended = onError;
  const {latency = 0}: MediaTrackSettings & {latency?: number} = track.getSettings();
  const context = new AudioContext({sampleRate: AUDIO_SAMPLE_RATE});
  const source = new MediaStreamAudioSourceNode(context, {mediaStream});
  await context.resume();
  await tapNode(source, 1, ({channels}) => onSamples(channels[0]));
  return {
    getLatencyMs: () => latency * 1000,
    close() {
      source.disconnect();
      track.stop();
      return context.close();
    },
  };
}

export async function openInput(clocks: Clocks, options: AudioInputOptions): Promise<AudioInput> {
  const source = sourceFactories.get(options.preferredInput)?.();
  return source ? openSyntheticInput(source, clocks, options) : openMicrophone(options);
}
