// Integer convolution for an interpreter, where the cost is the number of operations executed.
// Zero inputs are skipped, and one multiplication serves three output channels: their sums occupy
// separate 17-bit lanes of a double's 53-bit significand.

/** Integer activations, indexed by column, then row, then channel. */
export interface FeatureMap {
  values: Uint8Array | Int16Array;
  width: number;
  height: number;
  channelCount: number;
}

export interface QuantizedLayer {
  kernelWidth: number;
  kernelHeight: number;
  stride: number;
  /** Zero columns on each side. Rows are not padded. */
  padding: number;
  /** Each output channel's divisor. The channel count is a multiple of `CHANNELS_PER_BLOCK`. */
  scales: number[];
  biases: number[];
  /** Indexed by kernel column, kernel row, input channel and output channel. */
  weights: number[];
}

/** One value for each of `CHANNELS_PER_BLOCK` output channels, three in each word. */
interface PackedWords {
  word0: number;
  word1: number;
  word2: number;
  word3: number;
}

interface PackedLayer extends QuantizedLayer {
  blocks: {biases: PackedWords; weights: PackedWords[]}[];
}

const CHANNELS_PER_BLOCK = 12;
const LANE_SIZE = 2 ** 17;
/** Added to every sum, so that a negative lane does not borrow from the next. */
const LANE_OFFSET = 2 ** 16;

function packWords(values: number[], start: number): PackedWords {
  const packLanes = (index: number): number =>
    values[index] + (values[index + 1] + values[index + 2] * LANE_SIZE) * LANE_SIZE;
  return {
    word0: packLanes(start),
    word1: packLanes(start + 3),
    word2: packLanes(start + 6),
    word3: packLanes(start + 9),
  };
}

export function packLayer(layer: QuantizedLayer): PackedLayer {
  const channelCount = layer.biases.length;
  const offsetBiases = layer.biases.map(
    (bias, channel) => bias + (layer.scales[channel] >> 1) + LANE_OFFSET,
  );
  const blocks = Array.from({length: channelCount / CHANNELS_PER_BLOCK}, (_block, blockIndex) => ({
    biases: packWords(offsetBiases, blockIndex * CHANNELS_PER_BLOCK),
    weights: Array.from({length: layer.weights.length / channelCount}, (_weight, inputIndex) =>
      packWords(layer.weights, inputIndex * channelCount + blockIndex * CHANNELS_PER_BLOCK),
    ),
  }));
  return {...layer, blocks};
}

/** If `isRectified`, negative outputs become zero (ReLU). */
export function applyConvolution(
  input: FeatureMap,
  layer: PackedLayer,
  isRectified: boolean,
): FeatureMap {
  const {kernelWidth, kernelHeight, stride, padding, scales, blocks} = layer;
  const width = Math.floor((input.width + 2 * padding - kernelWidth) / stride) + 1;
  const height = Math.floor((input.height - kernelHeight) / stride) + 1;
  const values = new Int16Array(width * height * scales.length);
  const inputValues = input.values;
  const columnSize = input.height * input.channelCount;
  const kernelColumnSize = kernelHeight * input.channelCount;
  const activeValues = new Int16Array(kernelWidth * kernelColumnSize);
  const activeIndices = new Int16Array(activeValues.length);
  const sums = new Float64Array(4);
  const minLane = isRectified ? LANE_OFFSET : -1;
  let outputIndex = 0;

  for (let x = 0; x < width; x++) {
    const firstColumn = x * stride - padding;
    const startColumn = Math.max(0, firstColumn);
    const endColumn = Math.min(input.width, firstColumn + kernelWidth);
    for (let y = 0; y < height; y++) {
      const rowOffset = y * stride * input.channelCount;
      let activeCount = 0;
      for (let column = startColumn; column < endColumn; column++) {
        const start = column * columnSize + rowOffset;
        const kernelOffset = (column - firstColumn) * kernelColumnSize - start;
        for (let index = start, end = start + kernelColumnSize; index < end; index++) {
          if (inputValues[index]) {
            activeValues[activeCount] = inputValues[index];
            activeIndices[activeCount++] = index + kernelOffset;
          }
        }
      }

      for (let blockIndex = 0, channel = 0; blockIndex < blocks.length; blockIndex++) {
        const {biases, weights} = blocks[blockIndex];
        let {word0, word1, word2, word3} = biases;
        for (let index = 0; index < activeCount; index++) {
          const value = activeValues[index];
          const weight = weights[activeIndices[index]];
          word0 += value * weight.word0;
          word1 += value * weight.word1;
          word2 += value * weight.word2;
          word3 += value * weight.word3;
        }
        sums[0] = word0;
        sums[1] = word1;
        sums[2] = word2;
        sums[3] = word3;
        for (let wordIndex = 0; wordIndex < 4; wordIndex++) {
          let word = sums[wordIndex];
          for (
            const end = channel + 3;
            channel < end;
            channel++, outputIndex++, word /= LANE_SIZE
          ) {
            const lane = word & (LANE_SIZE - 1);
            if (lane > minLane) {
              values[outputIndex] = (lane - LANE_OFFSET) / scales[channel];
            }
          }
        }
      }
    }
  }
  return {values, width, height, channelCount: scales.length};
}
