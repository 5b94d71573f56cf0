// Renders one shard of the training data. Arguments: OUTPUT_PATH FIRST_SEED IMAGE_COUNT.
import {writeFile} from 'node:fs/promises';
import {createTrainingExample} from './trainingExample';

function* generateExamples(firstSeed: number, imageCount: number): Generator<Buffer> {
  for (let index = 0; index < imageCount; index++) {
    yield createTrainingExample(firstSeed + index);
  }
}

const [outputPath, firstSeed, imageCount] = process.argv.slice(2);
void writeFile(outputPath, generateExamples(Number(firstSeed), Number(imageCount)));
