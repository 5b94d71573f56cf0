// Renders the training data, then replaces the recognizer's weights with newly trained ones.
import {execFile, execFileSync} from 'node:child_process';
import {mkdir, rm} from 'node:fs/promises';
import {promisify} from 'node:util';
import {TRAINING_FONTS} from './fonts';
import {assertFontsInstalled} from './typefaces/outlineFont';

const SHARD_COUNT = 4;
/** Image `n` has seed `n`. Tests and benchmarks use seeds from 1,000,000. */
const IMAGES_PER_SHARD = 17_500;
const BATCH_COUNT = 24_000;
const DATASET_DIRECTORY = '.cache/recognition';
const WEIGHTS_PATH = 'services/recognition/weights.generated.json';

/** Renders in a child process, and returns the shard's path. */
async function renderShard(shardIndex: number): Promise<string> {
  const shardPath = `${DATASET_DIRECTORY}/${shardIndex}.bin`;
  await promisify(execFile)('tsx', [
    require.resolve('./renderDataset.ts'),
    shardPath,
    String(shardIndex * IMAGES_PER_SHARD),
    String(IMAGES_PER_SHARD),
  ]);
  return shardPath;
}

function runPython(...args: string[]): void {
  execFileSync('python3', args, {stdio: 'inherit'});
}

async function trainRecognizer(): Promise<void> {
  assertFontsInstalled(Object.values(TRAINING_FONTS).flat());
  runPython('-c', 'import numpy, torch');
  await mkdir(DATASET_DIRECTORY, {recursive: true});
  console.log(`rendering ${SHARD_COUNT * IMAGES_PER_SHARD} images`);
  const shardPaths = await Promise.all([...Array(SHARD_COUNT).keys()].map(renderShard));
  runPython('scripts/recognition/train.py', WEIGHTS_PATH, String(BATCH_COUNT), ...shardPaths);
  await rm(DATASET_DIRECTORY, {recursive: true});
}

void trainRecognizer();
