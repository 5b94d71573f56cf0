import {BEST_SPEED, listContents, subscribe, unzip, zip} from 'react-native-zip-archive';
import type {Archives, ProgressListener} from '../archives';

/** Progress events are not filtered, because on iOS they do not name their archive. */
async function runWithProgress(
  operation: () => Promise<unknown>,
  onProgress: ProgressListener,
): Promise<void> {
  const subscription = subscribe(({progress}) => onProgress(progress));
  try {
    await operation();
  } finally {
    subscription.remove();
  }
}

export const archives: Archives = {
  // Most bytes are PCM audio, which a higher compression level barely shrinks.
  createArchive: (sourceDirectory, archivePath, onProgress) =>
    runWithProgress(() => zip(sourceDirectory, archivePath, BEST_SPEED), onProgress),
  listMembers: archivePath => listContents(archivePath),
  extractArchive: (archivePath, outputDirectory, onProgress, memberPaths) =>
    runWithProgress(() => unzip(archivePath, outputDirectory, {entries: memberPaths}), onProgress),
};
