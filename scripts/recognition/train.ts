// Renders the training data, then replaces the recognizer's weights with newly trained ones.
import {execFileSync} from 'node:child_process';
import {mkdir, rm, writeFile} from 'node:fs/promises';
import {dirname} from 'node:path';
import {TRAINING_FONTS} from './fonts';
import {createTrainingExample} from './trainingExample';
import {assertFontsInstalled} from './typefaces/outlineFont';

/** Image `n` has seed `n`. Tests and benchmarks use seeds from 1,000,000. */
const IMAGE_COUNT = 70_000;
const BATCH_COUNT = 24_000;
const DATASET_PATH = '.cache/recognition/dataset.bin';
const WEIGHTS_PATH = 'services/recognition/weights.generated.json';

function* generateExamples(): Generator<Buffer> {
  for (let seed = 0; seed < IMAGE_COUNT; seed++) {
    if (seed % 10_000 === 0) {
      console.log(`rendered ${seed} of ${IMAGE_COUNT} images`);
    }
    yield createTrainingExample(seed);
  }
}

function runPython(...args: string[]): void {
  execFileSync('python3', args, {stdio: 'inherit'});
}

async function trainRecognizer(): Promise<void> {
  assertFontsInstalled(Object.values(TRAINING_FONTS).flat());
  runPython('-c', 'import numpy, torch');
  await mkdir(dirname(DATASET_PATH), {recursive: true});
  await writeFile(DATASET_PATH, generateExamples());
  runPython('scripts/recognition/train.py', WEIGHTS_PATH, String(BATCH_COUNT), DATASET_PATH);
  await rm(DATASET_PATH);
}

void trainRecognizer();
