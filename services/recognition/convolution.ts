// Integer convolution for an interpreter, where the cost is the number of operations executed.
// Zero inputs are skipped, and one multiplication serves three output channels: their sums occupy
// separate 17-bit lanes of a double's 53-bit significand.

/** Sparse integer activations. Cells are in column-major order. */
export interface FeatureMap {
  values: Int16Array;
  /** For each entry of `values`, `cell * channelCount + channel`. */
  indices: Int32Array;
  /** The first entry of each cell, followed by the entry count. */
  cellStarts: Int32Array;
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

/** `pixels` is in column-major order. */
export function createFeatureMap(pixels: Uint8Array, height: number): FeatureMap {
  const indices = new Int32Array(pixels.length + 1);
  for (let index = 0; index <= pixels.length; index++) {
    indices[index] = index;
  }
  const width = pixels.length / height;
  return {
    values: new Int16Array(pixels),
    indices,
    cellStarts: indices,
    width,
    height,
    channelCount: 1,
  };
}

/** If `isRectified`, only positive outputs are stored (ReLU); otherwise all of them are. */
export function applyConvolution(
  input: FeatureMap,
  layer: PackedLayer,
  isRectified: boolean,
): FeatureMap {
  const {kernelWidth, kernelHeight, stride, padding, scales, blocks} = layer;
  const {values: inputValues, indices: inputIndices, cellStarts: inputStarts} = input;
  const width = Math.floor((input.width + 2 * padding - kernelWidth) / stride) + 1;
  const height = Math.floor((input.height - kernelHeight) / stride) + 1;
  const values = new Int16Array(width * height * scales.length);
  const indices = new Int32Array(values.length);
  const cellStarts = new Int32Array(width * height + 1);
  const minLanes = scales.map(scale => (isRectified ? LANE_OFFSET + scale : 0));
  const laneSize = LANE_SIZE;
  const laneMask = LANE_SIZE - 1;
  let entryCount = 0;

  for (let cell = 0; cell < width * height; cell++) {
    const firstColumn = Math.floor(cell / height) * stride - padding;
    const firstRow = (cell % height) * stride;
    const startCell = Math.max(0, firstColumn) * input.height + firstRow;
    const endCell = Math.min(input.width, firstColumn + kernelWidth) * input.height;
    // Converts an input index to a weight index, in the first kernel column inside the input.
    const startOffset = (Math.max(0, -firstColumn) * kernelHeight - startCell) * input.channelCount;
    const offsetStep = (kernelHeight - input.height) * input.channelCount;
    const outputOffset = cell * scales.length;

    for (let blockIndex = 0, channel = 0; blockIndex < blocks.length; blockIndex++) {
      const {biases, weights} = blocks[blockIndex];
      let {word0, word1, word2, word3} = biases;
      for (
        let top = startCell, offset = startOffset;
        top < endCell;
        top += input.height, offset += offsetStep
      ) {
        for (
          let entry = inputStarts[top], end = inputStarts[top + kernelHeight];
          entry < end;
          entry++
        ) {
          const value = inputValues[entry];
          const weight = weights[inputIndices[entry] + offset];
          word0 += value * weight.word0;
          word1 += value * weight.word1;
          word2 += value * weight.word2;
          word3 += value * weight.word3;
        }
      }
      for (let wordIndex = 0; wordIndex < 4; wordIndex++) {
        for (const end = channel + 3; channel < end; channel++, word0 /= laneSize) {
          const lane = word0 & laneMask;
          if (lane >= minLanes[channel]) {
            indices[entryCount] = outputOffset + channel;
            values[entryCount++] = Math.floor((lane - LANE_OFFSET) / scales[channel]);
          }
        }
        word0 = word1;
        word1 = word2;
        word2 = word3;
      }
    }
    cellStarts[cell + 1] = entryCount;
  }
  return {values, indices, cellStarts, width, height, channelCount: scales.length};
}
