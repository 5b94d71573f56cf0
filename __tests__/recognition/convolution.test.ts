import {createRandom} from '../../dev/random';
import {applyConvolution, packLayer} from '../../services/recognition/convolution';

function computeReferenceOutput(input, layer, x, y, channel) {
  let sum = layer.biases[channel];
  let weightIndex = channel;
  for (let kernelX = 0; kernelX < layer.kernelWidth; kernelX++) {
    const column = x * layer.stride - layer.padding + kernelX;
    const start = (column * input.height + y * layer.stride) * input.channelCount;
    for (let offset = 0; offset < layer.kernelHeight * input.channelCount; offset++) {
      sum += (input.values[start + offset] ?? 0) * layer.weights[weightIndex];
      weightIndex += layer.biases.length;
    }
  }
  return Math.round(sum / layer.scales[channel]);
}

test.each([true, false])(
  'applyConvolution equals an unpacked convolution when isRectified is %s',
  isRectified => {
    const random = createRandom(1);
    const createIntegers = (length, min, max) =>
      Array.from({length}, () => random.getInteger(min, max));
    const input = {
      values: Int16Array.from(createIntegers(10 * 7 * 2, -30, 30), value => Math.max(0, value)),
      width: 10,
      height: 7,
      channelCount: 2,
    };
    const layer = {
      kernelWidth: 4,
      kernelHeight: 3,
      stride: 2,
      padding: 1,
      scales: createIntegers(24, 50, 300),
      biases: createIntegers(24, -5000, 5000),
      weights: createIntegers(4 * 3 * 2 * 24, -127, 127),
    };

    const expectedValues = new Int16Array(5 * 3 * 24).map((_value, index) => {
      const position = Math.floor(index / 24);
      const value = computeReferenceOutput(
        input,
        layer,
        Math.floor(position / 3),
        position % 3,
        index % 24,
      );
      return isRectified ? Math.max(0, value) : value;
    });
    const indices = [...input.values.keys()].filter(index => input.values[index] > 0);
    const sparseInput = {
      ...input,
      indices,
      values: input.values.filter(Boolean),
      cellStarts: Array.from(
        {length: 10 * 7 + 1},
        (_start, cell) => indices.filter(index => index < cell * 2).length,
      ),
    };
    const output = applyConvolution(sparseInput, packLayer(layer), isRectified);
    const denseValues = new Int16Array(output.width * output.height * output.channelCount);
    output.indices.subarray(0, output.cellStarts.at(-1)).forEach((index, entry) => {
      denseValues[index] = output.values[entry];
    });
    expect(denseValues).toEqual(expectedValues);
  },
);
