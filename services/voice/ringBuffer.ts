/** Holds the latest samples of a stream. Indices count from the stream's first sample. */
export interface RingBuffer {
  getStartIndex(): number;
  /** Exclusive. */
  getEndIndex(): number;
  writeSamples(samples: Int16Array): void;
  /** Copies from `startIndex` to the end. Samples that are not held read as 0. */
  readSamples(startIndex: number): Int16Array;
}

export function createRingBuffer(capacity: number): RingBuffer {
  const buffer = new Int16Array(capacity);
  let endIndex = 0;

  function getStartIndex(): number {
    return Math.max(0, endIndex - capacity);
  }

  /** Returns the two contiguous views, in stream order, that hold the latest `sampleCount` samples. */
  function getLatestViews(sampleCount: number): [Int16Array, Int16Array] {
    const offset = capacity === 0 ? 0 : (endIndex - sampleCount) % capacity;
    const head = buffer.subarray(offset, offset + sampleCount);
    return [head, buffer.subarray(0, sampleCount - head.length)];
  }

  return {
    getStartIndex,
    getEndIndex: () => endIndex,
    writeSamples(samples) {
      const retained = samples.subarray(Math.max(0, samples.length - capacity));
      endIndex += samples.length;
      const [head, tail] = getLatestViews(retained.length);
      head.set(retained.subarray(0, head.length));
      tail.set(retained.subarray(head.length));
    },
    readSamples(startIndex) {
      const output = new Int16Array(Math.max(0, endIndex - startIndex));
      const heldCount = Math.min(output.length, endIndex - getStartIndex());
      const [head, tail] = getLatestViews(heldCount);
      output.set(head, output.length - heldCount);
      output.set(tail, output.length - tail.length);
      return output;
    },
  };
}
