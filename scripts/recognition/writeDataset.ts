// Usage: tsx scripts/recognition/writeDataset.ts OUTPUT_PATH SEED EXAMPLE_COUNT
import {mkdir, writeFile} from 'node:fs/promises';
import {dirname} from 'node:path';
import {createRandom} from '../../dev/random';
import {TRAINING_FONTS} from './fonts';
import {createTrainingExample} from './trainingExample';
import {assertFontsInstalled} from './typefaces/outlineFont';

function* generateExamples(seed: number, exampleCount: number): Generator<Buffer> {
  const random = createRandom(seed);
  for (let exampleIndex = 0; exampleIndex < exampleCount; exampleIndex++) {
    yield createTrainingExample(random);
  }
}

const [outputPath, seed, exampleCount] = process.argv.slice(2);
assertFontsInstalled(Object.values(TRAINING_FONTS).flat());
void mkdir(dirname(outputPath), {recursive: true}).then(() =>
  writeFile(outputPath, generateExamples(Number(seed), Number(exampleCount))),
);
