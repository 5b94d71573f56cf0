import fc from 'fast-check';
import {convertToPcm16} from '../../services/voice/audioFormat';
import {createRingBuffer} from '../../services/voice/ringBuffer';

test('readSamples returns the latest capacity samples, and zeros before them', () => {
  fc.assert(
    fc.property(
      fc.nat(20),
      fc.array(fc.nat(45)),
      fc.integer({min: -5, max: 60}),
      (capacity, chunkSizes, readCount) => {
        const ring = createRingBuffer(capacity);
        let sampleCount = 0;
        for (const length of chunkSizes) {
          ring.writeSamples(Int16Array.from({length}, () => ++sampleCount));
        }
        const oldestIndex = Math.max(0, sampleCount - capacity);
        const startIndex = sampleCount - readCount;
        expect(ring.getStartIndex()).toBe(oldestIndex);
        expect([...ring.readSamples(startIndex)]).toEqual(
          Array.from({length: readCount}, (_, offset) =>
            startIndex + offset < oldestIndex ? 0 : startIndex + offset + 1,
          ),
        );
      },
    ),
    {seed: 6, numRuns: 1000},
  );
});

test('convertToPcm16 rounds to the nearest value and clips without wrapping', () => {
  const samples = Float32Array.of(0, 1.4 / 32768, -1.6 / 32768, 0.5, 1, -1, 3, -3);
  expect([...convertToPcm16(samples)]).toEqual([0, 1, -2, 16384, 32767, -32768, 32767, -32768]);
});
