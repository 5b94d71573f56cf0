import type {OutputChannel} from '../../platform/audio';
import {convertMsToSamples, measurePeak} from './samples';
import type {TimedOutput} from './timedOutput';

const BUFFER_SAMPLE_COUNT = convertMsToSamples(250);
const QUEUE_SAMPLE_COUNT = convertMsToSamples(2000);
const START_LEAD_SAMPLE_COUNT = convertMsToSamples(120);
/** A buffer that starts sooner may be rendered before its replacement reaches the audio thread. */
const REPLACE_LEAD_SAMPLE_COUNT = convertMsToSamples(120);
const METER_SAMPLE_COUNT = convertMsToSamples(10);

/** `startMs` and `endMs` are the monotonic times at which the buffer's boundaries leave the device. */
type BufferRenderer = (samples: Float32Array, startMs: number, endMs: number) => void;

/** Linear peak amplitudes. */
export interface ChannelPeaks {
  left: number;
  right: number;
}

export interface LtcQueue {
  /** Fills the queue. Returns false after an underrun, when the queue is out of phase and must be stopped. */
  fillBuffers(renderBuffer: BufferRenderer, channel: OutputChannel): boolean;
  /** Scales and moves the buffers that have yet to start, without changing their timing. */
  replaceBuffers(gain: number, channel: OutputChannel): void;
  /** Lists the channel of each buffer that has not ended at `sampleIndex`. */
  listChannels(sampleIndex: number): OutputChannel[];
  /** Measures the samples that are being rendered. */
  measurePeaks(): ChannelPeaks;
  stop(): void;
}

interface QueuedBuffer {
  startSampleIndex: number;
  samples: Float32Array;
  channel: OutputChannel;
  remove(): void;
}

export function createLtcQueue(
  output: TimedOutput,
  onBufferEnded: () => void,
  claimChannel: (channel: OutputChannel) => void,
): LtcQueue {
  const buffers: QueuedBuffer[] = [];
  const freeArrays: Float32Array[] = [];
  let endSampleIndex = output.getRenderedSampleCount() + START_LEAD_SAMPLE_COUNT;
  let hasUnderrun = false;
  const queue = output.createQueue(endSampleIndex, () => {
    output.observeClock();
    onBufferEnded();
  });

  function checkDeadline(sampleIndex: number): boolean {
    hasUnderrun ||= output.getRenderedSampleCount() >= sampleIndex;
    return !hasUnderrun;
  }

  function enqueueBuffer(
    startSampleIndex: number,
    samples: Float32Array,
    channel: OutputChannel,
  ): void {
    claimChannel(channel);
    const remove = queue.enqueueBuffer(samples, channel);
    buffers.push({startSampleIndex, samples, channel, remove});
    checkDeadline(startSampleIndex);
  }

  function hasEnded({startSampleIndex}: QueuedBuffer, sampleIndex: number): boolean {
    return startSampleIndex + BUFFER_SAMPLE_COUNT <= sampleIndex;
  }

  return {
    stop: queue.stop,
    fillBuffers(renderBuffer, channel) {
      const renderedCount = output.getRenderedSampleCount();
      while (buffers.length > 0 && hasEnded(buffers[0], renderedCount)) {
        freeArrays.push(buffers[0].samples);
        buffers.shift();
      }
      while (checkDeadline(endSampleIndex) && endSampleIndex - renderedCount < QUEUE_SAMPLE_COUNT) {
        const samples = freeArrays.pop() ?? new Float32Array(BUFFER_SAMPLE_COUNT);
        const startSampleIndex = endSampleIndex;
        endSampleIndex += BUFFER_SAMPLE_COUNT;
        renderBuffer(
          samples,
          output.getMonotonicMs(startSampleIndex),
          output.getMonotonicMs(endSampleIndex),
        );
        enqueueBuffer(startSampleIndex, samples, channel);
      }
      return !hasUnderrun;
    },
    replaceBuffers(gain, channel) {
      const minStartIndex = output.getRenderedSampleCount() + REPLACE_LEAD_SAMPLE_COUNT;
      const keptCount = buffers.filter(buffer => buffer.startSampleIndex < minStartIndex).length;
      const replacedBuffers = buffers.splice(keptCount);
      replacedBuffers.forEach(buffer => buffer.remove());
      for (const {startSampleIndex, samples} of replacedBuffers) {
        for (let index = 0; index < samples.length; index++) {
          samples[index] *= gain;
        }
        enqueueBuffer(startSampleIndex, samples, channel);
      }
    },
    listChannels: sampleIndex =>
      buffers.filter(buffer => !hasEnded(buffer, sampleIndex)).map(buffer => buffer.channel),
    measurePeaks() {
      const renderedCount = output.getRenderedSampleCount();
      const buffer = buffers.find(candidate => !hasEnded(candidate, renderedCount));
      if (!buffer || buffer.startSampleIndex > renderedCount) {
        return {left: 0, right: 0};
      }
      const offset = Math.min(
        renderedCount - buffer.startSampleIndex,
        BUFFER_SAMPLE_COUNT - METER_SAMPLE_COUNT,
      );
      const peak = measurePeak(buffer.samples.subarray(offset, offset + METER_SAMPLE_COUNT));
      return {
        left: buffer.channel === 'right' ? 0 : peak,
        right: buffer.channel === 'left' ? 0 : peak,
      };
    },
  };
}
