import {
  AUDIO_SAMPLE_RATE,
  type AudioBufferQueue,
  type AudioOutput,
  CHANNEL_INDICES,
} from '../../../platform/audio';
import {convertMsToSamples, convertSamplesToMs} from '../../../services/audio';
import {recordOutputChunk} from './outputCapture';
import {tapNode} from './tap';

/** A late buffer starts this far ahead, so that it cannot overlap its successor. */
const LATE_START_SAMPLE_COUNT = 1024;

function getRenderedSampleCount(context: BaseAudioContext): number {
  return convertMsToSamples(context.currentTime * 1000);
}

function createQueue(
  mixer: AudioNode,
  startSampleIndex: number,
  onBufferEnded: () => void,
): AudioBufferQueue {
  const {context} = mixer;
  const sources = new Set<AudioBufferSourceNode>();
  let endSampleIndex = startSampleIndex;

  function stopSource(source: AudioBufferSourceNode): void {
    sources.delete(source);
    source.onended = null;
    source.stop();
    source.disconnect();
  }

  return {
    stop: () => sources.forEach(stopSource),
    enqueueBuffer(samples, channel) {
      const buffer = context.createBuffer(2, samples.length, AUDIO_SAMPLE_RATE);
      CHANNEL_INDICES[channel].forEach(index => buffer.getChannelData(index).set(samples));
      const source = new AudioBufferSourceNode(context, {buffer});
      source.onended = () => {
        stopSource(source);
        onBufferEnded();
      };
      source.connect(mixer);
      sources.add(source);
      const renderedCount = getRenderedSampleCount(context);
      const sampleIndex =
        endSampleIndex > renderedCount ? endSampleIndex : renderedCount + LATE_START_SAMPLE_COUNT;
      source.start(sampleIndex / AUDIO_SAMPLE_RATE);
      endSampleIndex = sampleIndex + samples.length;
      return () => {
        stopSource(source);
        endSampleIndex -= samples.length;
      };
    },
  };
}

export async function openOutput(): Promise<AudioOutput> {
  const context = new AudioContext({sampleRate: AUDIO_SAMPLE_RATE});
  const mixer = new GainNode(context);
  mixer.connect(context.destination);
  await tapNode(mixer, 2, ({channels: [left, right], startSampleIndex}) => {
    const {contextTime = 0, performanceTime = 0} = context.getOutputTimestamp();
    const startMs = performanceTime + convertSamplesToMs(startSampleIndex) - contextTime * 1000;
    recordOutputChunk({left, right, performanceMs: startMs});
  });
  await context.resume();
  return {
    getRenderedSampleCount: () => getRenderedSampleCount(context),
    getLatencyMs: () => (context.baseLatency + context.outputLatency) * 1000,
    createQueue: (startSampleIndex, onBufferEnded) =>
      createQueue(mixer, startSampleIndex, onBufferEnded),
    close: () => context.close(),
  };
}
