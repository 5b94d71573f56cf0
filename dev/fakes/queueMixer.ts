import {type AudioBufferQueue, CHANNEL_INDICES, type OutputChannel} from '../../platform/audio';

interface QueueState {
  startSampleIndex: number;
  buffers: {samples: Float32Array; channel: OutputChannel}[];
  readOffset: number;
  onBufferEnded(): void;
}

interface QueueMixer {
  getRenderedSampleCount(): number;
  createQueue(startSampleIndex: number, onBufferEnded: () => void): AudioBufferQueue;
  /** Overwrites both arrays with the next samples. */
  renderSamples(left: Float32Array, right: Float32Array): void;
}

/** Sums buffer queues as the phone's audio graph does. `dispatchCallback` delivers to the JS thread. */
export function createQueueMixer(dispatchCallback: (callback: () => void) => void): QueueMixer {
  const queues = new Set<QueueState>();
  let renderedSampleCount = 0;

  function mixQueue(queue: QueueState, left: Float32Array, right: Float32Array): void {
    let writeOffset = Math.max(0, queue.startSampleIndex - renderedSampleCount);
    while (writeOffset < left.length && queue.buffers.length > 0) {
      const {samples, channel} = queue.buffers[0];
      const {readOffset} = queue;
      const sampleCount = Math.min(left.length - writeOffset, samples.length - readOffset);
      for (const channelIndex of CHANNEL_INDICES[channel]) {
        const target = channelIndex === 0 ? left : right;
        for (let index = 0; index < sampleCount; index++) {
          target[writeOffset + index] += samples[readOffset + index];
        }
      }
      writeOffset += sampleCount;
      queue.readOffset += sampleCount;
      if (queue.readOffset === samples.length) {
        queue.buffers.shift();
        queue.readOffset = 0;
        dispatchCallback(() => queues.has(queue) && queue.onBufferEnded());
      }
    }
  }

  return {
    getRenderedSampleCount: () => renderedSampleCount,
    createQueue(startSampleIndex, onBufferEnded) {
      const queue: QueueState = {startSampleIndex, buffers: [], readOffset: 0, onBufferEnded};
      queues.add(queue);
      return {
        enqueueBuffer(samples, channel) {
          const buffer = {samples: samples.slice(), channel};
          queue.buffers.push(buffer);
          return () => {
            queue.readOffset = queue.buffers[0] === buffer ? 0 : queue.readOffset;
            queue.buffers = queue.buffers.filter(candidate => candidate !== buffer);
          };
        },
        stop: () => queues.delete(queue),
      };
    },
    renderSamples(left, right) {
      left.fill(0);
      right.fill(0);
      queues.forEach(queue => mixQueue(queue, left, right));
      renderedSampleCount += left.length;
    },
  };
}
